import { useFocusEffect } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { PushService } from '../../services/push/types';
import { useServices } from '../../services/ServicesContext';
import { requestNotificationPermission } from '../../store/alertThunks';
import { useAppDispatch } from '../../store/hooks';
import { Notice } from '../common/Notice';

type Restriction = 'undetermined' | 'denied' | 'inexact';

const APPEARANCE = {
  undetermined: { tone: 'accent', icon: BellRing },
  denied: { tone: 'warning', icon: BellOff },
  inexact: { tone: 'accent', icon: Timer },
} as const;

async function findRestriction(push: PushService): Promise<Restriction | null> {
  const permission = await push.permissionState();
  if (permission !== 'granted') {
    return permission;
  }
  return (await push.canScheduleExactly()) ? null : 'inexact';
}

/** Names the system setting that holds notifications back, and renders nothing when there is none. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const [restriction, setRestriction] = useState<Restriction | null>(null);
  const refreshRestriction = useCallback(() => findRestriction(push).then(setRestriction), [push]);

  useFocusEffect(
    useCallback(() => {
      refreshRestriction();
      // The user returns from the system settings.
      const subscription = AppState.addEventListener('change', refreshRestriction);
      return () => subscription.remove();
    }, [refreshRestriction]),
  );

  if (!restriction) {
    return null;
  }

  const actions = {
    undetermined: () => dispatch(requestNotificationPermission()).then(refreshRestriction),
    denied: () => push.openPermissionSettings(),
    inexact: () => push.openExactAlarmSettings(),
  };
  return (
    <Notice
      {...APPEARANCE[restriction]}
      title={t(`alerts.permission.${restriction}.title`)}
      message={t(`alerts.permission.${restriction}.message`)}
      action={{ label: t(`alerts.permission.${restriction}.action`), onPress: actions[restriction] }}
    />
  );
}
