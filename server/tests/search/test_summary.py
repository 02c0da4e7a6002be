from tests.support.factory import build_vehicle_body, format_time_from_now


async def publish_lots(factory, *overrides):
    bodies = [build_vehicle_body(**fields) for fields in overrides]
    await factory.publish_vehicles(await factory.create_auction(), bodies)


def get_counts(summary, facet_name):
    return {option["value"]: option["count"] for option in summary["facets"][facet_name]}


async def test_facet_applies_every_filter_except_its_own(factory, buyer):
    await publish_lots(
        factory,
        {"fuel": "diesel", "bodyType": "van"},
        {"fuel": "petrol", "bodyType": "van"},
        {"fuel": "lpg", "bodyType": "suv"},
    )

    summary = await buyer.get_json("/vehicles/summary", fuel="diesel", bodyType="van")

    assert summary["totalCount"] == 1
    assert get_counts(summary, "fuel") == {"diesel": 1, "petrol": 1}
    assert get_counts(summary, "bodyType") == {"van": 1}


async def test_spellings_of_make_share_one_option(factory, buyer):
    await publish_lots(factory, {"make": "Škoda"}, {"make": "Škoda"}, {"make": "SKODA"})

    assert get_counts(await buyer.get_json("/vehicles/summary"), "make") == {"Škoda": 3}


async def test_models_are_narrowed_by_make(factory, buyer):
    await publish_lots(factory, {"make": "Seat", "model": "Leon"}, {"make": "Audi", "model": "A4"})

    assert get_counts(await buyer.get_json("/vehicles/summary", make="Seat"), "model") == {"Leon": 1}


async def test_closed_lots_are_counted_when_selected(factory, buyer):
    await factory.create_lot()
    await factory.close_lot(await factory.create_lot())

    summary = await buyer.get_json("/vehicles/summary", auctionStatus="closed")

    assert summary["totalCount"] == 1
    assert get_counts(summary, "auctionStatus") == {"live": 1, "closed": 1}


async def test_ending_soon_count_covers_24_hours(factory, buyer):
    await publish_lots(
        factory, {"lotEndsAt": format_time_from_now(hours=23)}, {"lotEndsAt": format_time_from_now(hours=25)}
    )

    assert (await buyer.get_json("/vehicles/summary"))["endingSoonCount"] == 1


async def test_outlier_does_not_stretch_histogram(factory, buyer):
    await publish_lots(factory, *[{"startPriceEur": 8000}] * 49, {"startPriceEur": 400_000})

    histogram = (await buyer.get_json("/vehicles/summary"))["priceHistogram"]

    assert [bucket for bucket in histogram if bucket["count"]] == [
        {"fromEur": 8000, "toEur": 8500, "count": 49},
        {"fromEur": 11_500, "toEur": None, "count": 1},
    ]
