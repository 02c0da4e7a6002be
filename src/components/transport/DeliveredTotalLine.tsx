import type { VehicleCard } from '../../services/api/schema';

export function DeliveredTotalLine(_: { vehicle: VehicleCard; amountEur: number }) {
  return null;
}
