import { t } from 'i18next';
import pickBy from 'lodash-es/pickBy';
import xor from 'lodash-es/xor';
import { getLabel } from '../i18n/labels';
import type { AuctionStatus, Facets, Fuel, Gearbox, SearchCriteria, VatRegime } from '../services/api/schema';
import { formatRange, RANGE_NAMES, RANGES } from './searchRanges';

export type OptionName = keyof Facets;

export interface Criterion {
  id: string;
  label: string;
  /** The criteria without this one. */
  remainingCriteria: SearchCriteria;
}

const OPTION_FORMATTERS: Record<OptionName, (value: string) => string> = {
  make: value => value,
  model: value => value,
  bodyType: value => getLabel('bodyType', value),
  fuel: value => t(`common.fuel.${value as Fuel}`),
  gearbox: value => t(`common.gearbox.${value as Gearbox}`),
  country: value => getLabel('country', value),
  vatRegime: value => t(`common.vatRegimeName.${value as VatRegime}`),
  auctionStatus: value => t(`common.auctionStatus.${value as AuctionStatus}`),
};

/** Gives equal searches the same cache key. */
export function omitEmptyCriteria(criteria: SearchCriteria): SearchCriteria {
  return pickBy(criteria, value => typeof value === 'number' || !!value?.length);
}

export function formatOption(name: OptionName, value: string): string {
  return OPTION_FORMATTERS[name](value);
}

export function getSelectedOptions(criteria: SearchCriteria, name: OptionName): string[] {
  return criteria[name] ?? [];
}

export function toggleOption(criteria: SearchCriteria, name: OptionName, value: string): SearchCriteria {
  const toggled = { ...criteria, [name]: xor(getSelectedOptions(criteria, name), [value]) };
  // The models were chosen for the previous makes, and would hide every vehicle of another make.
  return omitEmptyCriteria(name === 'make' ? { ...toggled, model: [] } : toggled);
}

/** One entry per chosen option and per range. The typed text is not among them. */
export function listCriteria(criteria: SearchCriteria): Criterion[] {
  const options = (Object.keys(OPTION_FORMATTERS) as OptionName[]).flatMap(name =>
    getSelectedOptions(criteria, name).map(value => ({
      id: `${name}:${value}`,
      label: formatOption(name, value),
      remainingCriteria: toggleOption(criteria, name, value),
    })),
  );
  const ranges = RANGE_NAMES.flatMap(name => {
    const label = formatRange(criteria, name);
    const { minimumKey, maximumKey } = RANGES[name];
    const remainingCriteria = omitEmptyCriteria({ ...criteria, [minimumKey]: null, [maximumKey]: null });
    return label ? [{ id: name, label, remainingCriteria }] : [];
  });
  return [...options, ...ranges];
}

/** `golf · Diesel · 2019–2021` */
export function describeCriteria(criteria: SearchCriteria): string {
  const labels = [criteria.query, ...listCriteria(criteria).map(({ label }) => label)];
  return labels.filter(Boolean).join(' · ') || t('search.allVehicles');
}
