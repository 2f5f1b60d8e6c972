import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from './theme';

const outline = {
  borderWidth: 1,
  borderColor: colors.border,
  borderBottomColor: colors.fadedBorder,
};

export const commonStyles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  centered: {alignItems: 'center', justifyContent: 'center'},
  centeredText: {textAlign: 'center'},
  column: {width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center'},
  stack: {gap: spacing.md},
  outline,
  card: {...outline, borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden'},
  pill: {...outline, borderRadius: radii.pill, backgroundColor: colors.control},
  /** Covers its parent without receiving touches. */
  decoration: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
});
