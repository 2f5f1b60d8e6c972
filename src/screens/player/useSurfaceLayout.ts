import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SUBTITLE_LINE_HEIGHT} from '../../components/SubtitleText';
import {getPlayerLayout} from '../../domain/playback/playerLayout';
import {spacing} from '../../styles/theme';
import {SECONDARY_FONT_SCALE} from './CueBlock';
import {useSessionState} from './SessionContext';

/** Subtitlers keep a cue to two lines of 42 characters, which is about 20 em. */
const FULL_CUE = {lineCount: 2, lineWidthEm: 20};

function estimateCueHeight(fontSizePt: number, width: number): number {
  const wrappedLineCount = Math.ceil((FULL_CUE.lineWidthEm * fontSizePt) / width);
  return FULL_CUE.lineCount * wrappedLineCount * fontSizePt * SUBTITLE_LINE_HEIGHT + spacing.lg;
}

/** `isFrozen` keeps the controls still under a finger that is changing the font size. */
export function useSurfaceLayout(isFrozen: boolean) {
  // Window dimensions can be stale in split screen, so they serve only until the first layout.
  const [size, setSize] = useState<{width: number; height: number}>(useWindowDimensions());
  const insets = useSafeAreaInsets();
  const overlayY = useSessionState(state => state.preferences.overlayY);
  const fontSizePt = useSessionState(state => state.preferences.fontSizePt);
  const hasSecondary = useSessionState(state => state.preferences.secondaryFileId !== null);
  const [layoutFontSizePt, setLayoutFontSizePt] = useState(fontSizePt);
  if (!isFrozen && layoutFontSizePt !== fontSizePt) setLayoutFontSizePt(fontSizePt);

  const horizontalBounds = {
    start: insets.left + spacing.sm,
    end: size.width - insets.right - spacing.sm,
  };
  const verticalBounds = {
    start: insets.top + spacing.xs,
    end: size.height - insets.bottom - spacing.xs,
  };
  const width = horizontalBounds.end - horizontalBounds.start;
  const secondaryFontSizePt = hasSecondary ? layoutFontSizePt * SECONDARY_FONT_SCALE : 0;
  const layout = getPlayerLayout({
    width,
    bounds: verticalBounds,
    textCenter: overlayY * size.height,
    textHeight:
      estimateCueHeight(layoutFontSizePt, width) + estimateCueHeight(secondaryFontSizePt, width),
  });

  function handleLayout({nativeEvent}: LayoutChangeEvent): void {
    // A screen that is hidden beneath another can report an empty layout.
    if (nativeEvent.layout.height > 0) setSize(nativeEvent.layout);
  }

  return {size, horizontalBounds, verticalBounds, layout, handleLayout};
}
