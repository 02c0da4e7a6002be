"""A lot's bidding state, and the view of it that one company may see."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from sqlalchemy import select

from lotlane.auctions.models import Auction, LotStatus, Vehicle
from lotlane.core.schemas import Schema

BID_LIMIT_FACTOR = 10


class BidStatus(StrEnum):
    NONE = "none"
    LEADING = "leading"
    OUTBID = "outbid"
    WON = "won"
    LOST = "lost"


class HighestBid(BaseModel):
    amount_eur: int
    user_id: UUID
    # How often the company changed its proxy bid while it led.
    proxy_change_count: int = 0


class ProxyBid(BaseModel):
    amount_eur: int
    user_id: UUID


class Lot(BaseModel):
    """Identifies the bidders, so it never leaves the server. Clients get a `LotState`."""

    model_config = ConfigDict(frozen=True, from_attributes=True)

    id: UUID
    version: int
    status: LotStatus
    starts_at: datetime
    lot_ends_at: datetime
    extension_sec: int
    increment_eur: int
    start_price_eur: int
    current_bid_eur: int | None
    bid_count: int
    leading_company_id: UUID | None
    highest_bids: dict[UUID, HighestBid]
    proxy_bid: ProxyBid | None = None
    proxy_version: int = 0

    @property
    def minimum_bid_eur(self) -> int:
        if self.current_bid_eur is None:
            return self.start_price_eur
        return self.current_bid_eur + self.increment_eur

    @property
    def bid_limit_eur(self) -> int:
        return BID_LIMIT_FACTOR * self.start_price_eur


SELECT_LOTS = select(
    Vehicle.id,
    Vehicle.version,
    Vehicle.status,
    Auction.starts_at,
    Vehicle.lot_ends_at,
    Auction.extension_sec,
    Auction.increment_eur,
    Vehicle.start_price_eur,
    Vehicle.current_bid_eur,
    Vehicle.bid_count,
    Vehicle.leading_company_id,
    Vehicle.highest_bids,
    Vehicle.proxy_bid,
    Vehicle.proxy_version,
).join_from(Vehicle, Auction)


class LotState(Schema):
    """The fields of a vehicle that change during its auction, as the requesting company sees them."""

    id: UUID
    version: int
    status: LotStatus
    starts_at: datetime
    lot_ends_at: datetime
    extension_sec: int
    increment_eur: int
    start_price_eur: int
    current_bid_eur: int | None
    bid_count: int
    minimum_bid_eur: int
    bid_limit_eur: int
    bid_status: BidStatus
    company_bid_eur: int | None
    is_colleague_bid: bool
    proxy_bid_eur: int | None = None


def get_bid_status(lot: Lot, company_id: UUID | None) -> BidStatus:
    if company_id not in lot.highest_bids:
        return BidStatus.NONE
    is_leader = company_id == lot.leading_company_id
    if lot.status == LotStatus.OPEN:
        return BidStatus.LEADING if is_leader else BidStatus.OUTBID
    return BidStatus.WON if is_leader and lot.status == LotStatus.SOLD else BidStatus.LOST


def build_lot_state(lot: Lot, company_id: UUID | None, user_id: UUID | None) -> LotState:
    """With `company_id=None`, return the state that every company without a bid sees."""
    company_bid = lot.highest_bids.get(company_id) if company_id else None
    bid_status = get_bid_status(lot, company_id)
    return LotState(
        id=lot.id,
        # A changed proxy bid raises the version for its company only, so that rivals cannot detect it.
        version=lot.version + (company_bid.proxy_change_count if company_bid else 0),
        status=lot.status,
        starts_at=lot.starts_at,
        lot_ends_at=lot.lot_ends_at,
        extension_sec=lot.extension_sec,
        increment_eur=lot.increment_eur,
        start_price_eur=lot.start_price_eur,
        current_bid_eur=lot.current_bid_eur,
        bid_count=lot.bid_count,
        minimum_bid_eur=lot.minimum_bid_eur,
        bid_limit_eur=lot.bid_limit_eur,
        bid_status=bid_status,
        company_bid_eur=company_bid.amount_eur if company_bid else None,
        is_colleague_bid=company_bid is not None and company_bid.user_id != user_id,
        proxy_bid_eur=lot.proxy_bid.amount_eur if lot.proxy_bid and bid_status == BidStatus.LEADING else None,
    )
