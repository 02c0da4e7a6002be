from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.accounts.models import User
from lotlane.core.database import Base
from lotlane.purchases.models import Purchase


class ClaimCategory(StrEnum):
    DAMAGE = "damage"
    MILEAGE = "mileage"
    MISSING_ITEM = "missing_item"
    DOCUMENTS = "documents"
    OTHER = "other"


class ClaimStatus(StrEnum):
    SUBMITTED = "submitted"
    IN_REVIEW = "in_review"
    RESOLVED = "resolved"
    REJECTED = "rejected"


class Claim(Base):
    __tablename__ = "claims"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(
            "uq_claims_open_by_purchase",
            "purchase_id",
            unique=True,
            postgresql_where=text("status IN ('submitted', 'in_review')"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    purchase_id: Mapped[UUID] = mapped_column(ForeignKey(Purchase.id), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    category: Mapped[ClaimCategory]
    description: Mapped[str]
    # Names the directory of the photos. Each attempt has its own, so concurrent retries share no file.
    upload_id: Mapped[UUID]
    photo_count: Mapped[int]
    status: Mapped[ClaimStatus] = mapped_column(server_default=ClaimStatus.SUBMITTED)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    decided_at: Mapped[datetime | None]
