import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Rect} from 'react-native-svg';
import {commonStyles} from '../styles/common';
import {fonts, gradients, textColors} from '../styles/theme';
import {APP_NAME} from '../utils/appInfo';
import {Gradient} from './Gradient';
import {Text} from './Text';

/** The app's icon and name. The shapes are those of `assets/icon.svg`. */
export function Logo({size}: {size: number}) {
  return (
    <View style={[commonStyles.row, {gap: size / 3}]}>
      <View aria-hidden style={[styles.icon, {borderRadius: size * 0.28}]}>
        <Gradient colors={gradients.brand} direction="diagonal" />
        <View>
          <Svg width={size} height={size} viewBox="0 0 96 96" fill={textColors.primary}>
            <Circle cx={48} cy={30} r={9} />
            <Rect x={18} y={52} width={60} height={9} rx={4.5} />
            <Rect x={30} y={68} width={36} height={9} rx={4.5} opacity={0.7} />
          </Svg>
        </View>
      </View>
      <Text
        allowFontScaling={false}
        style={[styles.name, {fontSize: size * 0.6, lineHeight: size}]}>
        {APP_NAME}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {overflow: 'hidden'},
  name: {fontFamily: fonts.extraBold, letterSpacing: -0.3},
});
