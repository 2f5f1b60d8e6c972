import {StyleSheet, View} from 'react-native';
import Svg, {Text as SvgText} from 'react-native-svg';
import type {Language} from '../domain/search/languageTable';
import {commonStyles} from '../styles/common';
import {colors, fonts, radii, spacing, textColors} from '../styles/theme';
import {ControlText} from './Text';
import {Touchable} from './Touchable';

interface Props {
  language: Language;
  isSelected: boolean;
  onPress: () => void;
}

export function LanguageTile({language: {code, name, nativeName}, isSelected, onPress}: Props) {
  return (
    <Touchable
      role="radio"
      label={name === nativeName ? name : `${name}, ${nativeName}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        commonStyles.centered,
        commonStyles.outline,
        styles.tile,
        isSelected && styles.selected,
      ]}>
      <View aria-hidden style={commonStyles.decoration}>
        <Svg width="100%" height="100%" viewBox="0 0 110 82">
          <SvgText
            x={55}
            y={61}
            textAnchor="middle"
            fontFamily={fonts.extraBold}
            fontSize={56}
            fill={textColors.primary}
            opacity={0.05}>
            {code.charAt(0).toUpperCase() + code.slice(1)}
          </SvgText>
        </Svg>
      </View>
      <ControlText
        variant={nativeName.length > 11 ? 'captionStrong' : 'bodyStrong'}
        adjustsFontSizeToFit>
        {nativeName}
      </ControlText>
      <ControlText variant="caption" color="secondary">
        {name}
      </ControlText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    height: 82,
    margin: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  selected: {
    borderColor: colors.accent,
    borderBottomColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
});
