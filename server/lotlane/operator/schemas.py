from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from lotlane.accounts.models import CompanyStatus
from lotlane.accounts.schemas import EmailAddress, NewPassword
from lotlane.auctions.condition import DamageItem, MaintenanceEntry, MileageKm, PhotoUrl
from lotlane.auctions.models import Fuel, Gearbox, LotStatus, VatRegime
from lotlane.core.schemas import CountryCode, OptionalText, Schema, ShortText, Timestamp

MAX_BATCH_SIZE = 1000
Keyword = Annotated[ShortText, StringConstraints(to_lower=True)]


class CompanyInput(Schema):
    name: ShortText
    vat_number: ShortText
    country: CountryCode
    status: CompanyStatus


class StoredCompany(CompanyInput):
    id: UUID


class UserFields(Schema):
    company_id: UUID
    email: EmailAddress
    name: ShortText
    is_admin: bool


class UserInput(UserFields):
    password: NewPassword | None = Field(default=None, repr=False)


class StoredUser(UserFields):
    id: UUID


class AuctionInput(Schema):
    title: ShortText
    country: CountryCode
    starts_at: Timestamp
    ends_at: Timestamp
    increment_eur: int = Field(ge=1, le=1_000_000)
    vat_regime: VatRegime
    extension_sec: int = Field(default=120, ge=0, le=3600)

    @model_validator(mode="after")
    def validate_period(self) -> Self:
        if self.ends_at <= self.starts_at:
            raise ValueError(f"endsAt={self.ends_at} is not after startsAt={self.starts_at}")
        return self


class StoredAuction(AuctionInput):
    id: UUID
    lot_count: int


class VehicleDescription(Schema):
    """What a dealer bids on. It cannot change once the lot has a bid."""

    make: ShortText
    model: ShortText
    variant: OptionalText
    first_registration: date = Field(ge=date(1900, 1, 1), lt=date(2200, 1, 1))
    mileage_km: MileageKm
    mileage_guaranteed: bool
    fuel: Fuel
    gearbox: Gearbox
    body_type: Keyword
    colour: Keyword
    power_kw: int = Field(ge=0, le=5000)
    location_country: CountryCode
    location_postcode: ShortText
    start_price_eur: int = Field(ge=1, le=10_000_000)
    photo_urls: list[PhotoUrl] = Field(max_length=100)
    damage_report: list[DamageItem] | None = Field(default=None, max_length=100)
    maintenance_entries: list[MaintenanceEntry] = Field(default=[], max_length=200)


class VehicleInput(VehicleDescription):
    id: UUID
    lot_number: int | None = Field(default=None, ge=1, le=1_000_000)
    lot_ends_at: Timestamp | None = None


class StoredVehicle(Schema):
    id: UUID
    lot_number: int
    lot_ends_at: datetime
    status: LotStatus
    version: int


class StoredVehicles(Schema):
    items: list[StoredVehicle]
