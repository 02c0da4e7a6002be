"""Publishes sample auctions and bids on them, through the same services as the API."""

from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import update

from dev.seed.accounts import SeedUser
from dev.seed.catalogue import MODELS, SITES, THEMES
from dev.seed.vehicles import generate_vehicle
from lotlane.auctions.models import Auction, VatRegime, Vehicle
from lotlane.bidding.closing import close_expired_lots
from lotlane.bidding.models import Bid
from lotlane.bidding.schemas import BidRequest
from lotlane.bidding.service import submit_bid
from lotlane.core.context import AppContext
from lotlane.operator.auctions import upsert_auction
from lotlane.operator.schemas import AuctionInput, VehicleInput
from lotlane.operator.vehicles import publish_vehicles

INCREMENT_EUR = 100
LOT_INTERVAL = timedelta(minutes=1)
AUCTION_DURATION = timedelta(days=2)


async def publish_sample_auction(
    context: AppContext, index: int, starts_at: datetime, ends_at: datetime
) -> tuple[UUID, list[VehicleInput]]:
    """`index` selects the site, the theme and the vehicles. The lots end a minute apart."""
    random = Random(index)
    site = SITES[index % len(SITES)]
    theme, body_types = list(THEMES.items())[index % len(THEMES)]
    auction_id = uuid4()
    auction = AuctionInput(
        title=f"{site.town} {theme}",
        country=site.country,
        starts_at=starts_at,
        ends_at=ends_at,
        increment_eur=INCREMENT_EUR,
        vat_regime=VatRegime.MARGIN if index % 4 == 3 else VatRegime.VAT,
    )
    await upsert_auction(context, auction_id, auction)
    models = [model for model in MODELS if model.body_type in body_types]
    vehicles = [
        generate_vehicle(random, random.choice(models), site, ends_at - remaining_count * LOT_INTERVAL)
        for remaining_count in reversed(range(random.randint(45, 70)))
    ]
    await publish_vehicles(context, auction_id, vehicles)
    return auction_id, vehicles


async def submit_bids(context: AppContext, vehicle: VehicleInput, bidders: list[SeedUser]) -> None:
    """Let each of `bidders` bid the minimum in turn, on a lot without bids."""
    for index, bidder in enumerate(bidders):
        request = BidRequest(id=uuid4(), amount_eur=vehicle.start_price_eur + index * INCREMENT_EUR)
        await submit_bid(context, bidder.session_id, vehicle.id, request)


async def submit_rival_bids(
    context: AppContext, vehicles: list[VehicleInput], rivals: list[SeedUser]
) -> None:
    random = Random(len(vehicles))
    for vehicle in vehicles:
        await submit_bids(context, vehicle, random.sample(rivals, random.choice([0, 1, 1, 2, 4])))


async def close_auction_in_past(context: AppContext, auction_id: UUID, offset: timedelta) -> None:
    """Move an auction, its lots and its bids back by `offset`, and close the lots."""
    in_auction = Vehicle.auction_id == auction_id
    async with context.database.begin() as connection:
        await connection.execute(
            update(Auction)
            .where(Auction.id == auction_id)
            .values(
                starts_at=Auction.starts_at - offset,
                ends_at=Auction.ends_at - offset,
                published_at=Auction.starts_at - offset,
            )
        )
        await connection.execute(
            update(Vehicle)
            .where(in_auction)
            .values(
                lot_ends_at=Vehicle.lot_ends_at - offset,
                scheduled_end_at=Vehicle.scheduled_end_at - offset,
                published_at=Vehicle.published_at - offset,
            )
        )
        await connection.execute(
            update(Bid)
            .where(Bid.vehicle_id == Vehicle.id, in_auction)
            .values(placed_at=Bid.placed_at - offset)
        )
    await close_expired_lots(context)


def get_current_minute() -> datetime:
    return datetime.now(UTC).replace(second=0, microsecond=0)
