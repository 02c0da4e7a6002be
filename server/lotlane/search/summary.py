"""The total, facets, histogram and medians of a search, from one statement.

Each branch of the statement is one scan with one cheap aggregate, so PostgreSQL runs the branches in
parallel workers. A branch returns rows of a name and a JSON value.
"""

import math
from collections import Counter
from collections.abc import Collection
from datetime import timedelta
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CompoundSelect,
    Double,
    FromClause,
    Integer,
    Select,
    Text,
    case,
    cast,
    func,
    literal,
    select,
    union_all,
)

from lotlane.core.context import AppContext
from lotlane.core.text import normalize_text
from lotlane.search.distribution import build_price_histogram, calculate_median
from lotlane.search.filters import Operands, build_condition, build_operands, get_searched_lots
from lotlane.search.models import OPTION_KEY_COLUMNS, OPTION_KEY_SEPARATOR
from lotlane.search.schemas import FacetOption, Facets, SearchCriteria, SearchSummary

ENDING_SOON_PERIOD = timedelta(hours=24)
OPTION_FACET_NAMES = (*OPTION_KEY_COLUMNS, "auction_status")
# These percentiles are the two middle values of an even count, and the middle value of an odd count.
MIDDLE_PERCENTILES = literal([0.5, 0.500000001], ARRAY(Double))

Branch = Select[str, Any]


def select_counts(
    lots: FromClause, operands: Operands, name: str, key: ColumnElement[Any], ignored_names: Collection[str]
) -> Branch:
    groups = (
        select(key.label("value"), func.count().label("lot_count"))
        .where(build_condition(lots, operands, ignored_names))
        .group_by(key)
        .subquery()
    )
    return select(literal(name, Text), func.json_object_agg(groups.c.value, groups.c.lot_count))


def select_option_counts(lots: FromClause, operands: Operands) -> Branch:
    """Group the lots by their combination of options, and count each facet from those few groups."""
    options = [
        func.split_part(lots.c.option_key, OPTION_KEY_SEPARATOR, index + 1).label(name)
        for index, name in enumerate(OPTION_KEY_COLUMNS)
    ]
    groups = (
        select(*options, lots.c.auction_status, cast(func.count(), Integer).label("lot_count"))
        .where(build_condition(lots, operands, OPTION_FACET_NAMES))
        .group_by(lots.c.option_key, lots.c.auction_status)
        .subquery("groups")
    )
    option_operands = {name: operands[name] for name in OPTION_FACET_NAMES if name in operands}
    columns = [groups.c[name] for name in OPTION_FACET_NAMES]
    # In the row of a grouping set, only the column of that set is not null.
    facet_name = case(*((column.is_not(None), column.name) for column in columns))
    lot_count = case(
        *(
            (
                column.is_not(None),
                func.sum(groups.c.lot_count).filter(build_condition(groups, option_operands, [column.name])),
            )
            for column in columns
        )
    )
    counts = (
        select(facet_name.label("name"), func.coalesce(*columns).label("value"), lot_count.label("lot_count"))
        .group_by(func.grouping_sets(*columns))
        .subquery()
    )
    return (
        select(counts.c.name, func.json_object_agg(counts.c.value, counts.c.lot_count))
        .where(counts.c.lot_count > 0)
        .group_by(counts.c.name)
    )


def select_value(name: str, aggregate: ColumnElement[Any], *conditions: ColumnElement[bool]) -> Branch:
    return select(literal(name, Text), func.to_json(aggregate)).where(*conditions)


def build_summary_statement(criteria: SearchCriteria) -> CompoundSelect[str, Any]:
    lots, operands = get_searched_lots(criteria), build_operands(criteria)
    is_match = build_condition(lots, operands)
    is_ending_soon = lots.c.lot_ends_at.between(func.now(), func.now() + ENDING_SOON_PERIOD)
    middle_mileages_km = func.percentile_disc(MIDDLE_PERCENTILES).within_group(lots.c.mileage_km)
    # Always true. It rules out an index-only scan, which takes three times as long once bids have touched
    # most pages.
    has_price = lots.c.price_eur > 0
    branches = [
        select_option_counts(lots, operands),
        select_counts(lots, operands, "make", lots.c.make, ["make"]),
        select_counts(lots, operands, "price", lots.c.price_eur, ["price_min", "price_max"]),
        select_value("middle_mileages_km", middle_mileages_km, is_match, has_price),
        select_value("ending_soon_count", func.count(), is_match, is_ending_soon, ~lots.c.is_withdrawn),
    ]
    if criteria.make or criteria.model:
        branches.append(select_counts(lots, operands, "model", lots.c.model, ["model"]))
    return union_all(*branches)


def merge_spellings(counts: dict[str, int]) -> dict[str, int]:
    """Add the counts of names that a filter treats as equal, under the most frequent spelling."""
    spelling_by_key: dict[str, str] = {}
    merged_counts: Counter[str] = Counter()
    for option in sort_options(counts):
        merged_counts[spelling_by_key.setdefault(normalize_text(option.value), option.value)] += option.count
    return merged_counts


def sort_options(counts: dict[str, int]) -> list[FacetOption]:
    items = sorted(counts.items(), key=lambda item: (-item[1], item[0]))
    return [FacetOption(value=value, count=count) for value, count in items]


async def summarize_search(context: AppContext, criteria: SearchCriteria) -> SearchSummary:
    async with context.database.connect() as connection:
        rows = await connection.execute(build_summary_statement(criteria))
    results = {name: content for name, content in rows if content is not None}

    # The counts per price ignore the price filter for the histogram. Within it, they are the matching lots.
    counts_by_price_eur = {int(price_eur): count for price_eur, count in results.get("price", {}).items()}
    price_max = math.inf if criteria.price_max is None else criteria.price_max
    matching_counts = {
        price_eur: count
        for price_eur, count in counts_by_price_eur.items()
        if (criteria.price_min or 0) <= price_eur <= price_max
    }
    return SearchSummary(
        total_count=sum(matching_counts.values()),
        ending_soon_count=results["ending_soon_count"],
        median_price_eur=calculate_median(matching_counts),
        median_mileage_km=calculate_median(Counter(results.get("middle_mileages_km"))),
        facets=Facets(
            make=sort_options(merge_spellings(results.get("make", {}))),
            model=sort_options(merge_spellings(results.get("model", {}))),
            **{name: sort_options(results.get(name, {})) for name in OPTION_FACET_NAMES},
        ),
        price_histogram=build_price_histogram(counts_by_price_eur),
    )
