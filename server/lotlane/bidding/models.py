from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, false, literal, text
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


OPEN_STATES = (BidState.LEADING, BidState.OUTBID)
ENDED_STATES = (BidState.WON, BidState.LOST)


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
        Index(
            None,
            "company_id",
            "state",
            postgresql_include=["user_id", "vehicle_id"],
            postgresql_where=text("state <> 'rejected'"),
        ),
        Index(
            "ix_bids_ended_by_company",
            "company_id",
            text("COALESCE(lot_ended_at, placed_at)"),
            "vehicle_id",
            postgresql_where=text("state IN ('won', 'lost')"),
        ),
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
    # Made by the server for a proxy bid.
    is_automatic: Mapped[bool] = mapped_column(server_default=false())
    # Copied from the lot when it closes, so that an index orders a company's past lots. Null if withdrawn.
    lot_ended_at: Mapped[datetime | None]


def has_state(bid: type[Bid], states: Sequence[BidState]) -> ColumnElement[bool]:
    """Writes `states` into the SQL text, so that a prepared statement can use a partial index."""
    return bid.state.in_([literal(state.value, literal_execute=True) for state in states])
