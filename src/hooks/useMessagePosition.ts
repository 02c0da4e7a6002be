import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';
import { useAppSelector } from '../store/hooks';

const HEADER_CLEARANCE = sizes.touchTarget + spacing.xl;
const TAB_BAR_CLEARANCE = sizes.tabBar + 2 * spacing.xxl;

/** Positions a floating message below the header, or above the tab bar while an outbid banner is at the top. */
export function useMessagePosition(): ViewStyle {
  const { top, bottom } = useSafeAreaInsets();
  const hasBanner = useAppSelector(state => state.alerts.bannerQueue.length > 0);
  return hasBanner ? { bottom: bottom + TAB_BAR_CLEARANCE } : { top: top + HEADER_CLEARANCE };
}
