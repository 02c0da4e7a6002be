import { memo } from 'react';
import type { VehicleCard } from '../../services/api/schema';
import { LotPriceRow } from './LotPriceRow';
import { VehicleCardLayout } from './VehicleCardLayout';

interface Props {
  vehicle: VehicleCard;
  showLotNumber?: boolean;
}

export const VehicleListItem = memo(function VehicleListItemView({ vehicle, showLotNumber }: Props) {
  return (
    <VehicleCardLayout
      vehicle={vehicle}
      showLotNumber={showLotNumber}
      footer={<LotPriceRow vehicle={vehicle} />}
    />
  );
});
