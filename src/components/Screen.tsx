import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {commonStyles} from '../styles/common';
import {colors, spacing} from '../styles/theme';
import {Glow} from './Glow';
import {useBottomClearance} from './useTabBarMetrics';

interface Props {
  backdrop?: ReactNode;
}

/** The background and the top and side insets. Its content handles the bottom by scrolling. */
export function Screen({backdrop = <Glow />, children}: PropsWithChildren<Props>) {
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {backdrop}
      <View style={[commonStyles.fill, {marginTop: top, marginLeft: left, marginRight: right}]}>
        {children}
      </View>
    </View>
  );
}

/** The props that make any scrolling list clear the keyboard, the home bar and the tab bar. */
export function useScrollProps(hasTabBar = false) {
  const paddingBottom = useBottomClearance(hasTabBar) + spacing.lg;
  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    contentContainerStyle: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom},
  } satisfies ScrollViewProps;
}

export function ScrollScreen({
  hasTabBar,
  backdrop,
  children,
}: PropsWithChildren<Props & {hasTabBar?: boolean}>) {
  return (
    <Screen backdrop={backdrop}>
      <ScrollView {...useScrollProps(hasTabBar)}>
        <View style={[commonStyles.column, commonStyles.stack, styles.content]}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, paddingTop: spacing.md},
});
