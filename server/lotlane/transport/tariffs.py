"""Stores tariffs, and selects the one that applies to a vehicle."""

from typing import Any
from uuid import UUID

from sqlalchemy import Numeric, Select, cast, func, select
from sqlalchemy.dialects.postgresql import array, insert

from lotlane.auctions.models import Vehicle
from lotlane.core.context import AppContext
from lotlane.transport.models import TransportTariff
from lotlane.transport.rules import Rates
from lotlane.transport.schemas import StoredTariff, TariffInput

# The fields of `Rates` as one value, which a scalar subquery can return.
RATES = array([cast(getattr(TransportTariff, name), Numeric) for name in Rates._fields]).label("rates")


def select_current_tariff(to_country: str) -> Select[*tuple[Any, ...]]:
    """Select the `rates` from the country of the enclosing statement's `Vehicle` to `to_country`."""
    return (
        select(RATES)
        .where(
            TransportTariff.to_country == to_country,
            TransportTariff.from_country == Vehicle.location_country,
            TransportTariff.valid_from <= func.now(),
        )
        .order_by(TransportTariff.valid_from.desc(), TransportTariff.created_at.desc())
        .limit(1)
        .correlate(Vehicle)
    )


async def upsert_tariff(context: AppContext, tariff_id: UUID, tariff: TariffInput) -> StoredTariff:
    """Without `valid_from`, a new tariff starts now and a stored one keeps its start."""
    values = tariff.model_dump(exclude_none=True)
    statement = (
        insert(TransportTariff)
        .values(id=tariff_id, **values)
        .on_conflict_do_update(index_elements=[TransportTariff.id], set_=values)
        .returning(TransportTariff)
    )
    async with context.database.connect() as connection:
        return StoredTariff.model_validate((await connection.execute(statement)).one())
