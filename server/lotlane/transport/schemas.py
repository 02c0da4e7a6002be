from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer

from lotlane.core.schemas import CountryCode, OptionalText, Schema, ShortText, Timestamp
from lotlane.transport.rules import TransportService

# Exact in calculations, and a number instead of Pydantic's string in JSON.
JsonDecimal = Annotated[Decimal, PlainSerializer(float, return_type=float, when_used="json")]


class UnavailableReason(StrEnum):
    NO_TARIFF = "no_tariff"
    NO_ROUTE = "no_route"
    UNKNOWN_PICKUP = "unknown_pickup"


class PricedTransport(Schema):
    """`price_eur` and `lead_days` are those of the standard service."""

    price_eur: int
    lead_days: int
    express_price_eur: int
    express_lead_days: int
    distance_km: int
    has_ferry: bool


class UnavailableTransport(Schema):
    price_eur: None = None
    reason: UnavailableReason


TransportEstimate = PricedTransport | UnavailableTransport


class DestinationInput(Schema):
    dest_country: CountryCode
    dest_postcode: OptionalText


class Destination(Schema):
    country: str
    postcode: str
    town: str | None = Field(description="Null when the postcode is matched approximately")


class CalculationInput(DestinationInput):
    vehicle_id: UUID


class ServicePrice(Schema):
    service: TransportService
    price_eur: int
    lead_days: int
    base_eur: JsonDecimal
    distance_eur: JsonDecimal
    surcharge_eur: JsonDecimal
    rounding_eur: JsonDecimal


class TransportOffer(Schema):
    distance_km: int
    has_ferry: bool
    tariff_version: str
    per_km_eur: JsonDecimal
    express_factor: JsonDecimal
    standard: ServicePrice
    express: ServicePrice


class TransportCalculation(Schema):
    """Has either `offer` or `unavailable_reason`."""

    destination: Destination
    offer: TransportOffer | None = None
    unavailable_reason: UnavailableReason | None = None


class QuoteInput(CalculationInput):
    service: TransportService


class QuoteResponse(Schema):
    id: UUID
    user_id: UUID
    vehicle_id: UUID
    dest_country: str
    dest_postcode: str
    dest_town: str | None
    distance_km: int
    has_ferry: bool
    service: TransportService
    price_eur: int
    lead_days: int
    tariff_version: str
    created_at: datetime
    expires_at: datetime


class TariffFields(Schema):
    version: ShortText
    from_country: CountryCode
    to_country: CountryCode
    base_eur: int = Field(ge=0, le=100_000)
    per_km_eur: JsonDecimal = Field(ge=0, le=100, decimal_places=4)
    express_factor: JsonDecimal = Field(ge=1, le=10, decimal_places=4)
    lead_days: int = Field(ge=1, le=365)


class TariffInput(TariffFields):
    valid_from: Timestamp | None = None


class StoredTariff(TariffFields):
    id: UUID
    valid_from: datetime
