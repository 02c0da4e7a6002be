import asyncio
from contextlib import AsyncExitStack

from sqlalchemy import select

from lotlane.core.database import Database

POOL_SIZE = 10


async def open_all_connections(database):
    async with AsyncExitStack() as stack:
        for _ in range(POOL_SIZE):
            await stack.enter_async_context(database.connect())


async def test_busy_pool_serves_callers_in_arrival_order(settings):
    database = Database(settings.database_url, POOL_SIZE, statement_timeout_sec=60)
    await open_all_connections(database)
    arrived_callers, served_callers = [], []

    async def send_queries(caller):
        for _ in range(50):
            arrived_callers.append(caller)
            async with database.connect() as connection:
                served_callers.append(caller)
                await connection.execute(select(1))

    await asyncio.gather(*(send_queries(caller) for caller in range(32)))
    await database.engine.dispose()
    assert served_callers == arrived_callers
