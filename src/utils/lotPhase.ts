import type { LotState } from '../services/api/schema';

/** `closing`: the time is up, and the server has not yet decided the lot. */
export type LotPhase = 'upcoming' | 'live' | 'closing' | 'ended';

export function getLotPhase(lot: LotState, nowMs: number): LotPhase {
  if (lot.status !== 'open') {
    return 'ended';
  }
  if (nowMs < Date.parse(lot.startsAt)) {
    return 'upcoming';
  }
  return nowMs < Date.parse(lot.lotEndsAt) ? 'live' : 'closing';
}
