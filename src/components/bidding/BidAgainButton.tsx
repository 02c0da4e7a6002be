import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { useBidBlocker } from '../../hooks/useBidBlocker';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { bidFlowOpened } from '../../store/bidFlowSlice';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../common/Button';

/** Opens the confirmation of the minimum bid. Renders nothing unless the company is outbid and can bid. */
export function BidAgainButton({ vehicle, onPress }: { vehicle: VehicleCard; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const dispatch = useAppDispatch();
  const lot = useLiveLot(vehicle);
  const blocker = useBidBlocker(lot);
  if (lot.bidStatus !== 'outbid' || (blocker && blocker !== 'offline')) {
    return null;
  }

  function openConfirmation(): void {
    dispatch(bidFlowOpened({ vehicle, amountEur: lot.minimumBidEur }));
    onPress?.();
  }

  return (
    <Button
      size="small"
      icon={Gavel}
      label={t('bidding.bidAgain', { amount: formatEur(lot.minimumBidEur) })}
      disabled={blocker === 'offline'}
      onPress={openConfirmation}
    />
  );
}
