import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../i18n/labels';
import type { SearchParams } from '../navigation/searchParams';
import type { TabScreenProps } from '../navigation/types';
import { savedSearchesApi } from '../services/api/savedSearchesApi';
import { useAppDispatch } from '../store/hooks';
import { criteriaChanged } from '../store/searchSlice';
import { toastShown } from '../store/toastSlice';

/** Applies the route's params once and clears them. Returns whether saved criteria are being loaded. */
export function useSearchParams(
  { navigation, route }: TabScreenProps<'Search'>,
  onFocus: (target: SearchParams['focus']) => void,
): boolean {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [runSavedSearch, { isLoading }] = savedSearchesApi.useRunSavedSearchMutation();
  const [markSavedSearchAsRun] = savedSearchesApi.useRunSavedSearchMutation();

  async function loadSavedSearch(savedSearchId: string): Promise<void> {
    const { data, error } = await runSavedSearch(savedSearchId);
    dispatch(
      data
        ? criteriaChanged(data.criteria)
        : toastShown({
            tone: 'danger',
            title: t('savedSearches.runFailed'),
            message: getErrorMessage(error),
          }),
    );
  }

  const applyParams = useEffectEvent(({ criteria, query, savedSearchId, focus }: SearchParams) => {
    if (criteria || query) {
      dispatch(criteriaChanged(criteria ?? { query }));
    }
    if (savedSearchId) {
      // With the criteria at hand the results need not wait, and cached ones show offline.
      (criteria ? markSavedSearchAsRun : loadSavedSearch)(savedSearchId);
    }
    onFocus(focus);
    navigation.replaceParams({});
  });

  useEffect(() => {
    if (route.params && Object.keys(route.params).length > 0) {
      applyParams(route.params);
    }
  }, [route.params]);

  return isLoading;
}
