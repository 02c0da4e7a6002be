import { calculateMileageTicks, calculateYearTicks } from '../chartAxes';
import { calculateMarkerPercent } from '../SalePriceChart';

test.each([
  [0, [0, 1000, 2000]],
  [84_210, [0, 40_000, 80_000]],
  [412_000, [0, 200_000, 400_000]],
])('maxMileageKm=%i has the ticks %j', (maxMileageKm, expectedTicks) => {
  expect(calculateMileageTicks(maxMileageKm)).toEqual(expectedTicks);
});

test.each([
  ['2021-03-01', '2026-10-01', [2022, 2023, 2024, 2025, 2026]],
  ['2006-03-01', '2026-10-01', [2007, 2011, 2015, 2019, 2023]],
  ['2026-03-01', '2026-10-01', []],
])('%s to %s has the year ticks %j', (start, end, expectedYears) => {
  expect(calculateYearTicks(Date.parse(start), Date.parse(end))).toEqual(expectedYears);
});

test.each([
  [500, 0],
  [9000, 50],
  [50_000, 100],
])('priceEur=%i is marked at %i percent of the range 8000 to 10000', (priceEur, expectedPercent) => {
  const statistics = { saleCount: 5, medianEur: 9000, minEur: 8000, maxEur: 10_000, bucketCounts: [5] };

  expect(calculateMarkerPercent(statistics, priceEur)).toBe(expectedPercent);
});
