import type { TFunction } from 'i18next';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerClock } from '../../hooks/useServerClock';
import type { BidHistoryEntry, LotState } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { Flag } from '../common/Flag';
import { Column, Row } from '../common/layout';

export const BID_ROW_HEIGHT = 48;

interface Props {
  entry: BidHistoryEntry;
  lot: LotState;
}

function getBidderName(t: TFunction, entry: BidHistoryEntry): string {
  return entry.colleagueName ?? t(`vehicle.bids.${entry.bidderRelation}`, { number: entry.bidderNumber });
}

export function BidHistoryRow({ entry, lot }: Props) {
  const { t } = useTranslation();
  const { formatEur, formatShortDate, formatTime } = useFormatters();
  const isToday = useServerClock(
    nowMs => new Date(nowMs).toDateString() === new Date(entry.placedAt).toDateString(),
  );
  return (
    <Row accessible style={styles.row}>
      <Flag country={entry.bidderCountry} />
      <Row fill wrap gap="sm">
        <Column style={styles.bidder}>
          <AppText variant="bodyStrong" color={entry.bidderRelation === 'rival' ? 'textPrimary' : 'accent'}>
            {getBidderName(t, entry)}
          </AppText>
          {entry.isAutomatic && (
            <AppText variant="captionSmall" color="textTertiary">
              {t('vehicle.bids.automatic')}
            </AppText>
          )}
        </Column>
        <BidRankBadge entry={entry} lot={lot} />
      </Row>
      <Column>
        {!isToday && (
          <AppText variant="captionSmall" color="textTertiary" align="right">
            {formatShortDate(entry.placedAt)}
          </AppText>
        )}
        <AppText variant="numberCaption" color="textTertiary" align="right">
          {formatTime(entry.placedAt)}
        </AppText>
      </Column>
      <AppText variant="numberSmall" style={styles.amount}>
        {formatEur(entry.amountEur)}
      </AppText>
    </Row>
  );
}

/** Marks the company's highest bid with its status, and the highest bid of the lot if a rival placed it. */
function BidRankBadge({ entry, lot }: Props) {
  const { t } = useTranslation();
  if (entry.amountEur === lot.companyBidEur) {
    return <BidStatusBadge status={lot.bidStatus} />;
  }
  if (entry.amountEur !== lot.currentBidEur || lot.status === 'withdrawn') {
    return null;
  }
  return lot.status === 'sold' ? (
    <Badge icon={Gavel} label={t('vehicle.bids.winning')} />
  ) : (
    <Badge icon={ArrowUp} label={t('vehicle.bids.highest')} />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BID_ROW_HEIGHT, paddingVertical: spacing.sm },
  amount: { marginLeft: spacing.xs },
  bidder: { flexShrink: 1 },
});
