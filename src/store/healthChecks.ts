import { addListener, removeListener } from '@reduxjs/toolkit';
import { convertToApiError } from '../services/api/errors';
import { getBackoffDelayMs } from '../services/realtime/backoff';
import { invalidateServerClock, synchronizeServerClock } from '../services/realtime/serverClock';
import { connectionFailed, healthChecked } from './connectionSlice';
import type { AppThunk, StopFunction } from './store';

const CHECK_INTERVAL_MS = 300_000;
const MAX_DELAY_WHILE_DOWN_MS = 5000;
const MAX_DELAY_WHILE_SLOW_MS = 30_000;

/** Asks `/health` whether the server is up and what its time is, until it gets a prompt answer. */
export function startHealthChecks(): AppThunk<StopFunction> {
  return (dispatch, _, { httpClient }) => {
    const controller = new AbortController();
    let timerId: ReturnType<typeof setTimeout> | undefined;
    let isChecking = false;
    let failureCount = 0;

    /** Resolves to the delay before the next check. */
    async function checkHealth(): Promise<number> {
      try {
        const isPrecise = await synchronizeServerClock(httpClient, controller.signal);
        dispatch(healthChecked('online'));
        if (!isPrecise) {
          return getBackoffDelayMs(failureCount++, MAX_DELAY_WHILE_SLOW_MS);
        }
        failureCount = 0;
        return CHECK_INTERVAL_MS;
      } catch (error) {
        if (!controller.signal.aborted) {
          dispatch(
            healthChecked(convertToApiError(error).code === 'unreachable' ? 'offline' : 'unavailable'),
          );
        }
        return getBackoffDelayMs(failureCount++, MAX_DELAY_WHILE_DOWN_MS);
      }
    }

    async function runCheck(): Promise<void> {
      if (isChecking) {
        return;
      }
      clearTimeout(timerId);
      isChecking = true;
      const delayMs = await checkHealth();
      isChecking = false;
      if (!controller.signal.aborted) {
        timerId = setTimeout(runCheck, delayMs);
      }
    }

    const failureListener = { actionCreator: connectionFailed, effect: runCheck };
    dispatch(addListener(failureListener));
    runCheck();
    return () => {
      dispatch(removeListener(failureListener));
      controller.abort();
      clearTimeout(timerId);
      // The phone may sleep before the checks start again.
      invalidateServerClock();
    };
  };
}
