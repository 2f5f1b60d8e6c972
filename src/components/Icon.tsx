import {View} from 'react-native';
import {textColors} from '../styles/theme';
import type {TextColor} from '../styles/theme';
import * as icons from './icons';

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the control around an icon carries the accessible name. */
export function Icon({name, size = 20, color = 'primary'}: Props) {
  const SolarIcon = icons[name];
  return (
    <View aria-hidden>
      <SolarIcon size={size} color={textColors[color]} />
    </View>
  );
}
