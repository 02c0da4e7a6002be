import { useEffect } from 'react';
import { api } from '../services/api/api';
import { useAppDispatch } from '../store/hooks';
import { useIsOnline } from './useIsOnline';
import { useServerClock } from './useServerClock';

// Covers the error of the measured server clock.
const REFRESH_DELAY_MS = 1000;
const RETRY_INTERVAL_MS = 10_000;

/** Refetches all auctions once `changeAt` has passed, and repeats until a response moves `changeAt`. */
export function useRefreshAuctionsAt(changeAt: string | null | undefined): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const attemptNumber = useServerClock(nowMs => {
    const overdueMs = changeAt ? nowMs - Date.parse(changeAt) - REFRESH_DELAY_MS : 0;
    return Math.max(0, Math.ceil(overdueMs / RETRY_INTERVAL_MS));
  });

  useEffect(() => {
    if (attemptNumber > 0 && isOnline) {
      dispatch(api.util.invalidateTags(['Auctions']));
    }
  }, [attemptNumber, changeAt, dispatch, isOnline]);
}
