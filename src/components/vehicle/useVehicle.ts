import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { getApiError } from '../../services/api/errors';
import type { VehicleCard, VehicleDetail } from '../../services/api/schema';
import { vehiclesApi } from '../../services/api/vehiclesApi';
import { findLotStates } from '../../store/lotsSlice';
import type { RootState } from '../../store/store';

interface VehicleResult {
  detail: VehicleDetail | undefined;
  /** The detail, or until it is loaded the card of any cached list. */
  card: VehicleCard | undefined;
  /** Undefined during a retry. */
  error: unknown;
  refetch: () => unknown;
}

function findCachedCard({ api }: RootState, vehicleId: string): VehicleCard | undefined {
  return findLotStates(Object.values(api.queries).map(query => query?.data)).find(
    (lot): lot is VehicleCard => lot.id === vehicleId && 'make' in lot,
  );
}

export function useVehicle(vehicleId: string): VehicleResult {
  const store = useStore<RootState>();
  const { currentData: detail, error, isFetching, refetch } = vehiclesApi.useGetVehicleQuery(vehicleId);
  const hasDetail = detail !== undefined;
  // Not a selector, which would search the whole cache after every action.
  const cachedCard = useMemo(
    () => (hasDetail ? undefined : findCachedCard(store.getState(), vehicleId)),
    [hasDetail, store, vehicleId],
  );
  const isNotFound = getApiError(error).code === 'not_found';
  return {
    detail,
    card: isNotFound ? undefined : (detail ?? cachedCard),
    error: isFetching ? undefined : error,
    refetch,
  };
}
