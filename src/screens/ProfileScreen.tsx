import { useTranslation } from 'react-i18next';
import { StackHeader } from '../components/common/headers';
import { Screen, ScreenContent } from '../components/common/Screen';
import { AccountCard } from '../components/profile/AccountCard';
import { GeneralSettings } from '../components/profile/GeneralSettings';
import { NotificationSettings } from '../components/profile/NotificationSettings';
import { PreferenceSettings } from '../components/profile/PreferenceSettings';
import { useSettings } from '../hooks/useSettings';
import type { UserResponse } from '../services/api/schema';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';

export function ProfileScreen() {
  const user = useAppSelector(selectUser);
  return user && <UserProfile user={user} />;
}

function UserProfile({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const editor = useSettings(user);
  return (
    <Screen>
      <StackHeader title={t('profile.title')} />
      <ScreenContent>
        <AccountCard user={user} />
        <PreferenceSettings {...editor} />
        <NotificationSettings {...editor} />
        <GeneralSettings user={user} />
      </ScreenContent>
    </Screen>
  );
}
