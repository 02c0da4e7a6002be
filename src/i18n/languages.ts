import i18next from 'i18next';
import type { Locale } from '../services/api/schema';

export const DEFAULT_LANGUAGE: Locale = 'en';

/** Each name is in its own language, so that a user can find it whichever language is active. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  nl: 'Nederlands',
  es: 'Español',
  it: 'Italiano',
  pl: 'Polski',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Locale[];

/** Returns the first of `languageCodes` that the app offers, or the default language. */
export function resolveLanguage(languageCodes: (string | null)[]): Locale {
  return languageCodes.find((code): code is Locale => LANGUAGES.includes(code as Locale)) ?? DEFAULT_LANGUAGE;
}

export function getActiveLanguage(): Locale {
  return resolveLanguage([i18next.language]);
}
