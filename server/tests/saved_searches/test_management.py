import asyncio
from uuid import uuid4

import pytest


async def save_search(buyer, **overrides):
    body = {"name": "Diesels", "criteria": {"fuel": ["diesel"]}, "alertEnabled": True} | overrides
    return await buyer.post("/saved-searches", json=body)


async def list_searches(buyer):
    return (await buyer.get_json("/saved-searches"))["items"]


async def test_saved_search_is_listed_with_its_match_count(factory, buyer):
    await factory.create_lot(fuel="diesel")
    await factory.create_lot(fuel="petrol")

    response = await save_search(buyer, name="  Vans DE ")

    assert response.status_code == 201
    [search] = await list_searches(buyer)
    assert (search["name"], search["criteria"]["fuel"], search["matchCount"]) == ("Vans DE", ["diesel"], 1)


async def test_new_match_count_covers_lots_since_last_run(factory, buyer):
    search_id = (await save_search(buyer, alertEnabled=False)).json()["id"]
    await factory.create_lot()
    await buyer.post(f"/saved-searches/{search_id}/runs")
    await factory.create_lot()

    [search] = await list_searches(buyer)

    assert (search["matchCount"], search["newMatchCount"]) == (2, 1)


async def test_rename_keeps_alert(buyer):
    search_id = (await save_search(buyer)).json()["id"]

    search = (await buyer.patch(f"/saved-searches/{search_id}", json={"name": "Fleet"})).json()

    assert (search["name"], search["alertEnabled"]) == ("Fleet", True)


async def test_deleted_search_is_not_listed(buyer):
    search_id = (await save_search(buyer)).json()["id"]

    await buyer.delete(f"/saved-searches/{search_id}")

    assert await list_searches(buyer) == []


async def test_repeated_request_saves_one_search(buyer):
    search_id = str(uuid4())

    responses = [await save_search(buyer, id=search_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert len(await list_searches(buyer)) == 1


async def test_concurrent_requests_cannot_exceed_limit(buyer):
    responses = await asyncio.gather(*(save_search(buyer) for _ in range(30)))

    refusals = [response.json()["code"] for response in responses if response.status_code != 201]
    assert refusals == ["saved_search_limit_reached"] * 5
    assert len(await list_searches(buyer)) == 25


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"name": "x" * 51}, "name"),
        ({"criteria": {"fule": ["diesel"]}}, "criteria.fule"),
        ({"criteria": {"priceMin": 2, "priceMax": 1}}, "criteria.priceMax"),
    ],
)
async def test_invalid_field_is_named(buyer, overrides, expected_field):
    response = await save_search(buyer, **overrides)

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fields"]] == [expected_field]


async def test_colleague_cannot_see_or_change_search(factory, buyer):
    search = (await save_search(buyer)).json()
    colleague = await factory.create_buyer(buyer.company_id, isAdmin=True)
    path = f"/saved-searches/{search['id']}"

    responses = [
        await colleague.patch(path, json={"name": "Changed"}),
        await colleague.post(f"{path}/runs"),
        await colleague.delete(path),
        await save_search(colleague, id=search["id"], name="Changed"),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert await list_searches(colleague) == []
    assert await list_searches(buyer) == [search]
