from uuid import UUID

from sqlalchemy import BigInteger, case, cast, delete, exists, extract, func, select
from sqlalchemy.dialects.postgresql import insert

from lotlane.accounts.authentication import Buyer
from lotlane.auctions.models import LotStatus, Vehicle
from lotlane.core.context import AppContext
from lotlane.core.errors import NotFoundError
from lotlane.core.pagination import PageRequest, SortOrder, fetch_page
from lotlane.favourites.schemas import FavouritePage
from lotlane.vehicles.cards import build_vehicle_cards, select_vehicle_cards
from lotlane.vehicles.models import Favourite

IS_OPEN = Vehicle.status == LotStatus.OPEN
END_EPOCH_SEC = cast(extract("epoch", Vehicle.lot_ends_at), BigInteger)
# A keyset has one direction, so the end of a lot that is no longer open is negated to sort it descending.
FAVOURITE_ORDER = SortOrder(
    "favourites",
    [case((IS_OPEN, 0), else_=1), case((IS_OPEN, END_EPOCH_SEC), else_=-END_EPOCH_SEC), Vehicle.id],
)


async def list_favourites(context: AppContext, buyer: Buyer, page: PageRequest) -> FavouritePage:
    is_own = Favourite.user_id == buyer.user_id
    statement = select_vehicle_cards(buyer).where(Vehicle.id.in_(select(Favourite.vehicle_id).where(is_own)))
    async with context.database.connect() as connection:
        rows, next_cursor = await fetch_page(connection, statement, FAVOURITE_ORDER, page)
        total_count = (await connection.execute(select(func.count()).where(is_own))).scalar_one()
    cards = build_vehicle_cards(context, buyer, rows)
    return FavouritePage(items=cards, next_cursor=next_cursor, total_count=total_count)


async def add_favourite(context: AppContext, buyer: Buyer, vehicle_id: UUID) -> None:
    async with context.database.connect() as connection:
        if not await connection.scalar(select(exists().where(Vehicle.id == vehicle_id))):
            raise NotFoundError("Vehicle", vehicle_id)
        await connection.execute(
            insert(Favourite).values(user_id=buyer.user_id, vehicle_id=vehicle_id).on_conflict_do_nothing()
        )


async def remove_favourite(context: AppContext, buyer: Buyer, vehicle_id: UUID) -> None:
    async with context.database.connect() as connection:
        await connection.execute(
            delete(Favourite).where(Favourite.user_id == buyer.user_id, Favourite.vehicle_id == vehicle_id)
        )
