import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBidBlocker } from '../../hooks/useBidBlocker';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import type { LotState, VehicleCard } from '../../services/api/schema';
import type { BidKind } from '../../services/pendingBids/pendingBidStorage';
import { bidFlowClosed, bidStepChanged } from '../../store/bidFlowSlice';
import { submitConfirmedBid } from '../../store/bidThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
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
  const amountStyle = useAmountStyle(amount);
  const priceMovedText = hasPriceMoved(props)
    ? t('bidding.priceMoved.message', { minimum: formatEur(lot.minimumBidEur) })
    : undefined;
  useAnnouncement(priceMovedText);

  function renderNotices() {
    if (kind === 'proxyCancellation') {
      return <Notice tone="accent" icon={Info} message={t('bidding.proxyCancellation.explanation')} />;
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
      <VehicleSummary vehicle={vehicle} />
      <Divider />
      <Column gap="xxs" style={styles.amount}>
        <AppText variant="overline" color="textTertiary" align="center">
          {t(`bidding.${kind}.amountLabel`)}
        </AppText>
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
    return isScreenReaderEnabled ? (
      <Button label={t(`bidding.${kind}.confirm`, { amount })} onPress={submitBid} />
    ) : (
      <ConfirmationSlider label={t(`bidding.${kind}.slide`, { amount })} onConfirm={submitBid} />
    );
  }

  function getSecondaryAction() {
    if (isSending) {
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
