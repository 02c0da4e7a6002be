import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { feedbackApi } from '../services/api/feedbackApi';
import { useServices } from '../services/ServicesContext';

/** Returns a function that opens the mail composer, or the feedback form if that fails. */
export function useSendFeedback(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = useServices();
  // Loads ahead of the press, so that the composer opens at once and also offline.
  const { data: address, refetch } = feedbackApi.useGetFeedbackAddressQuery();

  return async () => {
    const subject = encodeURIComponent(t('feedback.mailSubject'));
    const versionLine = t('feedback.appVersion', { version: deviceInfo.getAppVersion() });
    const body = encodeURIComponent(`\r\n\r\n${versionLine}`);
    try {
      const { email } = address ?? (await refetch().unwrap());
      await Linking.openURL(`mailto:${email}?subject=${subject}&body=${body}`);
    } catch {
      navigation.navigate('Feedback');
    }
  };
}
