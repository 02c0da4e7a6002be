import { Screen } from '../components/common/Screen';
import { PhotoViewer } from '../components/vehicle/PhotoViewer';
import { useVehicle } from '../components/vehicle/useVehicle';
import { VehiclePlaceholder } from '../components/vehicle/VehiclePlaceholder';
import type { RootScreenProps } from '../navigation/types';

export function GalleryScreen({ route }: RootScreenProps<'Gallery'>) {
  const { vehicleId, photoIndex } = route.params;
  const { card, detail, error, refetch } = useVehicle(vehicleId);
  if (!card) {
    return <VehiclePlaceholder error={error} onRetry={refetch} />;
  }
  return (
    <Screen>
      <PhotoViewer vehicle={card} damageReport={detail?.damageReport ?? []} initialIndex={photoIndex} />
    </Screen>
  );
}
