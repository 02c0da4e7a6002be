import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Gavel from 'lucide-react-native/icons/gavel';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { Card } from '../common/Card';
import { ErrorNotice } from '../common/ErrorNotice';
import { Divider } from '../common/layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { TextLink } from '../common/TextLink';
import { BID_ROW_HEIGHT, BidHistoryRow } from './BidHistoryRow';
import { DetailSection, SectionMessage } from './DetailSection';
import { useBidHistory } from './useBidHistory';

const COLLAPSED_BID_COUNT = 4;

export function BidHistoryList({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const lot = useLiveLot(vehicle);
  const history = useBidHistory(lot);
  const visibleEntries = isExpanded ? history.entries : history.entries.slice(0, COLLAPSED_BID_COUNT);
  const hasFailed = history.isError && !history.isFetching && history.isOutdated;

  if (lot.bidCount === 0) {
    const isOpen = lot.status === 'open';
    return (
      <DetailSection title={t('vehicle.bids.title')}>
        <SectionMessage
          icon={Gavel}
          title={t(isOpen ? 'vehicle.bids.emptyTitle' : 'vehicle.bids.endedEmptyTitle')}
          message={
            isOpen
              ? t('vehicle.bids.emptyText', { amount: formatEur(lot.startPriceEur) })
              : t('vehicle.bids.endedEmptyText')
          }
        />
      </DetailSection>
    );
  }

  const expandLink = (
    <TextLink
      label={isExpanded ? t('vehicle.bids.showLatest') : t('vehicle.bids.showAll', { total: lot.bidCount })}
      icon={isExpanded ? ChevronUp : ChevronDown}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <DetailSection
      title={t('vehicle.bids.title')}
      action={history.entries.length > COLLAPSED_BID_COUNT && expandLink}
    >
      {hasFailed && (
        <ErrorNotice title={t('vehicle.bids.loadFailed')} error={history.error} onRetry={history.refetch} />
      )}
      {visibleEntries.length === 0 && !hasFailed && (
        <Skeleton>
          <SkeletonBlock height={BID_ROW_HEIGHT * Math.min(lot.bidCount, COLLAPSED_BID_COUNT)} />
        </Skeleton>
      )}
      {visibleEntries.length > 0 && (
        <Card testID="bid-history" style={styles.card}>
          {visibleEntries.map((entry, index) => (
            <Fragment key={entry.id}>
              {index > 0 && <Divider />}
              <BidHistoryRow entry={entry} lot={lot} />
            </Fragment>
          ))}
          {isExpanded && history.hasNextPage && (
            <>
              <Divider />
              <TextLink
                label={t('vehicle.bids.showEarlier')}
                disabled={history.isFetching}
                onPress={() => history.fetchNextPage()}
              />
            </>
          )}
        </Card>
      )}
    </DetailSection>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
