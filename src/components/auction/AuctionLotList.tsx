import Gavel from 'lucide-react-native/icons/gavel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { getLabel } from '../../i18n/labels';
import type { AuctionDetail, VehicleSort } from '../../services/api/schema';
import { searchApi } from '../../services/api/searchApi';
import { AUCTION_STATUSES } from '../../utils/auctions';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { EmptyListView } from '../common/EmptyListView';
import { Flag } from '../common/Flag';
import { SectionHeader } from '../common/headers';
import { Column, Row } from '../common/layout';
import { PagedList } from '../common/PagedList';
import { SelectionIcon } from '../common/SelectionIcon';
import { SortButton } from '../vehicle/SortButton';
import { VehicleListItem } from '../vehicle/VehicleListItem';
import { VehicleListSkeleton } from '../vehicle/VehicleListSkeleton';
import { AuctionRules } from './AuctionRules';
import { BrowseAuctionsButton } from './BrowseAuctionsButton';

// A longer title gets a smaller font, so that the rules and the first lot stay in view.
const MAX_DISPLAY_TITLE_LENGTH = 22;

interface Props {
  auction: AuctionDetail;
  onRefresh: () => unknown;
}

/** The lots of an auction, below its title and rules, which scroll with them. */
export function AuctionLotList({ auction, onRefresh }: Props) {
  const { t } = useTranslation();
  const [sort, setSort] = useState<VehicleSort>('ending_soonest');
  const [isEndedSelected, setIsEndedSelected] = useState(false);
  const isClosed = auction.status === 'closed';
  const includesEndedLots = isClosed || isEndedSelected;
  const query = searchApi.useListVehiclesInfiniteQuery({
    auctionId: auction.id,
    auctionStatus: includesEndedLots ? AUCTION_STATUSES : undefined,
    sort,
  });

  const lotCount = t('auctions.lotCount', { count: auction.lotCount });
  const header = (
    <Column gap="xs" style={styles.header}>
      <Row>
        <Flag country={auction.country} />
        <AppText variant="overline" color="accent">
          {`${getLabel('country', auction.country)} · ${lotCount}`}
        </AppText>
      </Row>
      <AppText
        variant={auction.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'titleLarge' : 'display'}
        role="heading"
      >
        {auction.title}
      </AppText>
      <Column gap="md" style={styles.rules}>
        <AuctionRules auction={auction} />
        <SectionHeader
          title={includesEndedLots ? lotCount : t('auctions.openLotCount', { count: auction.openLotCount })}
        >
          {auction.lotCount > 1 && <SortButton sort={sort} onChange={setSort} />}
        </SectionHeader>
      </Column>
      {!isClosed && auction.openLotCount < auction.lotCount && (
        <Row>
          <Chip
            label={t('auctions.includeEndedLots')}
            isSelected={isEndedSelected}
            trailing={<SelectionIcon isSelected={isEndedSelected} />}
            onPress={() => setIsEndedSelected(!isEndedSelected)}
          />
        </Row>
      )}
    </Column>
  );

  return (
    <PagedList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), onRefresh()]) }}
      renderItem={({ item }) => <VehicleListItem vehicle={item} showLotNumber />}
      ListHeaderComponent={header}
      skeleton={<VehicleListSkeleton />}
      emptyView={
        <EmptyListView icon={Gavel} title={t('auctions.noLotsTitle')} message={t('auctions.noLotsText')}>
          <BrowseAuctionsButton />
        </EmptyListView>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  rules: { marginTop: spacing.md },
});
