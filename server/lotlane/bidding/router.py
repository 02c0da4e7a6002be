from uuid import UUID

from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer, SessionId
from lotlane.bidding import service
from lotlane.bidding.schemas import BidRecord, BidRejection, BidRequest, BidResponse
from lotlane.core.context import Context

router = APIRouter(tags=["bidding"])


@router.post("/vehicles/{vehicle_id}/bids", status_code=201, responses={409: {"model": BidRejection}})
async def submit_bid(
    context: Context, session_id: SessionId, vehicle_id: UUID, body: BidRequest
) -> BidResponse:
    """Place a binding bid. Repeating a request returns its stored outcome."""
    return await service.submit_bid(context, session_id, vehicle_id, body)


@router.get("/bids/{bid_id}")
async def get_bid(context: Context, buyer: CurrentBuyer, bid_id: UUID) -> BidRecord:
    return await service.get_bid(context, buyer, bid_id)
