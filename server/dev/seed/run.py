"""Seeds an empty database, and publishes new auctions when few of the seeded ones are still live."""

from sqlalchemy import func, select

from dev.mailer import PrintingMailer
from dev.seed.acceptance import seed_acceptance_lots
from dev.seed.accounts import seed_accounts
from dev.seed.schedule import seed_closed_auctions, seed_open_auctions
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


async def seed_database(settings: Settings) -> None:
    context = create_context(settings, PrintingMailer(), JOB_STATEMENT_TIMEOUT_SEC)
    try:
        await seed_missing_data(context)
    finally:
        await context.close()
