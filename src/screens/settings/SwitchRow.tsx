import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ListRow} from '../../components/ListRow';
import {colors, radii, textColors, TRANSITION_MS} from '../../styles/theme';

const THUMB_TRAVEL = 20;

interface Props {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes one large target and one stop for a screen reader. */
export function SwitchRow({title, isOn, onChange}: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: TRANSITION_MS})}],
  }));
  return (
    <ListRow
      role="switch"
      title={title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.selected},
  trackOn: {backgroundColor: colors.accentStrong},
  thumb: {width: 24, height: 24, borderRadius: radii.pill, backgroundColor: textColors.primary},
});
