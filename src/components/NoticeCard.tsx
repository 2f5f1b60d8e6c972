import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/common';
import {colors, radii, spacing} from '../styles/theme';
import type {Action} from './Button';
import {ControlText} from './Text';
import {TextButton} from './TextButton';

interface Props {
  icon: ReactNode;
  message: string;
  detail?: string | null;
  actions?: Action[];
  /** For a slot of fixed height: limits `message` to this many lines, and `detail` to one. */
  messageLineCount?: number;
}

/** The surface of a toast, and of an offer in the Player. */
export function NoticeCard({icon, message, detail, actions = [], messageLineCount}: Props) {
  const isDense = messageLineCount !== undefined;
  return (
    <View style={[commonStyles.outline, styles.card]}>
      {icon && <View style={styles.icon}>{icon}</View>}
      <View style={[styles.texts, isDense && styles.denseTexts]}>
        <ControlText numberOfLines={messageLineCount ?? 3}>{message}</ControlText>
        {Boolean(detail) && (
          <ControlText variant="caption" color="secondary" numberOfLines={isDense ? 1 : 4}>
            {detail}
          </ControlText>
        )}
      </View>
      {actions.map(action => (
        <TextButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
  },
  icon: {marginRight: spacing.md},
  texts: {flex: 1, paddingVertical: spacing.lg},
  denseTexts: {paddingVertical: spacing.sm},
});
