export type AmountError = 'empty' | 'notWholeEuros' | 'notAnAmount';
export type ParsedAmount =
  { amountEur: number; error?: undefined } | { amountEur?: undefined; error: AmountError };

// Plain digits or groups of three with one kind of separator, then optionally cents or a dash (8.100,-).
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:[.,](\d{0,2}|[-–]{1,2}))?$/;

/** Reads whole euros as Europeans type them: `8.100`, `8,100`, `8 100`, `€ 8100`, `8.100,00`. */
export function parseAmount(text: string): ParsedAmount {
  const normalized = text
    .replace(/€|eur(os?)?/gi, '')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  if (normalized === '') {
    return { error: 'empty' };
  }
  const match = AMOUNT_PATTERN.exec(normalized);
  if (!match) {
    return { error: 'notAnAmount' };
  }
  const [, euros = '', , cents = ''] = match;
  if (/[1-9]/.test(cents)) {
    return { error: 'notWholeEuros' };
  }
  return { amountEur: Number(euros.replace(/\D/g, '')) };
}
