import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/labels';
import { alertsApi } from '../../services/api/alertsApi';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { TextLink } from '../common/TextLink';

export function MarkAllReadLink() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [markAllAlertsRead, { isLoading }] = alertsApi.useMarkAllAlertsReadMutation();

  async function markAllRead(): Promise<void> {
    const { error } = await markAllAlertsRead();
    if (error) {
      dispatch(
        toastShown({ tone: 'danger', title: t('alerts.markAllFailed'), message: getErrorMessage(error) }),
      );
    }
  }

  return (
    <TextLink
      label={t('alerts.markAllRead')}
      disabled={!isOnline || isLoading}
      onPress={markAllRead}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { maxWidth: '40%' } });
