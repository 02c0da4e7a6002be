import fs from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { createPurchase, formatTimeFromNow, sendAsOperator, type Credentials } from './backend';

const MAIL_DIRECTORY = 'server/.uploads/mail';

export async function createDeliveredPurchase(buyer: Credentials, daysAgo: number): Promise<string> {
  const purchaseId = await createPurchase(buyer);
  const occurredAt = formatTimeFromNow(-daysAgo * 86_400);
  for (const status of ['paid', 'delivered']) {
    await sendAsOperator('PATCH', `/purchases/${purchaseId}`, { status, occurredAt });
  }
  return purchaseId;
}

function findMail(text: string): string | undefined {
  const fileNames = fs.existsSync(MAIL_DIRECTORY) ? fs.readdirSync(MAIL_DIRECTORY) : [];
  return fileNames
    .map(fileName => fs.readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8'))
    .find(mail => mail.includes(text));
}

/** Returns the first mail of the development mailer that contains `text`. */
export async function waitForMail(text: string): Promise<string> {
  await expect.poll(() => findMail(text)).toBeDefined();
  return findMail(text)!;
}

export async function waitForResetLink(email: string): Promise<string> {
  return (await waitForMail(`Mail to ${email}`)).match(/http\S+/)![0];
}

/** Makes `Linking.openURL` fail, as it does for `mailto:` on a phone without a mail app. */
export async function disableMailComposer(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No mail app');
    };
  });
}
