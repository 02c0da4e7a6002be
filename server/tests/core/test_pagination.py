from tests.support.factory import build_vehicle_body


async def test_equal_sort_keys_are_paged_without_repeats(factory, buyer):
    bodies = [build_vehicle_body(startPriceEur=5000) for _ in range(45)]
    expected_ids = await factory.publish_vehicles(await factory.create_auction(), bodies)
    pages = [await buyer.get_json("/vehicles", sort="price_asc")]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await buyer.get_json("/vehicles", sort="price_asc", cursor=cursor))
    assert sorted(item["id"] for page in pages for item in page["items"]) == sorted(expected_ids)


async def test_invalid_cursor_is_a_validation_error(buyer):
    response = await buyer.get("/vehicles", params={"cursor": "not a cursor"})
    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "cursor")
