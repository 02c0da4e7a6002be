"""A lot's accepted bids, without anything that identifies another company."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, literal, select

from lotlane.accounts.authentication import Buyer
from lotlane.accounts.models import Company, User
from lotlane.auctions.models import Vehicle
from lotlane.bid_history.schemas import BidderRelation, BidHistoryEntry, BidHistoryPage
from lotlane.bidding.models import Bid, BidState
from lotlane.core.context import AppContext
from lotlane.core.errors import NotFoundError
from lotlane.core.pagination import PageRequest, SortOrder, fetch_page

# The accepted bids of a lot have distinct amounts.
HIGHEST_FIRST = SortOrder("bid_history", [Bid.amount_eur], is_descending=True)
IS_ACCEPTED = Bid.state != literal(BidState.REJECTED.value, literal_execute=True)


def select_accepted_bids(vehicle_id: UUID) -> Select[*tuple[Any, ...]]:
    bidders = (
        select(Bid.company_id, func.row_number().over(order_by=func.min(Bid.amount_eur)).label("number"))
        .where(Bid.vehicle_id == vehicle_id, IS_ACCEPTED)
        .group_by(Bid.company_id)
        .subquery()
    )
    return (
        select(
            Bid.amount_eur,
            Bid.placed_at,
            Bid.is_automatic,
            Bid.user_id,
            Bid.company_id,
            bidders.c.number.label("bidder_number"),
            Company.country,
            User.name.label("user_name"),
        )
        .join(bidders, bidders.c.company_id == Bid.company_id)
        .join(Company, Company.id == Bid.company_id)
        .join(User, User.id == Bid.user_id)
        .where(Bid.vehicle_id == vehicle_id, IS_ACCEPTED)
    )


def get_bidder_relation(buyer: Buyer, company_id: UUID, user_id: UUID) -> BidderRelation:
    if company_id != buyer.company_id:
        return BidderRelation.RIVAL
    return BidderRelation.SELF if user_id == buyer.user_id else BidderRelation.COLLEAGUE


def build_history_entry(buyer: Buyer, bid: Row[*tuple[Any, ...]]) -> BidHistoryEntry:
    relation = get_bidder_relation(buyer, bid.company_id, bid.user_id)
    return BidHistoryEntry(
        id=str(bid.amount_eur),
        amount_eur=bid.amount_eur,
        placed_at=bid.placed_at.replace(second=0, microsecond=0),
        bidder_relation=relation,
        bidder_number=bid.bidder_number,
        bidder_country=bid.country,
        colleague_name=bid.user_name if relation == BidderRelation.COLLEAGUE and buyer.is_admin else None,
        is_automatic=bid.is_automatic and relation != BidderRelation.RIVAL,
    )


async def list_bid_history(
    context: AppContext, buyer: Buyer, vehicle_id: UUID, page: PageRequest
) -> BidHistoryPage:
    async with context.database.connect() as connection:
        # Read before the bids, so that `total_count` never includes a bid that the first page lacks.
        total_count = await connection.scalar(select(Vehicle.bid_count).where(Vehicle.id == vehicle_id))
        if total_count is None:
            raise NotFoundError("Vehicle", vehicle_id)
        bids, cursor = await fetch_page(connection, select_accepted_bids(vehicle_id), HIGHEST_FIRST, page)
    entries = [build_history_entry(buyer, bid) for bid in bids]
    return BidHistoryPage(items=entries, next_cursor=cursor, total_count=total_count)
