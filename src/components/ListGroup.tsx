import {Children} from 'react';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {commonStyles} from '../styles/common';
import {colors} from '../styles/theme';

/** A card with a divider between its rows. */
export function ListGroup({
  children,
  ...props
}: PropsWithChildren<Pick<ViewProps, 'role' | 'aria-label'>>) {
  return (
    <View style={commonStyles.card} {...props}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({divider: {borderTopWidth: 1, borderTopColor: colors.divider}});
