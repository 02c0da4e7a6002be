import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';
import { AuthHero } from '../components/auth/AuthHero';
import { EmailField } from '../components/auth/EmailField';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { FailureNotice } from '../components/common/FailureNotice';
import { IconButton } from '../components/common/IconButton';
import { IconTile } from '../components/common/IconTile';
import { Column } from '../components/common/layout';
import { Screen, ScreenContent } from '../components/common/Screen';
import { TextLink } from '../components/common/TextLink';
import { spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { getErrorMessage } from '../i18n/labels';
import { getActiveLanguage } from '../i18n/languages';
import { getApiError } from '../services/api/errors';
import { passwordResetApi } from '../services/api/passwordResetApi';
import { isEmailAddress } from '../utils/isEmailAddress';

interface Props {
  email: string;
  onEmailChange: (email: string) => void;
  onClose: () => void;
}

/** `SignInScreen` renders this instead of its form, outside the navigator. */
export function ForgotPasswordScreen({ email, onEmailChange, onClose }: Props) {
  const { t } = useTranslation();
  const [requestReset, { error, isLoading, isSuccess, reset }] =
    passwordResetApi.useRequestPasswordResetMutation();
  const [isValidationShown, setIsValidationShown] = useState(false);
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const errorMessage =
    getApiError(error).code === 'rate_limited' ? t('auth.reset.rateLimited') : getErrorMessage(error);
  useAnnouncement(isSuccess ? t('auth.reset.sentTitle') : undefined);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function submitForm(): void {
    setIsValidationShown(true);
    if (isEmailAddress(email) && !isLoading) {
      requestReset({ email, locale: getActiveLanguage() });
    }
  }

  return (
    <Screen isEdgeToEdge>
      <ScreenContent bounces={false} contentContainerStyle={styles.content}>
        <AuthHero isPhotoShown={!isShortWindow && !isKeyboardVisible}>
          <IconButton icon={ChevronLeft} label={t('common.back')} variant="outlined" onPress={onClose} />
        </AuthHero>
        <IconTile icon={isSuccess ? MailCheck : KeyRound} tone={isSuccess ? 'success' : 'accent'} size={56} />
        <Column gap="sm">
          <AppText variant="display" role="heading">
            {t(isSuccess ? 'auth.reset.sentTitle' : 'auth.reset.title')}
          </AppText>
          <AppText color="textSecondary">
            {isSuccess ? t('auth.reset.sentText', { email: email.trim() }) : t('auth.reset.text')}
          </AppText>
        </Column>
        {isSuccess ? (
          <Column gap="md" style={styles.actions}>
            <Button label={t('auth.reset.backToSignIn')} onPress={onClose} />
            <TextLink label={t('auth.reset.resend')} onPress={reset} />
          </Column>
        ) : (
          <>
            <EmailField
              value={email}
              onChangeText={onEmailChange}
              isValidationShown={isValidationShown}
              readOnly={isLoading}
              returnKeyType="send"
              onSubmitEditing={submitForm}
            />
            {error && <FailureNotice message={errorMessage} />}
            <Button
              testID="send-reset-link"
              label={t('auth.reset.submit')}
              isLoading={isLoading}
              onPress={submitForm}
              style={styles.actions}
            />
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl, gap: spacing.xl },
  actions: { marginTop: 'auto' },
});
