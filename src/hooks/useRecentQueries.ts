import uniqBy from 'lodash-es/uniqBy';
import { useEffect, useState } from 'react';
import { loadRecentQueries, saveRecentQueries } from '../services/recentQueryStorage';
import { useAppSelector } from '../store/hooks';

const MAX_QUERY_COUNT = 8;

/** The user's latest typed searches on this phone, newest first. */
export function useRecentQueries() {
  const userId = useAppSelector(state => state.session.user?.id);
  const [queries, setQueries] = useState<string[]>([]);

  useEffect(() => {
    if (userId) {
      loadRecentQueries(userId).then(setQueries);
    }
  }, [userId]);

  function replaceQueries(newQueries: string[]): void {
    setQueries(newQueries);
    if (userId) {
      saveRecentQueries(userId, newQueries);
    }
  }

  return {
    queries,
    addQuery: (query: string) =>
      replaceQueries(uniqBy([query, ...queries], text => text.toLowerCase()).slice(0, MAX_QUERY_COUNT)),
    clearQueries: () => replaceQueries([]),
  };
}
