import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Trophy from 'lucide-react-native/icons/trophy';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { PurchaseResponse } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';

const STEPS = [
  { field: 'wonAt', icon: Trophy },
  { field: 'paidAt', icon: CreditCard },
  { field: 'inTransportAt', icon: Truck },
  { field: 'deliveredAt', icon: PackageCheck },
] as const;

const ICON_COLORS = { done: 'success', current: 'textOnFill', pending: 'textTertiary' } as const;
const LABEL_COLORS = { done: 'textPrimary', current: 'success', pending: 'textTertiary' } as const;

export function PurchaseProgress({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  // A collected vehicle was delivered without transport.
  const steps = STEPS.filter(({ field }) => purchase[field] || !purchase.deliveredAt);
  const currentIndex = steps.filter(({ field }) => purchase[field]).length - 1;

  function getState(index: number): keyof typeof ICON_COLORS {
    if (index === currentIndex) {
      return 'current';
    }
    return index < currentIndex ? 'done' : 'pending';
  }

  function renderLine(endIndex: number) {
    const isInside = endIndex > 0 && endIndex < steps.length;
    return (
      <View style={[styles.line, isInside && (endIndex > currentIndex ? styles.track : styles.current)]} />
    );
  }

  return (
    <View style={styles.steps}>
      {steps.map(({ field, icon }, index) => {
        const state = getState(index);
        const label = t(`purchases.step.${field}`);
        const date = purchase[field] && formatShortDate(purchase[field]);
        const description = t(date ? 'purchases.stepDone' : 'purchases.stepPending', { step: label, date });
        return (
          <Column key={field} gap="xxs" accessible role="group" aria-label={description} style={styles.step}>
            <Row style={styles.markerRow}>
              {renderLine(index)}
              <View style={[styles.marker, styles[state]]}>
                <Icon icon={state === 'done' ? Check : icon} size={14} color={ICON_COLORS[state]} />
              </View>
              {renderLine(index + 1)}
            </Row>
            <AppText variant="captionSmall" color={LABEL_COLORS[state]} align="center">
              {label}
            </AppText>
            <AppText variant="captionSmall" color="textTertiary" align="center">
              {date ?? '–'}
            </AppText>
          </Column>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: 14 },
  // Starts from the label's width, so that a long word is not broken.
  step: { flexGrow: 1, flexShrink: 1, minWidth: '22%' },
  markerRow: { gap: 0, marginBottom: spacing.xs },
  line: { flex: 1, height: 2 },
  track: { backgroundColor: colors.borderStrong },
  marker: { padding: 5, borderWidth: 1, borderRadius: radii.pill, borderColor: colors.success },
  done: { backgroundColor: colors.successSurface },
  current: { backgroundColor: colors.success },
  pending: { borderColor: colors.outline },
});
