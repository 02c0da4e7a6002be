import '../../i18n';
import { formatRange, parseRange } from '../searchRanges';

test.each([
  ['2019', '2021', '2019-01-01', '2021-12-31'],
  ['03/2019', '2.2020', '2019-03-01', '2020-02-29'],
  ['112019', '', '2019-11-01', null],
])('registration from "%s" to "%s" is inclusive', (minimum, maximum, registeredFrom, registeredTo) => {
  expect(parseRange('registration', { minimum, maximum }).bounds).toEqual({ registeredFrom, registeredTo });
});

test.each(['100000', '100.000', '100 000 km', '100,000\u00a0km'])('reads "%s" as 100000 km', maximum => {
  expect(parseRange('mileage', { minimum: '', maximum }).bounds).toEqual({
    mileageMin: null,
    mileageMax: 100_000,
  });
});

test.each(['-5', '1e5', '99999999999'])('refuses the mileage "%s"', maximum => {
  expect(parseRange('mileage', { minimum: '', maximum })).toEqual({
    errors: { maximum: 'Enter whole kilometres.' },
  });
});

test.each([
  [{ registeredFrom: '2019-01-01', registeredTo: '2021-12-31' }, '2019–2021'],
  [{ registeredFrom: '2020-01-01', registeredTo: '2020-12-31' }, '2020'],
  [{ registeredFrom: '2019-03-01' }, 'From 03/2019'],
])('formats %j as %s', (criteria, expectedText) => {
  expect(formatRange(criteria, 'registration')).toBe(expectedText);
});
