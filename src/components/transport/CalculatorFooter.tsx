import { skipToken } from '@reduxjs/toolkit/query';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { transportApi } from '../../services/api/transportApi';
import { Button } from '../common/Button';
import { FooterNote } from '../common/FooterNote';
import { ScreenFooter } from '../common/Screen';

interface Props {
  vehicle: VehicleCard;
  hasPrice: boolean;
  onBook: () => void;
}

export function CalculatorFooter({ vehicle, hasPrice, onBook }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lot = useLiveLot(vehicle);
  const isWon = lot.bidStatus === 'won';
  const { currentData: booking } = transportApi.useGetTransportBookingQuery(isWon ? vehicle.id : skipToken);

  function getDisabledReason(): string | null {
    if (!isWon) {
      return t(lot.status === 'open' ? 'transport.calculator.notWonYet' : 'transport.calculator.notWon');
    }
    if (booking?.isEditable === false) {
      return t('errors.booking_not_allowed');
    }
    if (!isOnline) {
      return t('transport.booking.offline');
    }
    return hasPrice ? null : t('transport.calculator.noPrice');
  }

  const disabledReason = getDisabledReason();
  return (
    <ScreenFooter>
      {disabledReason && <FooterNote icon={Info} text={disabledReason} />}
      <Button
        testID="add-transport-button"
        icon={disabledReason ? Lock : Truck}
        label={t(booking?.order ? 'transport.order.change' : 'transport.calculator.book')}
        disabled={disabledReason !== null}
        onPress={onBook}
      />
    </ScreenFooter>
  );
}
