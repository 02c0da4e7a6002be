from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.accounts.models import User
from lotlane.auctions.models import Vehicle
from lotlane.core.database import Base


class Favourite(Base):
    __tablename__ = "favourites"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey(Vehicle.id), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


Index(
    "ix_vehicles_comparable_sales",
    Vehicle.make_key,
    Vehicle.model_key,
    Vehicle.fuel,
    Vehicle.lot_ends_at,
    Vehicle.first_registration,
    Vehicle.mileage_km,
    postgresql_where=text("status = 'sold'"),
)
