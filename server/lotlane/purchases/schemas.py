from datetime import datetime
from uuid import UUID

from lotlane.auctions.models import VatRegime
from lotlane.core.schemas import Schema, Timestamp
from lotlane.purchases.models import PurchaseStatus
from lotlane.purchases.rules import ClaimRestriction
from lotlane.vehicles.cards import VehicleCard


class PurchaseFields(Schema):
    id: UUID
    vehicle_id: UUID
    company_id: UUID
    price_eur: int
    status: PurchaseStatus
    transport_order_id: UUID | None
    won_at: datetime
    paid_at: datetime | None
    in_transport_at: datetime | None
    delivered_at: datetime | None


class PurchaseResponse(PurchaseFields):
    claim_deadline: datetime | None
    # Null while a claim can be opened.
    claim_restriction: ClaimRestriction | None
    vehicle: VehicleCard


class PurchaseSummary(Schema):
    purchase_count: int
    awaiting_payment_count: int
    awaiting_payment_eur: int


class OperatorPurchase(PurchaseFields):
    vat_regime: VatRegime


class PurchaseUpdate(Schema):
    status: PurchaseStatus
    occurred_at: Timestamp | None = None
