import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {commonStyles} from '../styles/common';
import type {GradientColors} from '../styles/theme';

const END_POINTS = {
  horizontal: {x2: 1, y2: 0},
  vertical: {x2: 0, y2: 1},
  diagonal: {x2: 1, y2: 1},
};

interface Props {
  colors: GradientColors;
  /** One for each color. Colors are opaque by default. */
  opacities?: number[];
  direction?: keyof typeof END_POINTS;
}

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export function Gradient({colors, opacities, direction = 'horizontal'}: Props) {
  const id = useId();
  return (
    <View aria-hidden style={commonStyles.decoration}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} {...END_POINTS[direction]}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
                stopOpacity={opacities?.[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
