import {StyleSheet} from 'react-native';
import {commonStyles} from '../styles/common';
import {spacing} from '../styles/theme';
import type {TextColor} from '../styles/theme';
import type {Action} from './Button';
import {ControlText} from './Text';
import {Touchable} from './Touchable';

export function TextButton({label, onPress, color = 'link'}: Action & {color?: TextColor}) {
  return (
    <Touchable label={label} onPress={onPress} style={[commonStyles.centered, styles.button]}>
      <ControlText variant="bodyStrong" color={color}>
        {label}
      </ControlText>
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {paddingHorizontal: spacing.sm}});
