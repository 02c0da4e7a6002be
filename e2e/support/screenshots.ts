import fs from 'node:fs';
import { expect, type Page } from '@playwright/test';
import type { Credentials } from './backend';
import { API_URL } from './stack.mjs';
import { holdRequests } from './states';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SETTLE_DELAY_MS = 400;
const MIN_TOUCH_TARGET_SIZE = 44;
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

/** Marks a test that shows the seeded data. These run on a stack of their own, which no other test fills. */
export const SEED_TAG = { tag: '@seed' };

export const LONG_NAMED_VEHICLE = {
  make: 'Mercedes-AMG',
  model: 'GLE Coupé 53 4MATIC+',
  variant: 'Hybrid Premium Plus Night Edition 9G-TRONIC',
  photoUrls: ['/sample-photos/missing.webp'],
};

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

/** Runs in the page. Describes each exposed control that lacks a role, a name or `minSize` in either direction. */
function findInaccessibleControls(minSize: number): string[] {
  const controls = document.querySelectorAll<HTMLElement>(
    'a, button, input, select, textarea, [tabindex="0"]',
  );
  return (
    [...controls]
      .filter(control => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
      // A modal's focus trap has no size.
      .filter(control => control.offsetHeight > 0)
      .flatMap(control => {
        const name = control.ariaLabel || control.textContent;
        const role = control.role ?? (control.tagName === 'DIV' ? null : control.tagName);
        const { offsetWidth: width, offsetHeight: height } = control;
        const isAccessible = name && role && Math.min(width, height) >= minSize;
        return isAccessible ? [] : [`role=${role} name=${name} size=${width}x${height}`];
      })
  );
}

/** Keeps the API requests whose path starts with the regular expression `pathPattern` pending, or fails them. */
export async function simulateApiState(
  page: Page,
  pathPattern: string,
  state: 'loading' | 'error',
): Promise<void> {
  const failRequests = await holdRequests(page, new RegExp(`^${API_URL}${pathPattern}`));
  if (state === 'error') {
    failRequests();
  }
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
 * Saves the screen as `build/screenshots/<variant>/<name>.png` in each size, language and text size,
 * and checks the controls on it. `SCREENSHOT_VARIANT_COUNT` limits it to the first variants.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  for (const variant of VARIANTS.slice(0, Number(process.env.SCREENSHOT_VARIANT_COUNT ?? VARIANTS.length))) {
    await applyVariant(page, variant);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const directory = `${variant.width}x${variant.height}-${variant.language}-${variant.fontScale * 100}`;
    await page.screenshot({ path: `build/screenshots/${directory}/${name}.png` });
    const controls = await page.evaluate(findInaccessibleControls, MIN_TOUCH_TARGET_SIZE);
    expect.soft(controls, `Inaccessible controls on ${directory}/${name}`).toEqual([]);
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
