"""Lots at €8,000 on which the acceptance checks can be tried by hand. The bid simulator skips them."""

from datetime import timedelta
from random import Random
from uuid import uuid4

from dev.seed.accounts import SeedUsers
from dev.seed.auctions import INCREMENT_EUR, get_current_minute, submit_bids
from dev.seed.catalogue import MODELS, SITES
from dev.seed.vehicles import generate_vehicle
from lotlane.auctions.models import VatRegime
from lotlane.core.context import AppContext
from lotlane.operator.auctions import upsert_auction
from lotlane.operator.schemas import AuctionInput
from lotlane.operator.vehicles import publish_vehicles

ACCEPTANCE_AUCTION_TITLE = "Utrecht Trade-Ins"
# Time until each lot ends, and the role that leads it.
ACCEPTANCE_LOTS = [
    (timedelta(minutes=10), "rival"),
    (timedelta(minutes=30), "rival"),
    (timedelta(days=2), "rival"),
    (timedelta(days=2), "colleague"),
    (timedelta(days=2), "buyer"),
]


async def seed_acceptance_lots(context: AppContext, users: SeedUsers) -> None:
    now = get_current_minute()
    site = next(site for site in SITES if site.town == "Utrecht")
    auction_id = uuid4()
    auction = AuctionInput(
        title=ACCEPTANCE_AUCTION_TITLE,
        country=site.country,
        starts_at=now - timedelta(hours=1),
        ends_at=now + timedelta(days=2),
        increment_eur=INCREMENT_EUR,
        vat_regime=VatRegime.VAT,
    )
    await upsert_auction(context, auction_id, auction)
    models = [model for model in MODELS if model.new_price_eur <= 26_000]
    for index, (time_left, role) in enumerate(ACCEPTANCE_LOTS):
        vehicle = generate_vehicle(Random(index), models[index], site, now + time_left)
        vehicle.start_price_eur = 7900
        await publish_vehicles(context, auction_id, [vehicle])
        await submit_bids(context, vehicle, [users.rivals[index], users.by_role[role]])
