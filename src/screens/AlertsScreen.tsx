import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertListItem } from '../components/alert/AlertListItem';
import { AlertListSkeleton } from '../components/alert/AlertListSkeleton';
import { buildAlertRowLayouts } from '../components/alert/alertRowLayouts';
import { MarkAllReadLink } from '../components/alert/MarkAllReadLink';
import { Button } from '../components/common/Button';
import { EmptyListView } from '../components/common/EmptyListView';
import { StackHeader } from '../components/common/headers';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { useUnreadAlertCount } from '../hooks/useUnreadAlertCount';
import type { RootScreenProps } from '../navigation/types';
import { alertsApi } from '../services/api/alertsApi';

export function AlertsScreen({ navigation }: RootScreenProps<'Alerts'>) {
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
            <Button
              label={t('common.searchVehicles')}
              icon={Search}
              onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
            />
          </EmptyListView>
        }
      />
    </Screen>
  );
}
