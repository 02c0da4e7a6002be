from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.accounts.schemas import UserResponse
from lotlane.core.context import Context
from lotlane.profile import service
from lotlane.profile.schemas import ProfileUpdate

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(context: Context, buyer: CurrentBuyer) -> UserResponse:
    return await service.get_profile(context, buyer)


@router.patch("/me")
async def update_profile(context: Context, buyer: CurrentBuyer, body: ProfileUpdate) -> UserResponse:
    return await service.update_profile(context, buyer, body)
