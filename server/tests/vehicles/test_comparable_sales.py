from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from lotlane.auctions.models import Vehicle
from lotlane.vehicles.comparable_sales import calculate_sale_statistics

SUBJECT = {"mileageKm": 80_000, "firstRegistration": "2021-03-01"}


async def create_sales(factory, winner, prices_eur):
    return [await factory.create_purchase(winner, startPriceEur=price, **SUBJECT) for price in prices_eur]


async def get_statistics(buyer, vehicle_id):
    return (await buyer.get_json(f"/vehicles/{vehicle_id}/comparable-sales"))["statistics"]


@pytest.fixture
async def subject_id(factory, rival):
    """A lot with four comparable sales, one fewer than the statistics need."""
    await create_sales(factory, rival, [8000, 9000, 10_000, 12_000])
    return await factory.create_lot(**SUBJECT)


async def test_four_sales_are_hidden(buyer, subject_id):
    assert await get_statistics(buyer, subject_id) is None


async def test_five_sales_give_statistics_without_buyers(factory, buyer, rival, subject_id):
    await create_sales(factory, rival, [9100])

    assert await get_statistics(buyer, subject_id) == {
        "saleCount": 5,
        "medianEur": 9100,
        "minEur": 8000,
        "maxEur": 12_000,
        "bucketCounts": [1, 1, 1, 1, 0, 0, 0, 1],
    }


@pytest.mark.parametrize(
    ("difference", "is_comparable"),
    [
        ({"make": "VOLKSWAGEN", "model": "golf"}, True),
        ({"make": "Seat"}, False),
        ({"model": "Polo"}, False),
        ({"fuel": "petrol"}, False),
        ({"firstRegistration": "2020-03-01"}, True),
        ({"firstRegistration": "2020-02-29"}, False),
        ({"firstRegistration": "2022-03-01"}, True),
        ({"firstRegistration": "2022-03-02"}, False),
        ({"mileageKm": 60_000}, True),
        ({"mileageKm": 59_999}, False),
        ({"mileageKm": 100_000}, True),
        ({"mileageKm": 100_001}, False),
    ],
)
async def test_similarity_bounds(factory, buyer, rival, subject_id, difference, is_comparable):
    await factory.create_purchase(rival, **SUBJECT | difference)

    assert (await get_statistics(buyer, subject_id) is not None) == is_comparable


async def test_other_vat_regime_is_not_comparable(factory, buyer, rival, subject_id):
    await factory.create_purchase(
        rival, auction_id=await factory.create_auction(vatRegime="margin"), **SUBJECT
    )

    assert await get_statistics(buyer, subject_id) is None


@pytest.mark.parametrize(("days_ago", "is_comparable"), [(179, True), (181, False)])
async def test_sale_period_is_180_days(context, factory, buyer, rival, subject_id, days_ago, is_comparable):
    [sold_id] = await create_sales(factory, rival, [9000])
    async with context.database.connect() as connection:
        await connection.execute(
            update(Vehicle)
            .where(Vehicle.id == UUID(sold_id))
            .values(lot_ends_at=datetime.now(UTC) - timedelta(days=days_ago))
        )

    assert (await get_statistics(buyer, subject_id) is not None) == is_comparable


async def test_open_lot_with_bid_is_not_a_sale(factory, buyer, rival, subject_id):
    await rival.submit_bid(await factory.create_lot(**SUBJECT), 8000)

    assert await get_statistics(buyer, subject_id) is None


async def test_sold_vehicle_is_not_compared_with_itself(factory, buyer, rival, subject_id):
    await rival.submit_bid(subject_id, 8000)
    await factory.close_lot(subject_id)

    assert await get_statistics(buyer, subject_id) is None


async def test_unknown_vehicle_is_not_found(buyer):
    assert (await buyer.get(f"/vehicles/{uuid4()}/comparable-sales")).status_code == 404


def test_median_of_even_count_is_rounded_up():
    assert calculate_sale_statistics([100, 200, 300, 401, 500, 600]).median_eur == 351


def test_equal_prices_share_one_bucket():
    assert calculate_sale_statistics([8000] * 5).bucket_counts == [5, 0, 0, 0, 0, 0, 0, 0]
