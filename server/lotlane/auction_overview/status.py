"""An auction's status as SQL. It is derived on every read, so no job or bid has to maintain it."""

from datetime import timedelta

from sqlalchemy import case, func, select, true

from lotlane.auction_overview.models import IS_OFFERED_IN_AUCTION
from lotlane.auctions.models import Auction, AuctionStatus, Vehicle

CLOSED_AUCTION_VISIBILITY = timedelta(days=30)

LAST_LOT = (
    select(Vehicle.lot_ends_at)
    .where(IS_OFFERED_IN_AUCTION)
    .order_by(Vehicle.lot_ends_at.desc())
    .limit(1)
    .correlate(Auction)
    .lateral("last_lot")
)
# The expressions below are valid in statements that extend this one.
SELECT_FROM_AUCTIONS = select().select_from(Auction).outerjoin(LAST_LOT, true())

CLOSES_AT = func.coalesce(LAST_LOT.c.lot_ends_at, Auction.ends_at)
HAS_STARTED = Auction.starts_at <= func.now()
HAS_CLOSED = func.now() >= CLOSES_AT
IS_LISTED = func.now() - CLOSED_AUCTION_VISIBILITY <= CLOSES_AT

STATUS_CONDITIONS = {
    AuctionStatus.UPCOMING: ~HAS_STARTED,
    AuctionStatus.LIVE: HAS_STARTED & ~HAS_CLOSED,
    AuctionStatus.CLOSED: HAS_STARTED & HAS_CLOSED,
}
STATUS = case(*((condition, status.value) for status, condition in STATUS_CONDITIONS.items()))
NEXT_CHANGE_AT = case((~HAS_STARTED, Auction.starts_at), (~HAS_CLOSED, CLOSES_AT))
