import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { getLabel } from '../../i18n/labels';
import type { VehicleCard } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Flag } from '../common/Flag';
import { Column, Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';
import { FavouriteButton } from './FavouriteButton';

/** The part of the heart that reaches into the text column. */
const HEART_OVERLAP = 26;

interface Props {
  vehicle: VehicleCard;
  showLotNumber?: boolean;
  isDimmed?: boolean;
  isLinkDisabled?: boolean;
  /** Part of the link, so it must hold no control. */
  footer?: ReactNode;
  /** Controls below the link. */
  actions?: ReactNode;
  onFavouriteRemoved?: (vehicle: VehicleCard) => void;
}

/** A link to the vehicle. Controls are its siblings, because a screen reader skips nested ones. */
export function VehicleCardLayout({
  vehicle,
  showLotNumber,
  isDimmed,
  isLinkDisabled,
  footer,
  actions,
  onFavouriteRemoved,
}: Props) {
  const { t } = useTranslation();
  const { formatKm, formatRegistration } = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const location = vehicle.locationTown ?? getLabel('country', vehicle.locationCountry);
  const primaryColor = isDimmed ? 'textTertiary' : 'textPrimary';
  const secondaryColor = isDimmed ? 'textTertiary' : 'textSecondary';
  return (
    <View style={[cardStyles.surface, isDimmed && styles.dimmedCard]}>
      <Touchable
        role="link"
        disabled={isLinkDisabled}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        style={[cardStyles.photoPadding, !footer && styles.linkWithoutFooter]}
      >
        <Row gap="lg" style={styles.summary}>
          <Photo
            url={vehicle.photoUrl}
            style={[styles.photo, isNarrow && styles.narrowPhoto, isDimmed && styles.dimmedPhoto]}
          />
          <Column fill gap="xxs" style={styles.text}>
            <AppText variant="caption" color={secondaryColor} style={styles.make}>
              {showLotNumber
                ? `${t('common.lot', { number: vehicle.lotNumber })} · ${vehicle.make}`
                : vehicle.make}
            </AppText>
            <AppText variant="titleSmall" color={primaryColor}>
              {`${vehicle.model} ${vehicle.variant}`}
            </AppText>
            <AppText variant="numberCaption" color={primaryColor} style={styles.facts}>
              {`${formatKm(vehicle.mileageKm)} · ${formatRegistration(vehicle.firstRegistration)}`}
            </AppText>
            <Row gap="sm">
              <Flag country={vehicle.locationCountry} />
              <AppText variant="caption" color={secondaryColor}>
                {`${location} · ${t(`common.fuel.${vehicle.fuel}`)}`}
              </AppText>
            </Row>
          </Column>
        </Row>
        {footer}
      </Touchable>
      <View style={styles.heart}>
        <FavouriteButton vehicle={vehicle} onRemoved={onFavouriteRemoved} />
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  dimmedCard: { backgroundColor: colors.surfaceSunken },
  dimmedPhoto: { opacity: 0.4 },
  linkWithoutFooter: { paddingBottom: 0 },
  summary: { alignItems: 'stretch' },
  photo: { width: '40%', minHeight: 96, maxHeight: 120, borderRadius: radii.thumbnail },
  narrowPhoto: { width: '32%', minHeight: 76, maxHeight: 84 },
  text: { paddingVertical: spacing.xs },
  make: { marginRight: HEART_OVERLAP, marginBottom: spacing.xxs },
  facts: { marginTop: 'auto', paddingTop: spacing.xs },
  heart: { position: 'absolute', top: 0, right: 0 },
});
