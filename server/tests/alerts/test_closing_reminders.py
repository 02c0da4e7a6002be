import asyncio
from datetime import datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import insert

from lotlane.alerts.closing_reminders import create_closing_soon_alerts
from lotlane.vehicles.models import Favourite
from tests.support.alerts import list_alerts
from tests.support.database import update_user
from tests.support.factory import format_time_from_now


async def save_favourite(context, buyer, lot_id):
    async with context.database.connect() as connection:
        await connection.execute(
            insert(Favourite).values(user_id=UUID(buyer.user_id), vehicle_id=UUID(lot_id))
        )


async def list_reminders(buyer):
    return (await buyer.get_json("/alerts/closing-reminders"))["items"]


@pytest.mark.parametrize(("minutes_left", "expected_count"), [(11, 0), (10, 1)])
async def test_bidder_is_alerted_ten_minutes_before_the_end(
    context, factory, buyer, minutes_left, expected_count
):
    lot_id = await factory.create_lot(lotEndsAt=format_time_from_now(minutes=minutes_left))
    await buyer.submit_bid(lot_id, 8000)
    await create_closing_soon_alerts(context)
    assert len(await list_alerts(buyer, "closing_soon")) == expected_count


async def test_user_who_saved_the_lot_gets_its_end_time(context, factory, buyer):
    ends_at = format_time_from_now(minutes=9)
    await save_favourite(context, buyer, await factory.create_lot(lotEndsAt=ends_at))
    await create_closing_soon_alerts(context)
    [alert] = await list_alerts(buyer, "closing_soon")
    assert datetime.fromisoformat(alert["parameters"]["lotEndsAt"]) == datetime.fromisoformat(ends_at)


async def test_user_is_alerted_once_despite_extensions_and_concurrent_runs(context, factory, buyer, rival):
    lot_id = await factory.create_lot(lotEndsAt=format_time_from_now(minutes=1))
    await save_favourite(context, buyer, lot_id)
    await buyer.submit_bid(lot_id, 8000)
    await asyncio.gather(*(create_closing_soon_alerts(context) for _ in range(4)))
    await rival.submit_bid(lot_id, 8100)
    await create_closing_soon_alerts(context)
    assert len(await list_alerts(buyer, "closing_soon")) == 1


async def test_rejected_bid_causes_no_alert(context, factory, buyer):
    await buyer.submit_bid(await factory.create_lot(lotEndsAt=format_time_from_now(minutes=9)), 100)
    await create_closing_soon_alerts(context)
    assert await list_alerts(buyer, "closing_soon") == []


async def test_ended_lot_causes_no_alert(context, factory, buyer):
    lot_id = await factory.create_lot()
    await buyer.submit_bid(lot_id, 8000)
    await factory.expire_lot(lot_id)
    await create_closing_soon_alerts(context)
    assert await list_alerts(buyer, "closing_soon") == []


async def test_reminders_cover_the_users_bids_and_favourites_in_order(context, factory, buyer, rival):
    bid_lot_id = await factory.create_lot(lotEndsAt=format_time_from_now(minutes=40))
    saved_lot_id = await factory.create_lot(lotEndsAt=format_time_from_now(minutes=20))
    await buyer.submit_bid(bid_lot_id, 8000)
    await save_favourite(context, buyer, saved_lot_id)
    assert [reminder["vehicleId"] for reminder in await list_reminders(buyer)] == [saved_lot_id, bid_lot_id]
    assert await list_reminders(rival) == []


async def test_reminder_is_due_ten_minutes_before_the_end(factory, buyer):
    await buyer.submit_bid(await factory.create_lot(), 8000)
    [reminder] = await list_reminders(buyer)
    lead_time = datetime.fromisoformat(reminder["lotEndsAt"]) - datetime.fromisoformat(reminder["remindAt"])
    assert lead_time == timedelta(minutes=10)


async def test_muted_user_has_no_reminders(context, factory, buyer):
    await buyer.submit_bid(await factory.create_lot(), 8000)
    await update_user(context, buyer, notify_closing=False)
    assert await list_reminders(buyer) == []


async def test_withdrawn_lot_has_no_reminder(factory, operator, buyer):
    lot_id = await factory.create_lot()
    await buyer.submit_bid(lot_id, 8000)
    await operator.post(f"/operator/vehicles/{lot_id}/withdrawal")
    assert await list_reminders(buyer) == []
