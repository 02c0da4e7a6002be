import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../i18n/labels';
import { profileApi } from '../services/api/profileApi';
import type { UserResponse } from '../services/api/schema';
import { useAppDispatch } from '../store/hooks';
import { toastShown } from '../store/toastSlice';

export type NotificationSetting = 'notifyOutbid' | 'notifyClosing' | 'notifySavedSearch' | 'notifyNewAuction';
export type Settings = Pick<UserResponse, 'preferredMakes' | 'preferredCountries' | NotificationSetting>;

export interface SettingsEditor {
  settings: Settings;
  saveSettings: (changes: Partial<Settings>) => void;
}

/** Shows a change at once, on top of `savedSettings`. A change that fails is dropped with a message. */
export function useSettings(savedSettings: Settings): SettingsEditor {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateProfile] = profileApi.useUpdateProfileMutation();
  const [pendingChanges, setPendingChanges] = useState<Partial<Settings>[]>([]);
  const lastRequest = useRef(Promise.resolve());

  async function sendChanges(changes: Partial<Settings>): Promise<void> {
    const { error } = await updateProfile(changes);
    if (error) {
      dispatch(
        toastShown({ tone: 'danger', title: t('profile.saveFailed'), message: getErrorMessage(error) }),
      );
    }
    setPendingChanges(pending => pending.filter(item => item !== changes));
  }

  function saveSettings(changes: Partial<Settings>): void {
    setPendingChanges(pending => [...pending, changes]);
    // One request at a time, so that the server applies the changes in the user's order.
    lastRequest.current = lastRequest.current.then(() => sendChanges(changes));
  }

  return { settings: Object.assign({}, savedSettings, ...pendingChanges), saveSettings };
}
