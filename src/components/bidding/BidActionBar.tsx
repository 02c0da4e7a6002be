import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Gavel from 'lucide-react-native/icons/gavel';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Receipt from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBidBlocker } from '../../hooks/useBidBlocker';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useOfflineDataTimeMs } from '../../hooks/useIsOnline';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { bidFlowOpened, selectPendingStep } from '../../store/bidFlowSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isOwnLead } from '../../utils/bidAmounts';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';
import { ScreenFooter } from '../common/Screen';
import { BidBarButton } from './BidBarButton';
import { BidStatusLine } from './BidStatusLine';
import { BlockedButton } from './BlockedButton';
import { ProxyBidRow } from './ProxyBidRow';

export function BidActionBar({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const { formatEur, formatTime } = useFormatters();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const lot = useLiveLot(vehicle);
  const blocker = useBidBlocker(lot);
  const isNarrow = useIsNarrowWindow();
  const offlineDataTimeMs = useOfflineDataTimeMs();
  const isPending = useAppSelector(state => selectPendingStep(state, vehicle.id) !== undefined);
  const openSheet = () => dispatch(bidFlowOpened({ vehicle }));
  const isPriceOutdated = blocker === 'offline' || lot.status === 'withdrawn';

  function getPriceLabel(): string {
    if (lot.bidCount === 0) {
      return t('common.startPrice');
    }
    if (blocker === 'offline' && offlineDataTimeMs !== null) {
      return t('bidding.bar.bidAtTime', { time: formatTime(offlineDataTimeMs) });
    }
    if (isPriceOutdated) {
      return t('bidding.bar.lastBid');
    }
    return t(lot.status === 'sold' ? 'bidding.bar.soldFor' : 'bidding.bar.currentBid', {
      count: lot.bidCount,
    });
  }

  function renderButton() {
    if (isPending) {
      return (
        <BidBarButton
          variant="secondary"
          icon={Hourglass}
          label={t('bidding.bar.checking')}
          onPress={openSheet}
        />
      );
    }
    if (lot.bidStatus === 'won') {
      const openPurchase = () => navigation.navigate('PurchaseDetail', { purchaseId: vehicle.id });
      return <BidBarButton icon={Receipt} label={t('bidding.bar.viewPurchase')} onPress={openPurchase} />;
    }
    if (isOwnLead(lot) && (blocker === null || blocker === 'limitReached')) {
      return <BidBarButton disabled icon={Check} label={t('bidding.bar.youLead')} />;
    }
    if (blocker) {
      return <BlockedButton blocker={blocker} />;
    }
    const label = t('bidding.bar.bid', { amount: formatEur(lot.minimumBidEur) });
    return <BidBarButton testID="open-bid-sheet" icon={Gavel} label={label} onPress={openSheet} />;
  }

  return (
    <ScreenFooter>
      <BidStatusLine lot={lot} blocker={blocker} isPending={isPending} />
      {blocker === 'limitReached' && (
        <AppText variant="caption" color="warning">
          {t('bidding.bar.limitReached', { limit: formatEur(lot.bidLimitEur) })}
        </AppText>
      )}
      {lot.bidStatus === 'leading' && (blocker === null || blocker === 'offline') && (
        <ProxyBidRow
          lot={lot}
          disabled={blocker !== null || isPending}
          onPress={() => dispatch(bidFlowOpened({ vehicle, kind: 'proxyBid' }))}
        />
      )}
      <Row gap="lg">
        <Column accessible testID="bid-price" style={styles.price}>
          <AppText variant="caption" color="textSecondary">
            {getPriceLabel()}
          </AppText>
          <AppText
            variant={isNarrow ? 'numberMedium' : 'numberLarge'}
            color={isPriceOutdated ? 'textSecondary' : 'textPrimary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatEur(getPriceEur(lot))}
          </AppText>
        </Column>
        <Column fill>{renderButton()}</Column>
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ price: { maxWidth: '48%' } });
