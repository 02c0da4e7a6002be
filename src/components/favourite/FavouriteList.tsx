import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import MoveLeft from 'lucide-react-native/icons/move-left';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { VehicleCard } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { EmptyListView } from '../common/EmptyListView';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { PagedList } from '../common/PagedList';
import { SearchVehiclesButton } from '../common/SearchVehiclesButton';
import { TextLink } from '../common/TextLink';
import { VehicleListSkeleton } from '../vehicle/VehicleListSkeleton';
import { FavouriteListItem } from './FavouriteListItem';
import { UndoRemovalBar } from './UndoRemovalBar';
import type { useFavourites } from './useFavourites';

export function FavouriteList({ favourites }: { favourites: ReturnType<typeof useFavourites> }) {
  const isOnline = useIsOnline();
  const [removedVehicle, setRemovedVehicle] = useState<VehicleCard>();
  const dismissUndo = useCallback(() => setRemovedVehicle(undefined), []);
  return (
    <Column fill>
      <PagedList
        query={favourites.query}
        filterItem={favourites.isListed}
        renderItem={({ item }) => <FavouriteListItem vehicle={item} onRemoved={setRemovedVehicle} />}
        skeleton={<VehicleListSkeleton />}
        emptyView={<NoFavouritesView />}
        endView={isOnline ? <SwipeHint /> : undefined}
      />
      {removedVehicle && (
        <UndoRemovalBar key={removedVehicle.id} vehicle={removedVehicle} onDismiss={dismissUndo} />
      )}
    </Column>
  );
}

function NoFavouritesView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyListView
      icon={Heart}
      tone="danger"
      title={t('favourites.emptyTitle')}
      message={t('favourites.emptyText')}
    >
      <SearchVehiclesButton />
      <TextLink
        icon={ChevronRight}
        label={t('favourites.browseAuctions')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Auctions', params: { status: 'live' } })}
      />
    </EmptyListView>
  );
}

function SwipeHint() {
  const { t } = useTranslation();
  return (
    <Row aria-hidden style={styles.hint}>
      <Icon icon={MoveLeft} size={16} color="textTertiary" />
      <AppText variant="caption" color="textTertiary">
        {t('favourites.swipeHint')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ hint: { justifyContent: 'center', padding: spacing.xl } });
