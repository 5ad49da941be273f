import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, sizes } from '../config/layout';

/** The distance from the screen's bottom edge that keeps content clear of the home bar. */
export function useHomeBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, GUTTER);
}

/** The padding that lets scrolling content clear the home bar, and the tab bar in a tab. */
export function useScrollBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useHomeBarInset() + GUTTER + (isInTab ? sizes.tabBar : 0);
}
