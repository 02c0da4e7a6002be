"""Narrow copies of the searchable columns. The triggers of migration 0002 are their only writers."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.auctions.models import Vehicle
from lotlane.core.database import Base

# The parts of `option_key`, as `index_lots` joins them.
OPTION_KEY_COLUMNS = ("fuel", "gearbox", "country", "vat_regime", "body_type")
OPTION_KEY_SEPARATOR = "\x1f"


class SearchableLot:
    """Fixed-width columns come first, because PostgreSQL reads a row from left to right."""

    id: Mapped[UUID] = mapped_column(ForeignKey(Vehicle.id, ondelete="CASCADE"), primary_key=True)
    auction_id: Mapped[UUID] = mapped_column(index=True)
    starts_at: Mapped[datetime]
    lot_ends_at: Mapped[datetime]
    published_at: Mapped[datetime]
    # The current bid, or the start price. It has no index, so that a bid is a heap-only update.
    price_eur: Mapped[int]
    mileage_km: Mapped[int]
    first_registration: Mapped[date]
    is_withdrawn: Mapped[bool]
    # Grouping by this one column is several times cheaper than grouping by the five that it joins.
    option_key: Mapped[str]
    make: Mapped[str]
    fuel: Mapped[str]
    gearbox: Mapped[str]
    body_type: Mapped[str]
    country: Mapped[str]
    vat_regime: Mapped[str]
    make_key: Mapped[str]
    model: Mapped[str]
    model_key: Mapped[str]
    search_vector: Mapped[str] = mapped_column(TSVECTOR)


class OpenLot(SearchableLot, Base):
    __tablename__ = "open_lots"
    __table_args__ = (
        Index(None, "lot_ends_at", "id"),
        Index(None, "mileage_km", "id"),
        Index(None, "make_key", "model_key"),
        Index(None, "search_vector", postgresql_using="gin"),
    )


class ClosedLot(SearchableLot, Base):
    """Sold, unsold and withdrawn lots, kept apart so that the default search never reads them."""

    __tablename__ = "closed_lots"
    __table_args__ = (Index(None, "lot_ends_at", "id"), Index(None, "make_key", "model_key"))


class UnmatchedLot(Base):
    """A queue of the published lots that have not been compared with the saved searches yet."""

    __tablename__ = "unmatched_lots"

    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey(Vehicle.id, ondelete="CASCADE"), primary_key=True)
    # The id of the publishing transaction, which the lots of one batch share.
    publication_id: Mapped[int] = mapped_column(BigInteger)
