import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SUBTITLE_LINE_HEIGHT} from '../../components/SubtitleText';
import {getPlayerLayout} from '../../domain/playback/playerLayout';
import {spacing} from '../../styles/theme';
import {useSessionState} from './SessionContext';

const TYPICAL_LINE_COUNT = 3;

/** `isFrozen` keeps the controls still under a finger that is changing the font size. */
export function useSurfaceLayout(isFrozen: boolean) {
  // Window dimensions can be stale in split screen, so they serve only until the first layout.
  const [size, setSize] = useState<{width: number; height: number}>(useWindowDimensions());
  const insets = useSafeAreaInsets();
  const overlayY = useSessionState(state => state.preferences.overlayY);
  const fontSizePt = useSessionState(state => state.preferences.fontSizePt);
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
  const layout = getPlayerLayout({
    width: horizontalBounds.end - horizontalBounds.start,
    bounds: verticalBounds,
    textCenter: overlayY * size.height,
    textHeight: layoutFontSizePt * SUBTITLE_LINE_HEIGHT * TYPICAL_LINE_COUNT,
  });

  function handleLayout({
    nativeEvent: {
      layout: {width, height},
    },
  }: LayoutChangeEvent): void {
    // A screen that is hidden beneath another can report an empty layout.
    if (width > 0 && height > 0) setSize({width, height});
  }

  return {size, horizontalBounds, verticalBounds, layout, handleLayout};
}
