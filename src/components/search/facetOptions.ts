import { t } from 'i18next';
import union from 'lodash-es/union';
import { getFormatters } from '../../i18n/formatters';
import type { FacetOption, SearchCriteria } from '../../services/api/schema';
import { formatOption, getSelectedOptions, type OptionName } from '../../utils/searchCriteria';

export interface FilterOption {
  value: string;
  label: string;
  isSelected: boolean;
  /** Undefined while it is unknown. */
  count?: number;
}

/** Offered even without a match, so that a dealer can save a search for them. */
const FIXED_VALUES: Partial<Record<OptionName, string[]>> = {
  fuel: ['diesel', 'petrol', 'hybrid', 'plugin_hybrid', 'electric', 'lpg', 'cng'],
  gearbox: ['automatic', 'manual'],
  bodyType: ['estate', 'suv', 'van', 'hatchback', 'saloon', 'mpv', 'coupe', 'convertible'],
  auctionStatus: ['live', 'upcoming', 'closed'],
  vatRegime: ['vat', 'margin'],
} satisfies SearchCriteria;

/** `Diesel (214)` */
export function formatOptionWithCount({ label, count }: Pick<FilterOption, 'label' | 'count'>): string {
  return count === undefined
    ? label
    : t('search.filters.optionWithCount', { label, number: getFormatters().formatNumber(count) });
}

export function listFilterOptions(
  name: OptionName,
  criteria: SearchCriteria,
  facet: FacetOption[] | undefined,
): FilterOption[] {
  const selectedValues = getSelectedOptions(criteria, name);
  const counts = new Map(facet?.map(({ value, count }) => [value, count]));
  return union(FIXED_VALUES[name], [...counts.keys()], selectedValues).map(value => {
    const isSelected = selectedValues.includes(value);
    // The server counts closed lots only when they are selected.
    const isCounted = facet && (name !== 'auctionStatus' || value !== 'closed' || counts.has(value));
    const count = isCounted ? (counts.get(value) ?? 0) : undefined;
    return { value, label: formatOption(name, value), isSelected, count };
  });
}
