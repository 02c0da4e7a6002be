"""National tariffs and tariffs between the larger markets. Portugal is served only from Spain."""

from datetime import UTC, datetime
from decimal import Decimal
from itertools import product

from dev.seed.accounts import build_seed_id
from lotlane.core.context import AppContext
from lotlane.transport.schemas import TariffInput
from lotlane.transport.tariffs import upsert_tariff

CORE_COUNTRIES = ["AT", "BE", "DE", "FR", "LU", "NL"]
OUTER_COUNTRIES = ["CZ", "DK", "ES", "IT", "PL"]
ROUTES = [*product(CORE_COUNTRIES + OUTER_COUNTRIES, repeat=2), ("ES", "PT"), ("PT", "PT"), ("DE", "SE")]


def get_route_rates(from_country: str, to_country: str) -> tuple[int, str, int]:
    """Return the base price, the price per km and the lead days."""
    if from_country == to_country:
        return 120, "0.52", 3
    if from_country in CORE_COUNTRIES and to_country in CORE_COUNTRIES:
        return 150, "0.58", 6
    if from_country in CORE_COUNTRIES or to_country in CORE_COUNTRIES:
        return 210, "0.55", 8
    return 250, "0.54", 11


async def seed_tariffs(context: AppContext) -> None:
    year = datetime.now(UTC).year
    for from_country, to_country in ROUTES:
        base_eur, per_km_eur, lead_days = get_route_rates(from_country, to_country)
        tariff = TariffInput(
            version=f"{year}.1",
            from_country=from_country,
            to_country=to_country,
            base_eur=base_eur,
            per_km_eur=Decimal(per_km_eur),
            express_factor=Decimal("1.4"),
            lead_days=lead_days,
            valid_from=datetime(year, 1, 1, tzinfo=UTC),
        )
        await upsert_tariff(context, build_seed_id(f"tariff:{from_country}:{to_country}"), tariff)
