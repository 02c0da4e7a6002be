import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { VehicleCard } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { formatPickup } from './destinations';

/** The vehicle's pickup location, followed by the destination fields in `children`. */
export function RouteCard({ vehicle, children }: { vehicle: VehicleCard; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row style={styles.pickup}>
        <Column style={styles.rail}>
          <Icon icon={CircleDot} size={16} color="textSecondary" />
          <View style={styles.railLine} />
        </Column>
        <Column fill gap="xs" style={styles.pickupText}>
          <AppText variant="overline" color="textTertiary">
            {t('transport.calculator.pickup')}
          </AppText>
          <Row>
            <Flag country={vehicle.locationCountry} />
            <AppText variant="titleSmall">{formatPickup(vehicle)}</AppText>
          </Row>
        </Column>
        <Photo url={vehicle.photoUrl} style={styles.photo} />
      </Row>
      <Row style={styles.destination}>
        <Icon icon={MapPin} size={16} color="accent" />
        <AppText variant="overline" color="accent">
          {t('transport.calculator.destination')}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  pickup: { alignItems: 'stretch' },
  pickupText: { paddingBottom: spacing.xl },
  rail: { alignItems: 'center' },
  railLine: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.borderStrong },
  photo: { width: 64, height: 46, borderRadius: radii.thumbnail - spacing.xxs },
  destination: { marginBottom: spacing.md },
});
