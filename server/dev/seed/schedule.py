"""The live, upcoming and closed sample auctions, relative to now."""

from datetime import timedelta

from dev.seed.accounts import SeedUsers
from dev.seed.auctions import (
    AUCTION_DURATION,
    close_auction_in_past,
    get_current_minute,
    publish_sample_auction,
    submit_bids,
    submit_rival_bids,
)
from lotlane.core.context import AppContext

LIVE_AUCTION_HOURS_LEFT = [1.3, 1.7, 2.5, 4, 7, 22, 27, 31, 46]
UPCOMING_AUCTION_HOURS_UNTIL_START = [3, 18, 26, 43, 66, 90, 115, 140, 165, 190, 215]
CLOSED_AUCTION_DAYS_AGO = [1, 3, 6, 10, 12, 16, 21, 27]


async def seed_open_auctions(context: AppContext, users: SeedUsers) -> None:
    """The buyer's company leads on the last lot of some live auctions, and is outbid on others."""
    now = get_current_minute()
    buyer, colleague, rival = (users.by_role[role] for role in ("buyer", "colleague", "rival"))
    own_bid_sequences = [
        [*users.rivals[:3], buyer, rival],
        [*users.rivals[2:4], buyer],
        [rival, colleague],
        [buyer, users.rivals[0], buyer],
    ]
    for index, hours_left in enumerate(LIVE_AUCTION_HOURS_LEFT):
        ends_at = now + timedelta(hours=hours_left)
        _, vehicles = await publish_sample_auction(context, index, ends_at - AUCTION_DURATION, ends_at)
        if index < len(own_bid_sequences):
            await submit_bids(context, vehicles.pop(), own_bid_sequences[index])
        await submit_rival_bids(context, vehicles, users.rivals)

    for index, hours in enumerate(UPCOMING_AUCTION_HOURS_UNTIL_START, start=len(LIVE_AUCTION_HOURS_LEFT)):
        starts_at = now.replace(minute=0) + timedelta(hours=hours)
        await publish_sample_auction(context, index, starts_at, starts_at + AUCTION_DURATION)


async def seed_closed_auctions(context: AppContext, users: SeedUsers) -> None:
    """The buyer won one lot of each closed auction and lost another."""
    buyer = users.by_role["buyer"]
    ends_at = get_current_minute() + timedelta(hours=2)
    for index, days_ago in enumerate(CLOSED_AUCTION_DAYS_AGO, start=100):
        auction_id, vehicles = await publish_sample_auction(
            context, index, ends_at - AUCTION_DURATION, ends_at
        )
        await submit_bids(context, vehicles.pop(), [users.rivals[0], buyer])
        await submit_bids(context, vehicles.pop(), [buyer, users.rivals[1]])
        await submit_rival_bids(context, vehicles, users.rivals)
        await close_auction_in_past(context, auction_id, timedelta(days=days_ago))
