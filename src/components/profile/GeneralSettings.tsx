import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSendFeedback } from '../../hooks/useSendFeedback';
import { getActiveLanguage, LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import type { UserResponse } from '../../services/api/schema';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { languageChosen } from '../../store/languageListeners';
import { OptionSheet } from '../common/OptionSheet';
import { Touchable } from '../common/Touchable';
import { DeliveryAddressSheet } from '../transport/DeliveryAddressSheet';
import { SettingsGroup } from './SettingsGroup';
import { SettingsLink, SettingsRow } from './SettingsRow';
import { SignOutSheet } from './SignOutSheet';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function GeneralSettings({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceInfo } = useServices();
  const isOnline = useIsOnline();
  const sendFeedback = useSendFeedback();
  const [openSheet, setOpenSheet] = useState<'deliveryAddress' | 'language' | 'signOut'>();
  const closeSheet = () => setOpenSheet(undefined);
  const deliveryAddress = [user.deliveryPostcode, user.deliveryTown].filter(Boolean).join(' ');
  const language = getActiveLanguage();

  return (
    <>
      <SettingsGroup>
        <SettingsLink
          icon={MapPin}
          label={t('profile.deliveryAddress')}
          value={deliveryAddress || t('profile.notSet')}
          disabled={!isOnline}
          onPress={() => setOpenSheet('deliveryAddress')}
        />
        <SettingsLink
          testID="language"
          icon={Languages}
          label={t('profile.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <SettingsLink
          icon={Mail}
          label={t('profile.sendFeedback')}
          value={`v${deviceInfo.getAppVersion()}`}
          onPress={() => sendFeedback()}
        />
        <Touchable testID="sign-out" onPress={() => setOpenSheet('signOut')}>
          <SettingsRow icon={LogOut} label={t('profile.signOut')} isDestructive />
        </Touchable>
      </SettingsGroup>
      <DeliveryAddressSheet isOpen={openSheet === 'deliveryAddress'} onClose={closeSheet} />
      <OptionSheet
        isOpen={openSheet === 'language'}
        title={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={value => dispatch(languageChosen(value))}
        onClose={closeSheet}
      />
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
    </>
  );
}
