import type { VehicleCard } from '../../services/api/schema';

export function DeliveredCostPanel(_: {
  vehicle: VehicleCard;
  amountLabel: string;
  amountEur: number | null;
}) {
  return null;
}
