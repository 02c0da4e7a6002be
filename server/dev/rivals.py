"""Simulated rival bidders, so that prices move during development: `python -m dev.rivals`."""

import asyncio
from contextlib import suppress
from random import Random
from uuid import uuid4

from sqlalchemy import func
from sqlalchemy.exc import OperationalError

from dev.mailer import PrintingMailer
from dev.seed.acceptance import ACCEPTANCE_AUCTION_TITLE
from dev.seed.accounts import SeedUser, seed_rivals
from dev.settings import load_development_settings
from lotlane.auctions.lots import SELECT_LOTS, Lot
from lotlane.auctions.models import Auction, LotStatus, Vehicle
from lotlane.bidding.schemas import BidRequest
from lotlane.bidding.service import submit_bid
from lotlane.core.context import AppContext, create_context
from lotlane.core.errors import ApiError
from lotlane.core.jobs import JOB_STATEMENT_TIMEOUT_SEC

BID_INTERVAL_SEC = 3
ENDING_SOON_LOT_COUNT = 20
# Rivals stop at this multiple of the start price, so that lots close and can be won.
MAX_PRICE_FACTOR = 1.15
SAMPLE_PHOTO_PREFIX = "/sample-photos/"


async def load_candidate_lots(context: AppContext, rivals: list[SeedUser]) -> list[Lot]:
    """Return the sample lots that end next, and those that a company other than `rivals` leads."""
    biddable_lots = (
        SELECT_LOTS.where(
            Vehicle.status == LotStatus.OPEN,
            func.now().between(Auction.starts_at, Vehicle.lot_ends_at),
            Auction.title != ACCEPTANCE_AUCTION_TITLE,
            Vehicle.photo_urls[1].startswith(SAMPLE_PHOTO_PREFIX),
            func.coalesce(Vehicle.current_bid_eur, 0) < Vehicle.start_price_eur * MAX_PRICE_FACTOR,
        )
        .order_by(Vehicle.lot_ends_at)
        .limit(ENDING_SOON_LOT_COUNT)
    )
    is_led_by_user = Vehicle.leading_company_id.not_in([rival.company_id for rival in rivals])
    async with context.database.connect() as connection:
        rows = [
            *await connection.execute(biddable_lots),
            *await connection.execute(biddable_lots.where(is_led_by_user)),
        ]
    return [Lot.model_validate(row) for row in rows]


async def submit_rival_bid(context: AppContext, rivals: list[SeedUser], random: Random) -> None:
    lots = await load_candidate_lots(context, rivals)
    if not lots:
        return
    lot = random.choice(lots)
    rival = random.choice([rival for rival in rivals if rival.company_id != lot.leading_company_id])
    await submit_bid(
        context, rival.session_id, lot.id, BidRequest(id=uuid4(), amount_eur=lot.minimum_bid_eur)
    )


async def run_rivals() -> None:
    context = create_context(load_development_settings(), PrintingMailer(), JOB_STATEMENT_TIMEOUT_SEC)
    random = Random()
    try:
        rivals = await seed_rivals(context)
        while True:
            await asyncio.sleep(random.uniform(0, 2 * BID_INTERVAL_SEC))
            # A user can bid first, the lot can close, and PostgreSQL can restart.
            with suppress(ApiError, OperationalError):
                await submit_rival_bid(context, rivals, random)
    finally:
        await context.close()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(run_rivals())
