import { createApi } from '@reduxjs/toolkit/query/react';
import { sendRequest } from './baseQuery';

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

/** Each area adds its endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: API_TAGS,
  refetchOnMountOrArgChange: true,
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
