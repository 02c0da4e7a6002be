import type { VehicleCard } from '../../services/api/schema';

export function FavouriteButton(_: { vehicle: VehicleCard; variant?: 'plain' | 'outlined' | 'overlay' }) {
  return null;
}
