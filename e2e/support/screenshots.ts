import fs from 'node:fs';
import type { Page } from '@playwright/test';
import type { Credentials } from './backend';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SETTLE_DELAY_MS = 700;

export const accounts: Record<string, Credentials> = JSON.parse(
  fs.readFileSync('dev/accounts.json', 'utf8'),
).users;

/** Saves the screen at each phone size as `build/screenshots/<size>/<name>.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `build/screenshots/${viewport.width}x${viewport.height}/${name}.png` });
  }
}
