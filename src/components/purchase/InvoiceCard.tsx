import { useTranslation } from 'react-i18next';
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
      <Column gap="xxs">
        <Row spread wrap gap="xs">
          <AppText variant="overline" color="textTertiary" role="heading">
            {t('purchases.invoiceAmount')}
          </AppText>
          <PurchaseStatusBadge status={purchase.paidAt ? 'paid' : 'awaiting_payment'} />
        </Row>
        <AppText variant="numberLarge">{formatEur(purchase.priceEur)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`common.vatRegime.${vatRegime}`)}
        </AppText>
      </Column>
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
