import pytest

from tests.support.transport import set_delivery_address


async def get_delivery_address(buyer):
    user = await buyer.get_json("/me")
    return user["deliveryCountry"], user["deliveryPostcode"], user["deliveryTown"]


async def test_address_is_normalized_and_gets_its_town(buyer):
    await set_delivery_address(buyer, "nl", "nl-1012ab")
    assert await get_delivery_address(buyer) == ("NL", "1012 AB", "Amsterdam")


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"deliveryCountry": "DE", "deliveryPostcode": "1067"}, "invalid_postcode"),
        ({"deliveryCountry": "DE", "deliveryPostcode": "00000"}, "unknown_postcode"),
        ({"deliveryCountry": "ES", "deliveryPostcode": "35001"}, "transport_not_available"),
        ({"deliveryCountry": "IT"}, "validation_failed"),
        ({"deliveryCountry": None, "deliveryPostcode": "10115"}, "validation_failed"),
    ],
)
async def test_refused_address_leaves_the_stored_one(buyer, changes, expected_code):
    await set_delivery_address(buyer)
    assert (await buyer.patch("/me", json=changes)).json()["code"] == expected_code
    assert await get_delivery_address(buyer) == ("DE", "10115", "Berlin")


async def test_postcode_alone_keeps_the_country(buyer):
    await set_delivery_address(buyer)
    await buyer.patch("/me", json={"deliveryPostcode": "01067"})
    assert await get_delivery_address(buyer) == ("DE", "01067", "Dresden")


async def test_nulls_remove_the_address(buyer):
    await set_delivery_address(buyer)
    await set_delivery_address(buyer, None, None)
    assert await get_delivery_address(buyer) == (None, None, None)


async def test_other_changes_keep_the_address(buyer):
    await set_delivery_address(buyer)
    await buyer.patch("/me", json={"notifyOutbid": False})
    assert await get_delivery_address(buyer) == ("DE", "10115", "Berlin")


async def test_address_belongs_to_one_user(factory, buyer):
    colleague = await factory.create_buyer(buyer.company_id)
    await set_delivery_address(buyer)
    assert await get_delivery_address(colleague) == (None, None, None)
