import { useTranslation } from 'react-i18next';
import { useDayAndTime } from '../../hooks/useDayAndTime';
import type { AuctionCard } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Flag } from '../common/Flag';
import { Column, Row } from '../common/layout';

/** The title, country, lot count and local time of an auction. */
export function AuctionCaption({ auction }: { auction: AuctionCard }) {
  const { t } = useTranslation();
  const time = useDayAndTime(auction.status === 'upcoming' ? auction.startsAt : auction.closesAt);
  const lotCount = t('auctions.lotCount', { count: auction.lotCount });
  const schedule = t(`auctions.schedule.${auction.status}`, { time });
  return (
    <Column gap="xs">
      <AppText variant="titleSmall">{auction.title}</AppText>
      <Row gap="sm">
        <Flag country={auction.country} />
        <AppText variant="caption" color="textSecondary">{`${lotCount} · ${schedule}`}</AppText>
      </Row>
    </Column>
  );
}
