import { Trans, useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { VehicleCard } from '../../services/api/schema';
import { AppText } from '../common/AppText';

export function DeliveredTotalLine({ vehicle, amountEur }: { vehicle: VehicleCard; amountEur: number }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const { transport } = vehicle;
  const regime = t(`common.vatRegime.${vehicle.vatRegime}`);
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {transport && transport.priceEur !== null ? (
        <Trans
          i18nKey="transport.cost.totalLine"
          values={{
            total: formatEur(amountEur + transport.priceEur),
            price: formatEur(transport.priceEur),
            regime,
          }}
          components={{ strong: <AppText variant="numberCaptionStrong" /> }}
        />
      ) : (
        t(transport ? 'transport.cost.unavailableLine' : 'transport.cost.notIncludedLine', { regime })
      )}
    </AppText>
  );
}
