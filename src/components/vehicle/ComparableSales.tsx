import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { LotState, SaleStatistics, VehicleCard } from '../../services/api/schema';
import { vehiclesApi } from '../../services/api/vehiclesApi';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Divider, Row } from '../common/layout';
import { DetailSection } from './DetailSection';
import { SalePriceChart } from './SalePriceChart';

/** Renders nothing while the server has too few sales, or has not answered. */
export function ComparableSales({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const { currentData } = vehiclesApi.useGetComparableSalesQuery(vehicle.id);
  const lot = useLiveLot(vehicle);
  if (!currentData?.statistics) {
    return null;
  }
  const { statistics, periodDays } = currentData;
  return (
    <DetailSection
      title={t('vehicle.comparableSales.title')}
      note={t('vehicle.comparableSales.count', { count: statistics.saleCount })}
    >
      <Card gap="lg">
        <Row spread wrap>
          <Column>
            <AppText variant="caption" color="textTertiary">
              {t('vehicle.comparableSales.median')}
            </AppText>
            <AppText variant="numberMedium">{formatEur(statistics.medianEur)}</AppText>
          </Column>
          <MedianDifferenceBadge statistics={statistics} lot={lot} />
        </Row>
        <SalePriceChart
          statistics={statistics}
          priceEur={getPriceEur(lot)}
          priceLabel={t(getPriceKey(lot))}
        />
        <Divider />
        <AppText variant="caption" color="textTertiary">
          {t('vehicle.comparableSales.explanation', { days: periodDays })}
        </AppText>
      </Card>
    </DetailSection>
  );
}

function getPriceKey(lot: LotState) {
  if (lot.status === 'sold') {
    return 'vehicle.comparableSales.soldPrice';
  }
  return lot.currentBidEur === null ? 'common.startPrice' : 'common.currentBid';
}

function MedianDifferenceBadge({ statistics, lot }: { statistics: SaleStatistics; lot: LotState }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const differenceEur = getPriceEur(lot) - statistics.medianEur;
  const amount = formatEur(Math.abs(differenceEur));
  if (differenceEur === 0) {
    return <Badge label={t('vehicle.comparableSales.atMedian')} />;
  }
  return differenceEur < 0 ? (
    <Badge tone="success" label={t('vehicle.comparableSales.belowMedian', { amount })} />
  ) : (
    <Badge tone="warning" label={t('vehicle.comparableSales.aboveMedian', { amount })} />
  );
}
