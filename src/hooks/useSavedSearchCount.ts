import { savedSearchesApi } from '../services/api/savedSearchesApi';

export function useSavedSearchCount(): number | undefined {
  return savedSearchesApi.useListSavedSearchesInfiniteQuery().data?.pages.flatMap(page => page.items).length;
}
