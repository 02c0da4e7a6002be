from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lotlane.auctions.lots import LotState
from lotlane.bidding.models import BidState
from lotlane.core.errors import ErrorCode, ErrorResponse
from lotlane.core.schemas import MAX_DATABASE_INTEGER, Schema, Timestamp

AmountEur = Annotated[int, Field(strict=True, ge=1, le=MAX_DATABASE_INTEGER)]


class BidRequest(Schema):
    id: UUID
    amount_eur: AmountEur
    expires_at: Timestamp | None = None


class ProxyBidRequest(Schema):
    amount_eur: AmountEur
    expires_at: Timestamp | None = None


class ProxyBidCancellation(Schema):
    expires_at: Timestamp | None = None


class BidRecord(Schema):
    id: UUID
    vehicle_id: UUID
    user_id: UUID
    company_id: UUID
    amount_eur: int
    placed_at: datetime
    expires_at: datetime | None
    state: BidState
    reject_reason: ErrorCode | None = None
    is_automatic: bool = False


class BidResponse(Schema):
    bid: BidRecord
    vehicle: LotState


class ProxyBidResponse(Schema):
    vehicle: LotState


class BidRejection(ErrorResponse):
    minimum_bid_eur: int
    vehicle: LotState


class LotClock(Schema):
    server_time: datetime
