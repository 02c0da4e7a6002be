import type { LotState, VehicleCard } from '../services/api/schema';

export function getVehicleName({ make, model }: Pick<VehicleCard, 'make' | 'model'>): string {
  return `${make} ${model}`;
}

export function getPriceEur(lot: LotState): number {
  return lot.currentBidEur ?? lot.startPriceEur;
}
