import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/common';
import {sizes} from '../styles/theme';
import {ControlText} from './Text';

export function TabHeader({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <View style={[commonStyles.row, styles.header]}>
      <ControlText role="heading" variant="display">
        {title}
      </ControlText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {justifyContent: 'space-between', minHeight: sizes.touchTarget},
});
