"""Completes typed text to the makes and models of open lots."""

from collections import Counter
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, SQLColumnExpression, cast, func, literal, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.core.context import AppContext
from lotlane.search.models import OpenLot
from lotlane.search.schemas import Suggestion
from lotlane.search.spelling import correct_spelling
from lotlane.search.text_query import parse_text_query

MAX_MAKE_COUNT = 3
MAX_MODEL_COUNT = 6


def match_name(model_key: SQLColumnExpression[str], tsquery: ColumnElement[Any]) -> ColumnElement[bool]:
    return func.build_search_vector(OpenLot.make_key, model_key, "", "").bool_op("@@")(tsquery)


async def count_lots_by_model(connection: AsyncConnection, text: str) -> Sequence[Row[*tuple[Any, ...]]]:
    text_query = parse_text_query(text)
    if text_query.tsquery is None or text_query.registration_period or text_query.max_mileage_km:
        return []
    tsquery = cast(text_query.tsquery, TSQUERY)
    statement = (
        select(
            OpenLot.make_key,
            func.min(OpenLot.make).label("make"),
            func.min(OpenLot.model).label("model"),
            func.count().label("lot_count"),
            match_name(literal(""), tsquery).label("is_make_match"),
            match_name(OpenLot.model_key, tsquery).label("is_model_match"),
        )
        .where(OpenLot.search_vector.bool_op("@@")(tsquery))
        .group_by(OpenLot.make_key, OpenLot.model_key)
        .order_by(func.count().desc(), OpenLot.make_key, OpenLot.model_key)
    )
    return (await connection.execute(statement)).all()


async def list_suggestions(context: AppContext, text: str) -> list[Suggestion]:
    """Return the makes, then the models, whose name alone matches `text`, by descending count."""
    async with context.database.connect() as connection:
        models = await count_lots_by_model(connection, text)
        if not models:
            models = await count_lots_by_model(connection, await correct_spelling(connection, text))
    rows = [row for row in models if row.is_model_match]

    make_names = {row.make_key: row.make for row in reversed(rows)}
    make_counts: Counter[str] = Counter()
    for row in rows:
        if row.is_make_match:
            make_counts[row.make_key] += row.lot_count
    return [
        Suggestion(make=make_names[make_key], model=None, count=count)
        for make_key, count in make_counts.most_common(MAX_MAKE_COUNT)
    ] + [
        Suggestion(make=make_names[row.make_key], model=row.model, count=row.lot_count)
        for row in rows[:MAX_MODEL_COUNT]
    ]
