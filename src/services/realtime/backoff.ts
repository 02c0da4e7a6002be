const INITIAL_DELAY_MS = 1000;

/** Doubles with each failure. The random part keeps clients from returning to a restarted server together. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, maxDelayMs);
  return (delayMs * (1 + Math.random())) / 2;
}
