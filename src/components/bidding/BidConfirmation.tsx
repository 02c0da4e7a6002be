import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBidBlocker } from '../../hooks/useBidBlocker';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import type { LotState, VehicleCard } from '../../services/api/schema';
import type { BidKind } from '../../services/pendingBids/pendingBidStorage';
import { bidFlowClosed, bidStepChanged } from '../../store/bidFlowSlice';
import { submitConfirmedBid } from '../../store/bidThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { getVehicleName } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Divider } from '../common/layout';
import { Notice } from '../common/Notice';
import { DeliveredTotalLine } from '../transport/DeliveredTotalLine';
import { VehicleSummary } from '../vehicle/VehicleSummary';
import { BlockedButton } from './BlockedButton';
import { ConfirmationSlider } from './ConfirmationSlider';
import { LargeJumpNotice } from './LargeJumpNotice';
import { useAmountStyle } from './useAmountStyle';

/** In a shorter window, the vehicle's summary would push the binding notice out of view. */
const MIN_SUMMARY_HEIGHT = 600;

interface Props {
  lot: LotState;
  kind: BidKind;
  amountEur: number;
  isSending: boolean;
}

/** While a request is under way, the price may have moved because of that request. */
function hasPriceMoved({ lot, kind, amountEur, isSending }: Props): boolean {
  return !isSending && kind !== 'proxyCancellation' && lot.status === 'open' && amountEur < lot.minimumBidEur;
}

export function BidConfirmation({ vehicle, ...props }: Props & { vehicle: VehicleCard }) {
  const { lot, kind, amountEur } = props;
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const company = useAppSelector(selectUser)?.companyName;
  const amount = formatEur(amountEur);
  const isShortWindow = useScaledWindowSize().height < MIN_SUMMARY_HEIGHT;
  const amountStyle = useAmountStyle(amount);
  const priceMovedText = hasPriceMoved(props)
    ? t('bidding.priceMoved.message', { minimum: formatEur(lot.minimumBidEur) })
    : undefined;
  useAnnouncement(priceMovedText);

  function renderNotices() {
    if (kind === 'proxyCancellation') {
      return <Notice tone="accent" icon={Info} message={t('bidding.proxyCancellation.explanation')} />;
    }
    if (lot.status !== 'open') {
      return null;
    }
    if (priceMovedText) {
      return <Notice tone="warning" title={t('bidding.priceMoved.title')} message={priceMovedText} />;
    }
    return (
      <>
        <LargeJumpNotice lot={lot} amountEur={amountEur} />
        <Notice
          tone="warning"
          icon={Scale}
          title={t(`bidding.${kind}.bindingTitle`)}
          message={t(`bidding.${kind}.bindingText`, { company })}
        />
      </>
    );
  }

  return (
    <>
      {!isShortWindow && (
        <>
          <VehicleSummary vehicle={vehicle} />
          <Divider />
        </>
      )}
      <Column gap="xxs" style={styles.amount}>
        {isShortWindow ? (
          <AppText variant="label" color="textSecondary" align="center">
            {`${t('common.lot', { number: vehicle.lotNumber })} · ${getVehicleName(vehicle)}`}
          </AppText>
        ) : (
          <AppText variant="overline" color="textTertiary" align="center">
            {t(`bidding.${kind}.amountLabel`)}
          </AppText>
        )}
        <AppText
          allowFontScaling={false}
          color={priceMovedText ? 'textTertiary' : 'textPrimary'}
          style={[amountStyle, priceMovedText ? styles.outdated : undefined]}
        >
          {amount}
        </AppText>
        {kind !== 'proxyCancellation' && <DeliveredTotalLine vehicle={vehicle} amountEur={amountEur} />}
      </Column>
      {renderNotices()}
    </>
  );
}

export function BidConfirmationActions(props: Props) {
  const { lot, kind, amountEur, isSending } = props;
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const dispatch = useAppDispatch();
  const blocker = useBidBlocker(lot);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const amount = formatEur(amountEur);
  const submitBid = () => {
    dispatch(submitConfirmedBid());
  };

  function renderMainControl() {
    if (isSending) {
      return <Button isLoading label={t('bidding.sending')} />;
    }
    if (blocker) {
      return <BlockedButton blocker={blocker} />;
    }
    if (kind === 'proxyCancellation') {
      return <Button variant="danger" label={t('bidding.proxyCancellation.confirm')} onPress={submitBid} />;
    }
    if (hasPriceMoved(props)) {
      return (
        <Button
          testID="review-bid"
          label={t(`bidding.${kind}.review`, { amount: formatEur(lot.minimumBidEur) })}
          onPress={() =>
            dispatch(bidStepChanged({ name: 'confirmation', kind, amountEur: lot.minimumBidEur }))
          }
        />
      );
    }
    const actionLabel = t(`bidding.${kind}.confirm`, { amount });
    return isScreenReaderEnabled ? (
      <Button label={actionLabel} onPress={submitBid} />
    ) : (
      <ConfirmationSlider
        label={t(`bidding.${kind}.slide`, { amount })}
        actionLabel={actionLabel}
        onConfirm={submitBid}
      />
    );
  }

  function getSecondaryAction() {
    if (isSending || blocker === 'ended') {
      return { label: t('bidding.checking.leave'), action: bidFlowClosed() };
    }
    if (kind === 'proxyCancellation') {
      return { label: t('bidding.proxyCancellation.keep'), action: bidFlowClosed() };
    }
    const amountText = hasPriceMoved(props) ? undefined : amount;
    return { label: t('bidding.changeAmount'), action: bidStepChanged({ name: 'amount', kind, amountText }) };
  }

  const { label, action } = getSecondaryAction();
  return (
    <>
      {renderMainControl()}
      <Button variant="plain" size="small" label={label} onPress={() => dispatch(action)} />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'center' },
  outdated: { textDecorationLine: 'line-through' },
});
