from uuid import UUID

from lotlane.core.context import Context
from lotlane.operator import withdrawal
from lotlane.operator.authentication import create_operator_router
from lotlane.operator.schemas import StoredVehicle

router = create_operator_router()


@router.post("/vehicles/{vehicle_id}/withdrawal")
async def withdraw_lot(context: Context, vehicle_id: UUID) -> StoredVehicle:
    """Withdraw a lot and turn its bids to lost. Repeating the call changes nothing."""
    return await withdrawal.withdraw_lot(context, vehicle_id)
