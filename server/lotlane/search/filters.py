"""The one definition of "this lot matches these criteria", for lists, summaries and alerts."""

import operator
from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    FromClause,
    Integer,
    Subquery,
    Text,
    Uuid,
    and_,
    any_,
    case,
    cast,
    false,
    func,
    literal,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY
from sqlalchemy.types import TypeEngine

from lotlane.auctions.models import AuctionStatus
from lotlane.core.text import normalize_text
from lotlane.search.models import ClosedLot, OpenLot
from lotlane.search.schemas import SearchCriteria
from lotlane.search.text_query import parse_text_query

CLOSED_LOT_PERIOD = timedelta(days=30)

# The value to compare with, by the name of its filter. Filters that are not set have no entry.
Operands = dict[str, Any]


@dataclass(frozen=True)
class Filter:
    column_name: str
    compare: Callable[[Any, Any], Any]
    operand_type: TypeEngine[Any]

    def build_condition(self, lots: FromClause, operand: ColumnElement[Any]) -> ColumnElement[bool]:
        condition: ColumnElement[bool] = self.compare(lots.c[self.column_name], operand)
        return condition


def build_option_filter(column_name: str) -> Filter:
    return Filter(column_name, lambda column, options: column == any_(options), ARRAY(Text))


FILTERS = {
    "auction_id": Filter("auction_id", operator.eq, Uuid()),
    "mileage_min": Filter("mileage_km", operator.ge, Integer()),
    "mileage_max": Filter("mileage_km", operator.le, Integer()),
    "registered_from": Filter("first_registration", operator.ge, Date()),
    "registered_to": Filter("first_registration", operator.le, Date()),
    "price_min": Filter("price_eur", operator.ge, Integer()),
    "price_max": Filter("price_eur", operator.le, Integer()),
    "make": build_option_filter("make_key"),
    "model": build_option_filter("model_key"),
    "fuel": build_option_filter("fuel"),
    "gearbox": build_option_filter("gearbox"),
    "body_type": build_option_filter("body_type"),
    "country": build_option_filter("country"),
    "vat_regime": build_option_filter("vat_regime"),
    "auction_status": build_option_filter("auction_status"),
    "query": Filter("search_vector", lambda vector, query: vector.bool_op("@@")(query), TSQUERY()),
}


def build_operands(criteria: SearchCriteria) -> Operands:
    text_query = parse_text_query(criteria.query or "")
    operands = {name: getattr(criteria, name) for name in FILTERS} | {
        "query": text_query.tsquery,
        "make": [normalize_text(make) for make in criteria.make],
        "model": [normalize_text(model) for model in criteria.model],
        "body_type": [body_type.lower() for body_type in criteria.body_type],
    }
    if text_query.registration_period:
        first_day, last_day = text_query.registration_period
        operands["registered_from"] = max(first_day, criteria.registered_from or date.min)
        operands["registered_to"] = min(last_day, criteria.registered_to or date.max)
    mileage_limits_km = [
        limit for limit in (criteria.mileage_max, text_query.max_mileage_km) if limit is not None
    ]
    operands["mileage_max"] = min(mileage_limits_km, default=None)
    return {name: operand for name, operand in operands.items() if operand not in (None, [])}


def build_condition(
    lots: FromClause, operands: Operands, ignored_names: Collection[str] = ()
) -> ColumnElement[bool]:
    conditions = []
    for name, value in operands.items():
        if name not in ignored_names:
            operand_type = FILTERS[name].operand_type
            conditions.append(
                FILTERS[name].build_condition(lots, cast(literal(value, operand_type), operand_type))
            )
    return and_(true(), *conditions)


def build_join_condition(lots: FromClause, operands: FromClause) -> ColumnElement[bool]:
    """Like `build_condition`, for many searches: `operands` has one nullable column per filter."""
    return and_(
        *(
            operands.c[name].is_(None) | lot_filter.build_condition(lots, operands.c[name])
            for name, lot_filter in FILTERS.items()
        )
    )


def quote_status(status: AuctionStatus) -> ColumnElement[str]:
    return literal_column(f"'{status}'::text", Text)


OPEN_LOT_STATUS = case(
    (OpenLot.starts_at > func.now(), quote_status(AuctionStatus.UPCOMING)),
    else_=quote_status(AuctionStatus.LIVE),
)
SELECT_OPEN_LOTS = select(
    OpenLot.__table__, OPEN_LOT_STATUS.label("auction_status"), false().label("is_closed")
)
SELECT_CLOSED_LOTS = select(
    ClosedLot.__table__, quote_status(AuctionStatus.CLOSED).label("auction_status"), true().label("is_closed")
)

OPEN_LOTS = SELECT_OPEN_LOTS.subquery("lots")
ALL_LOTS = union_all(SELECT_OPEN_LOTS, SELECT_CLOSED_LOTS).subquery("all_lots")
RECENT_LOTS = (
    select(ALL_LOTS)
    .where(ALL_LOTS.c.lot_ends_at > func.now() - CLOSED_LOT_PERIOD, ~ALL_LOTS.c.is_withdrawn)
    .subquery("lots")
)


def get_searched_lots(criteria: SearchCriteria) -> Subquery:
    """Return the lots to apply the filters to. Only an auction's own list has withdrawn and old lots."""
    if AuctionStatus.CLOSED not in criteria.auction_status:
        return OPEN_LOTS
    return ALL_LOTS if criteria.auction_id else RECENT_LOTS
