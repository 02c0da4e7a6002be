import type { AxiosInstance } from 'axios';
import type { HealthResponse } from '../api/schema';

const TICK_INTERVAL_MS = 250;
const MAX_PRECISE_ROUND_TRIP_MS = 1000;

// Relative to the monotonic clock, so that changing the phone's time moves no countdown.
// That clock can pause while the phone sleeps, so every resume measures the offset again.
let serverClockOffsetMs = Date.now() - performance.now();
let isOffsetMeasured = false;
let timerId: ReturnType<typeof setInterval> | undefined;
const listeners = new Set<() => void>();

export function getServerTimeMs(): number {
  return performance.now() + serverClockOffsetMs;
}

/** While this is false, the server's time is a guess that can be wrong by any amount. */
export function isServerClockSynchronized(): boolean {
  return isOffsetMeasured;
}

export function invalidateServerClock(): void {
  isOffsetMeasured = false;
}

/** Measures the offset. Resolves to false if the response was too slow for a precise measurement. */
export async function synchronizeServerClock(
  httpClient: AxiosInstance,
  signal?: AbortSignal,
): Promise<boolean> {
  const sentAtMs = performance.now();
  const { data } = await httpClient.get<HealthResponse>('/health', { signal });
  // The server read its clock at an unknown moment of the round trip.
  const serverTimeMs = Date.parse(data.serverTime);
  if (Number.isNaN(serverTimeMs)) {
    throw new Error(`serverTime=${data.serverTime} is not a time`);
  }
  const minOffsetMs = serverTimeMs - performance.now();
  const maxOffsetMs = serverTimeMs - sentAtMs;

  const isPrecise = maxOffsetMs - minOffsetMs <= MAX_PRECISE_ROUND_TRIP_MS;
  // A slow response moves the offset only as far as it proves the offset wrong.
  serverClockOffsetMs = isPrecise
    ? (minOffsetMs + maxOffsetMs) / 2
    : Math.min(Math.max(serverClockOffsetMs, minOffsetMs), maxOffsetMs);
  isOffsetMeasured = true;
  return isPrecise;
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
