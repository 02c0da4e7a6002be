import type { VehicleCard } from '../../services/api/schema';

export function TransportEstimateRow(_: { vehicle: VehicleCard }) {
  return null;
}
