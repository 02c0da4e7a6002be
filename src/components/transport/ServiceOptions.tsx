import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { TransportOffer, TransportService } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { SERVICE_ICONS } from './serviceIcons';

interface Props {
  offer: TransportOffer;
  value: TransportService;
  onChange: (service: TransportService) => void;
}

export function ServiceOptions({ offer, value, onChange }: Props) {
  const { t } = useTranslation();
  const { formatEur, formatNumber } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const percent = formatNumber((offer.expressFactor - 1) * 100);
  return (
    <Row role="radiogroup" aria-label={t('transport.calculator.service')} style={styles.options}>
      {[offer.standard, offer.express].map(({ service, priceEur, leadDays }) => {
        const isSelected = service === value;
        return (
          <Touchable
            key={service}
            role="radio"
            aria-checked={isSelected}
            style={[
              cardStyles.surface,
              styles.option,
              isNarrow && styles.narrowOption,
              isSelected && styles.selectedOption,
            ]}
            onPress={() => onChange(service)}
          >
            <Row gap="sm">
              <Icon icon={SERVICE_ICONS[service]} size={16} color={isSelected ? 'accent' : 'textSecondary'} />
              <AppText variant="bodyStrong" style={styles.name}>
                {t(`transport.service.${service}`)}
              </AppText>
              <View style={[styles.radio, isSelected && styles.selectedRadio]}>
                {isSelected && <Icon icon={Check} size={14} strokeWidth={3} color="textOnFill" />}
              </View>
            </Row>
            <AppText variant="numberLarge" numberOfLines={1} adjustsFontSizeToFit>
              {formatEur(priceEur)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`transport.calculator.duration.${service}`, { count: leadDays, percent })}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  option: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 2,
  },
  narrowOption: { paddingHorizontal: spacing.md },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  name: { flex: 1 },
  radio: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.outline,
  },
  selectedRadio: { borderColor: colors.accent, backgroundColor: colors.accent },
});
