import { expect, signIn, test } from '../support/app';
import { createBuyer } from '../support/backend';
import { disableMailComposer, waitForMail } from '../support/purchases';

test('without a mail app, the feedback form mails the operator', async ({ page }) => {
  const buyer = await createBuyer();
  await signIn(page, buyer, '/profile');
  await disableMailComposer(page);
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await page.getByRole('textbox', { name: 'Your message' }).fill('More vans, please.');
  await page.getByRole('button', { name: 'Send message' }).click();
  expect(await waitForMail(buyer.email)).toContain('More vans, please.');
});
