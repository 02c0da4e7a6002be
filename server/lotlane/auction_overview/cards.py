"""The representation of an auction that every list shares."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, exists, literal, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import Buyer
from lotlane.auction_overview.models import IS_OFFERED_IN_AUCTION
from lotlane.auction_overview.schemas import AuctionCard
from lotlane.auction_overview.status import CLOSES_AT, SELECT_FROM_AUCTIONS, STATUS
from lotlane.auctions.lots import SELECT_LOTS, BidStatus, Lot, get_bid_status
from lotlane.auctions.models import Auction, Vehicle
from lotlane.bidding.models import Bid, BidState

BID_STATUSES_BY_URGENCY = [BidStatus.OUTBID, BidStatus.LEADING, BidStatus.WON, BidStatus.LOST]

FIRST_PHOTO_URL = (
    select(Vehicle.photo_urls[1])
    .where(IS_OFFERED_IN_AUCTION, Vehicle.photo_urls[1].is_not(None))
    .order_by(Vehicle.lot_number)
    .limit(1)
    .scalar_subquery()
)
SELECT_AUCTION_CARDS = SELECT_FROM_AUCTIONS.add_columns(
    Auction, STATUS.label("status"), CLOSES_AT.label("closes_at"), FIRST_PHOTO_URL.label("photo_url")
)


async def load_bid_statuses(
    connection: AsyncConnection, company_id: UUID, auction_ids: Sequence[UUID]
) -> dict[UUID, BidStatus]:
    """Return the company's most urgent status in each of the auctions in which it has bid."""
    has_company_bid = exists().where(
        Bid.vehicle_id == Vehicle.id,
        Bid.company_id == company_id,
        Bid.state != literal(BidState.REJECTED.value, literal_execute=True),
    )
    rows = await connection.execute(
        SELECT_LOTS.add_columns(Vehicle.auction_id).where(
            Vehicle.auction_id.in_(auction_ids), has_company_bid
        )
    )
    statuses_by_auction = defaultdict(set)
    for row in rows:
        statuses_by_auction[row.auction_id].add(get_bid_status(Lot.model_validate(row), company_id))
    return {
        auction_id: next((status for status in BID_STATUSES_BY_URGENCY if status in statuses), BidStatus.NONE)
        for auction_id, statuses in statuses_by_auction.items()
    }


async def build_auction_cards(
    connection: AsyncConnection, buyer: Buyer, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[AuctionCard]:
    bid_statuses = await load_bid_statuses(connection, buyer.company_id, [row.id for row in rows])
    return [
        AuctionCard.model_validate(row._asdict() | {"bid_status": bid_statuses.get(row.id, BidStatus.NONE)})
        for row in rows
    ]
