import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/common';
import {colors, radii, spacing} from '../styles/theme';
import {ControlText} from './Text';
import {Touchable} from './Touchable';

interface Props<Value extends string> {
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[commonStyles.decoration, commonStyles.pill, styles.track]} />
      {(Object.keys(options) as Value[]).map(option => (
        <Touchable
          key={option}
          role="radio"
          label={options[option]}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}>
          <View style={[commonStyles.centered, styles.thumb, option === value && styles.selected]}>
            <ControlText variant="label" color={option === value ? 'primary' : 'secondary'}>
              {options[option]}
            </ControlText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexGrow: 1, paddingHorizontal: spacing.xs},
  track: {backgroundColor: colors.card},
  segment: {flexGrow: 1, paddingVertical: spacing.xs},
  thumb: {flexGrow: 1, paddingHorizontal: spacing.md, borderRadius: radii.pill},
  selected: {backgroundColor: colors.selected},
});
