"""Books transport for the buyer's purchases, except the newest, on which a booking can be tried."""

from sqlalchemy import select

from dev.seed.accounts import SeedUsers
from lotlane.accounts.authentication import load_buyer
from lotlane.bookings.schemas import TransportOrderInput
from lotlane.bookings.service import book_transport
from lotlane.core.context import AppContext
from lotlane.purchases.models import Purchase
from lotlane.transport.rules import TransportService
from lotlane.transport.schemas import QuoteInput
from lotlane.transport.service import create_quote

UNBOOKED_PURCHASE_COUNT = 2


async def seed_bookings(context: AppContext, users: SeedUsers) -> None:
    buyer = await load_buyer(context, users.by_role["buyer"].session_id)
    async with context.database.connect() as connection:
        purchases = await connection.execute(
            select(Purchase.id, Purchase.vehicle_id)
            .where(Purchase.company_id == buyer.company_id)
            .order_by(Purchase.won_at.desc(), Purchase.id.desc())
            .offset(UNBOOKED_PURCHASE_COUNT)
        )
    for index, purchase in enumerate(purchases):
        request = QuoteInput(
            vehicle_id=purchase.vehicle_id,
            dest_country="DE",
            dest_postcode="10115",
            service=TransportService.EXPRESS if index % 3 == 1 else TransportService.STANDARD,
        )
        quote = await create_quote(context, buyer.user_id, request)
        order = TransportOrderInput(
            quote_id=quote.id,
            street="Chausseestraße 48",
            town="Berlin",
            contact_name="Jonas Weber",
            contact_phone="+49 30 23125 048",
        )
        await book_transport(context, buyer, purchase.id, order)
