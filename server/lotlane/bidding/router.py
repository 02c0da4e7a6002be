from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query

from lotlane.accounts.authentication import CurrentBuyer, SessionId
from lotlane.bidding import service
from lotlane.bidding.proxy_service import update_proxy_bid
from lotlane.bidding.schemas import (
    BidRecord,
    BidRejection,
    BidRequest,
    BidResponse,
    LotClock,
    ProxyBidCancellation,
    ProxyBidRequest,
    ProxyBidResponse,
)
from lotlane.core.context import Context
from lotlane.core.schemas import Timestamp

REJECTION_RESPONSES: dict[int | str, dict[str, Any]] = {409: {"model": BidRejection}}

router = APIRouter(tags=["bidding"])


@router.post("/vehicles/{vehicle_id}/bids", status_code=201, responses=REJECTION_RESPONSES)
async def submit_bid(
    context: Context, session_id: SessionId, vehicle_id: UUID, body: BidRequest
) -> BidResponse:
    """Place a binding bid. Repeating a request returns its stored outcome."""
    return await service.submit_bid(context, session_id, vehicle_id, body)


@router.put("/vehicles/{vehicle_id}/proxy-bid", responses=REJECTION_RESPONSES)
async def set_proxy_bid(
    context: Context, session_id: SessionId, vehicle_id: UUID, body: ProxyBidRequest
) -> ProxyBidResponse:
    """Set, raise or lower the company's binding maximum. The server bids for the company up to it."""
    return await update_proxy_bid(context, session_id, vehicle_id, body.amount_eur, body.expires_at)


@router.delete("/vehicles/{vehicle_id}/proxy-bid", responses=REJECTION_RESPONSES)
async def cancel_proxy_bid(
    context: Context,
    session_id: SessionId,
    vehicle_id: UUID,
    body: ProxyBidCancellation | None = None,
    expires_at: Annotated[Timestamp | None, Query(alias="expiresAt")] = None,
) -> ProxyBidResponse:
    """Stop the automatic bids. `expiresAt` may be in the query, since some proxies drop a DELETE's body."""
    body_expires_at = body.expires_at if body else None
    return await update_proxy_bid(context, session_id, vehicle_id, None, expires_at or body_expires_at)


@router.get("/bids/{bid_id}")
async def get_bid(context: Context, buyer: CurrentBuyer, bid_id: UUID) -> BidRecord:
    return await service.get_bid(context, buyer, bid_id)


@router.get("/vehicles/{vehicle_id}/clock")
async def read_lot_clock(context: Context, _: CurrentBuyer, vehicle_id: UUID) -> LotClock:
    """The database clock after any write to the lot has finished. A bid that expired before it is final."""
    return LotClock(server_time=await service.read_lot_clock(context, vehicle_id))
