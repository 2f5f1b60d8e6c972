import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {sizes} from '../styles/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a name, a role, a minimum size and a pressed state. */
export function Touchable({label, role = 'button', style, ...props}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  pressed: {opacity: 0.6},
});
