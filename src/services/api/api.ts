import { createAction } from '@reduxjs/toolkit';
import type { CombinedState } from '@reduxjs/toolkit/query';
import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

export const API_TAGS = [
  'Alerts',
  'Auctions',
  'Bids',
  'Favourites',
  'Purchases',
  'Recommendations',
  'SavedSearches',
  'Transport',
  'Vehicles',
] as const;

export type ApiTag = (typeof API_TAGS)[number];

/** Carries a part of the API's state from the offline cache. */
export const queryRestored = createAction<object>('offlineCache/queryRestored');

/** Each area adds its endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: API_TAGS,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: action =>
    queryRestored.match(action) ? (action.payload as CombinedState<{}, ApiTag, 'api'>) : undefined,
  endpoints: () => ({}),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list endpoint. */
export const cursorPaging = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};
