import Bell from 'lucide-react-native/icons/bell';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertListItem } from '../components/alert/AlertListItem';
import { AlertListSkeleton } from '../components/alert/AlertListSkeleton';
import { buildAlertRowLayouts } from '../components/alert/alertRowLayouts';
import { MarkAllReadLink } from '../components/alert/MarkAllReadLink';
import { EmptyListView } from '../components/common/EmptyListView';
import { StackHeader } from '../components/common/headers';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { SearchVehiclesButton } from '../components/common/SearchVehiclesButton';
import { useUnreadAlertCount } from '../hooks/useUnreadAlertCount';
import { alertsApi } from '../services/api/alertsApi';

export function AlertsScreen() {
  const { t } = useTranslation();
  const query = alertsApi.useListAlertsInfiniteQuery();
  const unreadCount = useUnreadAlertCount();
  const layoutsById = useMemo(
    () => buildAlertRowLayouts(query.currentData?.pages.flatMap(page => page.items) ?? []),
    [query.currentData],
  );

  return (
    <Screen>
      <StackHeader
        title={t('alerts.title')}
        subtitle={unreadCount > 0 ? t('alerts.unreadCount', { count: unreadCount }) : undefined}
      >
        {unreadCount > 0 && <MarkAllReadLink />}
      </StackHeader>
      <PagedList
        query={query}
        renderItem={({ item }) => <AlertListItem alert={item} {...layoutsById[item.id]} />}
        ItemSeparatorComponent={null}
        skeleton={<AlertListSkeleton />}
        emptyView={
          <EmptyListView icon={Bell} title={t('alerts.emptyTitle')} message={t('alerts.emptyText')}>
            <SearchVehiclesButton />
          </EmptyListView>
        }
      />
    </Screen>
  );
}
