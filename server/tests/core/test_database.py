import asyncio

from lotlane.core.database import Database


async def test_waiting_request_gets_a_connection_before_a_later_one(settings):
    database = Database(settings.database_url, pool_size=1, statement_timeout_sec=5)
    served_names = []

    async def use_connection(name):
        async with database.connect():
            served_names.append(name)

    async with database.connect():
        waiting_request = asyncio.create_task(use_connection("waiting"))
        await asyncio.sleep(0.05)
    await use_connection("later")
    await waiting_request
    await database.engine.dispose()
    assert served_names == ["waiting", "later"]
