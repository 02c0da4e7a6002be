import { useSyncExternalStore } from 'react';
import { getServerTimeMs, subscribeToClock } from '../services/realtime/serverClock';

/** Derives a value from the server's time, and re-renders only when that value changes. */
export function useServerClock<Value extends string | number | boolean>(
  select: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(getServerTimeMs()));
}
