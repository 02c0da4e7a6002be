import { signIn, test } from '../support/app';
import { disableMailComposer } from '../support/purchases';
import { accounts, captureScreen } from '../support/screenshots';

test('feedback form', async ({ page }) => {
  await signIn(page, accounts.buyer, '/profile');
  await disableMailComposer(page);
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await page.getByRole('textbox').fill('Could you list more long-wheelbase vans from Belgium?');
  await captureScreen(page, '18f-feedback');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, '18g-feedback-discard');
});
