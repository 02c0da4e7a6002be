import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Gavel from 'lucide-react-native/icons/gavel';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { NotificationSetting, SettingsEditor } from '../../hooks/useSettings';
import { NotificationPermissionNotice } from '../alert/NotificationPermissionNotice';
import { Toggle } from '../common/Toggle';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

const NOTIFICATION_ROWS: { name: NotificationSetting; icon: LucideIcon }[] = [
  { name: 'notifyOutbid', icon: ArrowDown },
  { name: 'notifyClosing', icon: Timer },
  { name: 'notifySavedSearch', icon: Bookmark },
  { name: 'notifyNewAuction', icon: Gavel },
];

export function NotificationSettings({ settings, saveSettings }: SettingsEditor) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <SettingsGroup title={t('profile.notifications')} notice={<NotificationPermissionNotice />}>
      {NOTIFICATION_ROWS.map(({ name, icon }) => (
        <SettingsRow key={name} icon={icon} label={t(`profile.${name}`)}>
          <Toggle
            label={t(`profile.${name}`)}
            isOn={settings[name]}
            disabled={!isOnline}
            onChange={isOn => saveSettings({ [name]: isOn })}
          />
        </SettingsRow>
      ))}
    </SettingsGroup>
  );
}
