from dev.seed.accounts import SeedUsers
from lotlane.core.context import AppContext


async def seed_saved_searches(context: AppContext, users: SeedUsers) -> None:
    pass
