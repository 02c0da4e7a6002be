import type { Page } from '@playwright/test';
import type { FakePushService } from '../../dev/fakes/FakePushService';
import { signIn } from './app';
import type { Credentials } from './backend';

type PreviewGlobals = { services: { push: FakePushService } };

/** Signs in, and waits until a push can arrive: the device token is stored and the socket is ready. */
export async function signInForPush(page: Page, credentials: Credentials, path?: string): Promise<void> {
  const socketReady = new Promise<void>(resolve =>
    page.on('websocket', socket =>
      socket.on('framereceived', ({ payload }) => String(payload).includes('"ready"') && resolve()),
    ),
  );
  const tokenStored = page.waitForResponse('**/device-token', { timeout: 0 });
  await Promise.all([socketReady, tokenStored, signIn(page, credentials, path)]);
}

export function getDisplayedNotifications(page: Page, type: string) {
  return page.evaluate(expectedType => {
    const { push } = (globalThis as unknown as PreviewGlobals).services;
    return push.displayedNotifications.filter(({ data }) => data.type === expectedType);
  }, type);
}

export function getScheduledIds(page: Page): Promise<string[]> {
  return page.evaluate(() => (globalThis as unknown as PreviewGlobals).services.push.listScheduledIds());
}

export function pressNotification(page: Page, data: Record<string, string>): Promise<void> {
  return page.evaluate(
    notification => (globalThis as unknown as PreviewGlobals).services.push.pressNotification(notification),
    { data },
  );
}

export function denyNotificationPermission(page: Page): Promise<void> {
  return page.evaluate(() => {
    (globalThis as unknown as PreviewGlobals).services.push.permission = 'denied';
  });
}
