import {ActivityIndicator} from 'react-native';
import {textColors} from '../styles/theme';

/** Animates on the UI thread, so it keeps turning while JavaScript decodes a file. */
export function Spinner({label}: {label: string}) {
  return <ActivityIndicator aria-label={label} color={textColors.link} />;
}
