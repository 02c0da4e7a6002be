import range from 'lodash-es/range';

const MIN_MILEAGE_STEP_KM = 1000;
const MAX_YEAR_LABEL_COUNT = 6;

/** Zero and two round values, of which the higher is at most `maxMileageKm` from 2,000 km on. */
export function calculateMileageTicks(maxMileageKm: number): number[] {
  const halfKm = Math.max(maxMileageKm / 2, MIN_MILEAGE_STEP_KM);
  const magnitude = 10 ** Math.floor(Math.log10(halfKm));
  const stepKm = Math.floor(halfKm / magnitude) * magnitude;
  return [0, stepKm, 2 * stepKm];
}

/** Evenly spaced years whose 1 January lies after `startMs` and not after `endMs`. */
export function calculateYearTicks(startMs: number, endMs: number): number[] {
  const firstYear = new Date(startMs).getUTCFullYear() + 1;
  const yearCount = new Date(endMs).getUTCFullYear() - firstYear + 1;
  return yearCount > 0
    ? range(firstYear, firstYear + yearCount, Math.ceil(yearCount / MAX_YEAR_LABEL_COUNT))
    : [];
}
