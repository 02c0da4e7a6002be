import { t } from 'i18next';
import { getFormatters } from '../i18n/formatters';
import { getErrorMessage } from '../i18n/labels';
import type { ApiError } from '../services/api/errors';
import type { BidRecord, BidRejection, LotState } from '../services/api/schema';
import type { PendingBid } from '../services/pendingBids/pendingBidStorage';
import { getPriceEur } from '../utils/vehicle';
import type { Toast } from './toastSlice';

export type BidOutcome =
  | { name: 'leading' | 'won' | 'maximumSet'; priceEur: number }
  | { name: 'outbid' | 'lost' | 'maximumPassed' | 'maximumCancelled' | 'lotEnded' }
  | { name: 'notReceived' | 'notSent' }
  | { name: 'maximumUnchanged'; maximumEur: number }
  | { name: 'rejected'; code: ApiError['code'] };

export interface BidResult {
  request: PendingBid;
  outcome: BidOutcome;
}

export function isSuccess({ name }: BidOutcome): boolean {
  return ['leading', 'won', 'maximumSet', 'maximumCancelled'].includes(name);
}

export function isLeading({ name }: BidOutcome): boolean {
  return name === 'leading' || name === 'maximumSet';
}

export function isBidPlaced(outcome: BidOutcome): boolean {
  return isLeading(outcome) || outcome.name === 'outbid';
}

/** On a slow connection, the socket can report a rival's higher bid before the response arrives. */
export function reconcileOutcome(outcome: BidOutcome, latestLot: LotState | undefined): BidOutcome {
  if (outcome.name !== 'leading' && outcome.name !== 'maximumSet') {
    return outcome;
  }
  if (latestLot?.bidStatus !== 'outbid' || getPriceEur(latestLot) <= outcome.priceEur) {
    return outcome;
  }
  return { name: outcome.name === 'leading' ? 'outbid' : 'maximumPassed' };
}

/**
 * Android's HTTP client repeats a request whose connection broke. The repetition of a maximum is refused
 * if the first request has raised the minimum above it, although that maximum is set.
 */
export function getRejectionOutcome({ kind, amountEur }: PendingBid, { code, body }: ApiError): BidOutcome {
  const lot = (body as Partial<BidRejection> | undefined)?.vehicle;
  return kind === 'proxyBid' && lot?.proxyBidEur === amountEur
    ? { name: 'maximumSet', priceEur: getPriceEur(lot) }
    : { name: 'rejected', code };
}

export function getBidOutcome({ state, amountEur, rejectReason }: BidRecord): BidOutcome {
  if (state === 'rejected') {
    return { name: 'rejected', code: rejectReason ?? 'internal_error' };
  }
  return state === 'leading' || state === 'won' ? { name: state, priceEur: amountEur } : { name: state };
}

/** Returns null while `lot` neither shows the requested change nor rules it out. */
export function findProxyOutcome({ kind, amountEur }: PendingBid, lot: LotState): BidOutcome | null {
  const priceEur = getPriceEur(lot);
  if (lot.status !== 'open') {
    return lot.bidStatus === 'won' ? { name: 'won', priceEur } : { name: 'lotEnded' };
  }
  if (kind === 'proxyCancellation') {
    return lot.proxyBidEur === null ? { name: 'maximumCancelled' } : null;
  }
  if (lot.proxyBidEur === amountEur) {
    return { name: 'maximumSet', priceEur };
  }
  return lot.bidStatus !== 'leading' && lot.minimumBidEur > amountEur ? { name: 'maximumPassed' } : null;
}

/** The outcome of a change of the maximum that has expired without being applied. */
export function getExpiredProxyOutcome({ kind }: PendingBid, { proxyBidEur }: LotState): BidOutcome {
  return kind === 'proxyBid' && proxyBidEur !== null
    ? { name: 'maximumUnchanged', maximumEur: proxyBidEur }
    : { name: 'notReceived' };
}

export function describeBidResult({ request, outcome }: BidResult): Required<Toast> {
  const { formatEur } = getFormatters();
  const amount = formatEur(request.amountEur);
  const failureTitle = t(`bidding.${request.kind}.failed`);
  switch (outcome.name) {
    case 'rejected': {
      const isSessionEnded = outcome.code === 'invalid_token';
      const message = isSessionEnded ? t('bidding.result.sessionEnded') : getErrorMessage(outcome);
      return { tone: 'danger', title: failureTitle, message };
    }
    case 'notSent':
      return { tone: 'danger', title: failureTitle, message: t('bidding.result.notSent') };
    case 'notReceived':
      return {
        tone: 'danger',
        title: t('bidding.result.notReceived'),
        message: t(`bidding.${request.kind}.notReceived`, { amount }),
      };
    case 'maximumUnchanged':
      return {
        tone: 'danger',
        title: t('bidding.result.notReceived'),
        message: t('bidding.result.maximumUnchanged', { amount: formatEur(outcome.maximumEur) }),
      };
    default: {
      const values = {
        amount,
        name: request.vehicleName,
        price: 'priceEur' in outcome ? formatEur(outcome.priceEur) : amount,
      };
      return {
        tone: isSuccess(outcome) ? 'success' : 'warning',
        title: t(`bidding.result.${outcome.name}.title`, values),
        message: t(`bidding.result.${outcome.name}.message`, values),
      };
    }
  }
}
