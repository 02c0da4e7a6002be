from uuid import UUID

import pytest
from sqlalchemy import select

from lotlane.auction_overview.tasks import store_closing_times
from lotlane.auctions.models import Auction
from tests.support.factory import build_auction_body, format_time_from_now


@pytest.fixture
async def auction_id(factory):
    return await factory.create_auction()


async def create_unsold_lot(factory, auction_id):
    vehicle_id = await factory.create_lot(auction_id)
    await factory.close_lot(vehicle_id)
    return vehicle_id


async def load_closed_at(context, auction_id):
    async with context.database.connect() as connection:
        return await connection.scalar(select(Auction.closed_at).where(Auction.id == UUID(auction_id)))


async def test_stored_closing_time_changes_no_response(context, factory, buyer, auction_id):
    await create_unsold_lot(factory, auction_id)
    paths = ["/auctions", "/auctions/summary", f"/auctions/{auction_id}"]
    expected_bodies = [await buyer.get_json(path) for path in paths]

    await store_closing_times(context)

    assert await load_closed_at(context, auction_id) is not None
    assert [await buyer.get_json(path) for path in paths] == expected_bodies


async def test_closing_time_is_not_stored_while_a_lot_is_open(context, factory, auction_id):
    await factory.expire_lot(await factory.create_lot(auction_id))

    await store_closing_times(context)

    assert await load_closed_at(context, auction_id) is None


async def test_auction_is_not_listed_30_days_after_its_stored_closing_time(context, factory, buyer):
    await factory.create_auction(
        startsAt=format_time_from_now(days=-32), endsAt=format_time_from_now(days=-31)
    )

    await store_closing_times(context)

    assert (await buyer.get_json("/auctions"))["items"] == []


async def test_new_lot_reopens_auction(context, factory, buyer, auction_id):
    await create_unsold_lot(factory, auction_id)
    await store_closing_times(context)

    await factory.create_lot(auction_id)

    assert (await buyer.get_json(f"/auctions/{auction_id}"))["status"] == "live"


async def test_later_end_reopens_auction_without_lots(context, factory, buyer):
    auction_id = await factory.create_auction(endsAt=format_time_from_now(minutes=-1))
    await store_closing_times(context)

    await factory.put_record(f"auctions/{auction_id}", build_auction_body())

    assert (await buyer.get_json(f"/auctions/{auction_id}"))["status"] == "live"


async def test_withdrawing_last_lot_moves_closing_time(context, factory, operator, buyer, auction_id):
    first_lot = await buyer.get_vehicle(await create_unsold_lot(factory, auction_id))
    last_vehicle_id = await create_unsold_lot(factory, auction_id)
    await store_closing_times(context)

    (await operator.post(f"/operator/vehicles/{last_vehicle_id}/withdrawal")).raise_for_status()

    assert (await buyer.get_json(f"/auctions/{auction_id}"))["closesAt"] == first_lot["lotEndsAt"]
