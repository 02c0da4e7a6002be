from typing import Annotated

from fastapi import APIRouter, Query

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.core.context import Context
from lotlane.core.pagination import Page
from lotlane.core.schemas import OptionalText
from lotlane.search import service, suggestions, summary_cache
from lotlane.search.schemas import SearchCriteria, SearchSummary, Suggestions, VehicleListQuery
from lotlane.vehicles.cards import VehicleCard

router = APIRouter(tags=["search"])


@router.get("/vehicles")
async def list_vehicles(
    context: Context, buyer: CurrentBuyer, query: Annotated[VehicleListQuery, Query()]
) -> Page[VehicleCard]:
    return await service.list_vehicles(context, buyer, query)


@router.get("/vehicles/summary")
async def get_search_summary(
    context: Context, _: CurrentBuyer, criteria: Annotated[SearchCriteria, Query()]
) -> SearchSummary:
    return await summary_cache.get_summary(context, criteria)


@router.get("/vehicles/suggestions")
async def list_suggestions(context: Context, _: CurrentBuyer, query: OptionalText) -> Suggestions:
    return Suggestions(items=await suggestions.list_suggestions(context, query))
