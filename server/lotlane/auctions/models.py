from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.core.database import Base


class VatRegime(StrEnum):
    MARGIN = "margin"
    VAT = "vat"


class AuctionStatus(StrEnum):
    UPCOMING = "upcoming"
    LIVE = "live"
    CLOSED = "closed"


class Fuel(StrEnum):
    PETROL = "petrol"
    DIESEL = "diesel"
    HYBRID = "hybrid"
    PLUGIN_HYBRID = "plugin_hybrid"
    ELECTRIC = "electric"
    LPG = "lpg"
    CNG = "cng"


class Gearbox(StrEnum):
    MANUAL = "manual"
    AUTOMATIC = "automatic"


class LotStatus(StrEnum):
    OPEN = "open"
    SOLD = "sold"
    UNSOLD = "unsold"
    WITHDRAWN = "withdrawn"


class Auction(Base):
    __tablename__ = "auctions"
    __table_args__ = (CheckConstraint("starts_at < ends_at", name="start_before_end"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    title: Mapped[str]
    country: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime] = mapped_column(index=True)
    increment_eur: Mapped[int]
    extension_sec: Mapped[int]
    vat_regime: Mapped[VatRegime]
    lot_count: Mapped[int] = mapped_column(server_default="0")
    published_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # A copy of the last lot's end, stored by a job once no lot is open. Any change by the operator clears it.
    closed_at: Mapped[datetime | None] = mapped_column(index=True)


class Vehicle(Base):
    """A vehicle and the state of its lot."""

    __tablename__ = "vehicles"
    __table_args__ = (
        CheckConstraint("(current_bid_eur IS NULL) = (leading_company_id IS NULL)", name="bid_has_leader"),
        Index("ix_vehicles_open_by_end", "lot_ends_at", "id", postgresql_where=text("status = 'open'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    auction_id: Mapped[UUID] = mapped_column(ForeignKey(Auction.id), index=True)
    lot_number: Mapped[int]
    make: Mapped[str]
    model: Mapped[str]
    # `make` and `model` after `normalize_text`.
    make_key: Mapped[str]
    model_key: Mapped[str]
    variant: Mapped[str]
    first_registration: Mapped[date]
    mileage_km: Mapped[int]
    mileage_guaranteed: Mapped[bool]
    fuel: Mapped[Fuel]
    gearbox: Mapped[Gearbox]
    body_type: Mapped[str]
    colour: Mapped[str]
    power_kw: Mapped[int]
    location_country: Mapped[str]
    location_postcode: Mapped[str]
    start_price_eur: Mapped[int]
    photo_urls: Mapped[list[str]]
    damage_report: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    maintenance_entries: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    published_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The end that the operator published. Late bids move `lot_ends_at` past it.
    scheduled_end_at: Mapped[datetime]

    lot_ends_at: Mapped[datetime]
    status: Mapped[LotStatus] = mapped_column(server_default=LotStatus.OPEN)
    version: Mapped[int] = mapped_column(server_default="1")
    current_bid_eur: Mapped[int | None]
    bid_count: Mapped[int] = mapped_column(server_default="0")
    leading_company_id: Mapped[UUID | None]
    # `HighestBid` by company id, so that this row alone gives every company's status.
    highest_bids: Mapped[dict[str, Any]] = mapped_column(JSONB, server_default="{}")
    # The leading company's `ProxyBid`. Any other company's is below the minimum bid, so it is not kept.
    proxy_bid: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Counts the changes of `proxy_bid` that make no bid, and so leave `version` as it is.
    proxy_version: Mapped[int] = mapped_column(server_default="0")
