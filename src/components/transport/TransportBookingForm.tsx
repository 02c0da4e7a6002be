import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/labels';
import type { QuoteInput, QuoteResponse, VehicleCard } from '../../services/api/schema';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FailureNotice } from '../common/FailureNotice';
import { FooterNote } from '../common/FooterNote';
import { SectionHeader } from '../common/headers';
import { ScreenContent, ScreenFooter } from '../common/Screen';
import { DeliveryDetailsFields } from './DeliveryDetailsFields';
import { Footnote } from './Footnote';
import { QuoteSummary } from './QuoteSummary';
import { TariffHeading } from './TariffHeading';
import { TransportPlaceholder } from './TransportPlaceholder';
import { useTransportBooking } from './useTransportBooking';

interface Props {
  vehicle: VehicleCard;
  request: QuoteInput;
  onBooked: () => void;
}

export function TransportBookingForm({ vehicle, request, onBooked }: Props) {
  const { t } = useTranslation();
  const { formatEur, formatDayAndTime } = useFormatters();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const booking = useTransportBooking(request, order => {
    const title = t('transport.booking.booked', { price: formatEur(order.quote.priceEur) });
    dispatch(toastShown({ tone: 'success', title }));
    onBooked();
  });
  const { quote, storedOrder, bookingError } = booking;
  if (!quote) {
    return <TransportPlaceholder error={booking.quoteError} onRetry={booking.retryQuote} />;
  }
  const price = formatEur(quote.priceEur);

  function confirmQuote({ id }: QuoteResponse): void {
    Keyboard.dismiss();
    booking.submitBooking(id);
  }

  function renderStatus() {
    switch (bookingError?.code) {
      case undefined:
      case 'validation_failed':
        return !isOnline && <FooterNote icon={WifiOff} text={t('transport.booking.offline')} />;
      case 'quote_expired':
        return <FailureNotice tone="warning" message={t('transport.booking.expired', { price })} />;
      case 'unreachable':
        return <FailureNotice tone="warning" message={t('transport.booking.unconfirmed')} />;
      default:
        return <FailureNotice message={getErrorMessage(bookingError)} />;
    }
  }

  return (
    <>
      <ScreenContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        <Card gap="lg">
          <TariffHeading title={t('transport.booking.quote')} tariffVersion={quote.tariffVersion} />
          <QuoteSummary vehicle={vehicle} quote={quote} />
          <Footnote
            icon={Clock}
            text={t('transport.booking.validUntil', { time: formatDayAndTime(quote.expiresAt) })}
          />
          {storedOrder && storedOrder.quote.id !== quote.id && (
            <Footnote
              text={t('transport.booking.replaces', { price: formatEur(storedOrder.quote.priceEur) })}
            />
          )}
        </Card>
        <SectionHeader title={t('transport.booking.details')} />
        <DeliveryDetailsFields
          details={booking.details}
          onChange={booking.changeDetails}
          errors={bookingError?.body?.fields}
          submittedDetails={booking.submittedDetails}
        />
        <Footnote text={t('transport.booking.terms')} />
      </ScreenContent>
      <ScreenFooter>
        {renderStatus()}
        <Button
          testID="confirm-booking-button"
          icon={Check}
          label={t('transport.booking.confirm', { price })}
          disabled={!isOnline || bookingError?.code === 'booking_not_allowed'}
          isLoading={booking.isSubmitting}
          onPress={() => confirmQuote(quote)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
