import Gavel from 'lucide-react-native/icons/gavel';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { biddingApi } from '../../services/api/biddingApi';
import type { BidActivityItem, BidScope, BidStatusFilter } from '../../services/api/schema';
import { EmptyListView } from '../common/EmptyListView';
import { Column } from '../common/layout';
import { PagedList } from '../common/PagedList';
import { PhotoRowsSkeleton } from '../common/PhotoRowsSkeleton';
import { SearchVehiclesButton } from '../common/SearchVehiclesButton';
import { UnderlineTabs } from '../common/UnderlineTabs';
import { BidListItem } from './BidListItem';
import { BidTotals } from './BidTotals';

type BidTab = 'all' | BidStatusFilter;

const STATUSES: BidStatusFilter[] = ['leading', 'outbid', 'won', 'lost'];

function renderBid({ item }: { item: BidActivityItem }) {
  return <BidListItem bid={item} />;
}

/** Without `scope`, the server lists every bid that the user may see. */
export function BidList({ scope }: { scope?: BidScope }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<BidTab>('all');
  const query = biddingApi.useListBidsInfiniteQuery({ scope, status: tab === 'all' ? undefined : tab });
  const { currentData: summary, refetch: refetchSummary } = biddingApi.useGetBidSummaryQuery({ scope });
  const { refetch: refetchList } = query;
  const refetch = useCallback<typeof refetchList>(
    options => {
      refetchSummary();
      return refetchList(options);
    },
    [refetchList, refetchSummary],
  );
  useRefetchOnFocus(refetch);

  const tabs = [
    { value: 'all' as const, label: t('activity.all') },
    ...STATUSES.map(status => ({
      value: status,
      label: t(`common.bidStatus.${status}`),
      count: summary?.[`${status}Count`],
    })),
  ];
  const hasNoBids = summary !== undefined && STATUSES.every(status => summary[`${status}Count`] === 0);
  const emptyTab = hasNoBids ? 'all' : tab;

  return (
    <PagedList
      query={{ ...query, refetch }}
      keyExtractor={bid => bid.vehicleId}
      renderItem={renderBid}
      ListHeaderComponent={
        hasNoBids ? undefined : (
          <Column gap="xs" style={styles.header}>
            <BidTotals summary={summary} />
            <UnderlineTabs options={tabs} value={tab} onChange={setTab} />
          </Column>
        )
      }
      skeleton={<PhotoRowsSkeleton photoSize={sizes.activityPhoto} />}
      emptyView={
        <EmptyListView
          icon={Gavel}
          title={t(`activity.empty.${emptyTab}.title`)}
          message={t(`activity.empty.${emptyTab}.message`)}
        >
          <SearchVehiclesButton />
        </EmptyListView>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.lg } });
