import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../styles/theme';
import {useIsShortWindow} from './useIsShortWindow';

const SHORT_TAB_BAR_HEIGHT = 54;

export function useTabBarMetrics(): {height: number; bottom: number; isShort: boolean} {
  const isShort = useIsShortWindow();
  const bottom = Math.max(useSafeAreaInsets().bottom, isShort ? spacing.sm : spacing.lg);
  return {height: isShort ? SHORT_TAB_BAR_HEIGHT : sizes.tabBar, bottom, isShort};
}

/** The height at the bottom of the window that the home bar, and the tab bar if any, take up. */
export function useBottomClearance(hasTabBar: boolean): number {
  const {height, bottom} = useTabBarMetrics();
  return hasTabBar ? height + bottom : bottom;
}
