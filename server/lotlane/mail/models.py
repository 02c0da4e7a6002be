from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.core.database import Base


class OutgoingMail(Base):
    """Inserted in the transaction of its cause. A job deletes the row once the mail is sent."""

    __tablename__ = "outgoing_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    recipient: Mapped[str]
    reply_to: Mapped[str | None]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str | None]
    failure_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
    # Null for a mail that is retried until it is sent.
    expires_at: Mapped[datetime | None]
