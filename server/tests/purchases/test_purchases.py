from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from lotlane.alerts.models import Alert, AlertType
from lotlane.purchases.models import PurchaseStatus
from lotlane.purchases.rules import find_claim_restriction
from tests.support.factory import format_time_from_now
from tests.support.purchases import create_delivered_purchase, set_status


@pytest.fixture
async def purchase_id(factory, buyer):
    return await factory.create_purchase(buyer)


async def load_purchase_alerts(context):
    async with context.database.connect() as connection:
        return (await connection.execute(select(Alert).where(Alert.type == AlertType.PURCHASE_UPDATED))).all()


async def test_each_status_keeps_its_timestamp(operator, buyer, purchase_id):
    await set_status(operator, purchase_id, "paid", occurredAt="2026-01-02T10:00:00Z")
    await set_status(operator, purchase_id, "in_transport", occurredAt="2026-01-03T10:00:00Z")
    await set_status(operator, purchase_id, "delivered", occurredAt="2026-01-05T11:00:00+01:00")
    purchase = await buyer.get_json(f"/purchases/{purchase_id}")
    assert [purchase[field] for field in ("paidAt", "inTransportAt", "deliveredAt", "claimDeadline")] == [
        "2026-01-02T10:00:00Z",
        "2026-01-03T10:00:00Z",
        "2026-01-05T10:00:00Z",
        "2026-01-12T10:00:00Z",
    ]


async def test_collected_vehicle_skips_transport(factory, buyer):
    purchase = await buyer.get_json(f"/purchases/{await create_delivered_purchase(factory, buyer)}")
    assert (purchase["status"], purchase["inTransportAt"]) == ("delivered", None)


@pytest.mark.parametrize(
    "statuses",
    [["delivered"], ["in_transport"], ["paid", "awaiting_payment"], ["paid", "delivered", "claim_open"]],
)
async def test_invalid_transition_is_refused(operator, purchase_id, statuses):
    responses = [await set_status(operator, purchase_id, status) for status in statuses]
    assert (responses[-1].status_code, responses[-1].json()["code"]) == (409, "invalid_transition")


async def test_future_timestamp_is_refused(operator, purchase_id):
    response = await set_status(operator, purchase_id, "paid", occurredAt=format_time_from_now(hours=1))
    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "occurredAt")


async def test_unknown_purchase_cannot_be_advanced(operator):
    assert (await set_status(operator, uuid4(), "paid")).status_code == 404


async def test_status_change_alerts_only_the_companys_users(context, factory, buyer, rival, purchase_id):
    colleague = await factory.create_buyer(buyer.company_id)
    await set_status(factory.operator, purchase_id, "paid")
    alerts = await load_purchase_alerts(context)
    assert {str(alert.user_id) for alert in alerts} == {buyer.user_id, colleague.user_id}
    assert (alerts[0].title, alerts[0].parameters) == ("Volkswagen Golf", {"status": "paid"})


async def test_repeated_status_changes_nothing(context, operator, purchase_id):
    first = await set_status(operator, purchase_id, "paid")
    second = await set_status(operator, purchase_id, "paid")
    assert second.json() == first.json()
    assert len(await load_purchase_alerts(context)) == 1


async def test_repeated_status_corrects_its_timestamp(operator, purchase_id):
    await set_status(operator, purchase_id, "paid")
    response = await set_status(operator, purchase_id, "paid", occurredAt="2026-01-02T10:00:00Z")
    assert response.json()["paidAt"] == "2026-01-02T10:00:00Z"


async def test_summary_totals_the_unpaid_purchases(factory, buyer, purchase_id):
    await factory.create_purchase(buyer, startPriceEur=5000)
    await create_delivered_purchase(factory, buyer)
    assert await buyer.get_json("/purchases/summary") == {
        "purchaseCount": 3,
        "awaitingPaymentCount": 2,
        "awaitingPaymentEur": 13_000,
    }


async def test_other_company_sees_no_purchase(rival, purchase_id):
    assert (await rival.get(f"/purchases/{purchase_id}")).status_code == 404
    assert (await rival.get_json("/purchases"))["items"] == []
    assert (await rival.get_json("/purchases/summary"))["purchaseCount"] == 0


async def test_operator_filters_purchases_by_status(factory, operator, rival, purchase_id):
    await create_delivered_purchase(factory, rival)
    response = await operator.get("/operator/purchases", params={"status": "awaiting_payment"})
    assert [(item["id"], item["vatRegime"]) for item in response.json()["items"]] == [(purchase_id, "vat")]


@pytest.mark.parametrize(
    ("elapsed", "expected_restriction"),
    [(timedelta(hours=168), None), (timedelta(hours=168, seconds=1), "period_over")],
)
def test_claim_period_includes_its_deadline(elapsed, expected_restriction):
    delivered_at = datetime(2026, 3, 25, tzinfo=UTC)
    restriction = find_claim_restriction(PurchaseStatus.DELIVERED, delivered_at, delivered_at + elapsed)
    assert restriction == expected_restriction
