import type { VehicleCard } from '../../services/api/schema';

export function TransportPriceLabel(_: { vehicle: VehicleCard }) {
  return null;
}
