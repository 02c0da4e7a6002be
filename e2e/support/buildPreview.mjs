import { expect, request } from '@playwright/test';
import { PREVIEW_URL } from './stack.mjs';

const BUILD_TIMEOUT_MS = 600_000;

/** Waits for Metro's first build, so that it counts against no test's timeout. */
export default async function buildPreview() {
  const context = await request.newContext({ baseURL: PREVIEW_URL, timeout: BUILD_TIMEOUT_MS });
  await expect(() => context.get('/')).toPass({ timeout: BUILD_TIMEOUT_MS });
  const response = await context.get('/dev/preview/index.bundle?platform=web&dev=true');
  if (!response.ok()) {
    throw new Error(`The preview bundle failed to build: ${await response.text()}`);
  }
  await context.dispose();
}
