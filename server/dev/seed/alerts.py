from dev.seed.accounts import SeedUsers
from lotlane.core.context import AppContext


async def seed_alerts(context: AppContext, users: SeedUsers) -> None:
    pass
