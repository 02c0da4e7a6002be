from uuid import UUID

from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.core.context import Context
from lotlane.vehicles import comparable_sales, service
from lotlane.vehicles.comparable_sales import ComparableSales
from lotlane.vehicles.schemas import VehicleDetail

router = APIRouter(tags=["vehicles"])


@router.get("/vehicles/{vehicle_id}")
async def get_vehicle(context: Context, buyer: CurrentBuyer, vehicle_id: UUID) -> VehicleDetail:
    return await service.get_vehicle(context, buyer, vehicle_id)


@router.get("/vehicles/{vehicle_id}/comparable-sales")
async def get_comparable_sales(context: Context, _buyer: CurrentBuyer, vehicle_id: UUID) -> ComparableSales:
    return await comparable_sales.get_comparable_sales(context, vehicle_id)
