import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/labels';
import type { PurchaseResponse, TransportOrderResponse } from '../../services/api/schema';
import { transportApi } from '../../services/api/transportApi';
import { useAppDispatch } from '../../store/hooks';
import { saveTransportChoice } from '../../store/transportChoice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { useDeliveryAddress } from './destinations';
import { Footnote } from './Footnote';
import { QuoteSummary } from './QuoteSummary';
import { TariffHeading } from './TariffHeading';

function OrderDetails({ order }: { order: TransportOrderResponse }) {
  return (
    <Column gap="sm">
      <Footnote icon={MapPin} text={`${order.street}, ${order.quote.destPostcode} ${order.town}`} />
      <Footnote icon={Phone} text={`${order.contactName} · ${order.contactPhone}`} />
      {order.instructions !== '' && <Footnote icon={MessageSquare} text={order.instructions} />}
    </Column>
  );
}

export function TransportBookingCard({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const address = useDeliveryAddress();
  const { currentData: booking, error, refetch } = transportApi.useGetTransportBookingQuery(purchase.id);
  const order = booking?.order;
  const { vehicle } = purchase;

  /** Opens with the destination that this card names, instead of the last one that the user tried. */
  function openCalculator(): void {
    if (order) {
      const { destCountry, destPostcode, service } = order.quote;
      dispatch(saveTransportChoice({ destCountry, destPostcode, service }));
    } else if (address) {
      dispatch(saveTransportChoice(null));
    }
    navigation.navigate('TransportCalculator', { vehicleId: vehicle.id });
  }

  function getUnbookedText(isEditable: boolean): string {
    if (!isEditable) {
      return t('transport.order.neverBooked');
    }
    const priceEur = vehicle.transport?.priceEur;
    return address && typeof priceEur === 'number'
      ? t('transport.order.notBookedWithPrice', { address: address.label, price: formatEur(priceEur) })
      : t('transport.order.notBooked');
  }

  function renderContent() {
    if (!booking) {
      return error ? (
        <>
          <AppText color="textSecondary">{getErrorMessage(error)}</AppText>
          <Button size="small" variant="secondary" label={t('common.retry')} onPress={() => refetch()} />
        </>
      ) : (
        <Skeleton>
          <SkeletonBlock height={40} />
          <SkeletonBlock height={20} />
        </Skeleton>
      );
    }
    return (
      <>
        {order ? (
          <>
            <QuoteSummary vehicle={vehicle} quote={order.quote} />
            <OrderDetails order={order} />
          </>
        ) : (
          <AppText color="textSecondary">{getUnbookedText(booking.isEditable)}</AppText>
        )}
        {booking.isEditable && (
          <Button
            testID="transport-booking-button"
            size="small"
            variant={order ? 'secondary' : 'primary'}
            icon={order ? undefined : Truck}
            label={t(order ? 'transport.order.change' : 'transport.order.book')}
            disabled={!isOnline}
            onPress={openCalculator}
          />
        )}
      </>
    );
  }

  return (
    <Card gap="lg">
      <TariffHeading title={t('transport.order.title')} tariffVersion={order?.quote.tariffVersion} />
      {renderContent()}
    </Card>
  );
}
