"""Decides which bids follow from a manual bid or a proxy bid, without I/O."""

from dataclasses import dataclass
from datetime import datetime
from functools import reduce
from uuid import UUID, uuid4

from lotlane.auctions.lots import Lot, ProxyBid
from lotlane.bidding.models import BidState
from lotlane.bidding.rules import apply_bid
from lotlane.bidding.schemas import BidRecord


@dataclass(frozen=True)
class ProxyBidder:
    company_id: UUID
    user_id: UUID
    maximum_eur: int


@dataclass(frozen=True)
class Decision:
    """The lot's next state, and the bids that lead to it in ascending order."""

    lot: Lot
    bids: list[BidRecord]


def build_automatic_bid(lot: Lot, bidder: ProxyBidder, amount_eur: int, now: datetime) -> BidRecord:
    return BidRecord(
        id=uuid4(),
        vehicle_id=lot.id,
        user_id=bidder.user_id,
        company_id=bidder.company_id,
        amount_eur=amount_eur,
        placed_at=now,
        expires_at=None,
        state=BidState.LEADING,
        is_automatic=True,
    )


def build_decision(lot: Lot, bids: list[BidRecord], winner: ProxyBidder | None) -> Decision:
    """Validate and apply `bids`. `winner` made the last of them, or is None if that one is manual."""
    proxy_bid = ProxyBid(amount_eur=winner.maximum_eur, user_id=winner.user_id) if winner else None
    outbid_bids = [bid.model_copy(update={"state": BidState.OUTBID}) for bid in bids[:-1]]
    updated_lot = reduce(apply_bid, bids, lot).model_copy(update={"proxy_bid": proxy_bid})
    return Decision(updated_lot, [*outbid_bids, bids[-1]])


def decide_manual_bid(lot: Lot, leader: ProxyBidder | None, bid: BidRecord) -> Decision:
    """The leader's proxy bid answers the valid `bid` with one increment more, if its maximum allows."""
    answer_eur = bid.amount_eur + lot.increment_eur
    if leader is None or answer_eur > leader.maximum_eur:
        return build_decision(lot, [bid], None)
    return build_decision(lot, [bid, build_automatic_bid(lot, leader, answer_eur, bid.placed_at)], leader)


def plan_automatic_bids(
    lot: Lot, leader: ProxyBidder | None, challenger: ProxyBidder
) -> list[tuple[ProxyBidder, int]]:
    """Return the bidder and amount of each bid that the new maximum of `challenger` causes."""
    if leader is None:
        return [(challenger, lot.minimum_bid_eur)]

    lowest_answer_eur = lot.minimum_bid_eur + lot.increment_eur
    is_lead_kept = leader.maximum_eur >= max(challenger.maximum_eur, lowest_answer_eur)
    winner, loser = (leader, challenger) if is_lead_kept else (challenger, leader)
    price_eur = min(loser.maximum_eur + lot.increment_eur, winner.maximum_eur)
    losing_bid_eur = price_eur - lot.increment_eur

    if is_lead_kept:
        return [(challenger, losing_bid_eur), (leader, price_eur)]
    if losing_bid_eur < lowest_answer_eur:
        return [(challenger, price_eur)]
    # The leader cannot outbid itself, so its last bid needs a bid of the challenger before it.
    return [(challenger, lot.minimum_bid_eur), (leader, losing_bid_eur), (challenger, price_eur)]


def decide_proxy_bid(lot: Lot, leader: ProxyBidder | None, bidder: ProxyBidder, now: datetime) -> Decision:
    """Decide the valid maximum of `bidder`. A company that already leads makes no bid."""
    if bidder.company_id == lot.leading_company_id:
        proxy_bid = ProxyBid(amount_eur=bidder.maximum_eur, user_id=bidder.user_id)
        return replace_proxy_bid(lot, bidder.company_id, proxy_bid)
    plan = plan_automatic_bids(lot, leader, bidder)
    bids = [build_automatic_bid(lot, planned_bidder, amount_eur, now) for planned_bidder, amount_eur in plan]
    winner, _ = plan[-1]
    return build_decision(lot, bids, winner)


def replace_proxy_bid(lot: Lot, leading_company_id: UUID, proxy_bid: ProxyBid | None) -> Decision:
    leading_bid = lot.highest_bids[leading_company_id]
    counted_bid = leading_bid.model_copy(update={"proxy_change_count": leading_bid.proxy_change_count + 1})
    changes = {
        "proxy_bid": proxy_bid,
        "proxy_version": lot.proxy_version + 1,
        "highest_bids": lot.highest_bids | {leading_company_id: counted_bid},
    }
    return Decision(lot.model_copy(update=changes), [])
