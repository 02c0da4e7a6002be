import { t } from 'i18next';
import moment from 'moment';
import { getFormatters } from '../i18n/formatters';
import type { SearchCriteria } from '../services/api/schema';
import { parseAmount } from './parseAmount';

export const RANGE_NAMES = ['registration', 'mileage', 'price'] as const;
export type RangeName = (typeof RANGE_NAMES)[number];
export type RangeSide = 'minimum' | 'maximum';
/** Euros, kilometres or an ISO date. */
export type Bound = number | string;

interface RangeDefinition {
  minimumKey: 'registeredFrom' | 'mileageMin' | 'priceMin';
  maximumKey: 'registeredTo' | 'mileageMax' | 'priceMax';
  /** Returns undefined for invalid text. */
  parseBound: (text: string, side: RangeSide) => Bound | undefined;
  /** The result is valid input for `parseBound`. */
  formatBound: (bound: Bound, side: RangeSide) => string;
}

const MAX_NUMBER = 99_999_999;
// `2019`, or a month as in `03/2019`, `3.2019` and `032019`, which a keypad without a slash can type.
const REGISTRATION_PATTERN = /^(?:(0?[1-9]|1[0-2])[./ -]?)?((?:19|20)\d\d)$/;

function parseNumber(text: string): number | undefined {
  const { amountEur: value } = parseAmount(text.replace(/km/i, ''));
  return value !== undefined && value <= MAX_NUMBER ? value : undefined;
}

function parseRegistration(text: string, side: RangeSide): string | undefined {
  const [, month, year] = REGISTRATION_PATTERN.exec(text.trim()) ?? [];
  if (!year) {
    return undefined;
  }
  const firstDay = moment({ year: Number(year), month: Number(month ?? 1) - 1, day: 1 });
  return (side === 'minimum' ? firstDay : firstDay.endOf(month ? 'month' : 'year')).format('YYYY-MM-DD');
}

function formatRegistration(bound: Bound, side: RangeSide): string {
  const date = String(bound);
  const isWholeYear = date.endsWith(side === 'minimum' ? '-01-01' : '-12-31');
  return isWholeYear ? date.slice(0, 4) : getFormatters().formatRegistration(date);
}

export const RANGES: Record<RangeName, RangeDefinition> = {
  registration: {
    minimumKey: 'registeredFrom',
    maximumKey: 'registeredTo',
    parseBound: parseRegistration,
    formatBound: formatRegistration,
  },
  mileage: {
    minimumKey: 'mileageMin',
    maximumKey: 'mileageMax',
    parseBound: parseNumber,
    formatBound: bound => getFormatters().formatKm(Number(bound)),
  },
  price: {
    minimumKey: 'priceMin',
    maximumKey: 'priceMax',
    parseBound: parseNumber,
    formatBound: bound => getFormatters().formatEur(Number(bound)),
  },
};

export function formatBounds(criteria: SearchCriteria, name: RangeName): Record<RangeSide, string> {
  const { minimumKey, maximumKey, formatBound } = RANGES[name];
  const minimum = criteria[minimumKey] ?? null;
  const maximum = criteria[maximumKey] ?? null;
  return {
    minimum: minimum === null ? '' : formatBound(minimum, 'minimum'),
    maximum: maximum === null ? '' : formatBound(maximum, 'maximum'),
  };
}

/** Returns undefined if neither bound is set. */
export function formatRange(criteria: SearchCriteria, name: RangeName): string | undefined {
  const { minimum, maximum } = formatBounds(criteria, name);
  if (minimum === maximum) {
    return minimum || undefined;
  }
  if (minimum && maximum) {
    return t('search.range.between', { minimum, maximum });
  }
  return minimum ? t(`search.range.${name}.from`, { minimum }) : t(`search.range.${name}.upTo`, { maximum });
}

interface ParsedRange {
  /** Undefined if there is an error. An empty field gives a null bound. */
  bounds?: SearchCriteria;
  errors: Partial<Record<RangeSide, string>>;
}

export function parseRange(name: RangeName, texts: Record<RangeSide, string>): ParsedRange {
  const { minimumKey, maximumKey, parseBound } = RANGES[name];
  const parseSide = (side: RangeSide) => (texts[side].trim() ? parseBound(texts[side], side) : null);
  const minimum = parseSide('minimum');
  const maximum = parseSide('maximum');
  if (minimum === undefined || maximum === undefined) {
    const message = t(`search.range.${name}.invalid`);
    return {
      errors: {
        minimum: minimum === undefined ? message : undefined,
        maximum: maximum === undefined ? message : undefined,
      },
    };
  }
  if (minimum !== null && maximum !== null && minimum > maximum) {
    return { errors: { minimum: t(`search.range.${name}.reversed`) } };
  }
  return { bounds: { [minimumKey]: minimum, [maximumKey]: maximum }, errors: {} };
}
