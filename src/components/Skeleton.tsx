import {useEffect} from 'react';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {colors, radii, spacing} from '../styles/theme';

const PULSE_MS = 800;

/** Pulses the placeholder shapes inside it while content loads. */
export function Skeleton({label, children}: PropsWithChildren<{label: string}>) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: PULSE_MS}), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.skeleton, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonShape(
  style: Pick<ViewStyle, 'width' | 'height' | 'borderRadius' | 'alignSelf'>,
) {
  return <View style={[styles.shape, style]} />;
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.sm},
  shape: {borderRadius: radii.cover, backgroundColor: colors.control},
});
