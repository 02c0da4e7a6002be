from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.auction_overview import service
from lotlane.auction_overview.schemas import AuctionCard, AuctionDetail, AuctionHighlights, AuctionSummary
from lotlane.auctions.models import AuctionStatus
from lotlane.core.context import Context
from lotlane.core.pagination import Page, Paging
from lotlane.core.schemas import CountryCode

MAX_COUNTRY_COUNT = 50

router = APIRouter(tags=["auctions"])


@router.get("/auctions")
async def list_auctions(
    context: Context,
    buyer: CurrentBuyer,
    page: Paging,
    status: AuctionStatus | None = None,
    country: Annotated[list[CountryCode] | None, Query(max_length=MAX_COUNTRY_COUNT)] = None,
) -> Page[AuctionCard]:
    return await service.list_auctions(context, buyer, status, country or [], page)


@router.get("/auctions/highlights")
async def get_auction_highlights(context: Context, buyer: CurrentBuyer) -> AuctionHighlights:
    return await service.get_auction_highlights(context, buyer)


@router.get("/auctions/summary")
async def get_auction_summary(context: Context, _: CurrentBuyer) -> AuctionSummary:
    return await service.get_auction_summary(context)


@router.get("/auctions/{auction_id}")
async def get_auction(context: Context, buyer: CurrentBuyer, auction_id: UUID) -> AuctionDetail:
    return await service.get_auction(context, buyer, auction_id)
