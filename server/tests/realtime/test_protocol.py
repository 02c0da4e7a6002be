import json
from uuid import uuid4

import pytest

from lotlane.realtime import protocol
from lotlane.realtime.schemas import MAX_SUBSCRIPTION_COUNT
from lotlane.realtime.session_checks import disconnect_unauthorized_subscribers

TOO_MANY_LOT_IDS = [str(uuid4()) for _ in range(MAX_SUBSCRIPTION_COUNT + 1)]


async def test_ping_is_answered(live_server, buyer):
    client = await live_server.connect_buyer(buyer)
    await client.send_message(type="ping")
    assert await client.receive_message() == {"type": "pong"}


@pytest.mark.parametrize(
    "message", [{"type": "authenticate", "accessToken": "invalid"}, {"type": "subscribe", "lotIds": []}]
)
async def test_socket_without_a_valid_token_is_closed(live_server, message):
    client = await live_server.open_socket()
    await client.send_message(**message)
    assert await client.receive_error() == ("invalid_token", 4401)


async def test_socket_that_never_authenticates_is_closed(live_server, monkeypatch):
    monkeypatch.setattr(protocol, "AUTHENTICATION_TIMEOUT_SEC", 0.01)
    client = await live_server.open_socket()
    assert await client.receive_error() == ("validation_failed", 4422)


@pytest.mark.parametrize(
    "frame",
    [
        "not json",
        b"\x00",
        '{"type":"bid"}',
        '{"type":"subscribe","lotIds":["27"]}',
        pytest.param(json.dumps({"type": "subscribe", "lotIds": TOO_MANY_LOT_IDS}), id="too-many-lots"),
    ],
)
async def test_invalid_message_closes_the_socket(live_server, buyer, frame):
    client = await live_server.connect_buyer(buyer)
    await client.connection.send(frame)
    assert await client.receive_error() == ("validation_failed", 4422)


async def test_oversized_message_closes_the_socket(live_server, buyer):
    client = await live_server.connect_buyer(buyer)
    await client.connection.send(" " * (protocol.MAX_MESSAGE_LENGTH + 1))
    assert await client.receive_error() == ("payload_too_large", 4413)


async def test_too_many_messages_close_the_socket(live_server, buyer, monkeypatch):
    monkeypatch.setattr(protocol, "MESSAGE_WINDOW_SEC", 3600)
    client = await live_server.connect_buyer(buyer)
    for _ in range(protocol.MAX_MESSAGE_COUNT + 1):
        await client.send_message(type="ping")
    assert await client.receive_error() == ("rate_limited", 4429)


async def test_suspension_closes_an_open_socket(live_server, factory, buyer):
    client = await live_server.connect_buyer(buyer)
    await factory.upsert_company(buyer.company_id, status="suspended")
    assert await client.receive_error() == ("company_suspended", 4403)


async def test_sign_out_closes_an_open_socket(live_server, context, buyer):
    client = await live_server.connect_buyer(buyer)
    await buyer.post("/auth/sign-out")
    await disconnect_unauthorized_subscribers(context, live_server.hub)
    assert await client.receive_error() == ("invalid_token", 4401)


async def test_session_check_keeps_an_authorized_socket(live_server, context, buyer):
    client = await live_server.connect_buyer(buyer)
    await disconnect_unauthorized_subscribers(context, live_server.hub)
    await client.send_message(type="ping")
    assert await client.receive_message() == {"type": "pong"}
