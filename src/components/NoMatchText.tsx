import {StyleSheet} from 'react-native';
import {spacing} from '../styles/theme';
import {Text} from './Text';

/** The empty state of a list inside a sheet. */
export function NoMatchText({children}: {children: string}) {
  return (
    <Text role="alert" color="secondary" style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({text: {padding: spacing.xl, textAlign: 'center'}});
