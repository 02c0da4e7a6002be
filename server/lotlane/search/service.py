from sqlalchemy import func

from lotlane.accounts.authentication import Buyer
from lotlane.auctions.models import LotStatus, Vehicle
from lotlane.core.context import AppContext
from lotlane.core.pagination import Page, PageRequest, SortOrder, fetch_page
from lotlane.search.schemas import VehicleSort
from lotlane.vehicles.cards import VehicleCard, build_vehicle_cards, select_vehicle_cards

PRICE_EUR = func.coalesce(Vehicle.current_bid_eur, Vehicle.start_price_eur)
SORT_ORDERS = {
    order.name: order
    for order in (
        SortOrder(VehicleSort.ENDING_SOONEST, [Vehicle.lot_ends_at, Vehicle.id]),
        SortOrder(VehicleSort.PRICE_ASC, [PRICE_EUR, Vehicle.id]),
        SortOrder(VehicleSort.PRICE_DESC, [PRICE_EUR, Vehicle.id], is_descending=True),
        SortOrder(VehicleSort.MILEAGE_ASC, [Vehicle.mileage_km, Vehicle.id]),
        SortOrder(VehicleSort.MILEAGE_DESC, [Vehicle.mileage_km, Vehicle.id], is_descending=True),
    )
}


async def list_vehicles(
    context: AppContext, buyer: Buyer, sort: VehicleSort, page: PageRequest
) -> Page[VehicleCard]:
    statement = select_vehicle_cards(buyer).where(Vehicle.status == LotStatus.OPEN)
    async with context.database.connect() as connection:
        rows, next_cursor = await fetch_page(connection, statement, SORT_ORDERS[sort], page)
        return Page(
            items=await build_vehicle_cards(context, connection, buyer, rows), next_cursor=next_cursor
        )
