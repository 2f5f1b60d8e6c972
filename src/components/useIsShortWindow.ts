import {useWindowDimensions} from 'react-native';
import {sizes} from '../styles/theme';

/** True in landscape on a phone, and in split screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < sizes.shortWindowHeight;
}
