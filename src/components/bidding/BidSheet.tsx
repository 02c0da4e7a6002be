import { useTranslation } from 'react-i18next';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { bidFlowClosed, isAwaitingResult } from '../../store/bidFlowSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { BottomSheet } from '../common/BottomSheet';
import { LotCountdownBadge } from '../common/CountdownBadge';
import { Divider } from '../common/layout';
import { Notice } from '../common/Notice';
import { VehicleSummary } from '../vehicle/VehicleSummary';
import { BidAmountForm } from './BidAmountForm';
import { BidConfirmation } from './BidConfirmation';

/** The one bid sheet of the app. `bidFlowOpened` opens it over any screen. */
export function BidSheet() {
  const vehicle = useAppSelector(state => state.bidFlow.vehicle);
  return vehicle && <VehicleBidSheet vehicle={vehicle} />;
}

function VehicleBidSheet({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isOpen, step } = useAppSelector(state => state.bidFlow);
  const lot = useLiveLot(vehicle);
  return (
    <BottomSheet
      isOpen={isOpen}
      title={t(step.name === 'amount' ? 'bidding.title' : 'bidding.confirmTitle')}
      accessory={<LotCountdownBadge lot={lot} />}
      onClose={isAwaitingResult(step) ? undefined : () => dispatch(bidFlowClosed())}
    >
      <VehicleSummary vehicle={vehicle} />
      <Divider />
      {step.name === 'amount' && (
        <BidAmountForm
          lot={lot}
          vatRegime={vehicle.vatRegime}
          initialAmountEur={step.amountEur}
          rejectionCode={step.rejectionCode}
        />
      )}
      {(step.name === 'confirmation' || step.name === 'submitting') && (
        <BidConfirmation
          amountEur={step.amountEur}
          vatRegime={vehicle.vatRegime}
          isSubmitting={step.name === 'submitting'}
        />
      )}
      {step.name === 'checking' && (
        <Notice tone="accent" title={t('bidding.checkingTitle')} message={t('bidding.checkingText')} />
      )}
    </BottomSheet>
  );
}
