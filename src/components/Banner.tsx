import {StyleSheet, View} from 'react-native';
import {OFFLINE_MESSAGE} from '../domain/errorMessages';
import {commonStyles} from '../styles/common';
import {colors, radii, spacing} from '../styles/theme';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {TextButton} from './TextButton';

const TONES = {
  info: {icon: 'info', color: 'secondary', backgroundColor: colors.control},
  warning: {icon: 'warningFilled', color: 'warning', backgroundColor: colors.warningSurface},
  error: {icon: 'errorFilled', color: 'error', backgroundColor: colors.errorSurface},
} as const;

interface Props {
  tone: keyof typeof TONES;
  message: string;
  detail?: string | null;
  action?: Action;
}

export function Banner({tone, message, detail, action}: Props) {
  const {icon, color, backgroundColor} = TONES[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[commonStyles.row, styles.banner, {backgroundColor}]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="label" color={tone === 'info' ? 'primary' : color}>
          {message}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {action && <TextButton {...action} color="primary" />}
    </View>
  );
}

/** `onRetry` is for a catalog that is unreachable on a connected network. */
export function OfflineBanner({onRetry}: {onRetry?: () => void}) {
  return (
    <Banner
      tone="warning"
      message={OFFLINE_MESSAGE}
      action={onRetry && {label: 'Retry', onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
  texts: {flex: 1, gap: 2, paddingVertical: spacing.md + 2},
});
