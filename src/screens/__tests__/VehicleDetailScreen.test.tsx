import { fireEvent, screen, within } from '@testing-library/react-native';
import omit from 'lodash-es/omit';
import { Image } from 'react-native';
import { FakeApiError, type FakeApi } from '../../../dev/fakes/FakeApi';
import { buildVehicle, formatTimeFromNow } from '../../../dev/fakes/records';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';
import type { BidHistoryEntry, SaleStatistics, VehicleDetail } from '../../services/api/schema';

const DAMAGE = { area: 'bonnet', kind: 'dent', severity: 'light', description: '', photoUrl: null };
const STATISTICS = {
  saleCount: 12,
  medianEur: 9200,
  minEur: 7500,
  maxEur: 11_000,
  bucketCounts: [1, 1, 2, 3, 2, 1, 1, 1],
};

function buildHistoryEntry(amountEur: number, overrides: Partial<BidHistoryEntry> = {}): BidHistoryEntry {
  return {
    id: String(amountEur),
    amountEur,
    placedAt: formatTimeFromNow(-60),
    bidderRelation: 'rival',
    bidderNumber: 1,
    bidderCountry: 'PL',
    colleagueName: null,
    isAutomatic: false,
    ...overrides,
  };
}

function createVehicleApi(overrides: Partial<VehicleDetail> = {}, bids = [buildHistoryEntry(8000)]) {
  return createFakeApi()
    .on('get', '/vehicles/{vehicle_id}', () => buildVehicle({ bidCount: bids.length, ...overrides }))
    .on('get', '/vehicles/{vehicle_id}/bid-history', () => ({
      items: bids,
      nextCursor: null,
      totalCount: bids.length,
    }));
}

