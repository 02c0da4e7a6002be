import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { PurchaseResponse } from '../../services/api/schema';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Divider, Row } from '../common/layout';
import { ValueRow } from '../common/ValueRow';
import { ContactOperatorLink } from '../feedback/ContactOperatorLink';
import { PurchaseStatusBadge } from './PurchaseStatusBadge';

export function InvoiceCard({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const user = useAppSelector(selectUser);
  const { vatRegime } = purchase.vehicle;
  return (
    <Card gap="md">
      <Row spread wrap>
        <Column gap="xxs" style={styles.amount}>
          <AppText variant="overline" color="textTertiary" role="heading">
            {t('purchases.invoiceAmount')}
          </AppText>
          <AppText variant="numberLarge">{formatEur(purchase.priceEur)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`common.vatRegime.${vatRegime}`)}
          </AppText>
        </Column>
        <PurchaseStatusBadge status={purchase.paidAt ? 'paid' : 'awaiting_payment'} />
      </Row>
      <Divider />
      <ValueRow
        label={t('purchases.vatRegime')}
        value={t(`common.vatRegimeName.${vatRegime}`)}
        valueVariant="bodyStrong"
      />
      {user && <ValueRow label={t('purchases.buyer')} value={user.companyName} valueVariant="bodyStrong" />}
      {!purchase.paidAt && (
        <>
          <Divider />
          <AppText color="textSecondary">{t('purchases.paymentText')}</AppText>
          <ContactOperatorLink label={t('purchases.askAboutPayment')} />
        </>
      )}
    </Card>
  );
}

// Wide enough for the amount. The note wraps, and leaves the badge beside it.
const styles = StyleSheet.create({ amount: { flexGrow: 1, flexBasis: '52%' } });
