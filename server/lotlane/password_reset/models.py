from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.accounts.models import User
from lotlane.core.database import Base


class PasswordReset(Base):
    __tablename__ = "password_resets"

    # SHA-256 of the token in the link.
    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    # The address that received the link. The link stops working when the user's address changes.
    email: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
