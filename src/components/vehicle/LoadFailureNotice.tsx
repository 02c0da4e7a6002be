import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../i18n/labels';
import { Notice } from '../common/Notice';
import { TextLink } from '../common/TextLink';

interface Props {
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

/** For a part of a screen whose other parts have their data. */
export function LoadFailureNotice({ title, error, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" title={title} message={getErrorMessage(error)}>
      <TextLink label={t('common.retry')} onPress={() => onRetry()} style={styles.link} />
    </Notice>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
