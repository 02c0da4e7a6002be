import asyncio
from uuid import UUID

import pytest
from redis import RedisError
from sqlalchemy import text

from lotlane.alerts.announcements import announce_new_auctions
from lotlane.alerts.delivery import send_pending_alerts
from lotlane.alerts.tasks import push_pending_alerts
from lotlane.realtime.publishing import USER_CHANNEL
from tests.support.alerts import (
    FakePushGateway,
    collect_push_messages,
    insert_alert,
    register_device,
    subscribe_to_channel,
)
from tests.support.database import update_user

TOGGLE_BY_TYPE = {
    "outbid": "notify_outbid",
    "closing_soon": "notify_closing",
    "saved_search": "notify_saved_search",
    "new_auction": "notify_new_auction",
}


async def test_company_with_three_earlier_bids_gets_one_alert_and_one_push(context, factory, buyer, rival):
    lot_id = await factory.create_lot()
    await register_device(buyer, "phone")
    for index, bidder in enumerate([buyer, rival, buyer, rival, buyer]):
        await bidder.submit_bid(lot_id, 8000 + 100 * index)
    await collect_push_messages(context)
    await buyer.post("/alerts/read")

    await rival.submit_bid(lot_id, 9000)
    [message] = await collect_push_messages(context) + await collect_push_messages(context)
    assert (message.user_id, message.device_tokens) == (UUID(buyer.user_id), ["phone"])
    assert await buyer.get_json("/alerts/unread-count") == {"unreadCount": 1}


async def test_concurrent_workers_send_each_alert_once(context, buyer):
    alert_ids = [await insert_alert(context, buyer) for _ in range(20)]
    gateway = FakePushGateway()
    await asyncio.gather(*(send_pending_alerts(context, gateway) for _ in range(4)))
    assert sorted(str(message.alert.id) for message in gateway.messages) == sorted(alert_ids)


async def test_alert_is_sent_after_a_redis_failure(context, buyer, monkeypatch):
    async def refuse_publish(*_):
        raise RedisError("connection refused")

    alert_id = await insert_alert(context, buyer)
    monkeypatch.setattr(context.redis, "publish", refuse_publish)
    with pytest.raises(RedisError):
        await push_pending_alerts(context)
    assert [str(message.alert.id) for message in await collect_push_messages(context)] == [alert_id]


async def test_production_gateway_publishes_a_user_event(context, buyer):
    await register_device(buyer, "phone")
    await insert_alert(context, buyer, parameters={"amountEur": 8000})
    async with subscribe_to_channel(context, USER_CHANNEL) as receive_message:
        await push_pending_alerts(context)
        [event] = await receive_message()
    assert (event["user_id"], event["type"]) == (buyer.user_id, "alert")
    assert event["payload"]["deviceTokens"] == ["phone"]
    assert event["payload"]["alert"]["parameters"] == {"amountEur": 8000}


@pytest.mark.parametrize(("muted_type", "toggle"), TOGGLE_BY_TYPE.items())
async def test_toggle_mutes_only_the_push_of_its_type(context, buyer, muted_type, toggle):
    await register_device(buyer, "phone")
    await update_user(context, buyer, **{toggle: False})
    for alert_type in TOGGLE_BY_TYPE:
        await insert_alert(context, buyer, type=alert_type)
    messages = await collect_push_messages(context)
    assert [message.alert.type for message in messages if not message.device_tokens] == [muted_type]


@pytest.mark.parametrize("alert_type", ["won", "lot_withdrawn", "purchase_updated"])
async def test_type_without_a_toggle_is_always_pushed(context, buyer, alert_type):
    await register_device(buyer, "phone")
    await update_user(context, buyer, **dict.fromkeys(TOGGLE_BY_TYPE.values(), False))
    await insert_alert(context, buyer, type=alert_type)
    [message] = await collect_push_messages(context)
    assert message.device_tokens == ["phone"]


async def test_outbid_push_precedes_an_announcement_to_10000_users(context, factory, buyer, rival):
    async with context.database.connect() as connection:
        await connection.execute(
            text("""
                INSERT INTO users (id, company_id, email, name)
                SELECT gen_random_uuid(), :company_id, number || '@dealer.example', 'Dealer'
                FROM generate_series(1, 10000) AS number
            """),
            {"company_id": rival.company_id},
        )
    lot_id = await factory.create_lot()
    await announce_new_auctions(context)
    await buyer.submit_bid(lot_id, 8000)
    await rival.submit_bid(lot_id, 8100)
    assert (await collect_push_messages(context))[0].alert.type == "outbid"
