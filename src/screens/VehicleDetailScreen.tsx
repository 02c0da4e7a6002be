import { BidActionBar } from '../components/bidding/BidActionBar';
import { Screen } from '../components/common/Screen';
import { useVehicle } from '../components/vehicle/useVehicle';
import { VehicleDetailView } from '../components/vehicle/VehicleDetailView';
import { VehiclePlaceholder } from '../components/vehicle/VehiclePlaceholder';
import type { RootScreenProps } from '../navigation/types';

export function VehicleDetailScreen({ route }: RootScreenProps<'VehicleDetail'>) {
  const { card, detail, error, refetch } = useVehicle(route.params.vehicleId);
  if (!card) {
    return <VehiclePlaceholder error={error} onRetry={refetch} />;
  }
  return (
    // An alert or a link can give this screen another vehicle, which must start at the top.
    <Screen isEdgeToEdge key={card.id}>
      <VehicleDetailView card={card} detail={detail} error={error} onRetry={refetch} />
      <BidActionBar vehicle={card} />
    </Screen>
  );
}
