import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';

export const IsInTabContext = createContext(false);

/** The padding that keeps the end of scrolling content above the tab bar and the home indicator. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(IsInTabContext) ? sizes.tabBar + spacing.xxl + spacing.lg : 0;
  return useSafeAreaInsets().bottom + spacing.xl + tabBarHeight;
}
