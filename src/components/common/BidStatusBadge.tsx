import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { BidStatus } from '../../services/api/schema';
import { Badge } from './Badge';

const BID_STATUS_STYLES = {
  leading: { tone: 'success', icon: ArrowUp },
  outbid: { tone: 'danger', icon: ArrowDown },
  won: { tone: 'success', icon: Trophy },
  lost: { tone: 'neutral', icon: X },
} as const;

export function BidStatusBadge({ status }: { status: BidStatus }) {
  const { t } = useTranslation();
  return status === 'none' ? null : (
    <Badge {...BID_STATUS_STYLES[status]} label={t(`common.bidStatus.${status}`)} />
  );
}
