"""The recommendation score of an open lot, as SQL."""

import math
from dataclasses import dataclass
from fractions import Fraction
from typing import NamedTuple

from sqlalchemy import ColumnElement, Text, any_, case, literal
from sqlalchemy.dialects.postgresql import ARRAY

from lotlane.recommendations.schemas import RecommendationReason
from lotlane.search.models import OpenLot

MILEAGE_TOLERANCE = Fraction(20, 100)
# `normalize_text` removes this character, so no make or model key contains it.
KEY_SEPARATOR = "/"


@dataclass(frozen=True)
class BuyerInterests:
    make_keys: list[str]
    countries: list[str]
    # Pairs of `make_key` and `model_key`.
    purchased_models: list[tuple[str, str]]
    average_mileage_km: Fraction | None


class ScoreTerm(NamedTuple):
    reason: RecommendationReason
    points: int
    condition: ColumnElement[bool]


def match_any(value: ColumnElement[str], options: list[str]) -> ColumnElement[bool]:
    return value == any_(literal(options, ARRAY(Text)))


def build_score_terms(interests: BuyerInterests) -> list[ScoreTerm]:
    """Return the terms that can match a lot, by descending points."""
    terms = []
    if interests.make_keys:
        is_preferred_make = match_any(OpenLot.make_key.expression, interests.make_keys)
        terms.append(ScoreTerm(RecommendationReason.PREFERRED_MAKE, 3, is_preferred_make))
    if interests.purchased_models:
        is_purchased_model = match_any(
            OpenLot.make_key + KEY_SEPARATOR + OpenLot.model_key,
            [KEY_SEPARATOR.join(keys) for keys in interests.purchased_models],
        )
        terms.append(ScoreTerm(RecommendationReason.PURCHASED_MODEL, 2, is_purchased_model))
    if interests.countries:
        is_preferred_country = match_any(OpenLot.country.expression, interests.countries)
        terms.append(ScoreTerm(RecommendationReason.PREFERRED_COUNTRY, 1, is_preferred_country))
    if interests.average_mileage_km is not None:
        is_similar_mileage = OpenLot.mileage_km.between(
            math.ceil(interests.average_mileage_km * (1 - MILEAGE_TOLERANCE)),
            math.floor(interests.average_mileage_km * (1 + MILEAGE_TOLERANCE)),
        )
        terms.append(ScoreTerm(RecommendationReason.SIMILAR_MILEAGE, 1, is_similar_mileage))
    return terms


def build_score(terms: list[ScoreTerm]) -> ColumnElement[int]:
    score: ColumnElement[int] = literal(0)
    for term in terms:
        score += case((term.condition, term.points), else_=0)
    return score


def build_reason(terms: list[ScoreTerm]) -> ColumnElement[str]:
    default_reason = literal(RecommendationReason.ENDING_SOON.value)
    if not terms:
        return default_reason
    return case(*((term.condition, term.reason.value) for term in terms), else_=default_reason)
