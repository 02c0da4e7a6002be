import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { favouritesApi } from '../../services/api/favouritesApi';
import type { VehicleCard } from '../../services/api/schema';
import { selectIsFavourite } from '../../store/favouritesSlice';
import { useAppSelector } from '../../store/hooks';

/** The favourites, without those that the user has removed since the list was loaded. */
export function useFavourites() {
  const query = favouritesApi.useListFavouritesInfiniteQuery();
  const pages = query.currentData?.pages ?? [];
  const removedIds = useAppSelector(
    state =>
      pages
        .flatMap(page => page.items)
        .filter(vehicle => !selectIsFavourite(state, vehicle))
        .map(vehicle => vehicle.id),
    shallowEqual,
  );
  const isListed = useCallback((vehicle: VehicleCard) => !removedIds.includes(vehicle.id), [removedIds]);
  return { query, isListed, count: pages[0] && pages[0].totalCount - removedIds.length };
}
