import type { Tone } from '../../constants/theme';
import type { AuctionCard } from '../../services/api/schema';
import { getNextChangeAt } from '../../utils/auctions';
import { CountdownBadge } from '../common/CountdownBadge';

/** Counts down to the start or the close. A closed auction has no countdown. */
export function AuctionCountdown({ auction, defaultTone }: { auction: AuctionCard; defaultTone?: Tone }) {
  const targetTime = getNextChangeAt(auction);
  if (!targetTime) {
    return null;
  }
  return (
    <CountdownBadge
      targetTime={targetTime}
      isStart={auction.status === 'upcoming'}
      extensionSec={auction.extensionSec}
      defaultTone={defaultTone}
    />
  );
}
