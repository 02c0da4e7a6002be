from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.accounts.models import Company, User
from lotlane.auctions.models import Vehicle
from lotlane.core.database import Base
from lotlane.core.errors import ErrorCode


class BidState(StrEnum):
    LEADING = "leading"
    OUTBID = "outbid"
    WON = "won"
    LOST = "lost"
    REJECTED = "rejected"


class Bid(Base):
    __tablename__ = "bids"
    __table_args__ = (
        # Deferrable, so that it is checked after the one statement that replaces the leading bid.
        ExcludeConstraint(
            ("vehicle_id", "="),
            name="ex_bids_one_leader_per_lot",
            using="btree",
            where=text("state IN ('leading', 'won')"),
            deferrable=True,
        ),
        CheckConstraint("(state = 'rejected') = (reject_reason IS NOT NULL)", name="rejection_has_reason"),
        Index(None, "vehicle_id", "amount_eur", unique=True, postgresql_where=text("state <> 'rejected'")),
        Index(None, "company_id", "user_id", postgresql_where=text("state <> 'rejected'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey(Vehicle.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    company_id: Mapped[UUID] = mapped_column(ForeignKey(Company.id))
    amount_eur: Mapped[int]
    placed_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    state: Mapped[BidState]
    reject_reason: Mapped[ErrorCode | None]
