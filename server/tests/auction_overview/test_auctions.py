from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from lotlane.auctions.models import Auction, LotStatus, Vehicle
from tests.support.database import update_row
from tests.support.factory import format_time_from_now


async def create_auction_with_lot(factory, starts_in_hours=-1, ends_in_hours=1, **overrides):
    auction_id = await factory.create_auction(
        startsAt=format_time_from_now(hours=starts_in_hours),
        endsAt=format_time_from_now(hours=ends_in_hours),
        **overrides,
    )
    await factory.create_lot(auction_id)
    return auction_id


async def list_auction_ids(buyer, **params):
    return [auction["id"] for auction in (await buyer.get_json("/auctions", **params))["items"]]


@pytest.mark.parametrize(
    ("status", "starts_in_hours", "ends_in_hours"), [("upcoming", 1, 2), ("live", -1, 1), ("closed", -2, -1)]
)
async def test_auction_is_listed_only_under_its_status(
    factory, buyer, status, starts_in_hours, ends_in_hours
):
    await create_auction_with_lot(factory, starts_in_hours, ends_in_hours)
    for listed_status in ("upcoming", "live", "closed"):
        items = (await buyer.get_json("/auctions", status=listed_status))["items"]
        expected = [(status, 1)] if listed_status == status else []
        assert [(item["status"], item["lotCount"]) for item in items] == expected


async def test_extension_keeps_auction_live_after_its_published_end(context, factory, buyer):
    auction_id = await factory.create_auction(endsAt=format_time_from_now(seconds=60))
    bid = await buyer.submit_bid(await factory.create_lot(auction_id), 8000)
    await update_row(context, Auction, auction_id, ends_at=datetime.now(UTC))
    auction = await buyer.get_json(f"/auctions/{auction_id}")
    assert (auction["status"], auction["closesAt"]) == ("live", bid.json()["vehicle"]["lotEndsAt"])


async def test_auction_closes_with_its_last_lot(factory, buyer):
    auction_id = await factory.create_auction()
    states = []
    for vehicle_id in [await factory.create_lot(auction_id) for _ in range(2)]:
        await factory.close_lot(vehicle_id)
        auction = await buyer.get_json(f"/auctions/{auction_id}")
        states.append((auction["status"], auction["openLotCount"]))
    assert states == [("live", 1), ("closed", 0)]


async def test_withdrawn_lot_does_not_keep_auction_live(context, factory, buyer):
    auction_id = await factory.create_auction()
    await factory.close_lot(await factory.create_lot(auction_id))
    await update_row(context, Vehicle, await factory.create_lot(auction_id), status=LotStatus.WITHDRAWN)
    assert await list_auction_ids(buyer, status="closed") == [auction_id]


async def test_auction_without_lots_follows_its_published_times(factory, buyer):
    auction = await buyer.get_json(f"/auctions/{await factory.create_auction()}")
    assert (auction["status"], auction["closesAt"], auction["photoUrl"]) == ("live", auction["endsAt"], None)


async def test_closed_list_covers_30_days_latest_first(factory, buyer):
    ids_by_age = {
        age_days: await create_auction_with_lot(factory, -1000, -24 * age_days) for age_days in (29, 1, 31)
    }
    assert await list_auction_ids(buyer, status="closed") == [ids_by_age[1], ids_by_age[29]]


async def test_upcoming_list_is_ordered_by_start(factory, buyer):
    later_id = await create_auction_with_lot(factory, 2, 3)
    earlier_id = await create_auction_with_lot(factory, 1, 9)
    assert await list_auction_ids(buyer, status="upcoming") == [earlier_id, later_id]


async def test_pages_return_each_auction_with_the_same_end_once(factory, buyer):
    ends_at = format_time_from_now(hours=1)
    expected_ids = sorted([await factory.create_auction(endsAt=ends_at) for _ in range(3)])
    first_page = await buyer.get_json("/auctions", status="live", limit=2)
    remaining_ids = await list_auction_ids(buyer, status="live", cursor=first_page["nextCursor"])
    assert [item["id"] for item in first_page["items"]] + remaining_ids == expected_ids


