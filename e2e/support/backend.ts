import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { API_URL, stackEnvironment } from './stack.mjs';

export interface Credentials {
  email: string;
  password: string;
}

export function formatTimeFromNow(offsetSec: number): string {
  return new Date(Date.now() + offsetSec * 1000).toISOString();
}

async function sendRequest(token: string, method: string, path: string, body?: unknown) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

/** Calls the API as a buyer, for the steps that a test does not take in the app. */
export async function sendAsBuyer(credentials: Credentials, method: string, path: string, body?: unknown) {
  const { accessToken } = await sendRequest('', 'POST', '/auth/sign-in', credentials);
  return sendRequest(accessToken, method, path, body);
}

export function sendAsOperator(method: string, path: string, body?: unknown) {
  return sendRequest(stackEnvironment.OPERATOR_API_KEY, method, `/operator${path}`, body);
}

export async function upsertCompany(id: string = randomUUID(), overrides: object = {}): Promise<string> {
  const company = {
    name: 'Havel Autohandel GmbH',
    vatNumber: 'DE999000111',
    country: 'DE',
    status: 'active',
  };
  await sendAsOperator('PUT', `/companies/${id}`, { ...company, ...overrides });
  return id;
}

/** Creates a user, of a new company unless `companyId` is given. */
export async function createBuyer(overrides: { companyId?: string; isAdmin?: boolean; name?: string } = {}) {
  const id = randomUUID();
  const user = {
    email: `${id}@dealer.example`,
    password: randomUUID(),
    name: 'Robin Keller',
    isAdmin: false,
    companyId: overrides.companyId ?? (await upsertCompany()),
    ...overrides,
  };
  await sendAsOperator('PUT', `/users/${id}`, user);
  return { id, ...user };
}

export async function createAuction(overrides: object = {}): Promise<string> {
  const id = randomUUID();
  await sendAsOperator('PUT', `/auctions/${id}`, {
    title: 'Utrecht Dealer Stock',
    country: 'NL',
    startsAt: formatTimeFromNow(-3600),
    endsAt: formatTimeFromNow(3600),
    incrementEur: 100,
    vatRegime: 'vat',
    ...overrides,
  });
  return id;
}

/** Publishes a lot that starts at €8,000, in a new auction unless `auctionId` is given. */
export async function createLot(overrides: object = {}, auctionId?: string): Promise<string> {
  const vehicle = {
    id: randomUUID(),
    make: 'Volkswagen',
    model: 'Golf Variant',
    variant: '2.0 TDI',
    firstRegistration: '2021-03-01',
    // Above the limit of the saved search in acceptance check 7, which sees the lots of parallel tests.
    mileageKm: 104_210,
    mileageGuaranteed: true,
    fuel: 'diesel',
    gearbox: 'automatic',
    bodyType: 'estate',
    colour: 'blue',
    powerKw: 110,
    locationCountry: 'NL',
    locationPostcode: '3542',
    startPriceEur: 8000,
    photoUrls: ['front', 'side', 'rear'].map(view => `/sample-photos/estate-blue-${view}.webp`),
    ...overrides,
  };
  await sendAsOperator('PUT', `/auctions/${auctionId ?? (await createAuction())}/vehicles`, [vehicle]);
  return vehicle.id;
}

export function submitBid(buyer: Credentials, vehicleId: string, amountEur: number) {
  return sendAsBuyer(buyer, 'POST', `/vehicles/${vehicleId}/bids`, { id: randomUUID(), amountEur });
}

/** Lets `buyer` win a lot at €8,000. Returns the id of the purchase, which is also the vehicle's. */
export async function createPurchase(buyer: Credentials, overrides: object = {}): Promise<string> {
  // Hashing a password is slow, so sign-in precedes the few seconds in which the lot is open.
  const { accessToken } = await sendRequest('', 'POST', '/auth/sign-in', buyer);
  const auctionId = await createAuction({ extensionSec: 0 });
  let vehicleId = '';
  // On a slow machine the lot can end before the bid arrives. The next attempt uses a new lot.
  await expect(async () => {
    vehicleId = await createLot({ lotEndsAt: formatTimeFromNow(3), ...overrides }, auctionId);
    const bid = { id: randomUUID(), amountEur: 8000 };
    await sendRequest(accessToken, 'POST', `/vehicles/${vehicleId}/bids`, bid);
  }).toPass();
  await expect
    .poll(() => sendRequest(accessToken, 'GET', `/vehicles/${vehicleId}`))
    .toMatchObject({ status: 'sold' });
  return vehicleId;
}
