from typing import Annotated

from fastapi import APIRouter, Query

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.activity import service
from lotlane.activity.schemas import BidActivityItem, BidScope, BidStatusFilter, BidSummary
from lotlane.core.context import Context
from lotlane.core.pagination import Page, Paging

Scope = Annotated[
    BidScope | None, Query(description="`company` is for administrators only, and is their default.")
]

router = APIRouter(tags=["activity"])


@router.get("/bids")
async def list_bids(
    context: Context,
    buyer: CurrentBuyer,
    page: Paging,
    scope: Scope = None,
    status: BidStatusFilter | None = None,
) -> Page[BidActivityItem]:
    """One item per lot: open lots, ending soonest first, then ended lots, latest first."""
    return await service.list_bids(context, buyer, scope, status, page)


@router.get("/bid-summary")
async def get_bid_summary(context: Context, buyer: CurrentBuyer, scope: Scope = None) -> BidSummary:
    return await service.get_bid_summary(context, buyer, scope)
