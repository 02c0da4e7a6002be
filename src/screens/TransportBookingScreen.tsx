import { useTranslation } from 'react-i18next';
import { TransportBookingForm } from '../components/transport/TransportBookingForm';
import { TransportScreenFrame } from '../components/transport/TransportScreenFrame';
import type { RootScreenProps } from '../navigation/types';

export function TransportBookingScreen({ route, navigation }: RootScreenProps<'TransportBooking'>) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  return (
    <TransportScreenFrame
      title={t('transport.booking.title')}
      vehicleId={vehicleId}
      renderContent={vehicle => (
        <TransportBookingForm
          vehicle={vehicle}
          request={route.params}
          onBooked={() =>
            navigation.isFocused() && navigation.popTo('PurchaseDetail', { purchaseId: vehicleId })
          }
        />
      )}
    />
  );
}
