import type { UserResponse, VehicleCard } from '../../services/api/schema';
import type { DestinationInput } from '../../services/api/transportApi';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { POSTCODE_EXAMPLES } from './postcodeExamples';

export interface DeliveryAddress extends DestinationInput {
  /** `10115 Berlin` */
  label: string;
  /** The town, or the postcode where the town is not known. */
  shortLabel: string;
}

function formatLocation(postcode: string, town: string | null): string {
  return town && !postcode.includes(town) ? `${postcode} ${town}` : postcode;
}

export function formatPickup(vehicle: VehicleCard): string {
  return formatLocation(vehicle.locationPostcode, vehicle.locationTown);
}

export function isSameDestination(first: DestinationInput, second: DestinationInput): boolean {
  return first.destCountry === second.destCountry && first.destPostcode === second.destPostcode;
}

export function getDefaultDestination(user: UserResponse | null): DestinationInput {
  const country = user?.deliveryCountry ?? user?.companyCountry ?? '';
  return {
    destCountry: country in POSTCODE_EXAMPLES ? country : 'DE',
    destPostcode: user?.deliveryPostcode ?? '',
  };
}

export function useDeliveryAddress(): DeliveryAddress | null {
  const user = useAppSelector(selectUser);
  if (!user?.deliveryCountry || !user.deliveryPostcode) {
    return null;
  }
  return {
    destCountry: user.deliveryCountry,
    destPostcode: user.deliveryPostcode,
    label: formatLocation(user.deliveryPostcode, user.deliveryTown),
    shortLabel: user.deliveryTown ?? user.deliveryPostcode,
  };
}
