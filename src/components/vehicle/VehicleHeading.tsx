import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import type { VehicleCard } from '../../services/api/schema';
import { getVehicleName } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { Touchable } from '../common/Touchable';

export function VehicleHeading({ vehicle, auctionTitle }: { vehicle: VehicleCard; auctionTitle?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lotLabel = t('common.lot', { number: vehicle.lotNumber });
  return (
    <View style={styles.heading}>
      <Touchable
        role="link"
        accessibilityHint={t('vehicle.openAuction')}
        onPress={() => navigation.navigate('AuctionDetail', { auctionId: vehicle.auctionId })}
        style={styles.auctionLink}
      >
        <Row gap="sm">
          <Flag country={vehicle.locationCountry} />
          <AppText variant="overline" color="accent">
            {auctionTitle ? `${lotLabel} · ${auctionTitle}` : lotLabel}
          </AppText>
          <Icon icon={ChevronRight} size={14} color="accent" />
        </Row>
      </Touchable>
      <AppText variant="titleLarge" role="heading">
        {getVehicleName(vehicle)}
      </AppText>
      <AppText color="textSecondary">
        {[vehicle.variant, t(`common.vatRegimeName.${vehicle.vatRegime}`)].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs },
  // The touch target is taller than its text, and overlaps the faded edge of the gallery.
  auctionLink: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xxl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xs,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    justifyContent: 'flex-end',
  },
});
