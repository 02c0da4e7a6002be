import pytest


async def test_profile_is_the_callers(buyer, rival):
    assert (await buyer.get_json("/me"))["email"] == buyer.email
    assert (await rival.get_json("/me"))["email"] == rival.email


async def test_omitted_field_keeps_its_value(buyer):
    await buyer.patch("/me", json={"preferredMakes": ["Audi"]})
    await buyer.patch("/me", json={"notifyOutbid": False})
    user = await buyer.get_json("/me")
    assert (user["preferredMakes"], user["notifyOutbid"]) == (["Audi"], False)


async def test_change_does_not_affect_a_colleague(factory, buyer):
    colleague = await factory.create_buyer(buyer.company_id)
    expected_profile = await colleague.get_json("/me")
    await buyer.patch("/me", json={"locale": "pl", "preferredMakes": ["Audi"], "notifyOutbid": False})
    assert await colleague.get_json("/me") == expected_profile


async def test_buyer_cannot_change_the_operators_fields(buyer, rival):
    expected_profile = await buyer.get_json("/me")
    changes = {"isAdmin": not expected_profile["isAdmin"], "companyId": str(rival.company_id)}
    await buyer.patch("/me", json=changes)
    assert await buyer.get_json("/me") == expected_profile


@pytest.mark.parametrize(
    "changes",
    [{"locale": "xx"}, {"notifyOutbid": None}, {"preferredCountries": ["Germany"]}, {"preferredMakes": [""]}],
)
async def test_invalid_value_is_refused(buyer, changes):
    assert (await buyer.patch("/me", json=changes)).status_code == 422
