import type { VehicleCard } from '../../services/api/schema';

export function TransportSection(_: { vehicle: VehicleCard }) {
  return null;
}
