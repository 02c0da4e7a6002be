"""Compares newly published lots with all saved searches in one statement."""

from collections.abc import Sequence

from pydantic_core import to_json
from sqlalchemy import (
    BigInteger,
    BindParameter,
    Insert,
    Text,
    Uuid,
    all_,
    any_,
    cast,
    column,
    delete,
    func,
    insert,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.core.advisory_locks import try_advisory_lock
from lotlane.core.context import AppContext
from lotlane.saved_searches.models import PendingMatch, SavedSearch
from lotlane.search.filters import FILTERS, OPEN_LOTS, build_join_condition, build_operands
from lotlane.search.models import UnmatchedLot
from lotlane.search.schemas import SearchCriteria

# A run takes whole publications, so that a batch of lots becomes one alert.
LOT_COUNT_PER_RUN = 2000


async def match_published_lots(context: AppContext) -> None:
    async with context.database.begin() as connection:
        if not await try_advisory_lock(connection, "saved_search_matching"):
            return
        oldest_lots = select(UnmatchedLot.publication_id).order_by(UnmatchedLot.publication_id)
        publication_ids = list(set(await connection.scalars(oldest_lots.limit(LOT_COUNT_PER_RUN))))
        if not publication_ids:
            return
        await connection.execute(build_match_statement(publication_ids, await serialize_searches(connection)))
        await connection.execute(
            delete(UnmatchedLot).where(UnmatchedLot.publication_id == any_(bind_ids(publication_ids)))
        )


async def serialize_searches(connection: AsyncConnection) -> str:
    """Return a JSON array with the filter operands of each search whose alert is enabled."""
    result = await connection.execute(
        select(SavedSearch.id, SavedSearch.criteria, SavedSearch.known_publication_ids).where(
            SavedSearch.alert_enabled
        )
    )
    searches = [
        build_operands(SearchCriteria.model_validate(criteria))
        | {"id": search_id, "known_publication_ids": known_publication_ids}
        for search_id, criteria, known_publication_ids in result
    ]
    return to_json(searches).decode()


def bind_ids(publication_ids: Sequence[int]) -> BindParameter[Sequence[int]]:
    return literal(publication_ids, ARRAY(BigInteger))


def build_match_statement(publication_ids: Sequence[int], searches_json: str) -> Insert:
    searches = (
        func.jsonb_to_recordset(cast(literal(searches_json, Text), JSONB))
        .table_valued(
            column("id", Uuid),
            column("known_publication_ids", ARRAY(BigInteger)),
            *(column(name, lot_filter.operand_type) for name, lot_filter in FILTERS.items()),
        )
        .render_derived("searches", with_types=True)
    )
    lots = (
        select(OPEN_LOTS, UnmatchedLot.publication_id)
        .join_from(OPEN_LOTS, UnmatchedLot, UnmatchedLot.vehicle_id == OPEN_LOTS.c.id)
        .where(UnmatchedLot.publication_id == any_(bind_ids(publication_ids)))
        .cte("new_lots")
        .prefix_with("MATERIALIZED")
    )
    matches = (
        select(func.array_agg(lots.c.id).label("vehicle_ids"))
        .where(
            build_join_condition(lots, searches),
            lots.c.publication_id != all_(searches.c.known_publication_ids),
        )
        .correlate(searches)
        .lateral("matches")
    )
    # The lock skips a search that has been deleted since it was read, instead of violating the foreign key.
    rows = (
        select(SavedSearch.id, matches.c.vehicle_ids)
        .select_from(searches.join(matches, true()).join(SavedSearch, SavedSearch.id == searches.c.id))
        .where(matches.c.vehicle_ids.is_not(None))
        .with_for_update(of=SavedSearch, read=True, key_share=True)
    )
    return insert(PendingMatch).from_select(["saved_search_id", "vehicle_ids"], rows)
