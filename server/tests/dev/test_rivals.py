from random import Random

from dev.rivals import submit_rival_bid
from dev.seed.acceptance import ACCEPTANCE_AUCTION_TITLE
from dev.seed.accounts import seed_rivals

SAMPLE_PHOTO_URLS = ["/sample-photos/estate-blue-front.webp"]


async def run_rival_bids(context, bid_count):
    rivals, random = await seed_rivals(context), Random(1)
    for _ in range(bid_count):
        await submit_rival_bid(context, rivals, random)


async def test_rivals_raise_a_sample_lot_up_to_their_maximum(context, factory, buyer):
    lot_id = await factory.create_lot(photoUrls=SAMPLE_PHOTO_URLS, startPriceEur=2100)
    await run_rival_bids(context, 10)
    assert (await buyer.get_vehicle(lot_id))["currentBidEur"] == 2500


async def test_rivals_skip_the_acceptance_lots(context, factory, buyer):
    auction_id = await factory.create_auction(title=ACCEPTANCE_AUCTION_TITLE)
    lot_id = await factory.create_lot(auction_id, photoUrls=SAMPLE_PHOTO_URLS)
    await run_rival_bids(context, 3)
    assert (await buyer.get_vehicle(lot_id))["bidCount"] == 0


async def test_rivals_skip_lots_that_were_not_seeded(context, factory, buyer):
    lot_id = await factory.create_lot()
    await run_rival_bids(context, 3)
    assert (await buyer.get_vehicle(lot_id))["bidCount"] == 0
