import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { VehicleCard } from '../../services/api/schema';
import { getVehicleName } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/headers';
import { Column, Row } from '../common/layout';
import { UnderlineTabs } from '../common/UnderlineTabs';
import { FavouriteButton } from './FavouriteButton';
import { SECTIONS, type Section } from './useSectionScroll';

const FADE_DURATION_MS = 150;

interface Props {
  vehicle: VehicleCard;
  isCollapsed: boolean;
  activeSection: Section;
  onSelectSection: (section: Section) => void;
  /** The height depends on how the vehicle's name wraps. */
  onHeightChange: (height: number) => void;
}

/** Two buttons over the photo, which become a title bar with section tabs when the photo scrolls away. */
export function CollapsingHeader({
  vehicle,
  isCollapsed,
  activeSection,
  onSelectSection,
  onHeightChange,
}: Props) {
  const { t } = useTranslation();
  const { formatKm } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const { top } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  const buttonVariant = isCollapsed ? 'outlined' : 'overlay';
  return (
    <View
      style={[styles.header, !isCollapsed && styles.passThrough, { paddingTop: top + spacing.md }]}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <Row spread gap="lg" style={styles.passThrough}>
        <BackButton variant={buttonVariant} />
        {isCollapsed && (
          <Column fill>
            <AppText variant={isNarrow ? 'label' : 'titleSmall'} role="heading">
              {getVehicleName(vehicle)}
            </AppText>
            <AppText variant="numberCaption" color="textSecondary">
              {`${t('common.lot', { number: vehicle.lotNumber })} · ${formatKm(vehicle.mileageKm)}`}
            </AppText>
          </Column>
        )}
        <FavouriteButton vehicle={vehicle} variant={buttonVariant} />
      </Row>
      {isCollapsed && (
        <View style={styles.tabs}>
          <UnderlineTabs
            options={SECTIONS.map(value => ({ value, label: t(`vehicle.sections.${value}`) }))}
            value={activeSection}
            onChange={onSelectSection}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, gap: spacing.xs, paddingHorizontal: spacing.xl },
  tabs: { marginHorizontal: -spacing.md },
  passThrough: { pointerEvents: 'box-none' },
  background: { backgroundColor: colors.background, pointerEvents: 'none' },
});
