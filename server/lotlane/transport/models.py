from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.accounts.models import User
from lotlane.auctions.models import Vehicle
from lotlane.core.database import Base
from lotlane.transport.rules import TransportService


class TransportTariff(Base):
    __tablename__ = "transport_tariffs"
    __table_args__ = (
        Index("ix_transport_tariffs_by_route", "to_country", "from_country", "valid_from", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[str]
    from_country: Mapped[str]
    to_country: Mapped[str]
    base_eur: Mapped[int]
    per_km_eur: Mapped[Decimal]
    express_factor: Mapped[Decimal]
    lead_days: Mapped[int]
    valid_from: Mapped[datetime] = mapped_column(server_default=func.now())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class TransportQuote(Base):
    """Immutable: it copies what it needs from the tariff, which the operator can overwrite."""

    __tablename__ = "transport_quotes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey(Vehicle.id), index=True)
    dest_country: Mapped[str]
    dest_postcode: Mapped[str]
    dest_town: Mapped[str | None]
    distance_km: Mapped[int]
    has_ferry: Mapped[bool]
    service: Mapped[TransportService]
    price_eur: Mapped[int]
    lead_days: Mapped[int]
    tariff_version: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime]
