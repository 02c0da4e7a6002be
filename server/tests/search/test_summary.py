from tests.support.factory import build_vehicle_body


async def publish(factory, *overrides):
    bodies = [build_vehicle_body(**fields) for fields in overrides]
    await factory.publish_vehicles(await factory.create_auction(), bodies)


def get_counts(summary, facet_name):
    return {option["value"]: option["count"] for option in summary["facets"][facet_name]}


async def test_facet_applies_every_filter_except_its_own(factory, buyer):
    await publish(
        factory,
        {"fuel": "diesel", "bodyType": "van"},
        {"fuel": "petrol", "bodyType": "van"},
        {"fuel": "lpg", "bodyType": "suv"},
    )

    summary = await buyer.get_json("/vehicles/summary", fuel="diesel", bodyType="van")

    assert summary["totalCount"] == 1
    assert get_counts(summary, "fuel") == {"diesel": 1, "petrol": 1}
    assert get_counts(summary, "bodyType") == {"van": 1}
