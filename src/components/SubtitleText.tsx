import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, textColors} from '../styles/theme';
import type {Settings} from '../types/records';
import {CueLines} from './CueLines';

export const SUBTITLE_LINE_HEIGHT = 1.3;

export type SubtitleStyle = Pick<Settings, 'textColor' | 'background'>;

interface Props extends SubtitleStyle {
  cueText: string;
  fontSizePt: number;
  isSecondary?: boolean;
}

/** A cue in the viewer's style, as the Player and the preview in Settings show it. */
export function SubtitleText({cueText, fontSizePt, textColor, background, isSecondary}: Props) {
  return (
    <View style={background === 'box' && styles.box}>
      <CueLines
        cueText={cueText}
        // The viewer sets this size directly, so the system scale must not multiply it.
        allowFontScaling={false}
        style={[
          styles.line,
          isSecondary ? styles.secondary : styles[textColor],
          background === 'shadow' && styles.shadow,
          {fontSize: fontSizePt, lineHeight: fontSizePt * SUBTITLE_LINE_HEIGHT},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {textAlign: 'center', fontWeight: '600', userSelect: 'none'},
  white: {color: textColors.primary},
  yellow: {color: colors.subtitleYellow},
  secondary: {color: textColors.secondary, fontWeight: '500'},
  shadow: {
    textShadowColor: colors.playerBackground,
    textShadowOffset: {width: 0, height: 2},
    textShadowRadius: 4,
  },
  box: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.cover,
    backgroundColor: colors.subtitleBox,
  },
});
