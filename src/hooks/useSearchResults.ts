import { useRefetchOnFocus } from './useRefetchOnFocus';
import type { SearchCriteria, VehicleSort } from '../services/api/schema';
import { searchApi } from '../services/api/searchApi';

// A short visit to a vehicle leaves the rows and the scroll position as they were.
const MAX_RESULT_AGE_MS = 5 * 60_000;

/** The list and the summary of a search, which refresh together. */
export function useSearchResults(criteria: SearchCriteria, sort: VehicleSort) {
  const list = searchApi.useListVehiclesInfiniteQuery({ ...criteria, sort });
  const summary = searchApi.useGetVehicleSummaryQuery(criteria);

  function refetch(options?: { refetchCachedPages?: boolean }): Promise<unknown> {
    return Promise.all([list.refetch(options), summary.refetch()]);
  }

  useRefetchOnFocus(() => {
    if (Date.now() - (list.fulfilledTimeStamp ?? 0) > MAX_RESULT_AGE_MS) {
      refetch();
    }
  });

  return { list: { ...list, refetch }, summary: summary.currentData, isSummaryLoading: summary.isFetching };
}
