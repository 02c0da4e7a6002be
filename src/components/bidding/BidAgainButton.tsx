import type { VehicleCard } from '../../services/api/schema';

export function BidAgainButton(_: { vehicle: VehicleCard }) {
  return null;
}
