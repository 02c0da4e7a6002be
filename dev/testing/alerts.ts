import { act } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { AlertResponse } from '../../src/services/api/schema';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeApi } from '../fakes/FakeApi';
import { advanceTime, createFakeApi } from './renderApp';

/** A server whose inbox is `alerts`. Later changes to the array show in later responses. */
export function createInboxApi(alerts: AlertResponse[] = []): FakeApi {
  function markRead(isSelected: (alert: AlertResponse) => boolean): void {
    alerts.splice(
      0,
      Infinity,
      ...alerts.map(alert => (isSelected(alert) ? { ...alert, read: true } : alert)),
    );
  }
  return createFakeApi()
    .on('get', '/alerts', () => ({ items: [...alerts], nextCursor: null }))
    .on('get', '/alerts/unread-count', () => ({ unreadCount: alerts.filter(alert => !alert.read).length }))
    .on('get', '/alerts/closing-reminders', () => ({ items: [] }))
    .on('post', '/alerts/read', () => markRead(() => true))
    .on('post', '/alerts/{alert_id}/read', ({ url }) => markRead(({ id }) => url === `/alerts/${id}/read`))
    .on('put', '/device-token', () => undefined);
}

/** Sends `alert` over the socket. A muted alert is addressed to no device. */
export async function sendAlertEvent(
  { push, sockets }: FakeServices,
  alert: AlertResponse,
  deviceTokens = [push.registeredToken ?? ''],
): Promise<void> {
  act(() =>
    sockets.sendMessage({ type: 'event', event: { type: 'alert', payload: { alert, deviceTokens } } }),
  );
  await advanceTime(100);
}

export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}
