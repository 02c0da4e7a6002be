import pytest

from tests.support.alerts import collect_push_messages, insert_alert, register_device


async def get_addressed_tokens(context, buyer):
    await insert_alert(context, buyer)
    [message] = await collect_push_messages(context)
    return message.device_tokens


async def test_new_token_replaces_the_sessions_previous_one(context, buyer):
    await register_device(buyer, "previous")
    await register_device(buyer, "current")
    assert await get_addressed_tokens(context, buyer) == ["current"]


async def test_sign_out_removes_the_token(context, buyer):
    await register_device(buyer, "phone")
    await buyer.post("/auth/sign-out")
    assert await get_addressed_tokens(context, buyer) == []


async def test_token_moves_to_the_next_user_of_the_device(context, buyer, rival):
    await register_device(buyer, "phone")
    await register_device(rival, "phone")
    assert await get_addressed_tokens(context, buyer) == []
    assert await get_addressed_tokens(context, rival) == ["phone"]


@pytest.mark.parametrize("overrides", [{"token": ""}, {"token": "a\x00"}, {"platform": "watch"}])
async def test_invalid_token_is_refused(buyer, overrides):
    response = await buyer.put("/device-token", json={"token": "phone", "platform": "ios"} | overrides)
    assert response.status_code == 422
