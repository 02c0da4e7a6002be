"""The connection pool and the base class of all tables."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, exc, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from lotlane.core.database_connections import open_connection

POOL_TIMEOUT_SEC = 3


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def acquire_within(lock: asyncio.Lock | asyncio.Semaphore, timeout_sec: float) -> AsyncIterator[None]:
    """Hold `lock`, which queues callers for the database. A timeout fails like that of the pool."""
    try:
        async with asyncio.timeout(timeout_sec):
            await lock.acquire()
    except TimeoutError:
        raise exc.TimeoutError(f"The database queue was busy for timeout_sec={timeout_sec}") from None
    try:
        yield
    finally:
        lock.release()


class Database:
    def __init__(self, database_url: str, pool_size: int, statement_timeout_sec: int) -> None:
        self.engine = create_async_engine(
            build_driver_url(database_url),
            async_creator=lambda: open_connection(database_url, statement_timeout_sec),
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            pool_size=pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SEC,
            hide_parameters=True,
        )
        self._transactional_engine = self.engine.execution_options(isolation_level="READ COMMITTED")
        # Serves callers in arrival order. The pool alone lets new callers starve a waiting one.
        self._free_connections = asyncio.Semaphore(pool_size)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Yield a connection on which every statement commits by itself."""
        async with (
            acquire_within(self._free_connections, POOL_TIMEOUT_SEC),
            self.engine.connect() as connection,
        ):
            yield connection

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncConnection]:
        """Yield a connection whose transaction commits at the end of the `async with` block."""
        async with (
            acquire_within(self._free_connections, POOL_TIMEOUT_SEC),
            self._transactional_engine.begin() as connection,
        ):
            yield connection
