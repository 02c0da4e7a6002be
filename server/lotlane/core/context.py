"""The resources that one API or worker process shares between its requests and jobs."""

from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import BlockingConnectionPool, Redis

from lotlane.core.background_tasks import BackgroundTasks
from lotlane.core.database import Database
from lotlane.core.mail import Mailer, SmtpMailer
from lotlane.core.settings import Settings

REDIS_TIMEOUT_SEC = 1


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    redis: Redis
    mailer: Mailer
    background_tasks: BackgroundTasks = field(default_factory=BackgroundTasks)

    def build_channel_name(self, name: str) -> str:
        """Prefix `name` with the Redis index, because all indexes share one pub/sub namespace."""
        return f"lotlane:{self.redis.connection_pool.connection_kwargs.get('db', 0)}:{name}"

    async def close(self) -> None:
        await self.background_tasks.wait_for_tasks()
        await self.redis.aclose()
        await self.database.engine.dispose()


def create_context(settings: Settings, mailer: Mailer | None, statement_timeout_sec: int) -> AppContext:
    redis_pool = BlockingConnectionPool.from_url(
        settings.redis_url,
        timeout=REDIS_TIMEOUT_SEC,
        socket_timeout=REDIS_TIMEOUT_SEC,
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
    )
    return AppContext(
        settings=settings,
        database=Database(settings.database_url, settings.database_pool_size, statement_timeout_sec),
        redis=Redis.from_pool(redis_pool),
        mailer=mailer or SmtpMailer(settings.smtp_url),
    )


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
