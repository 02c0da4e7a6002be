import { expect, submitSignInForm, test } from '../support/app';
import { createBuyer } from '../support/backend';
import { waitForResetLink } from '../support/purchases';
import { accounts, captureScreen, simulateApiState } from '../support/screenshots';
import { API_URL } from '../support/stack.mjs';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, '01-sign-in');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await captureScreen(page, '01a-sign-in-missing-fields');
  await submitSignInForm(page, accounts.suspended);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, '01b-sign-in-suspended');
  await submitSignInForm(page, accounts.pending);
  await expect(page.getByRole('alert')).toContainText('awaiting approval');
  await captureScreen(page, '01b-sign-in-pending');
});

test('forgot password', async ({ page }) => {
  const { email } = await createBuyer();
  await page.goto('/');
  await page.getByTestId('forgot-password').click();
  await captureScreen(page, '01c-forgot-password');
  await page.getByRole('textbox').fill(email);
  await page.getByTestId('send-reset-link').click();
  await expect(page.getByTestId('send-reset-link')).toBeHidden();
  await captureScreen(page, '01d-forgot-password-sent');
});

test('forgot password, error', async ({ page }) => {
  await simulateApiState(page, '/auth/forgot-password', 'error');
  await page.goto('/');
  await page.getByTestId('forgot-password').click();
  await page.getByRole('textbox').fill(accounts.buyer.email);
  await page.getByTestId('send-reset-link').click();
  await captureScreen(page, '01c-forgot-password-error');
});

// The server renders the reset page in the language of its link, which `captureScreen` cannot switch.
for (const [locale, width, height] of [
  ['en', 390, 844],
  ['de', 360, 640],
] as const) {
  test(`reset page with locale=${locale}`, async ({ page, request }) => {
    const capturePage = (name: string) =>
      page.screenshot({ path: `build/screenshots/${width}x${height}-${locale}-100/${name}.png` });
    const { email, password } = await createBuyer();
    await request.post(`${API_URL}/auth/forgot-password`, { data: { email, locale } });
    const link = await waitForResetLink(email);
    await page.setViewportSize({ width, height });

    await page.goto(link);
    await capturePage('01e-reset-page');
    await page.locator('#password').fill(password);
    await page.locator('#confirmation').fill(password);
    await page.getByRole('button').click();
    await expect(page.locator('#password')).toBeHidden();
    await capturePage('01f-reset-page-saved');
    await page.goto(link);
    await capturePage('01g-reset-page-expired');
  });
}
