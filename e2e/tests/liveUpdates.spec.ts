import { randomUUID } from 'node:crypto';
import { expect, findText, openTab, signIn, test } from '../support/app';
import {
  createAuction,
  createBuyer,
  createLot,
  formatTimeFromNow,
  sendAsBuyer,
  submitBid,
  upsertCompany,
} from '../support/backend';
import { restartOffline } from '../support/network';
import { API_URL } from '../support/stack.mjs';

test('acceptance check 10: offline, a vehicle shows its saved data, a disabled Bid button and the banner', async ({
  page,
}) => {
  const lotId = await createLot();
  await signIn(page, await createBuyer(), `/vehicles/${lotId}`);
  await expect(page.getByRole('button', { name: 'Bid €8,000' })).toBeEnabled();

  await restartOffline(page, `/vehicles/${lotId}`);
  await expect(findText(page, 'You are offline.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Volkswagen Golf Variant' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Connect to bid' })).toBeDisabled();
});

test("a rival's late bid extends the lot on its card, in Favourites and on its screen", async ({ page }) => {
  const [buyer, rival, model] = [
    await createBuyer(),
    await createBuyer(),
    `Golf ${randomUUID().slice(0, 8)}`,
  ];
  // Every bid extends this lot to 9 minutes, whatever time the test needs.
  const auctionId = await createAuction({ extensionSec: 540 });
  const lotId = await createLot({ model, lotEndsAt: formatTimeFromNow(300) }, auctionId);
  await sendAsBuyer(buyer, 'PUT', `/favourites/${lotId}`);
  await signIn(page, buyer, `/search?query=${encodeURIComponent(model)}`);
  const card = page.getByRole('link', { name: model });
  await expect(card).toBeVisible();
  await openTab(page, 'Favourites');
  await card.click();
  await expect(page.getByRole('button', { name: 'Bid €8,000' })).toBeVisible();

  await submitBid(rival, lotId, 8500);
  await expect(findText(page, /^8m \d\ds$/)).toBeVisible();
  // The covered screens stay mounted.
  const allCards = page.getByRole('link', { includeHidden: true }).filter({ hasText: model });
  const extendedCards = allCards.filter({ hasText: '€8,500' }).filter({ hasText: /8m \d\ds/ });
  await expect.poll(() => extendedCards.count()).toBeGreaterThanOrEqual(2);
});

test('prices move while the socket is refused', async ({ page }) => {
  const lotId = await createLot();
  await page.routeWebSocket('**/live', socket => socket.close());
  await signIn(page, await createBuyer(), `/vehicles/${lotId}`);
  await expect(page.getByRole('button', { name: 'Bid €8,000' })).toBeVisible();
  await submitBid(await createBuyer(), lotId, 8500);
  await expect(page.getByRole('button', { name: 'Bid €8,600' })).toBeVisible();
});

test('the app catches up when the network returns', async ({ page }) => {
  const lotId = await createLot();
  await signIn(page, await createBuyer(), `/vehicles/${lotId}`);
  await expect(page.getByRole('button', { name: 'Bid €8,000' })).toBeVisible();
  await page.context().setOffline(true);
  await expect(findText(page, 'You are offline.')).toBeVisible();
  await submitBid(await createBuyer(), lotId, 8500);
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Bid €8,600' })).toBeEnabled();
});

test('a company that is suspended during a session is signed out', async ({ page }) => {
  const buyer = await createBuyer();
  await signIn(page, buyer, `/vehicles/${await createLot()}`);
  await expect(page.getByRole('button', { name: 'Bid €8,000' })).toBeVisible();
  await upsertCompany(buyer.companyId, { status: 'suspended' });
  await expect(findText(page, /^You cannot sign in for now/)).toBeVisible();
});

test('the number of mounted rows stays constant over 1,000 results', async ({ page }) => {
  const [buyer, lotId] = [await createBuyer(), await createLot()];
  const vehicle = await sendAsBuyer(buyer, 'GET', `/vehicles/${lotId}`);
  // 1,000 published lots would stay in the shared database and fill other tests' results.
  await page.route(`${API_URL}/vehicles?*`, route => {
    const offset = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const items = Array.from({ length: 100 }, (_, index) => ({
      ...vehicle,
      id: randomUUID(),
      model: `Result ${offset + index + 1}`,
    }));
    const nextCursor = offset < 900 ? String(offset + 100) : null;
    return route.fulfill({ json: { items, nextCursor }, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await signIn(page, buyer, '/search');
  const rows = page.getByRole('link', { name: /Result \d+/ });
  await rows.first().hover();

  const rowCounts: number[] = [];
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    rowCounts.push(await rows.count());
    expect(await rows.filter({ hasText: 'Result 1000' }).count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 90_000 });
  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(40);
});