async function openVehicle(api: FakeApi) {
  await renderApp({ api, path: 'vehicles/vehicle-1' });
  await advanceTime(100);
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

describe('loading', () => {
  async function openVehicleFromFavourites(api: FakeApi) {
    const card = omit(buildVehicle({ isFavourite: true }), 'photoUrls', 'damageReport', 'maintenanceEntries');
    api.on('get', '/favourites', () => ({ items: [card], nextCursor: null, totalCount: 1 }));
    await renderApp({ api, path: 'favourites' });
    await pressControl('link', /Golf/);
  }

  test('a cached card fills the screen before the first response', async () => {
    await openVehicleFromFavourites(
      createFakeApi().on('get', '/vehicles/{vehicle_id}', () => new Promise(() => {})),
    );

    expect(screen.getByRole('heading', { name: 'Volkswagen Golf' })).toBeOnTheScreen();
    expect(screen.queryByText('No damage report')).not.toBeOnTheScreen();
  });

  test('sections that a cached card lacks can be loaded again after a failure', async () => {
    const api = createVehicleApi().on('get', '/vehicles/{vehicle_id}', () => {
      throw new FakeApiError(500, 'internal_error');
    });
    await openVehicleFromFavourites(api);
    api.on('get', '/vehicles/{vehicle_id}', () => buildVehicle({ damageReport: [] }));

    fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]!);
    await advanceTime(100);

    expect(screen.getByText('No damage reported')).toBeOnTheScreen();
  });

  test('an unknown vehicle is reported as unavailable', async () => {
    await openVehicle(createFakeApi());

    expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('a vehicle without photos says so', async () => {
    await openVehicle(createVehicleApi({ photoUrl: null, photoUrls: [] }));

    expect(screen.getByText('No photo')).toBeOnTheScreen();
  });

  test('a photo that fails to load is replaced by the placeholder', async () => {
    await openVehicle(createVehicleApi());
    const photo = screen.getByRole('button', { name: 'Open photo 1 of 1' });

    fireEvent(within(photo).UNSAFE_getByType(Image), 'error');

    expect(within(photo).UNSAFE_queryAllByType(Image)).toHaveLength(0);
  });

  test('a damage row opens its photo, also when the gallery does not list it', async () => {
    await openVehicle(createVehicleApi({ damageReport: [{ ...DAMAGE, photoUrl: '/photos/dent.jpg' }] }));

    await pressControl('button', /View photo/);

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Bonnet · Dent · Light')).toBeOnTheScreen();
  });
});

describe('condition', () => {
  test.each([
    [null, 'No damage report'],
    [[], 'No damage reported'],
  ])('damageReport=%j reads "%s"', async (damageReport, expectedText) => {
    await openVehicle(createVehicleApi({ damageReport }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an empty maintenance history says so', async () => {
    await openVehicle(createVehicleApi({ maintenanceEntries: [] }));

    expect(screen.getByText('No maintenance entries')).toBeOnTheScreen();
  });

  test('the timeline shows the two newest entries until it is expanded', async () => {
    const maintenanceEntries = [2022, 2023, 2024].map((year, index) => ({
      date: `${year}-05-01`,
      mileageKm: 20_000 * (index + 1),
      workshopType: 'main_dealer',
      description: `Service ${year}`,
    }));
    await openVehicle(createVehicleApi({ maintenanceEntries }));
    const listDescriptions = () => screen.getAllByText(/^Service/).map(text => text.props.children);
    expect(listDescriptions()).toEqual(['Service 2024', 'Service 2023']);

    await pressControl('button', 'Show 1 earlier entry');

    expect(listDescriptions()).toEqual(['Service 2024', 'Service 2023', 'Service 2022']);
  });

  test('mileage without a guarantee is marked', async () => {
    await openVehicle(createVehicleApi({ mileageGuaranteed: false }));

    expect(screen.getByText('Mileage not guaranteed')).toBeOnTheScreen();
  });
});

describe('bid history', () => {
  test.each([
    [{ bidderRelation: 'rival', bidderNumber: 4 }, 'Bidder 4'],
    [{ bidderRelation: 'self' }, 'You'],
    [{ bidderRelation: 'self', isAutomatic: true }, 'Automatic bid'],
    [{ bidderRelation: 'colleague' }, 'A colleague'],
    [{ bidderRelation: 'colleague', colleagueName: 'Mia Brandt' }, 'Mia Brandt'],
  ] as const)('a bid with %j reads "%s"', async (overrides, expectedText) => {
    await openVehicle(createVehicleApi({}, [buildHistoryEntry(8000, overrides)]));

    expect(within(screen.getByTestId('bid-history')).getByText(expectedText)).toBeOnTheScreen();
  });

  test('bids beyond the latest four are shown on request', async () => {
    await openVehicle(
      createVehicleApi(
        {},
        [8500, 8400, 8300, 8200, 8150].map(amount => buildHistoryEntry(amount)),
      ),
    );
    expect(screen.queryByText('€8,150')).not.toBeOnTheScreen();

    await pressControl('button', 'All 5');

    expect(screen.getByText('€8,150')).toBeOnTheScreen();
  });

  test('a response that lacks the newest bid is followed by another request', async () => {
    const responses = [[buildHistoryEntry(8000)], [buildHistoryEntry(8150), buildHistoryEntry(8000)]];
    const api = createVehicleApi({ bidCount: 2 }).on('get', '/vehicles/{vehicle_id}/bid-history', () => {
      const items = responses.shift()!;
      return { items, nextCursor: null, totalCount: items.length };
    });

    await openVehicle(api);
    await advanceTime(100);

    expect(screen.getByText('€8,150')).toBeOnTheScreen();
  });

  test('a lot without bids names its start price', async () => {
    await openVehicle(createVehicleApi({ currentBidEur: null }, []));

    expect(screen.getByText('Bidding starts at €8,000.')).toBeOnTheScreen();
  });
});

describe('comparable sales', () => {
  function createSalesApi(statistics: SaleStatistics | null) {
    return createVehicleApi({ currentBidEur: 8000 }).on(
      'get',
      '/vehicles/{vehicle_id}/comparable-sales',
      () => ({
        periodDays: 180,
        statistics,
      }),
    );
  }

  test('the current bid is compared with the median and the range', async () => {
    await openVehicle(createSalesApi(STATISTICS));

    expect(screen.getByText('€1,200 below median')).toBeOnTheScreen();
    expect(
      screen.getByRole('img', { name: 'Sale prices from €7,500 to €11,000, with this lot at €8,000' }),
    ).toBeOnTheScreen();
  });

  test('the section is hidden without statistics', async () => {
    await openVehicle(createSalesApi(null));

    expect(screen.queryByText('Comparable sales')).not.toBeOnTheScreen();
  });
});

test('the lot number links to the auction', async () => {
  const api = createVehicleApi();
  await openVehicle(api);

  await pressControl('link', /Lot 27 · Utrecht Lease Returns/);

  expect(api.findRequests('get', '/auctions/auction-1')).toHaveLength(1);
});
