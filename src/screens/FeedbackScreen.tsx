import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { CountedTextField } from '../components/common/CountedTextField';
import { FailureNotice } from '../components/common/FailureNotice';
import { FooterNote } from '../components/common/FooterNote';
import { StackHeader } from '../components/common/headers';
import { IconTile } from '../components/common/IconTile';
import { Row } from '../components/common/layout';
import { Screen, ScreenContent, ScreenFooter } from '../components/common/Screen';
import { DiscardFeedbackSheet } from '../components/feedback/DiscardFeedbackSheet';
import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../i18n/labels';
import type { RootScreenProps } from '../navigation/types';
import { feedbackApi } from '../services/api/feedbackApi';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';
import { toastShown } from '../store/toastSlice';
import { countCharacters } from '../utils/countCharacters';

const MAX_MESSAGE_LENGTH = 2000;

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const email = useAppSelector(selectUser)?.email;
  const appVersion = useServices().deviceInfo.getAppVersion();
  const [sendFeedback, { error, isLoading, isSuccess }] = feedbackApi.useSendFeedbackMutation();
  const [message, setMessage] = useState('');
  const [isValidationShown, setIsValidationShown] = useState(false);
  const length = countCharacters(message);

  // An effect, so that the discard question is switched off before the screen closes.
  useEffect(() => {
    if (isSuccess) {
      dispatch(toastShown({ tone: 'success', title: t('feedback.sent') }));
      navigation.goBack();
    }
  }, [dispatch, isSuccess, navigation, t]);

  function submitForm(): void {
    setIsValidationShown(true);
    if (length > 0 && length <= MAX_MESSAGE_LENGTH) {
      Keyboard.dismiss();
      sendFeedback({ message, appVersion });
    }
  }

  return (
    <Screen>
      <StackHeader title={t('feedback.title')} />
      <ScreenContent keyboardDismissMode="on-drag">
        <Card>
          <Row gap="lg">
            <IconTile icon={MessagesSquare} size={44} />
            <AppText color="textSecondary">{t('feedback.intro', { email })}</AppText>
          </Row>
        </Card>
        <CountedTextField
          label={t('feedback.message')}
          placeholder={t('feedback.placeholder')}
          value={message}
          onChangeText={setMessage}
          readOnly={isLoading}
          maxCount={MAX_MESSAGE_LENGTH}
          hint={t('feedback.appVersion', { version: appVersion })}
          error={isValidationShown && length === 0 ? t('feedback.missingMessage') : undefined}
        />
      </ScreenContent>
      <ScreenFooter>
        {!isOnline && <FooterNote text={t('feedback.offline')} />}
        {isOnline && error && <FailureNotice title={t('feedback.failed')} message={getErrorMessage(error)} />}
        <Button
          testID="submit-feedback"
          icon={Send}
          label={t('feedback.submit')}
          isLoading={isLoading}
          disabled={!isOnline}
          onPress={submitForm}
        />
      </ScreenFooter>
      <DiscardFeedbackSheet hasUnsentText={length > 0 && !isSuccess} />
    </Screen>
  );
}
