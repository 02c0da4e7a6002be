import type { Page } from '@playwright/test';

/** Keeps every timeout of `delayMs` from firing, so that a banner stays for all variants of a screenshot. */
export async function suspendTimeouts(page: Page, delayMs: number): Promise<void> {
  await page.addInitScript(suspendedDelayMs => {
    const startTimeout = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, timeoutMs?: number, ...args: unknown[]) =>
        timeoutMs === suspendedDelayMs ? 0 : startTimeout(handler, timeoutMs, ...args),
    });
  }, delayMs);
}
