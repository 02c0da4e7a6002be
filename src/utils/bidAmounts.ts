import type { LotState } from '../services/api/schema';
import { parseAmount, type AmountError } from './parseAmount';

const LARGE_JUMP_RATIO = 1.25;
const LARGE_JUMP_INCREMENT_COUNT = 5;
const PRESET_INCREMENT_COUNTS = { bid: [0, 2, 4], proxyBid: [4, 9, 19] };

export type BidAmountError = AmountError | 'belowMinimum' | 'aboveLimit';

export interface CheckedAmount {
  /** Undefined if the text is not an amount. */
  amountEur?: number;
  error?: BidAmountError;
}

export function checkBidAmount(text: string, lot: LotState): CheckedAmount {
  const { amountEur, error } = parseAmount(text);
  if (error) {
    return { error };
  }
  if (amountEur < lot.minimumBidEur) {
    return { amountEur, error: 'belowMinimum' };
  }
  return amountEur > lot.bidLimitEur ? { amountEur, error: 'aboveLimit' } : { amountEur };
}

export function isBidLimitReached(lot: LotState): boolean {
  return lot.minimumBidEur > lot.bidLimitEur;
}

/** An amount this far above the minimum may be a typing error. */
export function isLargeJump(amountEur: number, { minimumBidEur, incrementEur }: LotState): boolean {
  return (
    amountEur > LARGE_JUMP_RATIO * minimumBidEur &&
    amountEur > minimumBidEur + LARGE_JUMP_INCREMENT_COUNT * incrementEur
  );
}

export function clampBidAmount(amountEur: number, lot: LotState): number {
  return Math.max(lot.minimumBidEur, Math.min(amountEur, lot.bidLimitEur));
}

/** Up to three valid amounts in ascending order. The first is the suggested one. */
export function getPresetAmounts(kind: 'bid' | 'proxyBid', lot: LotState): number[] {
  const amounts = PRESET_INCREMENT_COUNTS[kind].map(count => lot.minimumBidEur + count * lot.incrementEur);
  return [...new Set(amounts.map(amountEur => clampBidAmount(amountEur, lot)))];
}

export function isOwnLead(lot: LotState): boolean {
  return lot.bidStatus === 'leading' && !lot.isColleagueBid;
}
