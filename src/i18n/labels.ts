import { t } from 'i18next';
import { getApiError } from '../services/api/errors';

type OpenVocabulary = 'bodyType' | 'colour' | 'country';

/** Translates a value that the operator chooses freely. An unknown one is shown as it is. */
export function getLabel(vocabulary: OpenVocabulary, value: string): string {
  const labels: Record<string, string | undefined> = t(`common.${vocabulary}`, { returnObjects: true });
  return labels[value] ?? value.charAt(0).toUpperCase() + value.slice(1);
}

/** The user's text for the error of a query hook or of `unwrap()`. */
export function getErrorMessage(error: unknown): string {
  const { code } = getApiError(error);
  // A newer server can send a code that this version of the app does not know.
  return t([`errors.${code}`, 'errors.internal_error']);
}
