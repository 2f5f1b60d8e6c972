import {StyleSheet, View} from 'react-native';
import {colors, gradients, radii} from '../styles/theme';
import {Gradient} from './Gradient';

/** Decorative: the control that contains it states the progress in its accessible name. */
export function ProgressBar({fraction}: {fraction: number}) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, {width: `${fraction * 100}%`}]}>
        <Gradient colors={gradients.brand} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 4, borderRadius: radii.pill, backgroundColor: colors.watermark},
  fill: {height: 4, minWidth: 4, borderRadius: radii.pill, overflow: 'hidden'},
});
