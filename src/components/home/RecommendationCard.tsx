import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveLot } from '../../hooks/useLiveLot';
import type { Recommendation } from '../../services/api/schema';
import { getPriceEur, getVehicleName } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { Button } from '../common/Button';
import { cardStyles } from '../common/Card';
import { LotCountdownBadge } from '../common/CountdownBadge';
import { Fade } from '../common/Fade';
import { Flag } from '../common/Flag';
import { Column, Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';
import { TransportPriceLabel } from '../transport/TransportPriceLabel';
import { FavouriteButton } from '../vehicle/FavouriteButton';

export const RecommendationCard = memo(function RecommendationCardView({
  vehicle,
}: {
  vehicle: Recommendation;
}) {
  const { t } = useTranslation();
  const { formatEur, formatKm, formatRegistration } = useFormatters();
  const navigation = useNavigation();
  const lot = useLiveLot(vehicle);
  const openLot = () => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id });
  const facts = [
    formatKm(vehicle.mileageKm),
    formatRegistration(vehicle.firstRegistration),
    t(`common.fuel.${vehicle.fuel}`),
  ];

  return (
    <View style={[cardStyles.surface, styles.card]}>
      <Touchable role="link" onPress={openLot} style={styles.link}>
        <View>
          <Photo url={vehicle.photoUrl} style={styles.photo} />
          <Fade edge="bottom" height={72} color="surface" />
          <Row style={styles.reason}>
            <Badge tone="overlay" icon={Sparkles} label={t(`home.reason.${vehicle.reason}`)} />
          </Row>
        </View>
        <Column gap="xs" style={styles.description}>
          <AppText variant="titleMedium">{getVehicleName(vehicle)}</AppText>
          {vehicle.variant !== '' && <AppText variant="label">{vehicle.variant}</AppText>}
          <Row gap="sm">
            <Flag country={vehicle.locationCountry} />
            <AppText variant="numberCaption" color="textSecondary">
              {facts.join(' · ')}
            </AppText>
          </Row>
        </Column>
      </Touchable>
      <Column gap="md" style={styles.footer}>
        <Row wrap spread gap="xs">
          <AppText variant="caption" color="textTertiary">
            {t(lot.currentBidEur === null ? 'common.startPrice' : 'common.currentBid')}
          </AppText>
          <Row gap="sm">
            <BidStatusBadge status={lot.bidStatus} />
            <LotCountdownBadge lot={lot} />
          </Row>
        </Row>
        <Row wrap spread>
          <Row>
            <AppText variant="numberLarge">{formatEur(getPriceEur(lot))}</AppText>
            <TransportPriceLabel vehicle={vehicle} />
          </Row>
          <Button label={t('home.viewLot')} variant="light" size="small" onPress={openLot} />
        </Row>
      </Column>
      <View style={styles.favourite}>
        <FavouriteButton vehicle={vehicle} variant="overlay" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.footer },
  link: { flexGrow: 1 },
  photo: { width: '100%', aspectRatio: 5 / 3 },
  reason: { position: 'absolute', top: spacing.xl, left: spacing.lg, right: sizes.touchTarget + spacing.xl },
  favourite: { position: 'absolute', top: spacing.md, right: spacing.md },
  description: { marginTop: -spacing.xl, paddingHorizontal: spacing.xl },
  footer: { padding: spacing.xl, paddingTop: spacing.xs },
});
