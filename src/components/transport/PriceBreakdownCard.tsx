import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { TransportOffer, TransportService, VehicleCard } from '../../services/api/schema';
import { Card, cardStyles } from '../common/Card';
import { Column, Divider } from '../common/layout';
import { ValueRow } from '../common/ValueRow';
import { DeliveredTotalRow } from './DeliveredTotalRow';
import { TariffHeading } from './TariffHeading';

interface Props {
  vehicle: VehicleCard;
  destCountry: string;
  offer: TransportOffer;
  service: TransportService;
}

export function PriceBreakdownCard({ vehicle, destCountry, offer, service }: Props) {
  const { t } = useTranslation();
  const { formatEur, formatEurWithCents, formatKm } = useFormatters();
  const price = offer[service];
  return (
    <Card isFlush>
      <Column gap="sm" style={cardStyles.textPadding}>
        <TariffHeading title={t('transport.breakdown.title')} tariffVersion={offer.tariffVersion} />
        <ValueRow
          label={t('transport.breakdown.base', { from: vehicle.locationCountry, to: destCountry })}
          value={formatEurWithCents(price.baseEur)}
        />
        <ValueRow
          label={`${formatKm(offer.distanceKm)} × ${formatEurWithCents(offer.perKmEur)}`}
          value={formatEurWithCents(price.distanceEur)}
        />
        {price.surchargeEur > 0 && (
          <ValueRow
            label={t('transport.breakdown.surcharge')}
            value={formatEurWithCents(price.surchargeEur)}
          />
        )}
        {price.roundingEur > 0 && (
          <ValueRow label={t('transport.breakdown.rounding')} value={formatEurWithCents(price.roundingEur)} />
        )}
        <Divider />
        <ValueRow
          isTotal
          label={t(`transport.breakdown.total.${service}`)}
          value={formatEur(price.priceEur)}
        />
      </Column>
      <DeliveredTotalRow vehicle={vehicle} transportEur={price.priceEur} />
    </Card>
  );
}
