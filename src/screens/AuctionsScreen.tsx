import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AuctionListItem } from '../components/auction/AuctionListItem';
import { CountryFilter } from '../components/auction/CountryFilter';
import { EmptyAuctionList } from '../components/auction/EmptyAuctionList';
import { AppText } from '../components/common/AppText';
import { TabHeader } from '../components/common/headers';
import { Icon } from '../components/common/Icon';
import { Row } from '../components/common/layout';
import { PagedList } from '../components/common/PagedList';
import { PhotoRowsSkeleton } from '../components/common/PhotoRowsSkeleton';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { sizes, spacing } from '../constants/theme';
import { useAuctionSummary } from '../hooks/useAuctionSummary';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import type { TabScreenProps } from '../navigation/types';
import { auctionsApi } from '../services/api/auctionsApi';
import type { AuctionStatus } from '../services/api/schema';
import { AUCTION_STATUSES, countAuctions, listAuctionCountries } from '../utils/auctions';

export function AuctionsScreen({ navigation, route }: TabScreenProps<'Auctions'>) {
  const { t } = useTranslation();
  const status = AUCTION_STATUSES.find(value => value === route.params?.status) ?? 'live';
  const [countries, setCountries] = useState<string[]>([]);
  const query = auctionsApi.useListAuctionsInfiniteQuery({ status, country: countries });
  const { data: summary, refetch: refetchSummary } = useAuctionSummary();

  const refetch = () => Promise.all([query.refetch(), refetchSummary()]);
  useRefetchOnFocus(refetch);

  const changeStatus = (value: AuctionStatus) => navigation.setParams({ status: value });
  const tabs = AUCTION_STATUSES.map(value => ({
    value,
    label: t(`auctions.tabs.${value}`),
    count: summary && value !== 'closed' ? countAuctions(summary, value, countries) : undefined,
  }));

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Auctions')}>
        <Row gap="sm" style={styles.timeZone}>
          <Icon icon={Globe} size={15} color="textSecondary" />
          <AppText variant="caption" color="textSecondary">
            {t('auctions.localTime')}
          </AppText>
        </Row>
      </TabHeader>
      <View style={styles.tabs}>
        <SegmentedControl options={tabs} value={status} onChange={changeStatus} />
      </View>
      <CountryFilter
        countries={summary ? listAuctionCountries(summary) : []}
        selectedCountries={countries}
        onChange={setCountries}
      />
      <PagedList
        // Another tab or filter starts at the top of its list.
        key={[status, ...countries].join()}
        query={{ ...query, refetch }}
        renderItem={({ item }) => <AuctionListItem auction={item} />}
        skeleton={<PhotoRowsSkeleton photoSize={sizes.auctionPhoto} />}
        emptyView={
          <EmptyAuctionList
            status={status}
            isFiltered={countries.length > 0}
            onClearFilter={() => setCountries([])}
            onChangeStatus={changeStatus}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  timeZone: { flexShrink: 1 },
  tabs: { paddingHorizontal: spacing.xl },
});
