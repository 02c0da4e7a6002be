import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { BidBlocker } from '../../hooks/useBidBlocker';
import { BidBarButton } from './BidBarButton';

const ICONS = { offline: WifiOff, upcoming: Clock, closing: Hourglass, ended: undefined, limitReached: Ban };

/** Replaces a button that would bid, and names the reason. */
export function BlockedButton({ blocker }: { blocker: BidBlocker }) {
  const { t } = useTranslation();
  return <BidBarButton disabled icon={ICONS[blocker]} label={t(`bidding.blocker.${blocker}`)} />;
}
