import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';

/** Height at the bottom of the screen's body that the home indicator or the price bar covers. */
export const ContentInsetContext = createContext(0);

/** Returns the bottom safe area inset, or 0 on a tab screen, where the tab bar absorbs it. */
export function useSafeBottomInset() {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return isTabScreen ? 0 : insets.bottom;
}

/** Returns the bottom padding that lets scrolling content clear whatever covers it. */
export function useContentBottomInset() {
  const { spacing } = useTheme();
  return useContext(ContentInsetContext) + spacing.lg;
}
