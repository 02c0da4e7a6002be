"""Two API processes and two workers, one of them with beat, on their own PostgreSQL and Redis."""

from contextlib import asynccontextmanager

from sqlalchemy import text

from dev.api_processes import start_api_process, wait_until_healthy
from lotlane.main import create_app
from tests.support.factory import Factory
from tests.support.polling import wait_until
from tests.support.worker_processes import start_worker_process


class Deployment:
    def __init__(self, settings, postgres, redis):
        self.settings, self.postgres, self.redis = settings, postgres, redis
        self.apis = [start_api_process(settings) for _ in range(2)]
        self.workers = [start_worker_process(settings, has_beat) for has_beat in (True, False)]
        # This in-process application creates the test data and reads the results.
        app = create_app(settings)
        self.context = app.state.context
        self.factory = Factory(app, self.context)

    async def close(self):
        for process in [*self.apis, *self.workers]:
            process.kill()
        await self.context.close()

    async def query_values(self, statement, **parameters):
        async with self.context.database.connect() as connection:
            return (await connection.scalars(text(statement), parameters)).all()

    async def wait_until_true(self, statement, **parameters):
        async def is_true():
            return (await self.query_values(statement, **parameters))[0]

        await wait_until(is_true, statement)

    async def wait_until_ready(self):
        """Wait until each API process is healthy, and each worker runs another job."""
        for api in self.apis:
            await wait_until_healthy(api)
        [now] = await self.query_values("SELECT now()")
        for worker in self.workers:
            await self.wait_until_true(
                "SELECT count(*) > 0 FROM pg_stat_activity "
                "WHERE application_name = :name AND query_start > :now",
                name=worker.name,
                now=now,
            )

    def restart_api(self, index):
        self.apis[index] = start_api_process(self.settings, self.apis[index].port)

    def restart_worker(self, worker):
        self.workers[self.workers.index(worker)] = start_worker_process(self.settings, worker.has_beat)

    @asynccontextmanager
    async def lock_tables(self, *table_names):
        """Block every statement on the tables."""
        async with self.context.database.begin() as connection:
            await connection.execute(text(f"LOCK TABLE {', '.join(table_names)}"))
            yield

    async def wait_for_blocked_workers(self, process_count):
        """Return the worker of each process that waits for a table lock, once there are `process_count`."""
        workers_by_name = {worker.name: worker for worker in self.workers}

        async def find_blocked_workers():
            names = await self.query_values(
                "SELECT application_name FROM pg_stat_activity "
                "WHERE wait_event = 'relation' AND application_name = ANY(:names)",
                names=list(workers_by_name),
            )
            return len(names) >= process_count and [workers_by_name[name] for name in names]

        return await wait_until(find_blocked_workers, f"{process_count} worker processes are blocked")

    async def expire_lots(self, lot_ids):
        for lot_id in lot_ids:
            await self.query_values(
                "UPDATE vehicles SET lot_ends_at = clock_timestamp(), version = version + 1 "
                "WHERE id = :lot_id AND lot_ends_at > now() RETURNING id",
                lot_id=lot_id,
            )

    async def wait_until_closed(self, lot_ids):
        await self.wait_until_true(
            "SELECT bool_and(status <> 'open') FROM vehicles WHERE id = ANY(:lot_ids)", lot_ids=lot_ids
        )

    async def close_lots(self, lot_ids):
        await self.expire_lots(lot_ids)
        await self.wait_until_closed(lot_ids)
