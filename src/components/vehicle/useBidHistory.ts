import { useEffect } from 'react';
import type { LotState } from '../../services/api/schema';
import { vehiclesApi } from '../../services/api/vehiclesApi';

/** The lot's bid history, reloaded whenever `lot` counts a bid that it lacks. */
export function useBidHistory({ id, bidCount }: LotState) {
  const query = vehiclesApi.useListBidHistoryInfiniteQuery(id, { skip: bidCount === 0 });
  const { currentData, isFetching, isError, refetch } = query;
  const isOutdated = (currentData?.pages[0]?.totalCount ?? 0) < bidCount;
  // Waits for a running request, because RTK Query drops a refetch during one.
  const shouldRefetch = currentData !== undefined && isOutdated && !isFetching && !isError;
  useEffect(() => {
    if (shouldRefetch) {
      refetch();
    }
  }, [shouldRefetch, refetch, currentData]);
  return { ...query, isOutdated, entries: currentData?.pages.flatMap(page => page.items) ?? [] };
}
