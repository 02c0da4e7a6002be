import Calendar from 'lucide-react-native/icons/calendar';
import Car from 'lucide-react-native/icons/car';
import Cog from 'lucide-react-native/icons/cog';
import Fuel from 'lucide-react-native/icons/fuel';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { getLabel } from '../../i18n/labels';
import type { VehicleCard, VehicleDetail } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';

const MISSING_VALUE = '–';
/** The window width that three columns need at the default text size. */
const MIN_THREE_COLUMN_WIDTH = 375;

export function SpecificationGrid({ card, detail }: { card: VehicleCard; detail?: VehicleDetail }) {
  const { t } = useTranslation();
  const { formatKm, formatRegistration } = useFormatters();
  const cellWidth = useScaledWindowSize().width < MIN_THREE_COLUMN_WIDTH ? '50%' : '33.33%';
  const cells = [
    { icon: Calendar, label: t('vehicle.registered'), value: formatRegistration(card.firstRegistration) },
    { icon: Fuel, label: t('vehicle.fuel'), value: t(`common.fuel.${card.fuel}`) },
    { icon: Cog, label: t('vehicle.gearbox'), value: t(`common.gearbox.${card.gearbox}`) },
    { icon: Zap, label: t('vehicle.power'), value: detail && `${detail.powerKw} kW` },
    { icon: Car, label: t('vehicle.body'), value: getLabel('bodyType', card.bodyType) },
    { icon: Palette, label: t('vehicle.colour'), value: detail && getLabel('colour', detail.colour) },
  ];
  return (
    <Card isFlush>
      <Row spread wrap style={styles.mileage}>
        <AppText variant="numberMedium">{formatKm(card.mileageKm)}</AppText>
        {detail?.mileageGuaranteed === false && (
          <Badge tone="warning" icon={ShieldOff} label={t('vehicle.mileageNotGuaranteed')} />
        )}
        {detail?.mileageGuaranteed && (
          <Badge tone="success" icon={ShieldCheck} label={t('vehicle.guaranteedMileage')} />
        )}
      </Row>
      <View style={styles.grid}>
        {cells.map(({ icon, label, value }) => (
          <Column key={label} accessible gap="xxs" style={[styles.cell, { width: cellWidth }]}>
            <Row gap="xs">
              <Icon icon={icon} size={13} color="textTertiary" />
              <AppText variant="caption" color="textTertiary">
                {label}
              </AppText>
            </Row>
            <AppText variant="bodyStrong">{value ?? MISSING_VALUE}</AppText>
          </Column>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  mileage: { minHeight: 50, padding: spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -1 },
  cell: {
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
});
