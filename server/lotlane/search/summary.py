"""The total, facets, histogram and medians of a search."""

from collections import Counter, defaultdict
from datetime import timedelta

from sqlalchemy import Text, cast, func, literal, literal_column, select, union_all

from lotlane.core.context import AppContext
from lotlane.search.filters import build_condition, build_operands, get_searched_lots
from lotlane.search.histogram import build_price_histogram
from lotlane.search.schemas import FacetOption, Facets, SearchCriteria, SearchSummary

ENDING_SOON_PERIOD = timedelta(hours=24)


async def summarize_search(context: AppContext, criteria: SearchCriteria) -> SearchSummary:
    lots, operands = get_searched_lots(criteria), build_operands(criteria)
    groups = {name: (lots.c[name], [name]) for name in Facets.model_fields}
    price = lots.c.price_eur - lots.c.price_eur % literal_column("250")
    branches = [
        select(literal(name), cast(key, Text), func.count())
        .where(build_condition(lots, operands, ignored_names))
        .group_by(key)
        for name, (key, ignored_names) in (groups | {"price": (price, ["price_min", "price_max"])}).items()
        if name != "model" or criteria.make or criteria.model
    ]
    totals = select(
        func.count(),
        func.count().filter(lots.c.lot_ends_at.between(func.now(), func.now() + ENDING_SOON_PERIOD)),
        func.percentile_disc(0.5).within_group(lots.c.price_eur),
        func.percentile_disc(0.5).within_group(lots.c.mileage_km),
    ).where(build_condition(lots, operands))
    counts: dict[str, Counter[str]] = defaultdict(Counter)
    async with context.database.connect() as connection:
        for name, value, count in await connection.execute(union_all(*branches)):
            counts[name][value] = count
        total_count, ending_soon_count, price_eur, mileage_km = (await connection.execute(totals)).one()
    return SearchSummary(
        total_count=total_count,
        ending_soon_count=ending_soon_count,
        median_price_eur=price_eur,
        median_mileage_km=mileage_km,
        facets=Facets(
            **{
                name: [FacetOption(value=value, count=count) for value, count in counts[name].most_common()]
                for name in Facets.model_fields
            }
        ),
        price_histogram=build_price_histogram({int(key): count for key, count in counts["price"].items()}),
    )
