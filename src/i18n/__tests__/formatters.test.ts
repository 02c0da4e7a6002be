import '..';
import { getFormatters } from '../formatters';

test.each([
  ['en', '€14,200', 'Sunday'],
  ['de', '14.200\u00a0€', 'Sonntag'],
  ['fr', '14\u00a0200\u00a0€', 'dimanche'],
  ['nl', '€\u00a014.200', 'zondag'],
  ['es', '14.200\u00a0€', 'domingo'],
  ['it', '14.200\u00a0€', 'domenica'],
  ['pl', '14\u00a0200\u00a0€', 'niedziela'],
])('formats amounts and weekdays in %s', (language, expectedAmount, expectedWeekday) => {
  const { formatEur, formatWeekday } = getFormatters(language);
  expect([formatEur(14_200), formatWeekday('2027-03-28')]).toEqual([expectedAmount, expectedWeekday]);
});
