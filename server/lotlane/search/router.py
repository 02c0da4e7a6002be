from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.core.context import Context
from lotlane.core.pagination import Page, Paging
from lotlane.search import service
from lotlane.search.schemas import VehicleSort
from lotlane.vehicles.cards import VehicleCard

router = APIRouter(tags=["search"])


@router.get("/vehicles")
async def list_vehicles(
    context: Context, buyer: CurrentBuyer, page: Paging, sort: VehicleSort = VehicleSort.ENDING_SOONEST
) -> Page[VehicleCard]:
    return await service.list_vehicles(context, buyer, sort, page)
