import { api, cursorPaging, type Cursor } from './api';
import type { SavedSearchInput, SavedSearchPage, SavedSearchResponse } from './schema';

type SavedSearchUpdate = Pick<SavedSearchResponse, 'id'> &
  Partial<Pick<SavedSearchResponse, 'name' | 'alertEnabled'>>;

export const savedSearchesApi = api.injectEndpoints({
  endpoints: build => ({
    listSavedSearches: build.infiniteQuery<SavedSearchPage, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/saved-searches', params: { cursor: pageParam } }),
      providesTags: ['SavedSearches'],
    }),
    createSavedSearch: build.mutation<SavedSearchResponse, SavedSearchInput>({
      query: data => ({ method: 'POST', url: '/saved-searches', data }),
      invalidatesTags: ['SavedSearches'],
    }),
    updateSavedSearch: build.mutation<SavedSearchResponse, SavedSearchUpdate>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/saved-searches/${id}`, data }),
      async onQueryStarted(update, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          savedSearchesApi.util.updateQueryData('listSavedSearches', undefined, ({ pages }) => {
            const search = pages.flatMap(page => page.items).find(({ id }) => id === update.id);
            if (search) {
              Object.assign(search, update);
            }
          }),
        );
        await queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['SavedSearches'],
    }),
    runSavedSearch: build.mutation<SavedSearchResponse, string>({
      query: id => ({ method: 'POST', url: `/saved-searches/${encodeURIComponent(id)}/runs` }),
      invalidatesTags: ['SavedSearches'],
    }),
    deleteSavedSearch: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/saved-searches/${id}` }),
      invalidatesTags: ['SavedSearches'],
    }),
  }),
});
