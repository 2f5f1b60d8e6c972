import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';
import {SubtitleText} from '../../components/SubtitleText';
import {ControlText} from '../../components/Text';
import {useStoreData} from '../../hooks/useStoreData';
import {commonStyles} from '../../styles/common';
import {colors, radii, spacing} from '../../styles/theme';
import {useSessionState} from './SessionContext';

export const SECONDARY_FONT_SCALE = 0.72;
/** Each step shrinks by at least this factor, so fitting ends after a few layouts. */
const MAX_SHRINK_FACTOR = 0.95;
const MIN_FONT_SCALE = 0.05;

interface FitProps {
  maxHeight: number;
  renderText: (fontScale: number) => ReactNode;
}

/**
 * Reduces `fontScale` until the text is no taller than `maxHeight`. Text that fits renders once.
 */
function ShrinkToFit({maxHeight, renderText}: FitProps) {
  const [fontScale, setFontScale] = useState(1);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (layout.height <= maxHeight || fontScale <= MIN_FONT_SCALE) return;
    // Wrapped text loses height with the square of its scale.
    setFontScale(fontScale * Math.min(Math.sqrt(maxHeight / layout.height), MAX_SHRINK_FACTOR));
  }

  return (
    <View onLayout={handleLayout} style={styles.text}>
      {renderText(fontScale)}
    </View>
  );
}

interface Props {
  availableWidth: number;
  availableHeight: number;
  /** Also shows a handle between cues. */
  showsOutline: boolean;
}

export function CueBlock({availableWidth, availableHeight, showsOutline}: Props) {
  const cue = useSessionState(state => state.cue);
  const secondaryCue = useSessionState(state => state.secondaryCue);
  const fontSizePt = useSessionState(state => state.preferences.fontSizePt);
  const subtitleStyle = useStoreData(({settings: {textColor, background}}) => ({
    textColor,
    background,
  }));
  if (!cue && !secondaryCue && !showsOutline) return null;

  const renderText = (fontScale: number) => (
    <>
      {cue && (
        <SubtitleText cueText={cue.text} fontSizePt={fontSizePt * fontScale} {...subtitleStyle} />
      )}
      {secondaryCue && (
        <SubtitleText
          isSecondary
          cueText={secondaryCue.text}
          fontSizePt={fontSizePt * fontScale * SECONDARY_FONT_SCALE}
          {...subtitleStyle}
        />
      )}
    </>
  );

  return (
    <>
      {showsOutline && <View style={[commonStyles.decoration, styles.outline]} />}
      {cue || secondaryCue ? (
        <ShrinkToFit
          // Fitting starts again from full size whenever its inputs change.
          key={[
            cue?.index,
            secondaryCue?.index,
            fontSizePt,
            availableWidth,
            availableHeight,
          ].join()}
          maxHeight={availableHeight}
          renderText={renderText}
        />
      ) : (
        <ControlText variant="label" color="tertiary" style={styles.handleLabel}>
          Drag to move the subtitles
        </ControlText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: {gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: 6},
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.selected,
    borderRadius: radii.cover + 2,
  },
  handleLabel: {
    paddingHorizontal: spacing.xl - 4,
    paddingVertical: spacing.md + 2,
    userSelect: 'none',
  },
});
