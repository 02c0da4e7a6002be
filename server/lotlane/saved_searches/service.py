from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Row, Select, case, delete, func, literal, select, union_all, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.models import User
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, NotFoundError
from lotlane.core.pagination import PageRequest, Rows, SortOrder, fetch_page
from lotlane.saved_searches.models import PendingMatch, SavedSearch
from lotlane.saved_searches.schemas import (
    MAX_SAVED_SEARCH_COUNT,
    SavedSearchChanges,
    SavedSearchInput,
    SavedSearchPage,
    SavedSearchResponse,
)
from lotlane.search.filters import build_condition, build_operands, get_searched_lots
from lotlane.search.models import UnmatchedLot
from lotlane.search.schemas import SearchCriteria

NEWEST_FIRST = SortOrder("saved_searches", [SavedSearch.created_at, SavedSearch.id], is_descending=True)
QUEUED_PUBLICATION_IDS = func.array(select(UnmatchedLot.publication_id).distinct().scalar_subquery())


def match_own_search(user_id: UUID, search_id: UUID) -> ColumnElement[bool]:
    return (SavedSearch.id == search_id) & (SavedSearch.user_id == user_id)


def select_match_counts(search: Row[*tuple[Any, ...]]) -> Select[UUID, int, int]:
    criteria = SearchCriteria.model_validate(search.criteria)
    lots = get_searched_lots(criteria)
    return select(
        literal(search.id).label("id"),
        func.count().label("match_count"),
        func.count().filter(lots.c.published_at > search.last_run_at).label("new_match_count"),
    ).where(build_condition(lots, build_operands(criteria)))


async def build_responses(connection: AsyncConnection, searches: Rows) -> list[SavedSearchResponse]:
    if not searches:
        return []
    result = await connection.execute(union_all(*map(select_match_counts, searches)))
    counts_by_id = {row.id: row._asdict() for row in result}
    return [SavedSearchResponse.model_validate(row._asdict() | counts_by_id[row.id]) for row in searches]


async def get_saved_search(context: AppContext, user_id: UUID, search_id: UUID) -> SavedSearchResponse:
    async with context.database.connect() as connection:
        result = await connection.execute(select(SavedSearch).where(match_own_search(user_id, search_id)))
        responses = await build_responses(connection, result.all())
    if not responses:
        raise NotFoundError("Saved search", search_id)
    return responses[0]


async def list_saved_searches(context: AppContext, user_id: UUID, page: PageRequest) -> SavedSearchPage:
    statement = select(SavedSearch).where(SavedSearch.user_id == user_id)
    async with context.database.connect() as connection:
        rows, next_cursor = await fetch_page(connection, statement, NEWEST_FIRST, page)
        return SavedSearchPage(items=await build_responses(connection, rows), next_cursor=next_cursor)


async def create_saved_search(
    context: AppContext, user_id: UUID, search: SavedSearchInput
) -> SavedSearchResponse:
    search_id = search.id or uuid4()
    values = {
        "name": search.name,
        "criteria": search.criteria.model_dump(mode="json", exclude_defaults=True),
        "alert_enabled": search.alert_enabled,
    }
    async with context.database.begin() as connection:
        # The lock serialises one user's requests, so that concurrent ones cannot exceed the limit.
        await connection.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
        other_searches = select(func.count()).where(
            SavedSearch.user_id == user_id, SavedSearch.id != search_id
        )
        if (await connection.execute(other_searches)).scalar_one() >= MAX_SAVED_SEARCH_COUNT:
            raise ApiError(
                ErrorCode.SAVED_SEARCH_LIMIT_REACHED,
                f"User id={user_id} already has {MAX_SAVED_SEARCH_COUNT} saved searches",
            )
        await connection.execute(
            insert(SavedSearch)
            .values(id=search_id, user_id=user_id, known_publication_ids=QUEUED_PUBLICATION_IDS, **values)
            .on_conflict_do_update(
                index_elements=[SavedSearch.id], set_=values, where=SavedSearch.user_id == user_id
            )
        )
    return await get_saved_search(context, user_id, search_id)


async def update_saved_search(
    context: AppContext, user_id: UUID, search_id: UUID, changes: SavedSearchChanges
) -> SavedSearchResponse:
    known_publication_ids = case(
        (SavedSearch.alert_enabled, SavedSearch.known_publication_ids), else_=QUEUED_PUBLICATION_IDS
    )
    async with context.database.begin() as connection:
        is_alert_enabled = await connection.scalar(
            update(SavedSearch)
            .where(match_own_search(user_id, search_id))
            .values(known_publication_ids=known_publication_ids, **changes.model_dump(exclude_none=True))
            .returning(SavedSearch.alert_enabled)
        )
        if is_alert_enabled is False:
            await connection.execute(delete(PendingMatch).where(PendingMatch.saved_search_id == search_id))
    return await get_saved_search(context, user_id, search_id)


async def run_saved_search(context: AppContext, user_id: UUID, search_id: UUID) -> SavedSearchResponse:
    async with context.database.connect() as connection:
        await connection.execute(
            update(SavedSearch).where(match_own_search(user_id, search_id)).values(last_run_at=func.now())
        )
    return await get_saved_search(context, user_id, search_id)


async def delete_saved_search(context: AppContext, user_id: UUID, search_id: UUID) -> None:
    async with context.database.connect() as connection:
        result = await connection.execute(delete(SavedSearch).where(match_own_search(user_id, search_id)))
    if result.rowcount == 0:
        raise NotFoundError("Saved search", search_id)
