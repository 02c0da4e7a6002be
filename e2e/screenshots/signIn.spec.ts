import { expect, findText, submitSignInForm, test } from '../support/app';
import { accounts, captureScreen } from '../support/screenshots';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, '01-sign-in');
  await submitSignInForm(page, accounts.suspended);
  await expect(findText(page, 'Your company account is suspended')).toBeVisible();
  await captureScreen(page, '01b-sign-in-suspended');
});
