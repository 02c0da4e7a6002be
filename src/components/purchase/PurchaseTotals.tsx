import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { PurchaseSummary } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';

export function PurchaseTotals({ summary }: { summary: PurchaseSummary }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const count = summary.awaitingPaymentCount;
  return (
    <Row spread style={styles.totals}>
      <Column fill gap="xxs">
        <AppText variant="overline" color="textTertiary">
          {t('purchases.status.awaiting_payment')}
        </AppText>
        <AppText variant="numberLarge">{formatEur(summary.awaitingPaymentEur)}</AppText>
      </Column>
      <Column>
        <AppText variant="label" align="right">
          {t('purchases.purchaseCount', { count: summary.purchaseCount })}
        </AppText>
        <AppText variant="caption" color="textTertiary" align="right">
          {count > 0 ? t('purchases.unpaidCount', { count }) : t('purchases.allPaid')}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
