"""An auction's status as SQL. It is derived on every read, so it never waits for a job."""

from datetime import timedelta

from sqlalchemy import case, func, select, true

from lotlane.auction_overview.models import IS_OFFERED_IN_AUCTION
from lotlane.auctions.models import Auction, AuctionStatus, Vehicle

CLOSED_AUCTION_VISIBILITY = timedelta(days=30)

# Implied by `~HAS_CLOSED`. An index answers it, so that reads skip the past auctions.
MAY_BE_OPEN = Auction.closed_at.is_(None)

LAST_LOT = (
    select(Vehicle.lot_ends_at)
    .where(MAY_BE_OPEN, IS_OFFERED_IN_AUCTION)
    .order_by(Vehicle.lot_ends_at.desc())
    .limit(1)
    .correlate(Auction)
    .lateral("last_lot")
)
# The expressions below are valid in statements that extend this one.
SELECT_FROM_AUCTIONS = select().select_from(Auction).outerjoin(LAST_LOT, true())

CLOSES_AT = func.coalesce(Auction.closed_at, LAST_LOT.c.lot_ends_at, Auction.ends_at)
HAS_STARTED = Auction.starts_at <= func.now()
HAS_CLOSED = func.now() >= CLOSES_AT
LISTING_CUTOFF = func.now() - CLOSED_AUCTION_VISIBILITY
IS_LISTED = (MAY_BE_OPEN & (CLOSES_AT >= LISTING_CUTOFF)) | (Auction.closed_at >= LISTING_CUTOFF)

STATUS_CONDITIONS = {
    AuctionStatus.UPCOMING: ~HAS_STARTED,
    AuctionStatus.LIVE: HAS_STARTED & ~HAS_CLOSED,
    AuctionStatus.CLOSED: HAS_STARTED & HAS_CLOSED,
}
STATUS = case(*((condition, status.value) for status, condition in STATUS_CONDITIONS.items()))
STATUS_FILTERS = STATUS_CONDITIONS | {AuctionStatus.LIVE: MAY_BE_OPEN & STATUS_CONDITIONS[AuctionStatus.LIVE]}
NEXT_CHANGE_AT = case((~HAS_STARTED, Auction.starts_at), (~HAS_CLOSED, CLOSES_AT))
