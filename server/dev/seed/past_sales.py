"""Sold lots older than the Closed tab, so that most open lots have comparable sales.

They are inserted in bulk, in the state that two bids, closing and delivery would have left.
"""

from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Integer, Uuid, case, cast, column, func, insert, literal, select, true
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncConnection

from dev.seed.accounts import SeedUser, SeedUsers
from dev.seed.auctions import AUCTION_DURATION, INCREMENT_EUR, get_current_minute
from dev.seed.catalogue import MODELS, SITES
from dev.seed.vehicles import generate_vehicle
from lotlane.auctions.lots import HighestBid
from lotlane.auctions.models import Auction, LotStatus, VatRegime, Vehicle
from lotlane.bidding.models import Bid, BidState
from lotlane.core.context import AppContext
from lotlane.operator.schemas import VehicleInput
from lotlane.operator.vehicles import build_description_values
from lotlane.purchases.models import Purchase, PurchaseStatus

AUCTION_DAYS_AGO = range(33, 150, 2)
AUCTION_LOTS = MODELS * 2
MAX_PREMIUM = 0.1
PAYMENT_DELAY = timedelta(days=2)
DELIVERY_DELAY = timedelta(days=8)


def build_sold_lot_values(random: Random, vehicle: VehicleInput, rivals: list[SeedUser]) -> dict[str, Any]:
    """One rival bid the start price, and another one won."""
    loser, winner = random.sample(rivals, 2)
    step_count = 1 + int(vehicle.start_price_eur * random.uniform(0, MAX_PREMIUM) / INCREMENT_EUR)
    price_eur = vehicle.start_price_eur + step_count * INCREMENT_EUR
    return build_description_values(vehicle) | {
        "id": vehicle.id,
        "scheduled_end_at": vehicle.lot_ends_at,
        "lot_ends_at": vehicle.lot_ends_at,
        "status": LotStatus.SOLD,
        "version": 4,
        "current_bid_eur": price_eur,
        "bid_count": 2,
        "leading_company_id": winner.company_id,
        "highest_bids": {
            str(bidder.company_id): HighestBid(amount_eur=amount_eur, user_id=bidder.user_id).model_dump(
                mode="json"
            )
            for bidder, amount_eur in ((loser, vehicle.start_price_eur), (winner, price_eur))
        },
    }


async def insert_sold_auction(
    connection: AsyncConnection, index: int, ends_at: datetime, rivals: list[SeedUser]
) -> UUID:
    random = Random(f"past-sales-{index}")
    site = SITES[index % len(SITES)]
    auction_id = uuid4()
    starts_at = ends_at - AUCTION_DURATION
    await connection.execute(
        insert(Auction).values(
            id=auction_id,
            title=f"{site.town} Dealer Stock",
            country=site.country,
            starts_at=starts_at,
            ends_at=ends_at,
            increment_eur=INCREMENT_EUR,
            extension_sec=120,
            vat_regime=VatRegime.MARGIN if index % 5 < 2 else VatRegime.VAT,
            lot_count=len(AUCTION_LOTS),
            published_at=starts_at,
        )
    )
    await connection.execute(
        insert(Vehicle),
        [
            build_sold_lot_values(random, generate_vehicle(random, model, site, ends_at), rivals)
            | {"auction_id": auction_id, "lot_number": lot_number, "published_at": starts_at}
            for lot_number, model in enumerate(AUCTION_LOTS, start=1)
        ],
    )
    return auction_id


async def insert_bids(connection: AsyncConnection, auction_ids: list[UUID]) -> None:
    bids = func.jsonb_each(Vehicle.highest_bids).table_valued("key", column("value", JSONB)).lateral()
    company_id = cast(bids.c.key, Uuid)
    is_winner = company_id == Vehicle.leading_company_id
    await connection.execute(
        insert(Bid).from_select(
            ["id", "vehicle_id", "company_id", "user_id", "amount_eur", "placed_at", "state", "lot_ended_at"],
            select(
                func.gen_random_uuid(),
                Vehicle.id,
                company_id,
                cast(bids.c.value["user_id"].astext, Uuid),
                cast(bids.c.value["amount_eur"], Integer),
                Vehicle.lot_ends_at - case((is_winner, timedelta(minutes=9)), else_=timedelta(hours=3)),
                case((is_winner, BidState.WON.value), else_=BidState.LOST.value),
                Vehicle.lot_ends_at,
            )
            .join_from(Vehicle, bids, true())
            .where(Vehicle.auction_id.in_(auction_ids)),
        )
    )


async def insert_delivered_purchases(connection: AsyncConnection, auction_ids: list[UUID]) -> None:
    await connection.execute(
        insert(Purchase).from_select(
            ["id", "vehicle_id", "company_id", "price_eur", "status", "won_at", "paid_at", "delivered_at"],
            select(
                Vehicle.id,
                Vehicle.id.label("vehicle_id"),
                Vehicle.leading_company_id,
                Vehicle.current_bid_eur,
                literal(PurchaseStatus.DELIVERED.value),
                Vehicle.lot_ends_at,
                Vehicle.lot_ends_at + PAYMENT_DELAY,
                Vehicle.lot_ends_at + DELIVERY_DELAY,
            ).where(Vehicle.auction_id.in_(auction_ids)),
        )
    )


async def seed_past_sales(context: AppContext, users: SeedUsers) -> None:
    now = get_current_minute()
    async with context.database.begin() as connection:
        auction_ids = [
            await insert_sold_auction(connection, index, now - timedelta(days=days_ago), users.rivals)
            for index, days_ago in enumerate(AUCTION_DAYS_AGO)
        ]
        await insert_bids(connection, auction_ids)
        await insert_delivered_purchases(connection, auction_ids)
