import type { Page } from '@playwright/test';
import type { FakePushService } from '../../dev/fakes/FakePushService';

type PreviewGlobals = { services: { push: FakePushService } };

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
