from uuid import UUID

from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.core.context import Context
from lotlane.core.pagination import Paging
from lotlane.favourites import service
from lotlane.favourites.schemas import FavouritePage

router = APIRouter(tags=["favourites"])


@router.get("/favourites")
async def list_favourites(context: Context, buyer: CurrentBuyer, page: Paging) -> FavouritePage:
    """Open lots come first, ending soonest. The other lots follow, most recent end first."""
    return await service.list_favourites(context, buyer, page)


@router.put("/favourites/{vehicle_id}", status_code=204)
async def add_favourite(context: Context, buyer: CurrentBuyer, vehicle_id: UUID) -> None:
    await service.add_favourite(context, buyer, vehicle_id)


@router.delete("/favourites/{vehicle_id}", status_code=204)
async def remove_favourite(context: Context, buyer: CurrentBuyer, vehicle_id: UUID) -> None:
    await service.remove_favourite(context, buyer, vehicle_id)
