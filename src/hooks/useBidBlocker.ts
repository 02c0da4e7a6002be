import type { LotState } from '../services/api/schema';
import { isBidLimitReached } from '../utils/bidAmounts';
import { useIsOnline } from './useIsOnline';
import { useLotPhase } from './useLiveLot';

export type BidBlocker = 'offline' | 'upcoming' | 'closing' | 'ended' | 'limitReached';

/** Returns why `lot` takes no bid from this phone now, or null if it does. */
export function useBidBlocker(lot: LotState): BidBlocker | null {
  const phase = useLotPhase(lot);
  const isOnline = useIsOnline();
  if (phase === 'ended') {
    return phase;
  }
  if (!isOnline) {
    return 'offline';
  }
  if (phase !== 'live') {
    return phase;
  }
  return isBidLimitReached(lot) ? 'limitReached' : null;
}