async def test_country_filter_is_repeatable_and_ignores_case(factory, buyer):
    ids = [await factory.create_auction(country=country) for country in ("DE", "FR", "NL")]
    assert await list_auction_ids(buyer, country=["de", "FR"]) == ids[:2]


@pytest.mark.parametrize("params", [{"status": "open"}, {"country": "Germany"}, {"cursor": "x"}])
async def test_invalid_parameter_is_rejected(buyer, params):
    assert (await buyer.get("/auctions", params=params)).status_code == 422


async def test_unknown_auction_is_not_found(buyer):
    assert (await buyer.get(f"/auctions/{uuid4()}")).status_code == 404


async def test_photo_comes_from_the_first_lot_that_has_one(factory, buyer):
    auction_id = await factory.create_auction()
    for lot_number, photo_urls in [(3, ["/third.jpg"]), (1, []), (2, ["/second.jpg"])]:
        await factory.create_lot(auction_id, lotNumber=lot_number, photoUrls=photo_urls)
    assert (await buyer.get_json(f"/auctions/{auction_id}"))["photoUrl"] == "/second.jpg"


async def test_bid_status_is_the_most_urgent_of_the_requesting_company(factory, buyer, rival):
    auction_id = await factory.create_auction()
    contested_id, uncontested_id = [await factory.create_lot(auction_id) for _ in range(2)]
    await buyer.submit_bid(uncontested_id, 8000)
    await buyer.submit_bid(contested_id, 8000)
    await rival.submit_bid(contested_id, 8100)
    statuses = [
        (await client.get_json("/auctions"))["items"][0]["bidStatus"]
        for client in (buyer, rival, await factory.create_buyer())
    ]
    assert statuses == ["outbid", "leading", "none"]


async def test_summary_counts_listed_auctions_by_status_and_country(factory, buyer):
    for times, country in [((-1, 1), "DE"), ((-1, 2), "DE"), ((1, 2), "NL"), ((-1000, -999), "FR")]:
        await create_auction_with_lot(factory, *times, country=country)
    assert (await buyer.get_json("/auctions/summary"))["counts"] == [
        {"status": "live", "country": "DE", "auctionCount": 2},
        {"status": "upcoming", "country": "NL", "auctionCount": 1},
    ]


@pytest.mark.parametrize(("times", "field"), [((1, 9), "startsAt"), ((-1, 1), "closesAt")])
async def test_summary_names_the_next_start_or_close(factory, buyer, times, field):
    await create_auction_with_lot(factory, -3, -2)
    await create_auction_with_lot(factory, -1, 5)
    auction = await buyer.get_json(f"/auctions/{await create_auction_with_lot(factory, *times)}")
    assert (await buyer.get_json("/auctions/summary"))["nextChangeAt"] == auction[field]


async def test_highlights_hold_the_five_live_auctions_that_close_soonest(factory, buyer):
    await create_auction_with_lot(factory, 0.1, 0.2)
    ids = [await create_auction_with_lot(factory, -1, hours) for hours in range(1, 7)]
    highlights = await buyer.get_json("/auctions/highlights")
    assert [auction["id"] for auction in highlights["closingSoonest"]] == ids[:5]


async def test_new_auctions_are_recent_have_lots_and_are_not_closed(context, factory, buyer):
    old_id, live_id = [await create_auction_with_lot(factory) for _ in range(2)]
    await update_row(context, Auction, old_id, published_at=datetime.now(UTC) - timedelta(days=8))
    upcoming_id = await create_auction_with_lot(factory, 1, 2)
    await create_auction_with_lot(factory, -2, -1)
    await factory.create_auction()
    highlights = await buyer.get_json("/auctions/highlights")
    assert [auction["id"] for auction in highlights["newAuctions"]] == [upcoming_id, live_id]
