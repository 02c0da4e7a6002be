import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import type { AuctionStatus } from '../../services/api/schema';
import { Badge } from '../common/Badge';

const STATUS_STYLES = {
  upcoming: { tone: 'accent', icon: CalendarClock },
  live: { tone: 'success', icon: Radio },
  closed: { tone: 'neutral', icon: Lock },
} as const;

export function AuctionStatusBadge({ status }: { status: AuctionStatus }) {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} label={t(`common.auctionStatus.${status}`)} />;
}
