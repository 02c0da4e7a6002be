import fs from 'node:fs';
import type { Page } from '@playwright/test';
import type { Credentials } from './backend';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SETTLE_DELAY_MS = 400;
// The limit in `src/constants/theme.ts`, which these ES modules cannot import.
const MAX_TAB_LABEL_FONT_SCALE = 1.1;

const DEFAULT_VARIANT = { width: 390, height: 844, language: 'en', fontScale: 1 };
const VARIANTS = [
  DEFAULT_VARIANT,
  { width: 360, height: 640, language: 'de', fontScale: 1 },
  { width: 360, height: 640, language: 'de', fontScale: 1.3 },
  { width: 390, height: 844, language: 'de', fontScale: 1 },
  { width: 430, height: 932, language: 'de', fontScale: 1 },
  { width: 430, height: 932, language: 'en', fontScale: 1 },
  { width: 360, height: 640, language: 'en', fontScale: 1 },
];

export const accounts: Record<string, Credentials> = JSON.parse(
  fs.readFileSync('dev/accounts.json', 'utf8'),
).users;

/** Runs in the page. A browser has no text size setting, so this scales each text as a phone would. */
function applyFontScale({ fontScale, tabLabelScale }: { fontScale: number; tabLabelScale: number }): void {
  document
    .getAnimations()
    .filter(({ id }) => id === 'fontScale')
    .forEach(animation => animation.cancel());
  if (fontScale === 1) {
    return;
  }
  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea')];
  const keyframes = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = element.closest('[data-testid="tab-bar"]') ? tabLabelScale : fontScale;
    return { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` };
  });
  elements.forEach((element, index) =>
    element.animate(keyframes[index], { id: 'fontScale', fill: 'forwards' }),
  );
}

async function applyVariant(page: Page, { width, height, language, fontScale }: typeof DEFAULT_VARIANT) {
  await page.setViewportSize({ width, height });
  await page.evaluate(`window.i18next.changeLanguage('${language}').then(() => null)`);
  await page.evaluate(applyFontScale, {
    fontScale,
    tabLabelScale: Math.min(fontScale, MAX_TAB_LABEL_FONT_SCALE),
  });
}

/**
 * Saves the screen as `build/screenshots/<variant>/<name>.png` in each size, language and text size.
 * `SCREENSHOT_VARIANT_COUNT` limits it to the first variants.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  for (const variant of VARIANTS.slice(0, Number(process.env.SCREENSHOT_VARIANT_COUNT ?? VARIANTS.length))) {
    await applyVariant(page, variant);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const directory = `${variant.width}x${variant.height}-${variant.language}-${variant.fontScale * 100}`;
    await page.screenshot({ path: `build/screenshots/${directory}/${name}.png` });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
