import {Text as NativeText} from 'react-native';
import type {TextProps} from 'react-native';
import {MAX_CONTROL_FONT_SCALE, textColors, typography} from '../styles/theme';
import type {TextColor, TextVariant} from '../styles/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({variant = 'body', color = 'primary', style, ...props}: Props) {
  return <NativeText style={[typography[variant], {color: textColors[color]}, style]} {...props} />;
}

/** One line of text inside a control that cannot grow without limit. */
export function ControlText(props: Props) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} {...props} />;
}
