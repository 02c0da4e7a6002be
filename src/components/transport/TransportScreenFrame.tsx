import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehicleCard } from '../../services/api/schema';
import { vehiclesApi } from '../../services/api/vehiclesApi';
import { getVehicleName } from '../../utils/vehicle';
import { StackHeader } from '../common/headers';
import { Screen } from '../common/Screen';
import { TransportPlaceholder } from './TransportPlaceholder';

interface Props {
  title: string;
  vehicleId: string;
  renderContent: (vehicle: VehicleCard) => ReactNode;
}

/** Loads the vehicle of a transport screen, and names it in the header. */
export function TransportScreenFrame({ title, vehicleId, renderContent }: Props) {
  const { t } = useTranslation();
  const { currentData: vehicle, error, refetch } = vehiclesApi.useGetVehicleQuery(vehicleId);
  return (
    <Screen>
      <StackHeader
        title={title}
        subtitle={vehicle && `${getVehicleName(vehicle)} · ${t('common.lot', { number: vehicle.lotNumber })}`}
      />
      {vehicle ? renderContent(vehicle) : <TransportPlaceholder error={error} onRetry={refetch} />}
    </Screen>
  );
}
