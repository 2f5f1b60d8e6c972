import CommunitySlider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';
import type {AccessibilityActionEvent} from 'react-native';
import {colors, sizes, textColors} from '../styles/theme';
import {clamp} from '../utils/clamp';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface Props {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  minimum: number;
  maximum: number;
  /** Omit for a continuous slider: the library allocates an array with an entry for each step. */
  step?: number;
  accessibilityStep: number;
  onChange: (value: number) => void;
  onGestureStart?: () => void;
  /** Also called after a screen reader's adjustment. */
  onGestureEnd?: (value: number) => void;
}

export function Slider({label, value, valueText, minimum, maximum, ...props}: Props) {
  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextValue = clamp(value + direction * props.accessibilityStep, minimum, maximum);
    props.onChange(nextValue);
    props.onGestureEnd?.(nextValue);
  }

  // The native slider announces a percentage and moves in fixed steps, so this view replaces it.
  return (
    <View
      accessible
      // iOS does not derive its adjustable trait from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={Math.round(minimum)}
      aria-valuemax={Math.round(maximum)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}>
      <View aria-hidden>
        <CommunitySlider
          tapToSeek
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={props.step}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.selected}
          thumbTintColor={textColors.primary}
          onSlidingStart={props.onGestureStart}
          onValueChange={props.onChange}
          onSlidingComplete={props.onGestureEnd}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: sizes.touchTarget},
  slider: {height: sizes.touchTarget},
});
