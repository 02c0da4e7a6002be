import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { purchasesApi } from '../../services/api/purchasesApi';
import type { PurchaseResponse } from '../../services/api/schema';
import { getVehicleName } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, cardStyles } from '../common/Card';
import { EmptyListView } from '../common/EmptyListView';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { PagedList } from '../common/PagedList';
import { Photo } from '../common/Photo';
import { VehicleListSkeleton } from '../vehicle/VehicleListSkeleton';
import { PurchaseStatusBadge } from './PurchaseStatusBadge';

export function PurchaseList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = purchasesApi.useListPurchasesInfiniteQuery();
  useRefetchOnFocus(query.refetch);
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <PurchaseListItem purchase={item} />}
      skeleton={<VehicleListSkeleton />}
      emptyView={
        <EmptyListView icon={Trophy} title={t('purchases.emptyTitle')} message={t('purchases.emptyText')}>
          <Button
            label={t('common.searchVehicles')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
          />
        </EmptyListView>
      }
    />
  );
}

function PurchaseListItem({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatEur, formatShortDate } = useFormatters();
  return (
    <Card style={cardStyles.photoPadding}>
      <Row gap="lg">
        <Photo url={purchase.vehicle.photoUrl} style={styles.photo} />
        <Column fill gap="xs" style={styles.text}>
          <AppText variant="bodyStrong">{getVehicleName(purchase.vehicle)}</AppText>
          <Row spread>
            <Row gap="xs">
              <Icon icon={Calendar} size={13} color="textSecondary" />
              <AppText variant="caption" color="textSecondary">
                {t('purchases.wonOn', { date: formatShortDate(purchase.wonAt) })}
              </AppText>
            </Row>
            <AppText variant="numberSmall">{formatEur(purchase.priceEur)}</AppText>
          </Row>
          <Row>
            <PurchaseStatusBadge status={purchase.status} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 96, height: 76, borderRadius: radii.thumbnail },
  text: { paddingRight: spacing.xs },
});
