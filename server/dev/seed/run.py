"""Seeds an empty database, and publishes new auctions when few of the seeded ones are still live."""

from sqlalchemy import func, select

from dev.mailer import PrintingMailer
from dev.seed.acceptance import seed_acceptance_lots
from dev.seed.accounts import seed_accounts
from dev.seed.alerts import mark_alerts_sent, seed_alerts
from dev.seed.bookings import seed_bookings
from dev.seed.favourites import seed_favourites
from dev.seed.past_sales import seed_past_sales
from dev.seed.purchases import seed_purchases
from dev.seed.saved_searches import seed_saved_searches
from dev.seed.schedule import seed_closed_auctions, seed_open_auctions
from dev.seed.tariffs import seed_tariffs
from lotlane.auctions.models import Auction
from lotlane.core.context import AppContext, create_context
from lotlane.core.jobs import JOB_STATEMENT_TIMEOUT_SEC
from lotlane.core.settings import Settings

MIN_LIVE_AUCTION_COUNT = 3


async def seed_missing_data(context: AppContext) -> None:
    is_live = func.now().between(Auction.starts_at, Auction.ends_at)
    async with context.database.connect() as connection:
        result = await connection.execute(select(func.count(Auction.id), func.count().filter(is_live)))
    auction_count, live_auction_count = result.one()
    if live_auction_count >= MIN_LIVE_AUCTION_COUNT:
        return

    print("Seeding sample auctions", flush=True)
    users = await seed_accounts(context)
    await seed_open_auctions(context, users)
    await seed_acceptance_lots(context, users)
    if auction_count == 0:
        await seed_closed_auctions(context, users)
        await seed_past_sales(context, users)
        await seed_tariffs(context)
        await seed_bookings(context, users)
        await seed_purchases(context, users)
        await seed_favourites(context, users)
        await seed_saved_searches(context, users)
        await seed_alerts(context, users)
    else:
        await mark_alerts_sent(context)


async def seed_database(settings: Settings) -> None:
    context = create_context(settings, PrintingMailer(), JOB_STATEMENT_TIMEOUT_SEC)
    try:
        await seed_missing_data(context)
    finally:
        await context.close()
