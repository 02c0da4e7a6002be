from uuid import UUID

from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.bid_history import service
from lotlane.bid_history.schemas import BidHistoryPage
from lotlane.core.context import Context
from lotlane.core.pagination import Paging

router = APIRouter(tags=["vehicles"])


@router.get("/vehicles/{vehicle_id}/bid-history")
async def list_bid_history(
    context: Context, buyer: CurrentBuyer, vehicle_id: UUID, page: Paging
) -> BidHistoryPage:
    """The accepted bids, highest first. Other companies are anonymous."""
    return await service.list_bid_history(context, buyer, vehicle_id, page)
