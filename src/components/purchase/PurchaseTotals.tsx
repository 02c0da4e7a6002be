import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { PurchaseSummary } from '../../services/api/schema';
import { ActivityTotal } from '../activity/ActivityTotal';
import { AppText } from '../common/AppText';

export function PurchaseTotals({ summary }: { summary: PurchaseSummary }) {
  const { t } = useTranslation();
  const count = summary.awaitingPaymentCount;
  return (
    <View style={styles.header}>
      <ActivityTotal
        label={t('purchases.status.awaiting_payment')}
        amountEur={summary.awaitingPaymentEur}
        countText={t('purchases.purchaseCount', { count: summary.purchaseCount })}
      >
        <AppText variant="caption" color="textSecondary" align="right">
          {count > 0 ? t('purchases.unpaidCount', { count }) : t('purchases.allPaid')}
        </AppText>
      </ActivityTotal>
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.lg } });
