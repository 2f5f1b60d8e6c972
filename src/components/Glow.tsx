import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {commonStyles} from '../styles/common';
import {gradients} from '../styles/theme';

const LIGHTS = [
  {color: gradients.brand[0], opacity: 0.3, cx: 0.12, r: 0.9},
  {color: gradients.brand[1], opacity: 0.17, cx: 1, r: 0.7},
];

/** The violet and pink light at the top of a screen. */
export function Glow() {
  const id = useId();
  return (
    <View aria-hidden style={[commonStyles.decoration, styles.glow]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          {LIGHTS.map(({color, opacity, cx, r}, index) => (
            <RadialGradient key={color} id={id + index} cx={cx} cy={0} fx={cx} fy={0} r={r}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {LIGHTS.map(({color}, index) => (
          <Rect key={color} width={1} height={1} fill={`url(#${id + index})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({glow: {height: 300}});
