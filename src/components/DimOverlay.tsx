import {View} from 'react-native';
import {commonStyles} from '../styles/common';
import {colors} from '../styles/theme';

/** Darkens everything beneath it. `level` is an opacity. */
export function DimOverlay({level}: {level: number}) {
  if (level === 0) return null;
  const style = {backgroundColor: colors.playerBackground, opacity: level};
  return <View testID="dim-overlay" style={[commonStyles.decoration, style]} />;
}
