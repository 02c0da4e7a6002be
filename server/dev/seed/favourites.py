"""The buyer's favourites: lots with a bid of the company, one to watch, one won and one lost."""

from sqlalchemy import insert, select

from dev.seed.accounts import SeedUsers
from lotlane.auctions.models import LotStatus, Vehicle
from lotlane.core.context import AppContext
from lotlane.vehicles.models import Favourite


async def seed_favourites(context: AppContext, users: SeedUsers) -> None:
    buyer = users.by_role["buyer"]
    is_open = Vehicle.status == LotStatus.OPEN
    has_own_bid = Vehicle.highest_bids.has_key(str(buyer.company_id))
    is_leader = Vehicle.leading_company_id == buyer.company_id
    conditions = [
        is_open & has_own_bid & ~is_leader,
        is_open & is_leader,
        is_open & ~has_own_bid & (Vehicle.body_type == "van"),
        ~is_open & has_own_bid & ~is_leader,
        ~is_open & is_leader,
    ]
    async with context.database.begin() as connection:
        for condition in conditions:
            vehicle_id = await connection.scalar(
                select(Vehicle.id).where(condition).order_by(Vehicle.lot_ends_at).limit(1)
            )
            await connection.execute(insert(Favourite).values(user_id=buyer.user_id, vehicle_id=vehicle_id))
