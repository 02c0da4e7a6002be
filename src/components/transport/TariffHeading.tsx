import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';

export function TariffHeading({ title, tariffVersion }: { title: string; tariffVersion?: string }) {
  const { t } = useTranslation();
  return (
    <Row spread wrap gap="xs">
      <AppText variant="overline" color="textTertiary" role="heading">
        {title}
      </AppText>
      {tariffVersion !== undefined && (
        <AppText variant="caption" color="textTertiary">
          {t('transport.tariff', { version: tariffVersion })}
        </AppText>
      )}
    </Row>
  );
}
