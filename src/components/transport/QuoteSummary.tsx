import Ship from 'lucide-react-native/icons/ship';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getLabel } from '../../i18n/labels';
import type { QuoteResponse, VehicleCard } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { Column, Divider, Row } from '../common/layout';
import { ValueRow } from '../common/ValueRow';
import { Footnote } from './Footnote';
import { SERVICE_ICONS } from './serviceIcons';

interface RouteEndProps {
  country: string;
  postcode: string;
  town: string | null;
  isDestination?: boolean;
}

function RouteEnd({ country, postcode, town, isDestination }: RouteEndProps) {
  const align = isDestination ? 'right' : undefined;
  return (
    <Column gap="xxs" style={styles.routeEnd}>
      <Row gap="sm" style={isDestination && styles.reversed}>
        <Flag country={country} />
        <AppText variant="titleSmall" align={align}>
          {town ?? getLabel('country', country)}
        </AppText>
      </Row>
      <AppText variant="numberCaption" color="textTertiary" align={align}>
        {postcode}
      </AppText>
    </Column>
  );
}

export function QuoteSummary({ vehicle, quote }: { vehicle: VehicleCard; quote: QuoteResponse }) {
  const { t } = useTranslation();
  const { formatEur, formatKm } = useFormatters();
  return (
    <>
      <Row>
        <RouteEnd
          country={vehicle.locationCountry}
          postcode={vehicle.locationPostcode}
          town={vehicle.locationTown}
        />
        <View style={styles.road} />
        <Icon icon={SERVICE_ICONS[quote.service]} color="accent" />
        <View style={styles.road} />
        <RouteEnd
          isDestination
          country={quote.destCountry}
          postcode={quote.destPostcode}
          town={quote.destTown}
        />
      </Row>
      <Divider />
      <ValueRow
        label={[
          t(`transport.serviceWithDays.${quote.service}`, { count: quote.leadDays }),
          t('transport.distance', { distance: formatKm(quote.distanceKm) }),
        ].join(' · ')}
        value={formatEur(quote.priceEur)}
        valueVariant="numberMedium"
      />
      {quote.hasFerry && <Footnote icon={Ship} text={t('transport.ferry')} />}
    </>
  );
}

const styles = StyleSheet.create({
  routeEnd: { flexShrink: 1 },
  reversed: { flexDirection: 'row-reverse' },
  road: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.borderStrong },
});
