from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.core.context import Context
from lotlane.core.pagination import MAX_CURSOR_LENGTH, MAX_PAGE_SIZE, PageRequest
from lotlane.saved_searches import service
from lotlane.saved_searches.schemas import (
    MAX_SAVED_SEARCH_COUNT,
    SavedSearchChanges,
    SavedSearchInput,
    SavedSearchPage,
    SavedSearchResponse,
)

router = APIRouter(prefix="/saved-searches", tags=["saved_searches"])


@router.get("")
async def list_saved_searches(
    context: Context,
    buyer: CurrentBuyer,
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_SAVED_SEARCH_COUNT,
) -> SavedSearchPage:
    """The default page holds all of a user's searches."""
    return await service.list_saved_searches(context, buyer.user_id, PageRequest(cursor, limit))


@router.post("", status_code=201)
async def create_saved_search(
    context: Context, buyer: CurrentBuyer, search: SavedSearchInput
) -> SavedSearchResponse:
    return await service.create_saved_search(context, buyer.user_id, search)


@router.patch("/{search_id}")
async def update_saved_search(
    context: Context, buyer: CurrentBuyer, search_id: UUID, changes: SavedSearchChanges
) -> SavedSearchResponse:
    return await service.update_saved_search(context, buyer.user_id, search_id, changes)


@router.post("/{search_id}/runs")
async def run_saved_search(context: Context, buyer: CurrentBuyer, search_id: UUID) -> SavedSearchResponse:
    """Resets `newMatchCount`. `GET /vehicles` with the returned criteria lists the matches."""
    return await service.run_saved_search(context, buyer.user_id, search_id)


@router.delete("/{search_id}", status_code=204)
async def delete_saved_search(context: Context, buyer: CurrentBuyer, search_id: UUID) -> None:
    await service.delete_saved_search(context, buyer.user_id, search_id)
