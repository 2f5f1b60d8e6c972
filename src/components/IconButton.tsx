import {StyleSheet} from 'react-native';
import {commonStyles} from '../styles/common';
import {gradients, radii, sizes} from '../styles/theme';
import type {TextColor} from '../styles/theme';
import {Gradient} from './Gradient';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';
import type {TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  variant?: 'filled' | 'plain' | 'primary';
  size?: number;
  iconSize?: number;
  color?: TextColor;
}

export function IconButton({
  icon,
  variant = 'filled',
  size = sizes.touchTarget,
  iconSize = 22,
  color,
  style,
  ...props
}: Props) {
  const surface = variant === 'primary' && props.disabled ? 'filled' : variant;
  return (
    <Touchable
      style={[
        commonStyles.centered,
        styles.button,
        surface === 'filled' && commonStyles.pill,
        {width: size, height: size},
        style,
      ]}
      {...props}>
      {surface === 'primary' && <Gradient colors={gradients.action} />}
      <Icon name={icon} size={iconSize} color={props.disabled ? 'tertiary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {borderRadius: radii.pill, overflow: 'hidden'}});
