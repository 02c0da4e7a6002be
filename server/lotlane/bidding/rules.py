"""The auction rules, without I/O. `now` is the database clock."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from lotlane.auctions.lots import HighestBid, Lot
from lotlane.auctions.models import LotStatus
from lotlane.bidding.schemas import BidRecord
from lotlane.core.errors import ErrorCode


def find_timing_error(lot: Lot, expires_at: datetime | None, now: datetime) -> ErrorCode | None:
    if expires_at is not None and now > expires_at:
        return ErrorCode.BID_EXPIRED
    if now < lot.starts_at:
        return ErrorCode.AUCTION_NOT_STARTED
    if lot.status != LotStatus.OPEN or now >= lot.lot_ends_at:
        return ErrorCode.LOT_CLOSED
    return None


def find_amount_error(lot: Lot, amount_eur: int) -> ErrorCode | None:
    if lot.minimum_bid_eur > lot.bid_limit_eur:
        return ErrorCode.BID_LIMIT_REACHED
    if amount_eur < lot.minimum_bid_eur:
        return ErrorCode.BID_BELOW_MINIMUM
    if amount_eur > lot.bid_limit_eur:
        return ErrorCode.BID_ABOVE_LIMIT
    return None


def find_rejection_reason(lot: Lot, bid: BidRecord) -> ErrorCode | None:
    """Return the first rule that `bid` breaks, or None if it is valid."""
    if timing_error := find_timing_error(lot, bid.expires_at, bid.placed_at):
        return timing_error
    if bid.company_id == lot.leading_company_id:
        return ErrorCode.COMPANY_ALREADY_LEADING
    return find_amount_error(lot, bid.amount_eur)


def apply_bid(lot: Lot, bid: BidRecord) -> Lot:
    """Return `lot` after `bid`, extended if the bid is within `extension_sec` of the end."""
    if reject_reason := find_rejection_reason(lot, bid):
        raise ValueError(f"amount_eur={bid.amount_eur} on vehicle_id={lot.id} is invalid: {reject_reason}")
    previous_bid = lot.highest_bids.get(bid.company_id)
    highest_bid = HighestBid(
        amount_eur=bid.amount_eur,
        user_id=bid.user_id,
        proxy_change_count=previous_bid.proxy_change_count if previous_bid else 0,
    )
    return lot.model_copy(
        update={
            "version": lot.version + 1,
            "current_bid_eur": bid.amount_eur,
            "bid_count": lot.bid_count + 1,
            "leading_company_id": bid.company_id,
            "highest_bids": lot.highest_bids | {bid.company_id: highest_bid},
            "lot_ends_at": max(lot.lot_ends_at, bid.placed_at + timedelta(seconds=lot.extension_sec)),
        }
    )


def find_outbid_user_ids(lot: Lot, bids: Sequence[BidRecord]) -> set[UUID]:
    """If `bids` end the company's lead on `lot`, return the users of its leading bid and its proxy bid."""
    if lot.leading_company_id is None or not bids or bids[-1].company_id == lot.leading_company_id:
        return set()
    user_ids = {lot.highest_bids[lot.leading_company_id].user_id}
    return user_ids | {lot.proxy_bid.user_id} if lot.proxy_bid else user_ids
