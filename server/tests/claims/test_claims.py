import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from lotlane.alerts.models import Alert
from tests.support.purchases import create_delivered_purchase, encode_photo, set_status, submit_claim


async def set_claim_status(operator, claim_id, status):
    return await operator.patch(f"/operator/claims/{claim_id}", json={"status": status})


@pytest.fixture
async def claim(buyer, purchase_id):
    return (await submit_claim(buyer, purchase_id, [encode_photo()])).raise_for_status().json()


async def test_claim_is_listed_and_marks_the_purchase(buyer, purchase_id, claim):
    assert (await buyer.get_json(f"/purchases/{purchase_id}/claims"))["items"] == [claim]
    assert (await buyer.get_json(f"/purchases/{purchase_id}"))["status"] == "claim_open"


async def test_claim_before_delivery_is_refused(factory, buyer):
    response = await submit_claim(buyer, await factory.create_purchase(buyer))
    assert (response.status_code, response.json()["claimRestriction"]) == (409, "not_delivered")


async def test_claim_eight_days_after_delivery_is_refused(factory, buyer):
    response = await submit_claim(buyer, await create_delivered_purchase(factory, buyer, hours_ago=192))
    assert (response.json()["code"], response.json()["claimRestriction"]) == (
        "claim_not_allowed",
        "period_over",
    )


async def test_concurrent_claims_open_one(buyer, purchase_id, upload_directory):
    responses = await asyncio.gather(*(submit_claim(buyer, purchase_id, [encode_photo()]) for _ in range(4)))
    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert len(list(upload_directory.glob("claims/*"))) == 1


async def test_concurrent_retries_store_one_claim(buyer, purchase_id, upload_directory):
    claim_id = str(uuid4())
    responses = await asyncio.gather(
        *(submit_claim(buyer, purchase_id, [encode_photo()], id=claim_id) for _ in range(4))
    )
    assert {(response.status_code, response.json()["id"]) for response in responses} == {(201, claim_id)}
    assert len(list(upload_directory.glob("claims/*"))) == 1
    assert (await buyer.get(responses[0].json()["photoUrls"][0])).status_code == 200


async def test_later_retry_returns_the_stored_claim(buyer, purchase_id, claim):
    assert (await submit_claim(buyer, purchase_id, [encode_photo()], id=claim["id"])).json() == claim


async def test_claim_id_of_another_purchase_is_refused(factory, rival, claim):
    response = await submit_claim(rival, await create_delivered_purchase(factory, rival), id=claim["id"])
    assert (response.status_code, response.json()["code"]) == (409, "claim_not_allowed")


@pytest.mark.parametrize("description", ["x" * 20, "🚗" * 2000, "x\r\n" * 1000, f"  {'x' * 2000}\n"], ids=len)
async def test_description_counts_code_points_after_trimming(buyer, purchase_id, description):
    assert (await submit_claim(buyer, purchase_id, description=description)).status_code == 201


@pytest.mark.parametrize(
    "description", [f"  {'x' * 19}  ", "🚗" * 19, "x" * 2001, "x" * 20 + "\x00"], ids=len
)
async def test_invalid_description_is_named(buyer, purchase_id, description):
    response = await submit_claim(buyer, purchase_id, description=description)
    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "description")


@pytest.mark.parametrize(
    "content_type", ["application/json", "multipart/form-data", "multipart/form-data; boundary=b"]
)
async def test_malformed_body_is_refused(buyer, purchase_id, content_type):
    path = f"/purchases/{purchase_id}/claims"
    response = await buyer.post(path, content=b"{}", headers={"Content-Type": content_type})
    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_other_company_has_no_access(rival, purchase_id, claim):
    assert (await submit_claim(rival, purchase_id, id=claim["id"])).status_code == 404
    assert (await rival.get(f"/purchases/{purchase_id}/claims")).status_code == 404
    assert (await rival.get(claim["photoUrls"][0])).status_code == 404


async def test_operator_reads_the_claims_photos(operator, claim):
    (listed_claim,) = (await operator.get("/operator/claims", params={"status": "submitted"})).json()["items"]
    assert (await operator.get(listed_claim["photoUrls"][0])).headers["Content-Type"] == "image/jpeg"


async def test_claim_in_review_blocks_another_claim(operator, buyer, purchase_id, claim):
    await set_claim_status(operator, claim["id"], "in_review")
    assert (await submit_claim(buyer, purchase_id)).json()["claimRestriction"] == "claim_open"


@pytest.mark.parametrize("decision", ["resolved", "rejected"])
async def test_decision_returns_to_delivered_with_same_deadline(operator, buyer, purchase_id, decision):
    purchase_before = await buyer.get_json(f"/purchases/{purchase_id}")
    await set_claim_status(operator, (await submit_claim(buyer, purchase_id)).json()["id"], decision)
    assert await buyer.get_json(f"/purchases/{purchase_id}") == purchase_before


async def test_repeated_decision_alerts_once(context, operator, claim):
    await set_claim_status(operator, claim["id"], "resolved")
    await set_claim_status(operator, claim["id"], "resolved")
    async with context.database.connect() as connection:
        result = await connection.scalars(
            select(Alert.parameters).where(Alert.parameters.has_key("claimStatus"))
        )
    assert result.all() == [{"status": "delivered", "claimStatus": "resolved"}]


async def test_decided_claim_cannot_change(operator, claim):
    await set_claim_status(operator, claim["id"], "rejected")
    assert (await set_claim_status(operator, claim["id"], "in_review")).json()["code"] == "invalid_transition"


async def test_purchase_with_open_claim_cannot_be_set_to_delivered(operator, purchase_id, claim):
    assert (await set_status(operator, purchase_id, "delivered")).json()["code"] == "invalid_transition"
