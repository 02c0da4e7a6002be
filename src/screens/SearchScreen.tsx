import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListView } from '../components/common/EmptyListView';
import { TabHeader } from '../components/common/headers';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { SortButton } from '../components/vehicle/SortButton';
import { VehicleListItem } from '../components/vehicle/VehicleListItem';
import { VehicleListSkeleton } from '../components/vehicle/VehicleListSkeleton';
import type { VehicleSort } from '../services/api/schema';
import { searchApi } from '../services/api/searchApi';

export function SearchScreen() {
  const { t } = useTranslation();
  const [sort, setSort] = useState<VehicleSort>('ending_soonest');
  const query = searchApi.useListVehiclesInfiniteQuery({ sort });
  return (
    <Screen>
      <TabHeader title={t('search.title')}>
        <SortButton sort={sort} onChange={setSort} />
      </TabHeader>
      <PagedList
        query={query}
        renderItem={({ item }) => <VehicleListItem vehicle={item} />}
        skeleton={<VehicleListSkeleton />}
        emptyView={
          <EmptyListView icon={Search} title={t('search.emptyTitle')} message={t('search.emptyText')} />
        }
      />
    </Screen>
  );
}
