import { api, cursorPaging, type Cursor, type Page } from './api';
import type { AlertResponse, ClosingReminders, DeviceTokenRequest, UnreadAlertCount } from './schema';

export const INBOX_TAG = { type: 'Alerts', id: 'inbox' } as const;
export const REMINDERS_TAG = { type: 'Alerts', id: 'reminders' } as const;

export const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    listAlerts: build.infiniteQuery<Page<AlertResponse>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/alerts', params: { cursor: pageParam } }),
      providesTags: [INBOX_TAG],
    }),
    // A mutation, so that neither the cache nor an earlier request answers it.
    checkAlerts: build.mutation<Page<AlertResponse>, void>({ query: () => ({ url: '/alerts' }) }),
    countUnreadAlerts: build.query<UnreadAlertCount, void>({
      query: () => ({ url: '/alerts/unread-count' }),
      providesTags: [INBOX_TAG],
    }),
    listClosingReminders: build.query<ClosingReminders, void>({
      query: () => ({ url: '/alerts/closing-reminders' }),
      providesTags: [REMINDERS_TAG, 'Bids', 'Favourites'],
    }),
    markAlertRead: build.mutation<void, string>({
      query: alertId => ({ method: 'POST', url: `/alerts/${alertId}/read` }),
      invalidatesTags: [INBOX_TAG],
    }),
    markAllAlertsRead: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/alerts/read' }),
      // A refetch renews only the first pages of a long list.
      onQueryStarted(_, { dispatch, queryFulfilled }): void {
        const markLoadedAlerts = alertsApi.util.updateQueryData('listAlerts', undefined, ({ pages }) => {
          for (const alert of pages.flatMap(page => page.items)) {
            alert.read = true;
          }
        });
        queryFulfilled.then(() => dispatch(markLoadedAlerts)).catch(() => undefined);
      },
      invalidatesTags: [INBOX_TAG],
    }),
    storeDeviceToken: build.mutation<void, DeviceTokenRequest>({
      query: data => ({ method: 'PUT', url: '/device-token', data }),
    }),
  }),
});
