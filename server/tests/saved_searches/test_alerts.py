import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select, update

from lotlane.alerts.models import Alert, AlertType
from lotlane.operator.auctions import lock_auction
from lotlane.operator.schemas import VehicleInput
from lotlane.operator.vehicles import insert_vehicles
from lotlane.saved_searches.models import SavedSearch
from lotlane.saved_searches.tasks import process_saved_searches
from tests.support.factory import build_vehicle_body


async def save_search(buyer, alert_enabled=True):
    body = {"name": "Diesels", "criteria": {"fuel": ["diesel"]}, "alertEnabled": alert_enabled}
    return (await buyer.post("/saved-searches", json=body)).raise_for_status().json()["id"]


async def run_job_and_list_alerts(context):
    await process_saved_searches(context)
    statement = select(Alert).where(Alert.type == AlertType.SAVED_SEARCH).order_by(Alert.created_at)
    async with context.database.connect() as connection:
        return (await connection.execute(statement)).all()


async def run_job_and_count_matches(context):
    return [alert.parameters["matchCount"] for alert in await run_job_and_list_alerts(context)]


async def advance_clock(context, minutes):
    async with context.database.connect() as connection:
        await connection.execute(
            update(SavedSearch).values(
                last_notified_at=SavedSearch.last_notified_at - timedelta(minutes=minutes)
            )
        )


@pytest.fixture
async def notified_search_id(context, factory, buyer):
    """A search that has just sent an alert for one lot."""
    search_id = await save_search(buyer)
    await factory.create_lot()
    await process_saved_searches(context)
    return search_id


async def test_batch_of_lots_creates_one_alert(context, factory, buyer):
    search_id = await save_search(buyer)
    bodies = [build_vehicle_body(model=model) for model in ("Golf", "Passat", "Tiguan")]
    await factory.publish_vehicles(await factory.create_auction(), [*bodies, build_vehicle_body(fuel="lpg")])

    [alert] = await run_job_and_list_alerts(context)

    assert (str(alert.user_id), str(alert.target_id), alert.title) == (buyer.user_id, search_id, "Diesels")
    assert alert.parameters == {"matchCount": 3, "vehicleNames": ["Volkswagen Golf", "Volkswagen Passat"]}


async def test_concurrent_jobs_create_one_alert(context, factory, buyer):
    await save_search(buyer)
    await factory.create_lot()

    await asyncio.gather(*(process_saved_searches(context) for _ in range(4)))
    await advance_clock(context, minutes=60)

    assert await run_job_and_count_matches(context) == [1]


async def test_lot_published_before_saving_is_not_new(context, factory, buyer):
    await factory.create_lot()
    await save_search(buyer)

    assert await run_job_and_count_matches(context) == []


async def test_lot_published_before_enabling_alert_is_not_new(context, factory, buyer):
    search_id = await save_search(buyer, alert_enabled=False)
    await factory.create_lot()
    await buyer.patch(f"/saved-searches/{search_id}", json={"alertEnabled": True})

    assert await run_job_and_count_matches(context) == []


async def test_rename_keeps_queued_match(context, factory, buyer):
    search_id = await save_search(buyer)
    await factory.create_lot()
    await buyer.patch(f"/saved-searches/{search_id}", json={"name": "Fleet"})

    assert await run_job_and_count_matches(context) == [1]


async def test_disabled_alert_is_not_sent(context, factory, buyer):
    await save_search(buyer, alert_enabled=False)
    await factory.create_lot()

    assert await run_job_and_count_matches(context) == []


async def test_lot_of_concurrent_transaction_is_matched_after_commit(context, factory, buyer):
    auction_id = await factory.create_auction()
    async with context.database.begin() as connection:
        auction = await lock_auction(connection, UUID(auction_id))
        await insert_vehicles(connection, auction, [VehicleInput.model_validate(build_vehicle_body())])
        await save_search(buyer)
        await factory.create_lot(fuel="petrol")
        await process_saved_searches(context)

    assert await run_job_and_count_matches(context) == [1]


async def test_republished_lot_is_not_new(context, factory, buyer):
    auction_id, body = await factory.create_auction(), build_vehicle_body()
    await factory.publish_vehicles(auction_id, [body])
    await save_search(buyer)
    await factory.publish_vehicles(auction_id, [body | {"mileageKm": 1}])

    assert await run_job_and_count_matches(context) == []


@pytest.mark.usefixtures("notified_search_id")
async def test_matches_within_hour_are_summarised_when_it_ends(context, factory):
    await factory.create_lot()
    await process_saved_searches(context)
    await factory.create_lot()

    await advance_clock(context, minutes=59)
    assert await run_job_and_count_matches(context) == [1]
    await advance_clock(context, minutes=1)
    assert await run_job_and_count_matches(context) == [1, 2]


@pytest.mark.usefixtures("notified_search_id")
async def test_summary_omits_closed_lots(context, factory):
    closed_id = await factory.create_lot()
    await factory.create_lot()
    await process_saved_searches(context)
    await factory.close_lot(closed_id)
    await advance_clock(context, minutes=60)

    assert await run_job_and_count_matches(context) == [1, 1]


async def test_disabling_alert_discards_pending_matches(context, factory, buyer, notified_search_id):
    await factory.create_lot()
    await process_saved_searches(context)
    for is_enabled in (False, True):
        await buyer.patch(f"/saved-searches/{notified_search_id}", json={"alertEnabled": is_enabled})
    await advance_clock(context, minutes=60)

    assert await run_job_and_count_matches(context) == [1]
