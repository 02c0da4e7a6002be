import { buildVehicle } from '../../../dev/fakes/records';
import { getPresetAmounts, isLargeJump } from '../bidAmounts';

test.each([
  [8000, 10_000, false],
  [8000, 10_001, true],
  [500, 1000, false],
  [500, 1001, true],
])(
  'with a minimum of %d and an increment of 100, %d is a large jump: %p',
  (minimumBidEur, amountEur, expected) => {
    expect(isLargeJump(amountEur, buildVehicle({ minimumBidEur }))).toBe(expected);
  },
);

test('offers no preset above the bid limit', () => {
  expect(getPresetAmounts('bid', buildVehicle({ minimumBidEur: 4850, bidLimitEur: 5000 }))).toEqual([
    4850, 5000,
  ]);
});
