"""The tariff formula."""

from datetime import timedelta
from decimal import ROUND_DOWN, Decimal
from enum import StrEnum
from math import ceil
from typing import NamedTuple

QUOTE_VALIDITY = timedelta(hours=24)
CENT = Decimal("0.01")


class TransportService(StrEnum):
    STANDARD = "standard"
    EXPRESS = "express"


class Rates(NamedTuple):
    base_eur: Decimal
    per_km_eur: Decimal
    express_factor: Decimal
    lead_days: Decimal


class PriceBreakdown(NamedTuple):
    """Amounts in whole cents that add up to the price."""

    base_eur: Decimal
    distance_eur: Decimal
    surcharge_eur: Decimal
    rounding_eur: Decimal


def calculate_exact_price(rates: Rates, distance_km: int, service: TransportService) -> Decimal:
    price_eur = max(rates.base_eur, rates.base_eur + rates.per_km_eur * distance_km)
    return price_eur * rates.express_factor if service == TransportService.EXPRESS else price_eur


def calculate_transport_price(rates: Rates, distance_km: int, service: TransportService) -> int:
    return ceil(calculate_exact_price(rates, distance_km, service))


def calculate_lead_days(rates: Rates, service: TransportService) -> int:
    return ceil(rates.lead_days / 2 if service == TransportService.EXPRESS else rates.lead_days)


def calculate_price_breakdown(rates: Rates, distance_km: int, service: TransportService) -> PriceBreakdown:
    standard_eur = calculate_exact_price(rates, distance_km, TransportService.STANDARD).quantize(
        CENT, ROUND_DOWN
    )
    subtotal_eur = calculate_exact_price(rates, distance_km, service).quantize(CENT, ROUND_DOWN)
    return PriceBreakdown(
        base_eur=rates.base_eur,
        distance_eur=standard_eur - rates.base_eur,
        surcharge_eur=subtotal_eur - standard_eur,
        rounding_eur=calculate_transport_price(rates, distance_km, service) - subtotal_eur,
    )
