from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.accounts.models import User
from lotlane.core.database import Base


class AlertType(StrEnum):
    NEW_AUCTION = "new_auction"
    SAVED_SEARCH = "saved_search"
    OUTBID = "outbid"
    CLOSING_SOON = "closing_soon"
    WON = "won"
    LOT_WITHDRAWN = "lot_withdrawn"
    PURCHASE_UPDATED = "purchase_updated"


class Alert(Base):
    """Inserted in the transaction of its cause. A job pushes the rows without `pushed_at`."""

    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_alerts_not_pushed", "created_at", postgresql_where=text("pushed_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    type: Mapped[AlertType]
    target_id: Mapped[UUID]
    # The name of the target: a vehicle's make and model, an auction's title or a search's name.
    title: Mapped[str]
    # Values for the app's translated text, with camelCase keys.
    parameters: Mapped[dict[str, Any]] = mapped_column(JSONB, server_default="{}")
    read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    pushed_at: Mapped[datetime | None]
