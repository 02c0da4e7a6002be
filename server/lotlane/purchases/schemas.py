from datetime import datetime
from uuid import UUID

from lotlane.core.schemas import Schema
from lotlane.purchases.models import PurchaseStatus
from lotlane.vehicles.cards import VehicleCard


class PurchaseResponse(Schema):
    id: UUID
    vehicle_id: UUID
    price_eur: int
    status: PurchaseStatus
    won_at: datetime
    vehicle: VehicleCard
