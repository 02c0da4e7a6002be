import { favouritesReceived, type FavouriteSubject } from '../../store/favouritesSlice';
import { api, type Cursor } from './api';
import type { FavouritePage } from './schema';

const PAGE_SIZE = 50;

export const favouritesApi = api.injectEndpoints({
  endpoints: build => ({
    listFavourites: build.infiniteQuery<FavouritePage, void, Cursor>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      // Not `onQueryStarted`, whose result also holds the pages of earlier requests.
      async queryFn({ pageParam }, { dispatch, signal }, _, sendRequest) {
        const requestedAtMs = Date.now();
        const { data, error } = await sendRequest({
          url: '/favourites',
          params: { cursor: pageParam, limit: PAGE_SIZE },
        });
        if (error) {
          return { error };
        }
        const page = data as FavouritePage;
        // A later page can come from the cache, and a sign-out aborts the query.
        if (pageParam === null && !signal.aborted) {
          dispatch(favouritesReceived({ vehicles: page.items, requestedAtMs }));
        }
        return { data: page };
      },
      providesTags: ['Favourites'],
    }),
    setFavourite: build.mutation<void, FavouriteSubject>({
      query: ({ id, isFavourite }) => ({ method: isFavourite ? 'PUT' : 'DELETE', url: `/favourites/${id}` }),
    }),
  }),
});
