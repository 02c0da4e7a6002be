import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { AuthHero } from '../components/auth/AuthHero';
import { Logo } from '../components/auth/Logo';
import { SignInForm } from '../components/auth/SignInForm';
import { AppText } from '../components/common/AppText';
import { FailureNotice } from '../components/common/FailureNotice';
import { Column, Row } from '../components/common/layout';
import { Screen, ScreenContent } from '../components/common/Screen';
import { TextLink } from '../components/common/TextLink';
import { spacing } from '../constants/theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { getErrorMessage } from '../i18n/labels';
import { authApi } from '../services/api/authApi';
import { getApiError, type ApiError } from '../services/api/errors';
import type { SignInRequest } from '../services/api/schema';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sessionStarted } from '../store/sessionSlice';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

export function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { websiteUrl } = useServices();
  const isShortWindow = useIsShortWindow();
  const { user, interruptionCode } = useAppSelector(state => state.session);
  const [signIn, { error, isLoading, reset }] = authApi.useSignInMutation();
  const [email, setEmail] = useState(user?.email ?? '');
  const [isResetShown, setIsResetShown] = useState(false);
  const noticeCode = error ? getApiError(error).code : interruptionCode;

  async function startSession(credentials: SignInRequest): Promise<void> {
    const { data } = await signIn(credentials);
    if (data) {
      dispatch(sessionStarted(data));
    }
  }

  function openPasswordReset(): void {
    reset();
    setIsResetShown(true);
  }

  if (isResetShown) {
    return (
      <ForgotPasswordScreen email={email} onEmailChange={setEmail} onClose={() => setIsResetShown(false)} />
    );
  }

  return (
    <Screen isEdgeToEdge>
      <ScreenContent bounces={false} contentContainerStyle={styles.content}>
        <AuthHero isPhotoShown={!(isShortWindow && noticeCode)}>
          <Logo />
        </AuthHero>
        {noticeCode ? (
          <SignInNotice code={noticeCode} />
        ) : (
          <Column gap="sm">
            <AppText variant={isShortWindow ? 'titleLarge' : 'display'} role="heading">
              {t('auth.headline')}
            </AppText>
            {!isShortWindow && <AppText color="textSecondary">{t('auth.tagline')}</AppText>}
          </Column>
        )}
        <SignInForm
          email={email}
          onEmailChange={setEmail}
          onForgotPassword={openPasswordReset}
          isSubmitting={isLoading}
          onSubmit={startSession}
        />
        <Row wrap gap="sm" style={styles.register}>
          <AppText variant="label" color="textSecondary">
            {t('auth.tradeOnly')}
          </AppText>
          <TextLink
            role="link"
            label={t('auth.register')}
            icon={ArrowUpRight}
            onPress={() => Linking.openURL(websiteUrl)}
          />
        </Row>
      </ScreenContent>
    </Screen>
  );
}

function SignInNotice({ code }: { code: ApiError['code'] }) {
  const { t } = useTranslation();
  const hasOwnTitle = code === 'company_suspended' || code === 'company_pending' || code === 'invalid_token';
  const tone = code === 'company_pending' || code === 'invalid_token' ? 'warning' : 'danger';
  return (
    <FailureNotice
      tone={tone}
      title={t(`auth.notice.${hasOwnTitle ? code : 'other'}`)}
      message={getErrorMessage({ code })}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl, gap: spacing.xl },
  register: { justifyContent: 'center', rowGap: 0, marginTop: -spacing.md },
});
