from datetime import date
from enum import StrEnum
from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import BeforeValidator, ConfigDict, Field, ValidationInfo, field_validator
from pydantic.alias_generators import to_camel

from lotlane.auctions.models import AuctionStatus, Fuel, Gearbox, VatRegime
from lotlane.core.pagination import DEFAULT_PAGE_SIZE, MAX_CURSOR_LENGTH, MAX_PAGE_SIZE
from lotlane.core.schemas import MAX_DATABASE_INTEGER, CountryCode, OptionalText, Schema, ShortText

MAX_OPTION_COUNT = 100
MINIMUM_FIELD_BY_MAXIMUM = {
    "mileage_max": "mileage_min",
    "registered_to": "registered_from",
    "price_max": "price_min",
}


def wrap_in_list(value: Any) -> Any:
    if value is None:
        return []
    return [value] if isinstance(value, str) else value


OptionT = TypeVar("OptionT")
Options = Annotated[list[OptionT], Field(max_length=MAX_OPTION_COUNT), BeforeValidator(wrap_in_list)]
Bound = Annotated[int, Field(ge=0, le=MAX_DATABASE_INTEGER)]


class VehicleSort(StrEnum):
    ENDING_SOONEST = "ending_soonest"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"
    MILEAGE_ASC = "mileage_asc"
    MILEAGE_DESC = "mileage_desc"


class SearchCriteria(Schema):
    """A lot matches all criteria, and any value of a list. Ranges are inclusive."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    query: OptionalText | None = None
    make: Options[ShortText] = Field(default_factory=list)
    model: Options[ShortText] = Field(default_factory=list)
    fuel: Options[Fuel] = Field(default_factory=list)
    gearbox: Options[Gearbox] = Field(default_factory=list)
    body_type: Options[ShortText] = Field(default_factory=list)
    country: Options[CountryCode] = Field(default_factory=list)
    vat_regime: Options[VatRegime] = Field(default_factory=list)
    auction_status: Options[AuctionStatus] = Field(default_factory=list)
    auction_id: UUID | None = None
    mileage_min: Bound | None = None
    mileage_max: Bound | None = None
    registered_from: date | None = None
    registered_to: date | None = None
    price_min: Bound | None = None
    price_max: Bound | None = None

    @field_validator(*MINIMUM_FIELD_BY_MAXIMUM)
    @classmethod
    def validate_range(cls, maximum: Any, info: ValidationInfo) -> Any:
        maximum_field = str(info.field_name)
        minimum_field = MINIMUM_FIELD_BY_MAXIMUM[maximum_field]
        minimum = info.data.get(minimum_field)
        if minimum is not None and maximum is not None and minimum > maximum:
            raise ValueError(
                f"{to_camel(minimum_field)}={minimum} is above {to_camel(maximum_field)}={maximum}"
            )
        return maximum


class VehicleListQuery(SearchCriteria):
    """FastAPI documents a query model only if it holds all query parameters, so it includes the paging."""

    sort: VehicleSort = VehicleSort.ENDING_SOONEST
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class FacetOption(Schema):
    value: str
    count: int


class Facets(Schema):
    """The options with a match, by descending count. A facet applies every filter except its own."""

    make: list[FacetOption]
    model: list[FacetOption] = Field(description="Empty unless `make` or `model` is set")
    fuel: list[FacetOption]
    gearbox: list[FacetOption]
    body_type: list[FacetOption]
    country: list[FacetOption]
    vat_regime: list[FacetOption]
    auction_status: list[FacetOption] = Field(description="Counts `closed` only if it is selected")


class PriceBucket(Schema):
    from_eur: int
    to_eur: int | None = Field(description="Exclusive; null in the last bucket")
    count: int


class SearchSummary(Schema):
    total_count: int
    ending_soon_count: int = Field(description="Matching open lots that end within 24 hours")
    median_price_eur: int | None
    median_mileage_km: int | None
    facets: Facets
    price_histogram: list[PriceBucket] = Field(description="Applies every filter except the price")


class Suggestion(Schema):
    make: str
    model: str | None
    count: int


class Suggestions(Schema):
    items: list[Suggestion]
