from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection


async def try_advisory_lock(connection: AsyncConnection, name: str) -> bool:
    """Hold the lock `name` until the transaction ends. Return False if another transaction holds it."""
    return bool(await connection.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(name)))))
