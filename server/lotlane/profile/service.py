from sqlalchemy import update

from lotlane.accounts.authentication import Buyer
from lotlane.accounts.models import User
from lotlane.accounts.schemas import UserResponse
from lotlane.accounts.service import load_user
from lotlane.core.context import AppContext
from lotlane.profile.schemas import ProfileUpdate


async def get_profile(context: AppContext, buyer: Buyer) -> UserResponse:
    async with context.database.connect() as connection:
        return await load_user(connection, buyer.user_id)


async def update_profile(context: AppContext, buyer: Buyer, changes: ProfileUpdate) -> UserResponse:
    values = changes.model_dump(exclude_unset=True)
    async with context.database.connect() as connection:
        if values:
            await connection.execute(update(User).where(User.id == buyer.user_id).values(values))
        return await load_user(connection, buyer.user_id)
