import { getFormatters } from '../../i18n/formatters';
import { parseAmount } from '../parseAmount';

test.each(['8100', '8.100', '8,100', '8 100', '8\u00a0100', '€ 8100', '8.100,00', '8.100,-', '8100 EUR'])(
  'reads %p as 8100',
  text => expect(parseAmount(text)).toEqual({ amountEur: 8100 }),
);

test('reads 81.00 as 81, never as 8100', () => {
  expect(parseAmount('81.00')).toEqual({ amountEur: 81 });
});

test.each(['8.100,50', '8,1'])('refuses the cents of %p', text => {
  expect(parseAmount(text)).toEqual({ error: 'notWholeEuros' });
});

test.each(['1e4', '-8100', '81.000.0000'])('refuses %p as no amount', text => {
  expect(parseAmount(text)).toEqual({ error: 'notAnAmount' });
});

describe.each(['en', 'de', 'fr', 'nl', 'es', 'it', 'pl'])('an amount formatted for %s', language => {
  test.each([500, 8100, 14_300, 1_250_000])('reads back as %d', amountEur => {
    expect(parseAmount(getFormatters(language).formatEur(amountEur))).toEqual({ amountEur });
  });
});
