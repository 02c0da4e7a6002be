import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RouteOff from 'lucide-react-native/icons/route-off';
import Ship from 'lucide-react-native/icons/ship';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import { getErrorMessage, getLabel } from '../../i18n/labels';
import type { UnavailableReason, VehicleCard } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ScreenContent } from '../common/Screen';
import { CalculatorFooter } from './CalculatorFooter';
import { DestinationFields } from './DestinationFields';
import { isSameDestination, useDeliveryAddress } from './destinations';
import { MessageCard } from './MessageCard';
import { OfferSkeleton } from './OfferSkeleton';
import { PriceBreakdownCard } from './PriceBreakdownCard';
import { RouteCard } from './RouteCard';
import { SaveDestinationButton } from './SaveDestinationButton';
import { ServiceOptions } from './ServiceOptions';
import { useTransportCalculation } from './useTransportCalculation';

export function TransportCalculator({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const { formatKm } = useFormatters();
  const navigation = useNavigation();
  const address = useDeliveryAddress();
  const isWon = useLiveLot(vehicle).bidStatus === 'won';
  const { input, setInput, service, setService, calculation, error, refetch } = useTransportCalculation(
    vehicle.id,
  );
  const offer = calculation?.offer;
  const destination = calculation
    ? { destCountry: calculation.destination.country, destPostcode: calculation.destination.postcode }
    : input;

  const resetButton = address && !isSameDestination(address, destination) && (
    <Button
      size="small"
      variant="secondary"
      icon={RotateCcw}
      label={t('transport.calculator.useAddress', { address: address.label })}
      onPress={() => setInput(address)}
    />
  );

  function renderUnavailable(reason: UnavailableReason) {
    const countries = {
      from: getLabel('country', vehicle.locationCountry),
      to: getLabel('country', input.destCountry),
    };
    return (
      <MessageCard
        icon={RouteOff}
        title={t(`transport.unavailable.${reason}.title`)}
        message={t(`transport.unavailable.${reason}.message`, countries)}
      >
        {reason !== 'unknown_pickup' && resetButton}
      </MessageCard>
    );
  }

  function renderResult() {
    if (offer) {
      return (
        <>
          <ServiceOptions offer={offer} value={service} onChange={setService} />
          {offer.hasFerry && <Notice tone="accent" icon={Ship} message={t('transport.ferry')} />}
          <PriceBreakdownCard
            vehicle={vehicle}
            destCountry={input.destCountry}
            offer={offer}
            service={service}
          />
          {address ? resetButton : <SaveDestinationButton destination={destination} />}
        </>
      );
    }
    if (calculation?.unavailableReason) {
      return renderUnavailable(calculation.unavailableReason);
    }
    if (error?.code === 'transport_not_available') {
      return renderUnavailable('no_route');
    }
    const isPostcodeRefused = error?.code === 'invalid_postcode' || error?.code === 'unknown_postcode';
    if (isPostcodeRefused || input.destPostcode.trim() === '') {
      return (
        <MessageCard
          icon={MapPin}
          title={t('transport.calculator.emptyTitle')}
          message={t('transport.calculator.emptyMessage')}
        >
          {resetButton}
        </MessageCard>
      );
    }
    if (error) {
      return (
        <MessageCard
          icon={error.code === 'unreachable' ? WifiOff : CircleAlert}
          title={t('transport.calculator.failed')}
          message={getErrorMessage(error)}
        >
          <Button size="small" variant="secondary" label={t('common.retry')} onPress={() => refetch()} />
        </MessageCard>
      );
    }
    return <OfferSkeleton />;
  }

  // Until the vehicle is won the footer has no action, so it scrolls instead of covering the prices.
  const footer = (
    <CalculatorFooter
      vehicle={vehicle}
      hasPrice={!!offer}
      onBook={() =>
        navigation.navigate('TransportBooking', { vehicleId: vehicle.id, ...destination, service })
      }
    />
  );

  return (
    <>
      <ScreenContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        <RouteCard vehicle={vehicle}>
          <DestinationFields
            value={input}
            onChange={setInput}
            match={calculation?.destination}
            errorCode={error?.code}
            accessory={
              offer && (
                <AppText variant="caption" color="textTertiary">
                  {t('transport.distance', { distance: formatKm(offer.distanceKm) })}
                </AppText>
              )
            }
          />
        </RouteCard>
        {renderResult()}
        <View style={styles.scrollingFooter}>{!isWon && footer}</View>
      </ScreenContent>
      {isWon && footer}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  scrollingFooter: { marginTop: 'auto', marginHorizontal: -spacing.xl },
});
