import type { Page } from '@playwright/test';
import { createAuction, createBuyer, createLot, sendAsBuyer } from './backend';

const INTERNAL_ERROR_RESPONSE = {
  status: 500,
  json: { code: 'internal_error', message: '', fields: [] },
  headers: { 'Access-Control-Allow-Origin': '*' },
};

/** Leaves the matching requests unanswered, until the returned function makes them fail. */
export async function holdRequests(page: Page, urlPattern: string | RegExp): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(urlPattern, async route => {
    await failure;
    await route.fulfill(INTERNAL_ERROR_RESPONSE);
  });
  return failRequests;
}

export async function createBuyerInBerlin(overrides: Parameters<typeof createBuyer>[0] = {}) {
  const buyer = await createBuyer(overrides);
  await sendAsBuyer(buyer, 'PATCH', '/me', { deliveryCountry: 'DE', deliveryPostcode: '10115' });
  return buyer;
}

/** Publishes a lot with long names, a six-digit price and no photo. */
export async function createLongNamedLot(): Promise<string> {
  return createLot(
    {
      make: 'Mercedes-Benz',
      model: 'Sprinter Kastenwagen Hochdach Extralang Allradantrieb',
      variant: '319 CDI 4MATIC 9G-TRONIC Select with refrigerated body and tail lift',
      colour: 'Selenitgraumetallic',
      mileageGuaranteed: false,
      startPriceEur: 128_500,
      photoUrls: [],
    },
    await createAuction({
      title: 'Rheinland-Pfalz Municipal and Commercial Fleet Clearance',
      vatRegime: 'margin',
    }),
  );
}
