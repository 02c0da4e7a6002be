import { api, cursorPaging, type Cursor, type Page } from './api';
import type { PurchaseResponse } from './schema';

export const purchasesApi = api.injectEndpoints({
  endpoints: build => ({
    listPurchases: build.infiniteQuery<Page<PurchaseResponse>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/purchases', params: { cursor: pageParam } }),
      providesTags: ['Purchases'],
    }),
  }),
});
