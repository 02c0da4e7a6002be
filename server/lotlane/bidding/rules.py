"""The auction rules, without I/O. `now` is the database clock."""

from datetime import datetime, timedelta
from uuid import UUID

from lotlane.auctions.lots import HighestBid, Lot
from lotlane.auctions.models import LotStatus
from lotlane.bidding.schemas import BidRecord
from lotlane.core.errors import ErrorCode


def find_rejection_reason(
    lot: Lot, company_id: UUID, amount_eur: int, expires_at: datetime | None, now: datetime
) -> ErrorCode | None:
    """Return the first rule that the bid breaks, or None if it is valid."""
    if expires_at is not None and now > expires_at:
        return ErrorCode.BID_EXPIRED
    if now < lot.starts_at:
        return ErrorCode.AUCTION_NOT_STARTED
    if lot.status != LotStatus.OPEN or now >= lot.lot_ends_at:
        return ErrorCode.LOT_CLOSED
    if company_id == lot.leading_company_id:
        return ErrorCode.COMPANY_ALREADY_LEADING
    if lot.minimum_bid_eur > lot.bid_limit_eur:
        return ErrorCode.BID_LIMIT_REACHED
    if amount_eur < lot.minimum_bid_eur:
        return ErrorCode.BID_BELOW_MINIMUM
    if amount_eur > lot.bid_limit_eur:
        return ErrorCode.BID_ABOVE_LIMIT
    return None


def apply_bid(lot: Lot, bid: BidRecord) -> Lot:
    """Return `lot` after the valid `bid`, extended if the bid is within `extension_sec` of the end."""
    highest_bid = HighestBid(amount_eur=bid.amount_eur, user_id=bid.user_id)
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
