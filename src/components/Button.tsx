import {StyleSheet} from 'react-native';
import {commonStyles} from '../styles/common';
import {colors, gradients, radii, sizes, spacing} from '../styles/theme';
import {Gradient} from './Gradient';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  isDisabled?: boolean;
}

export function Button({label, onPress, variant = 'primary', icon, isDisabled}: ButtonProps) {
  const enabledColor = variant === 'destructive' ? 'error' : 'primary';
  const color = isDisabled ? 'tertiary' : enabledColor;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[commonStyles.row, styles.button, variant === 'destructive' && styles.destructive]}>
      {variant === 'primary' && !isDisabled && <Gradient colors={gradients.action} />}
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="subtitle"
        color={color}
        style={[commonStyles.shrink, commonStyles.centeredText]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.primaryButton,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  destructive: {backgroundColor: colors.errorSurface},
});
