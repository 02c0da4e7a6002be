from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.accounts.models import User
from lotlane.core.database import Base
from lotlane.purchases.models import Purchase
from lotlane.transport.models import TransportQuote


class TransportOrder(Base):
    """A change overwrites the row and keeps its id."""

    __tablename__ = "transport_orders"
    __table_args__ = (Index(None, "booked_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    purchase_id: Mapped[UUID] = mapped_column(ForeignKey(Purchase.id), unique=True)
    quote_id: Mapped[UUID] = mapped_column(ForeignKey(TransportQuote.id), index=True)
    booked_by_user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    street: Mapped[str]
    town: Mapped[str]
    contact_name: Mapped[str]
    contact_phone: Mapped[str]
    instructions: Mapped[str]
    booked_at: Mapped[datetime]
