"""PostgreSQL connections on which no call waits without a time limit."""

from typing import Any, TypeVar

from psycopg import AsyncConnection, OperationalError
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus

ResultT = TypeVar("ResultT")

CONNECTION_TIMEOUT_SEC = 3
# Both ends drop a TCP connection whose peer is unreachable for this long, which also releases its locks.
PEER_TIMEOUT_SEC = 10
# A running PostgreSQL reports its own statement timeout within this margin.
RESPONSE_MARGIN_SEC = 2


class TimeLimitedConnection(AsyncConnection):
    """A frozen PostgreSQL enforces no statement timeout, and its host still answers TCP keepalives."""

    response_timeout_sec: float

    async def wait(self, gen: PQGen[ResultT], *args: Any, **kwargs: Any) -> ResultT:
        kwargs.setdefault("timeout", self.response_timeout_sec)
        try:
            return await super().wait(gen, *args, **kwargs)
        except OperationalError:
            # The response is still outstanding. SQLAlchemy replaces a closed connection.
            if self.info.transaction_status == TransactionStatus.ACTIVE:
                await self.close()
            raise


async def open_connection(database_url: str, statement_timeout_sec: int) -> TimeLimitedConnection:
    session_settings = {
        "timezone": "UTC",
        "jit": "off",
        # With the leader, one process for each of the four scans of a search summary.
        "max_parallel_workers_per_gather": 3,
        "statement_timeout": f"{statement_timeout_sec}s",
        "tcp_keepalives_idle": CONNECTION_TIMEOUT_SEC,
        "tcp_keepalives_interval": CONNECTION_TIMEOUT_SEC,
        "tcp_user_timeout": f"{PEER_TIMEOUT_SEC}s",
    }
    connection = await TimeLimitedConnection.connect(
        database_url,
        connect_timeout=CONNECTION_TIMEOUT_SEC,
        keepalives_idle=CONNECTION_TIMEOUT_SEC,
        keepalives_interval=CONNECTION_TIMEOUT_SEC,
        tcp_user_timeout=PEER_TIMEOUT_SEC * 1000,
        options=" ".join(f"-c {name}={value}" for name, value in session_settings.items()),
    )
    connection.response_timeout_sec = statement_timeout_sec + RESPONSE_MARGIN_SEC
    return connection
