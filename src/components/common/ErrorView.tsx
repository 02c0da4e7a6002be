import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/labels';
import { getApiError } from '../../services/api/errors';
import { Button } from './Button';
import { EmptyListView } from './EmptyListView';

interface Props {
  error: unknown;
  onRetry: () => void;
  /** Replaces the retry button when the record does not exist. */
  notFoundAction?: ReactNode;
}

export function ErrorView({ error, onRetry, notFoundAction }: Props) {
  const { t } = useTranslation();
  const { code } = getApiError(error);
  return (
    <EmptyListView
      icon={code === 'unreachable' ? WifiOff : CircleAlert}
      tone="warning"
      title={t(code === 'not_found' ? 'common.notFound' : 'common.loadFailed')}
      message={getErrorMessage(error)}
    >
      {code === 'not_found' ? (
        notFoundAction
      ) : (
        <Button label={t('common.retry')} icon={RotateCcw} onPress={() => onRetry()} />
      )}
    </EmptyListView>
  );
}
