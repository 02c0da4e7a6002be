import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import i18next from 'i18next';
import { getActiveLanguage, resolveLanguage } from '../i18n/languages';
import { profileApi } from '../services/api/profileApi';
import type { Locale } from '../services/api/schema';
import { sessionRestored, sessionStarted } from './sessionSlice';
import type { AppThunk, StartListening } from './store';

// The language belongs to the phone, so it outlives a sign-out.
const STORAGE_NAME = 'device-settings';
const STORAGE_KEY = 'language';

export const languageChosen = createAction<Locale>('language/languageChosen');

async function restoreLanguage(phoneLanguageCodes: string[]): Promise<void> {
  const chosenLanguage = await createAsyncStorage(STORAGE_NAME)
    .getItem(STORAGE_KEY)
    .catch(() => null);
  await i18next.changeLanguage(resolveLanguage([chosenLanguage, ...phoneLanguageCodes]));
}

/** The server writes mail in the user's language. A failed report is repeated when a session next starts. */
function reportLanguage(): AppThunk {
  return (dispatch, getState) => {
    const { accessToken, user } = getState().session;
    const locale = getActiveLanguage();
    if (accessToken && user?.locale !== locale) {
      dispatch(profileApi.endpoints.updateProfile.initiate({ locale }, { track: false }));
    }
  };
}

export function startLanguageListeners(startListening: StartListening): void {
  let restoration: Promise<void> | undefined;

  startListening({
    // Runs on the store's first action, which is the start of the app.
    predicate: () => !restoration,
    effect(_, { extra }) {
      restoration = restoreLanguage(extra.services.deviceInfo.getLanguageCodes());
    },
  });

  startListening({
    matcher: isAnyOf(sessionRestored, sessionStarted),
    async effect(_, { dispatch }) {
      await restoration;
      dispatch(reportLanguage());
    },
  });

  startListening({
    actionCreator: languageChosen,
    async effect({ payload: language }, { dispatch }) {
      await i18next.changeLanguage(language);
      dispatch(reportLanguage());
      await createAsyncStorage(STORAGE_NAME).setItem(STORAGE_KEY, language);
    },
  });
}
