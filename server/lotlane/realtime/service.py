from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from lotlane.accounts.models import Company, User, UserSession
from lotlane.auctions.lots import SELECT_LOTS, Lot
from lotlane.auctions.models import Vehicle
from lotlane.core.context import AppContext

ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))
SELECT_LOTS_BY_ID = SELECT_LOTS.where(Vehicle.id == ANY_ID)
SELECT_SESSIONS_BY_ID = (
    select(UserSession.id, User.company_id, Company.status.label("company_status"))
    .join_from(UserSession, User)
    .join(Company)
    .where(UserSession.id == ANY_ID)
)


async def load_lots(context: AppContext, lot_ids: Collection[UUID]) -> list[Lot]:
    async with context.database.connect() as connection:
        rows = await connection.execute(SELECT_LOTS_BY_ID, {"ids": list(lot_ids)})
    return [Lot.model_validate(row) for row in rows]


async def load_sessions(
    context: AppContext, session_ids: Collection[UUID]
) -> dict[UUID, Row[*tuple[Any, ...]]]:
    """Return the company id and status by session id. A revoked session is absent."""
    async with context.database.connect() as connection:
        rows = await connection.execute(SELECT_SESSIONS_BY_ID, {"ids": list(session_ids)})
    return {row.id: row for row in rows}
