from uuid import uuid4

from tests.support.factory import format_time_from_now


async def list_favourite_ids(buyer):
    return [vehicle["id"] for vehicle in (await buyer.get_json("/favourites"))["items"]]


async def create_favourite(factory, buyer, **overrides):
    vehicle_id = await factory.create_lot(**overrides)
    (await buyer.put(f"/favourites/{vehicle_id}")).raise_for_status()
    return vehicle_id


async def test_added_vehicle_is_listed_and_marked(factory, buyer):
    vehicle_id = await create_favourite(factory, buyer)

    assert await list_favourite_ids(buyer) == [vehicle_id]
    assert (await buyer.get_vehicle(vehicle_id))["isFavourite"] is True


async def test_adding_twice_stores_one_favourite(factory, buyer):
    vehicle_id = await create_favourite(factory, buyer)

    response = await buyer.put(f"/favourites/{vehicle_id}")

    assert response.status_code == 204
    assert (await buyer.get_json("/favourites"))["totalCount"] == 1


async def test_adding_unknown_vehicle_is_not_found(buyer):
    assert (await buyer.put(f"/favourites/{uuid4()}")).status_code == 404


async def test_removing_is_idempotent(factory, buyer):
    vehicle_id = await create_favourite(factory, buyer)

    responses = [await buyer.delete(f"/favourites/{vehicle_id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_favourite_ids(buyer) == []


async def test_colleague_does_not_see_favourite(factory, buyer):
    colleague = await factory.create_buyer(buyer.company_id)
    vehicle_id = await create_favourite(factory, buyer)

    assert await colleague.get_json("/favourites") == {"items": [], "nextCursor": None, "totalCount": 0}
    assert (await colleague.get_vehicle(vehicle_id))["isFavourite"] is False


async def test_other_user_cannot_remove_favourite(factory, buyer, rival):
    vehicle_id = await create_favourite(factory, buyer)

    await rival.delete(f"/favourites/{vehicle_id}")

    assert await list_favourite_ids(buyer) == [vehicle_id]


async def test_pages_list_open_lots_by_end_before_closed_lots(factory, buyer):
    closed_id = await create_favourite(factory, buyer)
    later_id = await create_favourite(factory, buyer, lotEndsAt=format_time_from_now(minutes=50))
    sooner_id = await create_favourite(factory, buyer, lotEndsAt=format_time_from_now(minutes=10))
    await factory.close_lot(closed_id)

    first_page = await buyer.get_json("/favourites", limit=2)
    second_page = await buyer.get_json("/favourites", limit=2, cursor=first_page["nextCursor"])

    assert [vehicle["id"] for vehicle in first_page["items"]] == [sooner_id, later_id]
    assert [vehicle["id"] for vehicle in second_page["items"]] == [closed_id]
    assert first_page["totalCount"] == 3
