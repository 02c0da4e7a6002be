import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { VehicleCard } from '../../services/api/schema';
import { Column } from '../common/layout';
import { ValueRow } from '../common/ValueRow';
import { useDeliveryAddress } from './destinations';
import { Footnote } from './Footnote';

const NO_AMOUNT = '–';

interface Props {
  vehicle: VehicleCard;
  amountLabel: string;
  /** Null while the typed amount is not a number. */
  amountEur: number | null;
}

export function DeliveredCostPanel({ vehicle, amountLabel, amountEur }: Props) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const address = useDeliveryAddress();
  const transport = address && vehicle.transport;
  const noteKey = transport && transport.priceEur !== null ? 'withTransport' : 'withoutTransport';

  function renderTransport() {
    if (!transport || transport.priceEur === null) {
      return (
        <ValueRow
          label={t('transport.cost.transport')}
          value={t(
            transport ? `transport.unavailable.${transport.reason}.label` : 'transport.cost.notIncluded',
          )}
          valueVariant="bodyStrong"
        />
      );
    }
    return (
      <>
        <ValueRow
          label={t('transport.cost.standardTo', { destination: address.shortLabel })}
          value={formatEur(transport.priceEur)}
        />
        <View style={styles.divider} />
        <ValueRow
          isTotal
          label={t('transport.cost.total')}
          value={amountEur === null ? NO_AMOUNT : formatEur(amountEur + transport.priceEur)}
        />
      </>
    );
  }

  return (
    <Column gap="lg">
      <Column gap="sm" style={styles.panel}>
        <ValueRow label={amountLabel} value={amountEur === null ? NO_AMOUNT : formatEur(amountEur)} />
        {renderTransport()}
      </Column>
      <Footnote text={t(`transport.cost.note.${vehicle.vatRegime}.${noteKey}`)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, borderRadius: radii.button, backgroundColor: colors.surfaceRaised },
  divider: { height: 1, backgroundColor: colors.borderStrong },
});
