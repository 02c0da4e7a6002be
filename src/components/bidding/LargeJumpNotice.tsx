import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { LotState } from '../../services/api/schema';
import { isLargeJump } from '../../utils/bidAmounts';
import { Notice } from '../common/Notice';

export function LargeJumpNotice({ lot, amountEur }: { lot: LotState; amountEur: number }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  if (!isLargeJump(amountEur, lot)) {
    return null;
  }
  const difference = formatEur(amountEur - lot.minimumBidEur);
  return <Notice tone="warning" icon={TriangleAlert} message={t('bidding.largeJump', { difference })} />;
}
