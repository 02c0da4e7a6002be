from sqlalchemy import FromClause, select

from lotlane.accounts.authentication import Buyer
from lotlane.auctions.models import AuctionStatus, Vehicle
from lotlane.core.context import AppContext
from lotlane.core.pagination import Page, PageRequest, SortOrder, build_page_statement, split_page
from lotlane.search.filters import build_condition, build_operands, get_searched_lots
from lotlane.search.schemas import VehicleListQuery, VehicleSort
from lotlane.vehicles.cards import VehicleCard, build_vehicle_cards, select_vehicle_cards

SORT_COLUMN_NAMES = {
    VehicleSort.ENDING_SOONEST: "lot_ends_at",
    VehicleSort.PRICE_ASC: "price_eur",
    VehicleSort.PRICE_DESC: "price_eur",
    VehicleSort.MILEAGE_ASC: "mileage_km",
    VehicleSort.MILEAGE_DESC: "mileage_km",
}
DESCENDING_SORTS = {VehicleSort.PRICE_DESC, VehicleSort.MILEAGE_DESC}


def build_sort_order(lots: FromClause, sort: VehicleSort) -> SortOrder:
    return SortOrder(sort, [lots.c[SORT_COLUMN_NAMES[sort]], lots.c.id], sort in DESCENDING_SORTS)


async def list_vehicles(context: AppContext, buyer: Buyer, query: VehicleListQuery) -> Page[VehicleCard]:
    lots = get_searched_lots(query)
    order = build_sort_order(lots, query.sort)
    page = PageRequest(query.cursor, query.limit)

    # The page is cut from the narrow table first, so that only its rows are joined to `vehicles`.
    matches = select().select_from(lots).where(build_condition(lots, build_operands(query)))
    if query.auction_status == [AuctionStatus.CLOSED]:
        # Redundant, but constant within each table, so that the planner skips the open lots.
        matches = matches.where(lots.c.is_closed)
    sort_key, vehicle_id = build_page_statement(matches, order, page).subquery().c
    statement = (
        select_vehicle_cards(buyer)
        .add_columns(sort_key, vehicle_id)
        .where(Vehicle.id == vehicle_id)
        .order_by(*(key.desc() if order.is_descending else key for key in (sort_key, vehicle_id)))
    )
    async with context.database.connect() as connection:
        rows, next_cursor = split_page((await connection.execute(statement)).all(), order, page)
    cards = build_vehicle_cards(context, buyer, rows)
    return Page(items=cards, next_cursor=next_cursor)
