import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { Credentials } from './backend';

const EXPECTED_CONSOLE_MESSAGES = [
  // react-native-web reports every handler for Android's back button.
  /BackHandler is not supported on web/,
  // From react-native-web's TouchableWithoutFeedback, which react-native-modal uses.
  /Accessing element.ref was removed in React 19/,
  // Chromium reports every refused request and every request while offline.
  /Failed to load resource/,
  /WebSocket connection to .* failed/,
];

/** Fails a test on an uncaught exception or an unexpected console warning. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(String(error)));
    page.on('console', message => {
      const isExpected = EXPECTED_CONSOLE_MESSAGES.some(pattern => pattern.test(message.text()));
      if (['warning', 'error'].includes(message.type()) && !isExpected) {
        messages.push(message.text());
      }
    });
    await use(page);
    expect(messages).toEqual([]);
  },
});

export { expect };

/** Finds text on the screen in front. Other tabs and covered screens stay mounted. */
export function findText(page: Page, text: string | RegExp): Locator {
  const exposedElements = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text, { exact: true }).and(exposedElements).first();
}

export async function submitSignInForm(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens the app at the deep link `path`, and signs in. */
export async function signIn(page: Page, credentials: Credentials, path = '/'): Promise<void> {
  await page.goto(path);
  await submitSignInForm(page, credentials);
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
  await expect.poll(() => page.evaluate('window.services.tokenStorage.load()')).toMatch(/"accessToken":"/);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).last().click();
}

export async function slideToConfirm(page: Page): Promise<void> {
  const track = page.getByTestId('confirmation-track');
  await track.hover({ position: { x: 40, y: 34 } });
  const { x, y, width } = (await track.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width, y + 34, { steps: 12 });
  await page.mouse.up();
}

/** Bids the suggested amount from the vehicle's screen. */
export async function placeSuggestedBid(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Bid €/ }).click();
  await page.getByRole('button', { name: /^Review bid/ }).click();
  await slideToConfirm(page);
}
