import type { AxiosInstance } from 'axios';
import type { HealthResponse } from '../api/schema';

const TICK_INTERVAL_MS = 250;

// Relative to the monotonic clock, so that changing the phone's time moves no countdown.
let serverClockOffsetMs = Date.now() - performance.now();
let timerId: ReturnType<typeof setInterval> | undefined;
const listeners = new Set<() => void>();

export function getServerTimeMs(): number {
  return performance.now() + serverClockOffsetMs;
}

/** Measures the offset, taking the server's reading to lie halfway through the round trip. */
export async function synchronizeServerClock(httpClient: AxiosInstance): Promise<void> {
  const sentAtMs = performance.now();
  const { data } = await httpClient.get<HealthResponse>('/health');
  serverClockOffsetMs = Date.parse(data.serverTime) - (sentAtMs + performance.now()) / 2;
}

/** All subscribers share one timer, which runs only while there is one. */
export function subscribeToClock(listener: () => void): () => void {
  listeners.add(listener);
  timerId ??= setInterval(() => listeners.forEach(notify => notify()), TICK_INTERVAL_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timerId);
      timerId = undefined;
    }
  };
}
