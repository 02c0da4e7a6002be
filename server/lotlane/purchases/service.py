from lotlane.accounts.authentication import Buyer
from lotlane.auctions.models import Vehicle
from lotlane.core.context import AppContext
from lotlane.core.pagination import Page, PageRequest, SortOrder, fetch_page
from lotlane.purchases.models import Purchase
from lotlane.purchases.schemas import PurchaseResponse
from lotlane.vehicles.cards import build_vehicle_cards, select_vehicle_cards

NEWEST_FIRST = SortOrder("newest_purchase", [Purchase.won_at, Purchase.id], is_descending=True)


async def list_purchases(context: AppContext, buyer: Buyer, page: PageRequest) -> Page[PurchaseResponse]:
    statement = (
        select_vehicle_cards(buyer)
        .join(Purchase, Purchase.vehicle_id == Vehicle.id)
        .add_columns(
            Purchase.id.label("purchase_id"),
            Purchase.status.label("purchase_status"),
            Purchase.price_eur,
            Purchase.won_at,
        )
        .where(Purchase.company_id == buyer.company_id)
    )
    async with context.database.connect() as connection:
        rows, next_cursor = await fetch_page(connection, statement, NEWEST_FIRST, page)
        cards = await build_vehicle_cards(context, connection, buyer, rows)
    items = [
        PurchaseResponse(
            id=row.purchase_id,
            vehicle_id=card.id,
            price_eur=row.price_eur,
            status=row.purchase_status,
            won_at=row.won_at,
            vehicle=card,
        )
        for row, card in zip(rows, cards, strict=True)
    ]
    return Page(items=items, next_cursor=next_cursor)
