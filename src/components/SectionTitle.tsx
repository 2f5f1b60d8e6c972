import {StyleSheet} from 'react-native';
import {Text} from './Text';
import {spacing} from '../styles/theme';

export function SectionTitle({children}: {children: string}) {
  return (
    <Text role="heading" variant="label" color="secondary" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: spacing.xs, marginBottom: -spacing.xs, marginLeft: spacing.xs},
});
