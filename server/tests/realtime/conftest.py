import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager
from urllib.parse import urlsplit

import pytest
import uvicorn
from websockets.asyncio.client import connect

from lotlane.main import create_app
from tests.support.polling import WAIT_TIMEOUT_SEC, wait_until


class LiveClient:
    def __init__(self, connection):
        self.connection = connection

    async def send_message(self, **message):
        await self.connection.send(json.dumps(message))

    async def receive_message(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), WAIT_TIMEOUT_SEC))

    async def receive_lot(self):
        [lot] = (await self.receive_message())["lots"]
        return lot

    async def subscribe_to_lot(self, lot_id):
        await self.send_message(type="subscribe", lotIds=[lot_id])
        return await self.receive_lot()

    async def receive_error(self):
        """Skip to the error message, and return its code with the close code."""
        while (message := await self.receive_message())["type"] != "error":
            pass
        await self.connection.wait_closed()
        return message["code"], self.connection.close_code


class LiveServer:
    """A second API application on a loopback port. It shares only PostgreSQL and Redis with `app`."""

    def __init__(self, app, port, exit_stack):
        self.hub, self.port, self.exit_stack = app.state.hub, port, exit_stack

    async def open_socket(self):
        connection = connect(f"ws://127.0.0.1:{self.port}/live", proxy=None)
        return LiveClient(await self.exit_stack.enter_async_context(connection))

    async def connect_buyer(self, buyer):
        await wait_until(lambda: self.hub.is_feed_available, "the Redis feed is subscribed")
        client = await self.open_socket()
        await client.send_message(type="authenticate", accessToken=buyer.token)
        assert await client.receive_message() == {"type": "ready"}
        return client

    async def wait_until_empty(self):
        await wait_until(lambda: not self.hub.subscribers, "the hub has no subscriber")


class RedisProxy:
    """Forwards to the test Redis. `mode` is `normal`, `down` (closes connections) or `silent`."""

    def __init__(self, redis_url):
        self.target, self.mode, self.writers = urlsplit(redis_url), "normal", []

    def set_mode(self, mode):
        self.mode = mode
        if mode == "down":
            for writer in self.writers:
                writer.close()

    async def handle_connection(self, reader, writer):
        if self.mode == "down":
            writer.close()
            return
        redis_reader, redis_writer = await asyncio.open_connection(self.target.hostname, self.target.port)
        self.writers += [writer, redis_writer]
        await asyncio.gather(
            self.copy_bytes(reader, redis_writer),
            self.copy_bytes(redis_reader, writer),
            return_exceptions=True,
        )

    async def copy_bytes(self, reader, writer):
        while data := await reader.read(65_536):
            if self.mode == "normal":
                writer.write(data)
        writer.close()


@asynccontextmanager
async def start_live_server(settings):
    app = create_app(settings)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started, "the server has started")
        async with AsyncExitStack() as exit_stack:
            yield LiveServer(app, listener.getsockname()[1], exit_stack)
        server.should_exit = True
        await task


@pytest.fixture
async def redis_proxy(settings):
    proxy = RedisProxy(settings.redis_url)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        proxy.url = f"redis://127.0.0.1:{server.sockets[0].getsockname()[1]}{proxy.target.path}"
        yield proxy
        proxy.set_mode("down")


@pytest.fixture
async def live_server(settings, context, redis_proxy):
    async with start_live_server(settings.model_copy(update={"redis_url": redis_proxy.url})) as server:
        yield server
