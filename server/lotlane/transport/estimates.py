"""Transport estimates for vehicle cards. They need no query of their own and store nothing."""

from collections.abc import Sequence
from decimal import Decimal
from functools import cache
from typing import Any

from sqlalchemy import Label

from lotlane.core.errors import ApiError, ErrorCode
from lotlane.transport.geography import Geography
from lotlane.transport.postcodes import Location
from lotlane.transport.rules import Rates, TransportService, calculate_lead_days, calculate_transport_price
from lotlane.transport.schemas import (
    PricedTransport,
    TransportEstimate,
    UnavailableReason,
    UnavailableTransport,
)
from lotlane.transport.tariffs import select_current_tariff


@cache
def build_rates_column(to_country: str) -> Label[Any]:
    """Return the column that `estimate_transport` takes as `rate_values`, for a select from `Vehicle`."""
    return select_current_tariff(to_country).label("transport_rates")


def find_location(geography: Geography, country: str, postcode: str) -> Location | UnavailableReason:
    """Resolve a stored postcode, whose errors must not fail the request."""
    try:
        return geography.resolve_postcode(country, postcode)
    except ApiError as error:
        is_unserved = error.body.code == ErrorCode.TRANSPORT_NOT_AVAILABLE
        return UnavailableReason.NO_ROUTE if is_unserved else UnavailableReason.UNKNOWN_PICKUP


def estimate_transport(
    geography: Geography,
    pickup: Location | UnavailableReason,
    destination: Location | UnavailableReason,
    rate_values: Sequence[Decimal] | None,
) -> TransportEstimate:
    if isinstance(pickup, UnavailableReason):
        return UnavailableTransport(reason=pickup)
    # A saved delivery address stops resolving when `POSTCODE_DATA_PATH` changes.
    if isinstance(destination, UnavailableReason):
        return UnavailableTransport(reason=UnavailableReason.NO_ROUTE)
    if rate_values is None:
        return UnavailableTransport(reason=UnavailableReason.NO_TARIFF)

    rates = Rates(*rate_values)
    distance_km, has_ferry = geography.estimate_route(pickup.position, destination.position)
    return PricedTransport(
        price_eur=calculate_transport_price(rates, distance_km, TransportService.STANDARD),
        lead_days=calculate_lead_days(rates, TransportService.STANDARD),
        express_price_eur=calculate_transport_price(rates, distance_km, TransportService.EXPRESS),
        express_lead_days=calculate_lead_days(rates, TransportService.EXPRESS),
        distance_km=distance_km,
        has_ferry=has_ferry,
    )
