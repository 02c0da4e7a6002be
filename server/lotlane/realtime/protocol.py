"""Serves one socket. `docs/live-updates.md` describes the messages."""

import asyncio
import json
import time
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import exc

from lotlane.accounts.authentication import Buyer, load_buyer
from lotlane.accounts.tokens import InvalidTokenError, decode_session_id
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, InvalidFieldsError
from lotlane.realtime.hub import Hub
from lotlane.realtime.schemas import AuthenticateMessage, ClientMessage, SubscribeMessage
from lotlane.realtime.service import load_lots
from lotlane.realtime.subscriber import LotUpdate, Subscriber

AUTHENTICATION_TIMEOUT_SEC = 10
MAX_MESSAGE_LENGTH = 16_384
MAX_MESSAGE_COUNT = 100
MESSAGE_WINDOW_SEC = 10
# The close code is this number plus the error's HTTP status.
CLOSE_CODE_BASE = 4000

CLIENT_MESSAGE_ADAPTER: TypeAdapter[ClientMessage] = TypeAdapter(ClientMessage)


async def serve_socket(context: AppContext, hub: Hub, socket: WebSocket) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            subscriber = Subscriber(await authenticate_socket(context, socket))
            await exchange_messages(context, hub, socket, subscriber)
        except ApiError as error:
            await close_socket(socket, error)
        except (exc.OperationalError, exc.TimeoutError):
            await close_socket(socket, ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable"))


async def authenticate_socket(context: AppContext, socket: WebSocket) -> Buyer:
    try:
        message = await asyncio.wait_for(receive_message(socket), AUTHENTICATION_TIMEOUT_SEC)
    except TimeoutError:
        # Not `invalid_token`, which would sign out a user whose connection is merely slow.
        raise InvalidFieldsError({"accessToken": f"not sent within {AUTHENTICATION_TIMEOUT_SEC} s"}) from None
    if not isinstance(message, AuthenticateMessage):
        raise InvalidTokenError
    return await load_buyer(context, decode_session_id(context.settings, message.access_token))


async def exchange_messages(context: AppContext, hub: Hub, socket: WebSocket, subscriber: Subscriber) -> None:
    """Read and write concurrently, and raise the exception of the direction that fails first."""
    hub.add_subscriber(subscriber)
    subscriber.queue_message('{"type":"ready"}')
    tasks = [
        asyncio.create_task(read_messages(context, hub, socket, subscriber)),
        asyncio.create_task(write_messages(socket, subscriber)),
    ]
    try:
        await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()
        hub.remove_subscriber(subscriber)


async def read_messages(context: AppContext, hub: Hub, socket: WebSocket, subscriber: Subscriber) -> None:
    window_started_at, message_count = time.monotonic(), 0
    while True:
        message = await receive_message(socket)
        if time.monotonic() - window_started_at > MESSAGE_WINDOW_SEC:
            window_started_at, message_count = time.monotonic(), 0
        message_count += 1
        if message_count > MAX_MESSAGE_COUNT:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"A socket allows {MAX_MESSAGE_COUNT} messages in {MESSAGE_WINDOW_SEC} s",
            )

        if isinstance(message, AuthenticateMessage):
            raise InvalidFieldsError({"type": "the socket is already authenticated"})
        if isinstance(message, SubscribeMessage):
            await subscribe_to_lots(context, hub, subscriber, message)
        else:
            subscriber.queue_message('{"type":"pong"}')


async def subscribe_to_lots(
    context: AppContext, hub: Hub, subscriber: Subscriber, message: SubscribeMessage
) -> None:
    """Subscribe before reading the current states, so that no change falls between the two."""
    if added_ids := hub.replace_subscriptions(subscriber, set(message.lot_ids)):
        for lot in await load_lots(context, added_ids):
            subscriber.queue_lot_update(LotUpdate(lot))


async def write_messages(socket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        for message in await subscriber.take_messages():
            await socket.send_text(message)


async def receive_message(socket: WebSocket) -> ClientMessage:
    frame = await socket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    text = frame.get("text") or ""
    if len(text) > MAX_MESSAGE_LENGTH:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"A message allows {MAX_MESSAGE_LENGTH} characters")
    try:
        return CLIENT_MESSAGE_ADAPTER.validate_json(text)
    except ValidationError as error:
        detail = error.errors()[0]
        raise InvalidFieldsError({".".join(map(str, detail["loc"])) or "message": detail["msg"]}) from None


async def close_socket(socket: WebSocket, error: ApiError) -> None:
    await socket.send_text(json.dumps({"type": "error", "code": error.body.code, "message": str(error)}))
    await socket.close(CLOSE_CODE_BASE + error.http_status)
