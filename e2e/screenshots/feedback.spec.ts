import { signIn, test } from '../support/app';
import { disableMailComposer } from '../support/purchases';
import { accounts, captureScreen, simulateApiState } from '../support/screenshots';

test('feedback form', async ({ page }) => {
  await signIn(page, accounts.buyer, '/profile');
  await disableMailComposer(page);
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await page.getByTestId('submit-feedback').click();
  await captureScreen(page, '18f-feedback-missing-message');
  await page.getByRole('textbox').fill('Could you list more long-wheelbase vans from Belgium?');
  await captureScreen(page, '18f-feedback');
  await simulateApiState(page, '/feedback', 'error');
  await page.getByTestId('submit-feedback').click();
  await captureScreen(page, '18f-feedback-error');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, '18g-feedback-discard');
});
