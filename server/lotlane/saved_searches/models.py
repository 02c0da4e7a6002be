from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.accounts.models import User
from lotlane.core.database import Base


class SavedSearch(Base):
    __tablename__ = "saved_searches"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    name: Mapped[str]
    # A `SearchCriteria`.
    criteria: Mapped[dict[str, Any]] = mapped_column(JSONB)
    alert_enabled: Mapped[bool]
    # The publications that were committed but still queued when the alert was enabled: their lots are not
    # new. A timestamp would also exclude a publication that had begun but was not yet visible.
    known_publication_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger), server_default="{}")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_run_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_notified_at: Mapped[datetime | None]


class PendingMatch(Base):
    """New lots that match a saved search and wait for its next alert."""

    __tablename__ = "pending_matches"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    saved_search_id: Mapped[UUID] = mapped_column(ForeignKey(SavedSearch.id, ondelete="CASCADE"), index=True)
    vehicle_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
