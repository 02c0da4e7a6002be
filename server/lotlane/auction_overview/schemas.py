from datetime import datetime
from uuid import UUID

from lotlane.auctions.lots import BidStatus
from lotlane.auctions.models import AuctionStatus, VatRegime
from lotlane.core.schemas import Schema


class AuctionCard(Schema):
    id: UUID
    title: str
    country: str
    status: AuctionStatus
    starts_at: datetime
    # The end that the operator published.
    ends_at: datetime
    # The end of the last lot, extensions included.
    closes_at: datetime
    increment_eur: int
    extension_sec: int
    vat_regime: VatRegime
    lot_count: int
    photo_url: str | None
    # The most urgent status of the company among the auction's lots.
    bid_status: BidStatus


class AuctionDetail(AuctionCard):
    open_lot_count: int


class AuctionHighlights(Schema):
    closing_soonest: list[AuctionCard]
    new_auctions: list[AuctionCard]


class AuctionCount(Schema):
    status: AuctionStatus
    country: str
    auction_count: int


class AuctionSummary(Schema):
    counts: list[AuctionCount]
    # When the next auction starts or closes.
    next_change_at: datetime | None
