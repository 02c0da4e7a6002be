import type { Page } from '@playwright/test';
import { API_URL } from './stack.mjs';

/** Restarts the app without a network. The preview's own files still load, as an installed app's do. */
export async function restartOffline(page: Page, path: string): Promise<void> {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  // Photos still load too, because the preview lacks the phone's photo cache.
  await page.route(
    url => url.origin === API_URL && !url.pathname.startsWith('/sample-photos/'),
    route => route.abort('internetdisconnected'),
  );
  await page.routeWebSocket('**/live', socket => socket.close());
  await page.goto(path);
}
