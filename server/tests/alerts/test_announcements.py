import asyncio

import pytest

from lotlane.alerts import announcements
from lotlane.alerts.announcements import announce_new_auctions
from tests.support.alerts import collect_push_messages, list_alerts
from tests.support.database import update_user
from tests.support.factory import format_time_from_now


async def test_auction_is_announced_only_after_it_has_lots(context, factory, buyer):
    auction_id = await factory.create_auction(title="Valencia City Cars", country="ES")
    await announce_new_auctions(context)
    assert await list_alerts(buyer, "new_auction") == []

    await factory.create_lot(auction_id)
    await announce_new_auctions(context)
    [alert] = await list_alerts(buyer, "new_auction")
    assert (alert["targetId"], alert["title"]) == (auction_id, "Valencia City Cars")
    assert alert["parameters"] == {"country": "ES", "lotCount": 1}


async def test_repeated_and_concurrent_runs_announce_once(context, factory, buyer):
    await factory.create_lot()
    await asyncio.gather(*(announce_new_auctions(context) for _ in range(4)))
    await announce_new_auctions(context)
    assert len(await list_alerts(buyer, "new_auction")) == 1


async def test_ended_auction_is_not_announced(context, factory, buyer):
    await factory.create_lot(await factory.create_auction(endsAt=format_time_from_now(minutes=-1)))
    await announce_new_auctions(context)
    assert await list_alerts(buyer, "new_auction") == []


@pytest.mark.parametrize(("countries", "expected_count"), [([], 1), (["DE", "NL"], 1), (["DE"], 0)])
async def test_announcement_follows_preferred_countries(context, factory, buyer, countries, expected_count):
    await update_user(context, buyer, preferred_countries=countries)
    await factory.create_lot(await factory.create_auction(country="NL"))
    await announce_new_auctions(context)
    assert len(await list_alerts(buyer, "new_auction")) == expected_count


async def test_suspended_company_gets_no_announcement(context, factory, buyer):
    await factory.upsert_company(buyer.company_id, status="suspended")
    await factory.create_lot()
    await announce_new_auctions(context)
    assert await collect_push_messages(context) == []


async def test_lot_closes_during_an_announcement(context, factory, buyer, monkeypatch):
    lot_id = await factory.create_lot()
    await buyer.submit_bid(lot_id, 8000)
    insert_alerts = announcements.insert_new_auction_alerts

    async def close_lot_before_commit(connection, auction_ids):
        await insert_alerts(connection, auction_ids)
        await factory.close_lot(lot_id)

    monkeypatch.setattr(announcements, "insert_new_auction_alerts", close_lot_before_commit)
    await announce_new_auctions(context)
    assert (await buyer.get_vehicle(lot_id))["status"] == "sold"
