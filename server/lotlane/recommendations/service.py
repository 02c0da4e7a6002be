from fractions import Fraction
from uuid import UUID

from sqlalchemy import Select, SelectBase, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import Buyer
from lotlane.accounts.models import User
from lotlane.auctions.models import Vehicle
from lotlane.core.context import AppContext
from lotlane.core.text import normalize_text
from lotlane.purchases.models import Purchase
from lotlane.recommendations.schemas import Recommendation, RecommendationReason
from lotlane.recommendations.scoring import (
    BuyerInterests,
    ScoreTerm,
    build_reason,
    build_score,
    build_score_terms,
)
from lotlane.search.models import OpenLot
from lotlane.vehicles.cards import build_vehicle_cards, select_vehicle_cards

RECOMMENDATION_COUNT = 20

SELECT_PURCHASED_MODELS = (
    select(
        Vehicle.make_key,
        Vehicle.model_key,
        func.count().label("purchase_count"),
        func.sum(Vehicle.mileage_km).label("total_mileage_km"),
    )
    .join_from(Purchase, Vehicle, Purchase.vehicle_id == Vehicle.id)
    .group_by(Vehicle.make_key, Vehicle.model_key)
)


async def load_interests(connection: AsyncConnection, buyer: Buyer) -> BuyerInterests:
    select_preferences = select(User.preferred_makes, User.preferred_countries)
    makes, countries = (await connection.execute(select_preferences.where(User.id == buyer.user_id))).one()
    models = (
        await connection.execute(SELECT_PURCHASED_MODELS.where(Purchase.company_id == buyer.company_id))
    ).all()
    purchase_count = sum(model.purchase_count for model in models)
    total_mileage_km = sum(model.total_mileage_km for model in models)
    return BuyerInterests(
        make_keys=[normalize_text(make) for make in makes],
        countries=countries,
        purchased_models=[(model.make_key, model.model_key) for model in models],
        average_mileage_km=Fraction(total_mileage_km, purchase_count) if models else None,
    )


def select_best_lots(terms: list[ScoreTerm]) -> Select[UUID, int]:
    score = build_score(terms).label("score")
    return (
        select(OpenLot.id, score)
        .where(OpenLot.lot_ends_at > func.now())
        .order_by(score.desc(), OpenLot.lot_ends_at, OpenLot.id)
        .limit(RECOMMENDATION_COUNT)
    )


def select_candidates(terms: list[ScoreTerm]) -> SelectBase:
    """Read the lots of the preferred makes by index, and scan the others only if one could still rank."""
    best_lots = select_best_lots(terms)
    if not terms or terms[0].reason != RecommendationReason.PREFERRED_MAKE:
        return best_lots
    make_term, *other_terms = terms
    preferred_lots = best_lots.where(make_term.condition).cte()
    max_other_score = sum(term.points for term in other_terms)
    unbeatable_count = select(func.count()).where(preferred_lots.c.score > max_other_score).scalar_subquery()
    return union_all(
        select(preferred_lots),
        select_best_lots(other_terms).where(~make_term.condition, unbeatable_count < RECOMMENDATION_COUNT),
    )


async def list_recommendations(context: AppContext, buyer: Buyer) -> list[Recommendation]:
    async with context.database.connect() as connection:
        terms = build_score_terms(await load_interests(connection, buyer))
        candidates = select_candidates(terms).subquery()
        result = await connection.execute(
            select_vehicle_cards(buyer)
            .join(candidates, candidates.c.id == Vehicle.id)
            .join(OpenLot, OpenLot.id == Vehicle.id)
            .add_columns(candidates.c.score, build_reason(terms).label("reason"))
            .order_by(candidates.c.score.desc(), Vehicle.lot_ends_at, Vehicle.id)
            .limit(RECOMMENDATION_COUNT)
        )
        rows = result.all()
    cards = build_vehicle_cards(context, buyer, rows)
    return [
        Recommendation(**vars(card), score=row.score, reason=row.reason)
        for card, row in zip(cards, rows, strict=True)
    ]
