"""An auction's status as SQL. It is derived on every read, so no job or bid has to maintain it."""

from datetime import timedelta

from sqlalchemy import any_, case, func, select, true

from lotlane.auction_overview.models import IS_OFFERED_IN_AUCTION
from lotlane.auctions.models import Auction, AuctionStatus, Vehicle
from lotlane.search.models import OpenLot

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

# A loose index scan: one probe per auction with open lots, instead of one row per lot.
_first_id = select(OpenLot.auction_id).order_by(OpenLot.auction_id).limit(1)
_ids = select(_first_id.scalar_subquery().label("id")).cte("auction_ids", recursive=True, nesting=True)
_ids = _ids.union_all(
    select(_first_id.where(OpenLot.auction_id > _ids.c.id).scalar_subquery()).where(_ids.c.id.is_not(None))
)
# Implied by `~HAS_CLOSED`. Indexes answer it, which saves finding the last lot of every past auction.
MAY_BE_OPEN = (Auction.ends_at > func.now()) | (
    Auction.id == any_(func.array(select(_ids.c.id).scalar_subquery()))
)

STATUS_CONDITIONS = {
    AuctionStatus.UPCOMING: ~HAS_STARTED,
    AuctionStatus.LIVE: HAS_STARTED & ~HAS_CLOSED,
    AuctionStatus.CLOSED: HAS_STARTED & HAS_CLOSED,
}
STATUS = case(*((condition, status.value) for status, condition in STATUS_CONDITIONS.items()))
STATUS_FILTERS = STATUS_CONDITIONS | {AuctionStatus.LIVE: MAY_BE_OPEN & STATUS_CONDITIONS[AuctionStatus.LIVE]}
NEXT_CHANGE_AT = case((~HAS_STARTED, Auction.starts_at), (~HAS_CLOSED, CLOSES_AT))
