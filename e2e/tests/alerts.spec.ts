import { randomUUID } from 'node:crypto';
import { expect, findText, placeSuggestedBid, signIn, slideToConfirm, test } from '../support/app';
import {
  createAuction,
  createBuyer,
  createLot,
  formatTimeFromNow,
  sendAsBuyer,
  sendAsOperator,
  submitBid,
} from '../support/backend';
import {
  getDisplayedNotifications,
  getScheduledIds,
  pressNotification,
  signInForPush,
} from '../support/push';

test('acceptance check 5: the leader gets an outbid push and alert, and the bid shows Outbid', async ({
  page,
  browser,
}) => {
  const lotId = await createLot();
  await signInForPush(page, await createBuyer(), `/vehicles/${lotId}`);
  await placeSuggestedBid(page);
  await expect(findText(page, 'Leading')).toBeVisible();

  const rivalContext = await browser.newContext();
  const rivalPage = await rivalContext.newPage();
  await signIn(rivalPage, await createBuyer(), `/vehicles/${lotId}`);
  await placeSuggestedBid(rivalPage);

  await expect
    .poll(() => getDisplayedNotifications(page, 'outbid'))
    .toMatchObject([{ title: 'You have been outbid', body: 'Volkswagen Golf Variant went up to €8,100.' }]);
  await expect(findText(page, 'Outbid')).toBeVisible();
  expect(await getDisplayedNotifications(rivalPage, 'outbid')).toEqual([]);
  await rivalContext.close();

  await page.goto('/alerts');
  await expect(page.getByRole('button', { name: /^Unread: You have been outbid/ })).toHaveCount(1);
});

test('the outbid banner leads straight to the confirmation', async ({ page }) => {
  const [lotId, buyer, rival] = [await createLot(), await createBuyer(), await createBuyer()];
  await submitBid(buyer, lotId, 8000);
  await signInForPush(page, buyer, '/auctions');

  await submitBid(rival, lotId, 8100);
  await page.getByTestId('outbid-banner').getByRole('button', { name: 'Bid again €8,200' }).click();
  await slideToConfirm(page);
  await expect
    .poll(() => sendAsBuyer(buyer, 'GET', `/vehicles/${lotId}`))
    .toMatchObject({ bidStatus: 'leading', currentBidEur: 8200 });
});

test('a withdrawal alerts the bidder, updates the screen and cancels the reminder', async ({ page }) => {
  const [lotId, buyer] = [await createLot(), await createBuyer()];
  await submitBid(buyer, lotId, 8000);
  await signInForPush(page, buyer, `/vehicles/${lotId}`);
  await expect.poll(() => getScheduledIds(page)).toEqual([`closing_soon-${lotId}`]);

  await sendAsOperator('POST', `/vehicles/${lotId}/withdrawal`);
  await expect(findText(page, /withdrawn/i)).toBeVisible();
  await expect.poll(() => getDisplayedNotifications(page, 'lot_withdrawn')).toHaveLength(1);
  await expect.poll(() => getScheduledIds(page)).toEqual([]);
});

test('a closing push opens its lot', async ({ page }) => {
  const buyer = await createBuyer();
  await signInForPush(page, buyer);
  const lotId = await createLot({ lotEndsAt: formatTimeFromNow(590) });
  await submitBid(buyer, lotId, 8000);
  await expect.poll(() => getDisplayedNotifications(page, 'closing_soon')).toHaveLength(1);

  const [notification] = await getDisplayedNotifications(page, 'closing_soon');
  await pressNotification(page, notification!.data);
  await expect(page).toHaveURL(new RegExp(`/vehicles/${lotId}$`));
});

test('a muted announcement raises the unread badge without a push', async ({ page }) => {
  const buyer = await createBuyer();
  await sendAsBuyer(buyer, 'PATCH', '/me', { notifyNewAuction: false });
  await signInForPush(page, buyer);
  const title = `Stock ${randomUUID().slice(0, 8)}`;
  await createLot({}, await createAuction({ title }));
  await page.getByRole('button', { name: /^Alerts, \d+ unread$/ }).click();
  await expect(findText(page, `${title} · 1 lot`)).toBeVisible();
  expect(await getDisplayedNotifications(page, 'new_auction')).toEqual([]);
});

for (const type of ['outbid', 'won', 'new_auction', 'saved_search']) {
  test(`a push of type ${type} says when its target no longer exists`, async ({ page }) => {
    await signInForPush(page, await createBuyer());
    await pressNotification(page, { type, targetId: randomUUID() });
    await expect(findText(page, /no longer/)).toBeVisible();
  });
}
