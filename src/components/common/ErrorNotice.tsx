import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/labels';
import { Row } from './layout';
import { Notice } from './Notice';
import { TextLink } from './TextLink';

/** The compact form of `ErrorView`, for one part of a screen or sheet. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" title={t('common.loadFailed')} message={getErrorMessage(error)}>
      <Row>
        <TextLink label={t('common.retry')} onPress={() => onRetry()} />
      </Row>
    </Notice>
  );
}
