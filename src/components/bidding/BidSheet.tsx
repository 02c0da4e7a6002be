import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { bidFlowClosed } from '../../store/bidFlowSlice';
import { describeBidResult, type BidResult } from '../../store/bidResults';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { BottomSheet } from '../common/BottomSheet';
import { LotCountdownBadge } from '../common/CountdownBadge';
import { Notice } from '../common/Notice';
import { BackgroundBidOverlay, BackgroundBidResults } from './BackgroundBids';
import { BidAmountActions, BidAmountForm } from './BidAmountForm';
import { BidCheck, BidCheckActions } from './BidCheck';
import { BidConfirmation, BidConfirmationActions } from './BidConfirmation';

/** The one bid sheet of the app. `bidFlowOpened` opens it over any screen. */
export function BidSheet() {
  const vehicle = useAppSelector(state => state.bidFlow.vehicle);
  return (
    <>
      <BackgroundBidOverlay />
      {vehicle && <VehicleBidSheet vehicle={vehicle} />}
    </>
  );
}

function VehicleBidSheet({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isOpen, step, result } = useAppSelector(state => state.bidFlow);
  const lot = useLiveLot(vehicle);

  function renderStep() {
    if (step.name === 'amount') {
      return {
        title: t(`bidding.${step.kind}.title`),
        content: <BidAmountForm vehicle={vehicle} lot={lot} step={step} />,
        footer: <BidAmountActions lot={lot} step={step} />,
      };
    }
    if (step.name === 'checking') {
      return {
        content: <BidCheck vehicle={vehicle} lot={lot} request={step.request} />,
        footer: <BidCheckActions />,
      };
    }
    const { kind, amountEur } = step.name === 'confirmation' ? step : step.request;
    const props = { lot, kind, amountEur, isSending: step.name === 'sending' };
    return {
      title: t(`bidding.${kind}.confirmTitle`),
      content: <BidConfirmation vehicle={vehicle} {...props} />,
      footer: <BidConfirmationActions {...props} />,
    };
  }

  const { content, ...sheetProps } = renderStep();
  return (
    <BottomSheet
      isOpen={isOpen}
      accessory={<LotCountdownBadge lot={lot} />}
      onClose={() => dispatch(bidFlowClosed())}
      {...sheetProps}
    >
      {lot.status === 'withdrawn' && (
        <Notice
          tone="warning"
          icon={Ban}
          title={t('bidding.withdrawn')}
          message={t('bidding.bar.withdrawn')}
        />
      )}
      {result && <BidResultNotice result={result} />}
      {isOpen && <BackgroundBidResults />}
      {content}
    </BottomSheet>
  );
}

function BidResultNotice({ result }: { result: BidResult }) {
  const description = describeBidResult(result);
  useAnnouncement(`${description.title} ${description.message}`);
  return (
    <View testID="bid-result">
      <Notice {...description} />
    </View>
  );
}
