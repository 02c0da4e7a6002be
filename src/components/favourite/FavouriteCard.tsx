import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { LotState, VehicleCard } from '../../services/api/schema';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { TextLink } from '../common/TextLink';
import { LotPriceRow } from '../vehicle/LotPriceRow';
import { VehicleCardLayout } from '../vehicle/VehicleCardLayout';

interface Props {
  vehicle: VehicleCard;
  isLinkDisabled: boolean;
  onRemoved: (vehicle: VehicleCard) => void;
}

export function FavouriteCard({ vehicle, isLinkDisabled, onRemoved }: Props) {
  const lot = useLiveLot(vehicle);
  const layoutProps = { vehicle, isLinkDisabled, onFavouriteRemoved: onRemoved };
  if (lot.status === 'open') {
    return <VehicleCardLayout {...layoutProps} footer={<LotPriceRow vehicle={vehicle} />} />;
  }
  if (lot.bidStatus === 'won') {
    return <VehicleCardLayout {...layoutProps} actions={<PurchaseRow lot={lot} />} />;
  }
  return <VehicleCardLayout {...layoutProps} isDimmed actions={<UnavailableRow vehicle={vehicle} />} />;
}

function PurchaseRow({ lot }: { lot: LotState }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const navigation = useNavigation();
  return (
    <Row spread wrap style={styles.row}>
      <Row style={styles.price}>
        <AppText variant="numberMedium">{formatEur(getPriceEur(lot))}</AppText>
        <BidStatusBadge status="won" />
      </Row>
      <TextLink
        icon={ChevronRight}
        label={t('favourites.viewPurchase')}
        onPress={() => navigation.navigate('PurchaseDetail', { purchaseId: lot.id })}
      />
    </Row>
  );
}

function UnavailableRow({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const criteria = { make: [vehicle.make], model: [vehicle.model] };
  return (
    <Row spread style={styles.row}>
      <Row fill gap="sm">
        <Icon icon={Ban} size={16} color="textSecondary" />
        <AppText variant="label" color="textSecondary">
          {t('favourites.unavailable')}
        </AppText>
      </Row>
      <TextLink
        label={t('favourites.findSimilar')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Search', params: { criteria } })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, rowGap: 0 },
  price: { minHeight: sizes.touchTarget },
});
