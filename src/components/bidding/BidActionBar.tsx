import Check from 'lucide-react-native/icons/check';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot, useLotPhase } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { bidFlowOpened } from '../../store/bidFlowSlice';
import { useAppDispatch } from '../../store/hooks';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { Button } from '../common/Button';
import { LotCountdownBadge } from '../common/CountdownBadge';
import { Column, Row } from '../common/layout';
import { ScreenFooter } from '../common/Screen';

export function BidActionBar({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const dispatch = useAppDispatch();
  const lot = useLiveLot(vehicle);
  const phase = useLotPhase(lot);
  const isOwnLead = lot.bidStatus === 'leading' && !lot.isColleagueBid;

  function getStatusText(): string {
    if (lot.companyBidEur === null) {
      return '';
    }
    if (lot.isColleagueBid) {
      return t('bidding.colleagueBid');
    }
    return isOwnLead
      ? t('bidding.highestIsYours')
      : t('bidding.ownBid', { amount: formatEur(lot.companyBidEur) });
  }

  function renderButton() {
    if (phase !== 'live') {
      return <Button disabled label={t(phase === 'upcoming' ? 'bidding.notStarted' : 'bidding.ended')} />;
    }
    if (isOwnLead) {
      return <Button disabled icon={Check} label={t('bidding.youLead')} />;
    }
    return (
      <Button
        icon={Gavel}
        label={t('bidding.bid', { amount: formatEur(lot.minimumBidEur) })}
        onPress={() => dispatch(bidFlowOpened({ vehicle }))}
      />
    );
  }

  return (
    <ScreenFooter>
      <Row>
        <BidStatusBadge status={lot.bidStatus} />
        <Column fill>
          <AppText variant="caption" color="textSecondary">
            {getStatusText()}
          </AppText>
        </Column>
        <LotCountdownBadge lot={lot} />
      </Row>
      <Row gap="xl">
        <Column>
          <AppText variant="caption" color="textSecondary">
            {lot.bidCount > 0
              ? t('bidding.currentBidWithCount', { count: lot.bidCount })
              : t('common.startPrice')}
          </AppText>
          <AppText variant="numberLarge">{formatEur(getPriceEur(lot))}</AppText>
        </Column>
        <Column fill>{renderButton()}</Column>
      </Row>
    </ScreenFooter>
  );
}
