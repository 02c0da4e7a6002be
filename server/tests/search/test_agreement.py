"""List, summary and alerts are compared with a filter in plain Python, for seeded random criteria."""

import random
from collections import Counter
from statistics import median

import pytest
from sqlalchemy import select

from lotlane.saved_searches.matching import match_published_lots
from lotlane.saved_searches.models import PendingMatch
from tests.support.factory import build_vehicle_body, format_time_from_now

LOT_COUNT_PER_AUCTION = 25
SEARCH_COUNT = 25
OPTIONS = {
    "make": ["Volkswagen", "Škoda", "BMW"],
    "model": ["Golf", "Octavia", "Fabia"],
    "fuel": ["diesel", "petrol", "electric"],
    "gearbox": ["manual", "automatic"],
    "bodyType": ["van", "estate", "suv"],
    "country": ["DE", "FR", "IT"],
    "vatRegime": ["vat", "margin"],
    "auctionStatus": ["live", "upcoming"],
}
RANGES = {
    ("mileageMin", "mileageMax"): ("mileageKm", [0, 50_000, 100_000, 150_000]),
    ("priceMin", "priceMax"): ("startPriceEur", [4000, 8100, 12_200, 30_000]),
    ("registeredFrom", "registeredTo"): ("firstRegistration", ["2018-12-31", "2019-01-01", "2021-12-31"]),
}
QUERIES = {
    "vw": lambda lot: lot["make"] == "Volkswagen",
    "octa gasolio": lambda lot: lot["model"] == "Octavia" and lot["fuel"] == "diesel",
    "2019-2021": lambda lot: lot["firstRegistration"] >= "2019",
}


def generate_criteria(generator):
    criteria = {
        name: generator.sample(values, generator.randint(1, 2))
        for name, values in OPTIONS.items()
        if generator.random() < 0.25
    }
    for names, (_, values) in RANGES.items():
        bounds = zip(names, sorted(generator.choices(values, k=2)), strict=True)
        criteria |= {name: bound for name, bound in bounds if generator.random() < 0.2}
    if generator.random() < 0.25:
        criteria["query"] = generator.choice(list(QUERIES))
    return criteria


async def publish_random_lots(factory, generator):
    lots = []
    for status, start_minutes in (("live", -30), ("upcoming", 30)):
        for vat_regime in OPTIONS["vatRegime"]:
            auction_id = await factory.create_auction(
                vatRegime=vat_regime, startsAt=format_time_from_now(minutes=start_minutes)
            )
            bodies = []
            for _ in range(LOT_COUNT_PER_AUCTION):
                values = {name: generator.choice(options) for name, options in OPTIONS.items()}
                values |= {field: generator.choice(options) for field, options in RANGES.values()}
                values |= {"auctionStatus": status, "vatRegime": vat_regime}
                bodies.append(
                    build_vehicle_body(**values, locationCountry=values["country"], locationPostcode="10115")
                )
            await factory.publish_vehicles(auction_id, bodies)
            lots += bodies
    return lots


def filter_lots(lots, criteria, ignored_names=()):
    active = {name: value for name, value in criteria.items() if name not in ignored_names}
    return [
        lot
        for lot in lots
        if all(lot[name] in active[name] for name in OPTIONS if name in active)
        and all(
            active.get(minimum, lot[field]) <= lot[field] <= active.get(maximum, lot[field])
            for (minimum, maximum), (field, _) in RANGES.items()
        )
        and ("query" not in active or QUERIES[active["query"]](lot))
    ]


def assert_summary_agrees(summary, lots, criteria):
    matches = filter_lots(lots, criteria)
    assert summary["totalCount"] == summary["endingSoonCount"] == len(matches), criteria
    for name, field in (("medianPriceEur", "startPriceEur"), ("medianMileageKm", "mileageKm")):
        assert summary[name] == (median(lot[field] for lot in matches) if matches else None), criteria
    for name in OPTIONS:
        has_facet = name != "model" or "make" in criteria or "model" in criteria
        expected = Counter(lot[name] for lot in filter_lots(lots, criteria, [name]) if has_facet)
        assert {option["value"]: option["count"] for option in summary["facets"][name]} == expected, criteria
    histogram_count = sum(bucket["count"] for bucket in summary["priceHistogram"])
    assert histogram_count == len(filter_lots(lots, criteria, ["priceMin", "priceMax"])), criteria


@pytest.mark.parametrize("seed", range(4))
async def test_list_summary_and_alerts_agree(context, factory, buyer, seed):
    generator = random.Random(seed)
    criteria_by_id = {}
    for _ in range(SEARCH_COUNT):
        body = {"name": "Random", "criteria": generate_criteria(generator), "alertEnabled": True}
        criteria_by_id[(await buyer.post("/saved-searches", json=body)).json()["id"]] = body["criteria"]
    lots = await publish_random_lots(factory, generator)

    await match_published_lots(context)

    async with context.database.connect() as connection:
        rows = await connection.execute(select(PendingMatch))
    alerted_ids = {str(row.saved_search_id): set(map(str, row.vehicle_ids)) for row in rows}
    match_counts = {
        item["id"]: item["matchCount"] for item in (await buyer.get_json("/saved-searches"))["items"]
    }
    for search_id, criteria in criteria_by_id.items():
        expected_ids = {lot["id"] for lot in filter_lots(lots, criteria)}
        page = await buyer.get_json("/vehicles", limit=100, **criteria)
        assert {item["id"] for item in page["items"]} == expected_ids, criteria
        assert alerted_ids.get(search_id, set()) == expected_ids, criteria
        assert match_counts[search_id] == len(expected_ids), criteria
        assert_summary_agrees(await buyer.get_json("/vehicles/summary", **criteria), lots, criteria)
