import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/labels';
import { Notice } from './Notice';

interface Props {
  title?: string;
  error: unknown;
  onRetry: () => void;
}

/** The compact form of `ErrorView`, for one part of a screen or sheet. */
export function ErrorNotice({ title, error, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={title ?? t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
