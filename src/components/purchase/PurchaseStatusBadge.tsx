import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import type { PurchaseStatus } from '../../services/api/schema';
import { Badge } from '../common/Badge';

const STATUS_STYLES = {
  awaiting_payment: { tone: 'warning', icon: Hourglass },
  paid: { tone: 'accent', icon: Check },
  in_transport: { tone: 'accent', icon: Truck },
  delivered: { tone: 'success', icon: PackageCheck },
  claim_open: { tone: 'danger', icon: MessageSquareWarning },
} as const;

export function PurchaseStatusBadge({ status }: { status: PurchaseStatus }) {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} label={t(`purchases.status.${status}`)} />;
}
