import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { Image, Linking, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import logo from '../assets/logo.json';
import { SignInForm } from '../components/auth/SignInForm';
import { AppText } from '../components/common/AppText';
import { Fade } from '../components/common/Fade';
import { Column, Row } from '../components/common/layout';
import { Notice } from '../components/common/Notice';
import { Screen, ScreenContent } from '../components/common/Screen';
import { TextLink } from '../components/common/TextLink';
import { spacing } from '../constants/theme';
import { getErrorMessage } from '../i18n/labels';
import { authApi } from '../services/api/authApi';
import { getApiError, type ApiError } from '../services/api/errors';
import type { SignInRequest } from '../services/api/schema';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sessionStarted } from '../store/sessionSlice';

export function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { websiteUrl } = useServices();
  const { top } = useSafeAreaInsets();
  const { user, interruptionCode } = useAppSelector(state => state.session);
  const [signIn, { error, isLoading }] = authApi.useSignInMutation();
  const noticeCode = error ? getApiError(error).code : interruptionCode;

  async function startSession(credentials: SignInRequest): Promise<void> {
    const { data } = await signIn(credentials);
    if (data) {
      dispatch(sessionStarted(data));
    }
  }

  return (
    <Screen isEdgeToEdge>
      <ScreenContent bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.hero, { paddingTop: top + spacing.xl }]}>
          <Image source={require('../assets/sign-in.jpg')} resizeMode="cover" style={styles.photo} />
          <Fade edge="top" height={130} />
          <Fade edge="bottom" height={90} />
          <View role="img" aria-label="Lotlane">
            <SvgXml xml={logo.xml} width={135} height={38} />
          </View>
        </View>
        {noticeCode ? (
          <SignInNotice code={noticeCode} />
        ) : (
          <Column gap="sm">
            <AppText variant="display" role="heading">
              {t('auth.headline')}
            </AppText>
            <AppText color="textSecondary">{t('auth.tagline')}</AppText>
          </Column>
        )}
        <SignInForm initialEmail={user?.email ?? ''} isSubmitting={isLoading} onSubmit={startSession} />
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
    <Notice
      tone={tone}
      title={t(`auth.notice.${hasOwnTitle ? code : 'other'}`)}
      message={getErrorMessage({ code })}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl, gap: spacing.xl },
  hero: {
    flexGrow: 1,
    minHeight: 200,
    marginHorizontal: -spacing.xxl,
    paddingHorizontal: spacing.xxl,
    overflow: 'hidden',
  },
  photo: { position: 'absolute', left: 0, top: 0, width: '100%', height: '100%' },
  register: { justifyContent: 'center', rowGap: 0 },
});
