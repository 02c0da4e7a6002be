"""Statements over the bids of one company, or of one of its users."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, select, true
from sqlalchemy.orm import aliased

from lotlane.activity.schemas import BidStatusFilter
from lotlane.auctions.models import Vehicle
from lotlane.bidding.models import ENDED_STATES, OPEN_STATES, Bid, BidState, has_state
from lotlane.core.pagination import SortOrder

ENDING_SOONEST = SortOrder("bid_ending_soonest", [Vehicle.lot_ends_at, Vehicle.id])
ENDED_LATEST = SortOrder(
    "bid_ended_latest", [func.coalesce(Bid.lot_ended_at, Bid.placed_at), Bid.vehicle_id], is_descending=True
)


@dataclass(frozen=True)
class BidOwner:
    company_id: UUID
    # None stands for every user of the company.
    user_id: UUID | None

    def match_bid(self, bid: type[Bid]) -> ColumnElement[bool]:
        return and_(
            bid.company_id == self.company_id, bid.user_id == self.user_id if self.user_id else true()
        )


def match_open_lots(owner: BidOwner) -> ColumnElement[bool]:
    return Vehicle.id.in_(select(Bid.vehicle_id).where(owner.match_bid(Bid), has_state(Bid, OPEN_STATES)))


def select_open_lot_ids(owner: BidOwner, status: BidStatusFilter | None) -> Select[*tuple[Any, ...]]:
    statement = select(Vehicle.id.label("vehicle_id")).where(match_open_lots(owner))
    if status is None:
        return statement
    is_leading = Vehicle.leading_company_id == owner.company_id
    return statement.where(is_leading if status == BidStatusFilter.LEADING else ~is_leading)


def select_ended_lot_ids(owner: BidOwner, status: BidStatusFilter | None) -> Select[*tuple[Any, ...]]:
    other = aliased(Bid)
    other_bid_exists = exists().where(other.vehicle_id == Bid.vehicle_id)
    has_higher_bid = other_bid_exists.where(
        has_state(other, ENDED_STATES), owner.match_bid(other), other.amount_eur > Bid.amount_eur
    )
    statement = select(Bid.vehicle_id).where(
        owner.match_bid(Bid), has_state(Bid, ENDED_STATES), ~has_higher_bid
    )
    if status is None:
        return statement
    is_won = other_bid_exists.where(has_state(other, [BidState.WON]), other.company_id == owner.company_id)
    return statement.where(is_won if status == BidStatusFilter.WON else ~is_won)


def select_summary(owner: BidOwner) -> Select[*tuple[Any, ...]]:
    is_leading = Vehicle.leading_company_id == owner.company_id
    at_stake_eur = func.coalesce(Vehicle.proxy_bid["amount_eur"].as_integer(), Vehicle.current_bid_eur)
    open_totals = (
        select(
            func.count().filter(is_leading).label("leading_count"),
            func.count().filter(~is_leading).label("outbid_count"),
            func.coalesce(func.sum(Vehicle.current_bid_eur).filter(is_leading), 0).label("committed_eur"),
            func.coalesce(func.sum(at_stake_eur).filter(is_leading), 0).label("at_stake_eur"),
        )
        .where(match_open_lots(owner))
        .subquery()
    )
    # Reads the company's bids, not the owner's: a lot is won also if a colleague made the winning bid.
    ended_lots = (
        select(func.bool_or(Bid.state == BidState.WON).label("is_won"))
        .where(Bid.company_id == owner.company_id, has_state(Bid, ENDED_STATES))
        .group_by(Bid.vehicle_id)
        .having(func.bool_or(owner.match_bid(Bid)))
        .subquery()
    )
    ended_totals = select(
        func.count().filter(ended_lots.c.is_won).label("won_count"),
        func.count().filter(~ended_lots.c.is_won).label("lost_count"),
    ).subquery()
    return select(open_totals, ended_totals).join_from(open_totals, ended_totals, true())
