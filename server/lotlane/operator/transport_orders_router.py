from lotlane.bookings import service
from lotlane.bookings.schemas import OperatorTransportOrder
from lotlane.core.context import Context
from lotlane.core.pagination import Page, Paging
from lotlane.operator.authentication import create_operator_router

router = create_operator_router()


@router.get("/transport-orders")
async def list_transport_orders(context: Context, page: Paging) -> Page[OperatorTransportOrder]:
    """The most recently booked or changed order comes first."""
    return await service.list_orders(context, page)
