from uuid import UUID

from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.bookings import service
from lotlane.bookings.schemas import TransportBooking, TransportOrderInput, TransportOrderResponse
from lotlane.core.context import Context

router = APIRouter(tags=["bookings"])


@router.get("/purchases/{purchase_id}/transport-order")
async def get_transport_booking(context: Context, buyer: CurrentBuyer, purchase_id: UUID) -> TransportBooking:
    return await service.get_booking(context, buyer, purchase_id)


@router.put("/purchases/{purchase_id}/transport-order")
async def book_transport(
    context: Context, buyer: CurrentBuyer, purchase_id: UUID, body: TransportOrderInput
) -> TransportOrderResponse:
    return await service.book_transport(context, buyer, purchase_id, body)
