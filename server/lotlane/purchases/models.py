from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.accounts.models import Company
from lotlane.auctions.models import Vehicle
from lotlane.core.database import Base


class PurchaseStatus(StrEnum):
    AWAITING_PAYMENT = "awaiting_payment"
    PAID = "paid"
    IN_TRANSPORT = "in_transport"
    DELIVERED = "delivered"
    CLAIM_OPEN = "claim_open"


class Purchase(Base):
    __tablename__ = "purchases"
    __table_args__ = (
        Index(None, "company_id", "won_at", "id"),
        Index(None, "status", "won_at", "id"),
        Index(None, "won_at", "id"),
    )

    # Equal to `vehicle_id`, so a won lot links to its purchase without a lookup.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey(Vehicle.id), unique=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey(Company.id))
    price_eur: Mapped[int]
    status: Mapped[PurchaseStatus] = mapped_column(server_default=PurchaseStatus.AWAITING_PAYMENT)
    transport_order_id: Mapped[UUID | None]
    won_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    in_transport_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
