"""What similar vehicles sold for."""

from collections import Counter
from collections.abc import Sequence
from datetime import timedelta
from math import ceil
from statistics import median
from uuid import UUID

from sqlalchemy import Integer, func, literal, select, text, type_coerce

from lotlane.auctions.models import Auction, LotStatus, Vehicle
from lotlane.core.context import AppContext
from lotlane.core.errors import NotFoundError
from lotlane.core.schemas import Schema

MIN_SALE_COUNT = 5
SALE_PERIOD = timedelta(days=180)
REGISTRATION_TOLERANCE = text("interval '1 year'")
MILEAGE_TOLERANCE_PERCENT = 25
BUCKET_COUNT = 8


class SaleStatistics(Schema):
    sale_count: int
    median_eur: int
    min_eur: int
    max_eur: int
    # Sales per price bucket. The buckets divide the range from `min_eur` to `max_eur` evenly.
    bucket_counts: list[int]


class ComparableSales(Schema):
    period_days: int
    # Null below `MIN_SALE_COUNT` sales.
    statistics: SaleStatistics | None


def calculate_sale_statistics(prices_eur: Sequence[int]) -> SaleStatistics | None:
    if len(prices_eur) < MIN_SALE_COUNT:
        return None
    min_eur, max_eur = min(prices_eur), max(prices_eur)
    counts = Counter((price - min_eur) * BUCKET_COUNT // (max_eur - min_eur + 1) for price in prices_eur)
    return SaleStatistics(
        sale_count=len(prices_eur),
        median_eur=ceil(median(prices_eur)),
        min_eur=min_eur,
        max_eur=max_eur,
        bucket_counts=[counts[index] for index in range(BUCKET_COUNT)],
    )


async def get_comparable_sales(context: AppContext, vehicle_id: UUID) -> ComparableSales:
    select_subject = select(
        Vehicle.make_key,
        Vehicle.model_key,
        Vehicle.fuel,
        Vehicle.first_registration,
        Vehicle.mileage_km,
        Auction.vat_regime,
    ).join_from(Vehicle, Auction)
    async with context.database.connect() as connection:
        subject = (await connection.execute(select_subject.where(Vehicle.id == vehicle_id))).first()
        if subject is None:
            raise NotFoundError("Vehicle", vehicle_id)
        registration = literal(subject.first_registration)
        tolerance_km = subject.mileage_km * MILEAGE_TOLERANCE_PERCENT // 100
        prices_eur = await connection.scalar(
            select(func.array_agg(type_coerce(Vehicle.current_bid_eur, Integer)))
            .join_from(Vehicle, Auction)
            .where(
                Vehicle.status == literal(LotStatus.SOLD.value, literal_execute=True),
                Vehicle.lot_ends_at >= func.now() - SALE_PERIOD,
                Vehicle.id != vehicle_id,
                Vehicle.make_key == subject.make_key,
                Vehicle.model_key == subject.model_key,
                Vehicle.fuel == subject.fuel,
                Auction.vat_regime == subject.vat_regime,
                Vehicle.first_registration.between(
                    registration - REGISTRATION_TOLERANCE, registration + REGISTRATION_TOLERANCE
                ),
                Vehicle.mileage_km.between(
                    subject.mileage_km - tolerance_km, subject.mileage_km + tolerance_km
                ),
            )
        )
    return ComparableSales(
        period_days=SALE_PERIOD.days, statistics=calculate_sale_statistics(prices_eur or [])
    )
