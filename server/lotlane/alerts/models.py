from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.accounts.models import User, UserSession
from lotlane.auctions.models import Auction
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
        Index("ix_alerts_inbox", "user_id", text("(NOT read)"), "created_at", "id"),
        Index(
            "ix_alerts_not_pushed",
            text("(type = 'new_auction')"),
            "created_at",
            postgresql_where=text("pushed_at IS NULL"),
        ),
        Index(
            "ix_alerts_one_closing_soon",
            "target_id",
            "user_id",
            unique=True,
            postgresql_where=text("type = 'closing_soon'"),
        ),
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


class AuctionAnnouncement(Base):
    """Marks an auction whose `new_auction` alerts are stored."""

    __tablename__ = "auction_announcements"

    auction_id: Mapped[UUID] = mapped_column(ForeignKey(Auction.id), primary_key=True)


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class DeviceToken(Base):
    """The push address of one session. Revoking the session deletes it."""

    __tablename__ = "device_tokens"

    session_id: Mapped[UUID] = mapped_column(ForeignKey(UserSession.id, ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    token: Mapped[str] = mapped_column(index=True)
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
