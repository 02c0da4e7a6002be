import type { VehicleCard, VehicleDetail } from '../../services/api/schema';

/** The gallery's photos, followed by the damage photos that it lacks. A card knows only the first. */
export function listPhotoUrls(vehicle: VehicleCard | VehicleDetail): string[] {
  const urls =
    'photoUrls' in vehicle
      ? [...vehicle.photoUrls, ...(vehicle.damageReport ?? []).map(item => item.photoUrl)]
      : [vehicle.photoUrl];
  return [...new Set(urls)].filter(url => typeof url === 'string');
}
