"""The live, upcoming and closed sample auctions, relative to now."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select, update

from dev.seed.acceptance import ACCEPTANCE_AUCTION_TITLE
from dev.seed.accounts import SeedUser, SeedUsers
from dev.seed.auctions import (
    AUCTION_DURATION,
    INCREMENT_EUR,
    close_auction_in_past,
    get_current_minute,
    publish_sample_auction,
    submit_bids,
    submit_rival_bids,
)
from lotlane.auctions.models import Auction, LotStatus, Vehicle
from lotlane.bidding.proxy_service import update_proxy_bid
from lotlane.bidding.schemas import BidRequest
from lotlane.bidding.service import submit_bid
from lotlane.core.context import AppContext

LIVE_AUCTION_MINUTES_LEFT = [45, 75, 105, 150, 240, 420, 1320, 1620, 2640]
# The days until each auction starts, its UTC hour, and the hours since it was published.
UPCOMING_AUCTIONS = [
    (1, 8, 2),
    (1, 10, 96),
    (1, 13, 120),
    (2, 9, 1),
    (3, 8, 3),
    (4, 8, 72),
    (5, 9, 54),
    (6, 8, 49),
    (7, 10, 30),
    (8, 8, 26),
    (9, 9, 21),
]
CLOSED_AUCTION_DAYS_AGO = [1, 3, 6, 10, 12, 16, 21, 27]
# The time to the end of an auction in which every lot still takes bids.
BIDDING_WINDOW = timedelta(hours=2)
PROXY_MARGIN_EUR = 1500


async def seed_started_auction(
    context: AppContext,
    users: SeedUsers,
    index: int,
    ends_at: datetime,
    bid_sequences: Sequence[list[SeedUser]],
) -> None:
    """The last lots get `bid_sequences`. Bids need open lots, so `ends_at` is applied afterwards."""
    initial_ends_at = max(ends_at, get_current_minute()) + BIDDING_WINDOW
    auction_id, vehicles = await publish_sample_auction(
        context, index, initial_ends_at - AUCTION_DURATION, initial_ends_at
    )
    for bidders in bid_sequences:
        await submit_bids(context, vehicles.pop(), bidders)
    await submit_rival_bids(context, vehicles, users.rivals)
    await close_auction_in_past(context, auction_id, initial_ends_at - ends_at)


async def seed_upcoming_auction(
    context: AppContext, index: int, starts_at: datetime, published_at: datetime
) -> None:
    auction_id, _ = await publish_sample_auction(context, index, starts_at, starts_at + AUCTION_DURATION)
    async with context.database.connect() as connection:
        await connection.execute(
            update(Auction).where(Auction.id == auction_id).values(published_at=published_at)
        )


async def seed_proxy_bid(context: AppContext, buyer: SeedUser, rival: SeedUser) -> None:
    """Set a maximum on the last lot to end that `buyer`'s company leads, and let it answer `rival` once."""
    statement = (
        select(Vehicle.id, Vehicle.current_bid_eur)
        .join(Auction)
        .where(
            Vehicle.leading_company_id == buyer.company_id,
            Vehicle.status == LotStatus.OPEN,
            Auction.title != ACCEPTANCE_AUCTION_TITLE,
        )
        .order_by(Vehicle.lot_ends_at.desc())
        .limit(1)
    )
    async with context.database.connect() as connection:
        lot = (await connection.execute(statement)).one()
    await update_proxy_bid(context, buyer.session_id, lot.id, lot.current_bid_eur + PROXY_MARGIN_EUR, None)
    request = BidRequest(id=uuid4(), amount_eur=lot.current_bid_eur + INCREMENT_EUR)
    await submit_bid(context, rival.session_id, lot.id, request)


async def seed_open_auctions(context: AppContext, users: SeedUsers) -> None:
    """The buyer's company leads on the last lot of some live auctions, and is outbid on another."""
    now = get_current_minute()
    rounded_now = now - timedelta(minutes=now.minute % 5)
    buyer, colleague, rival = (users.by_role[role] for role in ("buyer", "colleague", "rival"))
    bid_sequences_by_index = {
        0: [[*users.rivals[:3], buyer, rival]],
        1: [[*users.rivals[2:4], buyer]],
        2: [[rival, colleague]],
        3: [[buyer, users.rivals[0], buyer]],
    }
    async with asyncio.TaskGroup() as tasks:
        for index, minutes_left in enumerate(LIVE_AUCTION_MINUTES_LEFT):
            ends_at = rounded_now + timedelta(minutes=minutes_left)
            bid_sequences = bid_sequences_by_index.get(index, [])
            tasks.create_task(seed_started_auction(context, users, index, ends_at, bid_sequences))

    await seed_proxy_bid(context, buyer, users.rivals[0])

    for index, (days, hour, age_hours) in enumerate(UPCOMING_AUCTIONS, len(LIVE_AUCTION_MINUTES_LEFT)):
        starts_at = now.replace(hour=hour, minute=0) + timedelta(days=days)
        await seed_upcoming_auction(context, index, starts_at, now - timedelta(hours=age_hours))


async def seed_closed_auctions(context: AppContext, users: SeedUsers) -> None:
    """The buyer won one lot of each closed auction and lost another."""
    buyer = users.by_role["buyer"]
    bid_sequences = [[users.rivals[0], buyer], [buyer, users.rivals[1]]]
    current_hour = get_current_minute().replace(minute=0)
    async with asyncio.TaskGroup() as tasks:
        for index, days_ago in enumerate(CLOSED_AUCTION_DAYS_AGO, start=100):
            ends_at = current_hour - timedelta(days=days_ago)
            tasks.create_task(seed_started_auction(context, users, index, ends_at, bid_sequences))
