import Ban from 'lucide-react-native/icons/ban';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import type { BidBlocker } from '../../hooks/useBidBlocker';
import { useFormatters } from '../../hooks/useFormatters';
import type { LotState } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { LotCountdownBadge } from '../common/CountdownBadge';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { LabelledAmount } from './LabelledAmount';

interface Props {
  lot: LotState;
  blocker: BidBlocker | null;
  isPending: boolean;
}

/** The first line of the bid bar: where the company stands, and how long is left. */
export function BidStatusLine({ lot, blocker, isPending }: Props) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const endTime = formatDayAndTime(lot.lotEndsAt);

  if (blocker === 'offline') {
    const status = lot.bidStatus === 'leading' || lot.bidStatus === 'outbid' ? lot.bidStatus : 'none';
    return (
      <Row gap="sm">
        <Icon icon={History} size={15} color="textSecondary" />
        <Column fill>
          <Caption text={t(`bidding.bar.offlineStatus.${status}`)} />
        </Column>
        <Caption text={t('connection.dueToEnd', { time: endTime })} />
      </Row>
    );
  }
  if (lot.status === 'withdrawn') {
    return (
      <Row>
        <Badge icon={Ban} label={t('bidding.withdrawn')} />
        <Caption text={t('bidding.bar.withdrawn')} />
      </Row>
    );
  }

  function renderDetail() {
    if (isPending) {
      return <Caption text={t('bidding.bar.pending')} />;
    }
    if (lot.status === 'unsold') {
      return <Caption text={t('bidding.bar.unsold', { time: endTime })} />;
    }
    if (blocker === 'upcoming') {
      return <Caption text={t('bidding.bar.opens', { time: formatDayAndTime(lot.startsAt) })} />;
    }
    if (lot.companyBidEur === null) {
      return <Caption text={t(lot.status === 'open' ? 'bidding.bar.noOwnBid' : 'bidding.bar.soldToOther')} />;
    }
    if (lot.bidStatus === 'outbid' || lot.bidStatus === 'lost') {
      const label = t(lot.isColleagueBid ? 'bidding.bar.colleagueBid' : 'bidding.bid.amountLabel');
      return <LabelledAmount label={label} amountEur={lot.companyBidEur} />;
    }
    return (
      <Caption text={t(lot.isColleagueBid ? 'bidding.bar.colleagueBid' : 'bidding.bar.highestIsYours')} />
    );
  }

  return (
    <Row>
      <BidStatusBadge status={lot.bidStatus} />
      <Column fill>{renderDetail()}</Column>
      <LotCountdownBadge lot={lot} />
    </Row>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  );
}
