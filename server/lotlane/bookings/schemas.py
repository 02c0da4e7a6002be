from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from lotlane.bookings.rules import normalize_phone_number
from lotlane.core.schemas import OptionalText, Schema, ShortText
from lotlane.transport.schemas import QuoteResponse


class TransportOrderInput(Schema):
    quote_id: UUID
    street: ShortText
    town: ShortText
    contact_name: ShortText
    contact_phone: Annotated[ShortText, AfterValidator(normalize_phone_number)]
    instructions: OptionalText = ""


class TransportOrderResponse(Schema):
    id: UUID
    purchase_id: UUID
    street: str
    town: str
    contact_name: str
    contact_phone: str
    instructions: str
    booked_at: datetime
    quote: QuoteResponse


class TransportBooking(Schema):
    order: TransportOrderResponse | None
    is_editable: bool


class OperatorTransportOrder(TransportOrderResponse):
    company_id: UUID
    booked_by_user_id: UUID
    vehicle_id: UUID
    pickup_country: str
    pickup_postcode: str
