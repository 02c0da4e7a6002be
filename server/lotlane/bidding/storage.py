"""The one read and the one write of manual and automatic bids.

The read takes no lock. The write is a single statement that locks the lot and applies only if it still
has the versions that were read. Otherwise it changes nothing, and the caller decides again from a new read.
"""

import asyncio
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from weakref import WeakValueDictionary

from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import Text, bindparam, case, cast, exists, func, select, text, true
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import SELECT_BUYER, Buyer, require_active_company
from lotlane.accounts.models import Company, CompanyStatus
from lotlane.accounts.tokens import InvalidTokenError
from lotlane.auctions.lots import SELECT_LOTS, Lot
from lotlane.auctions.models import Vehicle
from lotlane.bidding.models import Bid
from lotlane.bidding.proxy_rules import Decision, ProxyBidder
from lotlane.bidding.rules import find_outbid_user_ids
from lotlane.core.database import acquire_within
from lotlane.core.errors import NotFoundError

# A decision that waited longer for the row lock is made again, so that its clock reading is current.
MAX_DECISION_AGE = timedelta(seconds=1)
LOT_QUEUE_TIMEOUT_SEC = 5

_buyer = SELECT_BUYER.subquery("buyer")
_lot = SELECT_LOTS.where(Vehicle.id == bindparam("vehicle_id")).subquery("lot")
_leader_status = select(Company.status).where(Company.id == _lot.c.leading_company_id).scalar_subquery()
_snapshot = (
    select(
        _buyer.table_valued().label("buyer"),
        _buyer.c.company_status,
        _lot.table_valued().label("lot"),
        func.clock_timestamp().label("now"),
        exists().where(Bid.id == bindparam("bid_id")).label("is_bid_stored"),
        case((_lot.c.proxy_bid.is_not(None), _leader_status)).label("proxy_company_status"),
    )
    .outerjoin_from(_buyer, _lot, true())
    .subquery("snapshot")
)
# Both statements exchange JSON, because the driver's cost grows with each column and each parameter.
SELECT_SNAPSHOT = select(cast(func.to_json(_snapshot.table_valued()), Text).label("snapshot"))

# `locked_lot` is materialized so that `clock_timestamp()` is read after any wait for the lock.
WRITE_DECISION = text("""
    WITH locked_lot AS MATERIALIZED (
        SELECT id FROM vehicles
        WHERE id = :vehicle_id AND version = :expected_version AND proxy_version = :expected_proxy_version
        FOR NO KEY UPDATE
    ), updated_lot AS (
        UPDATE vehicles
        SET (version, current_bid_eur, bid_count, leading_company_id, highest_bids, lot_ends_at, proxy_bid,
             proxy_version) = (
            SELECT version, current_bid_eur, bid_count, leading_company_id, highest_bids, lot_ends_at,
                proxy_bid, proxy_version
            FROM jsonb_populate_record(NULL::vehicles, CAST(:lot AS jsonb))
        )
        WHERE id = (SELECT id FROM locked_lot WHERE clock_timestamp() < :deadline)
        RETURNING id, make || ' ' || model AS title, current_bid_eur, highest_bids
    ), previous_leading_bid AS (
        UPDATE bids SET state = 'outbid'
        WHERE vehicle_id = (SELECT id FROM updated_lot) AND state IN ('leading', 'won')
          AND amount_eur < (SELECT current_bid_eur FROM updated_lot)
        RETURNING company_id
    ), outbid_alerts AS (
        INSERT INTO alerts (user_id, type, target_id, title, parameters)
        SELECT CAST(user_id AS uuid), 'outbid', updated_lot.id, title, jsonb_build_object(
            'amountEur', current_bid_eur,
            'ownAmountEur', highest_bids -> CAST(company_id AS text) -> 'amount_eur'
        )
        FROM previous_leading_bid, updated_lot,
             jsonb_array_elements_text(CAST(:outbid_user_ids AS jsonb)) AS user_id
    ), new_bids AS (
        INSERT INTO bids
        SELECT bid.* FROM jsonb_populate_recordset(NULL::bids, CAST(:bids AS jsonb)) AS bid, updated_lot
    )
    SELECT EXISTS (SELECT FROM updated_lot)
""")

_lot_locks: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


def lock_lot(vehicle_id: UUID) -> AbstractAsyncContextManager[None]:
    """Queues one process's bids per lot, so that a busy lot occupies one connection. PostgreSQL decides."""
    return acquire_within(_lot_locks.setdefault(vehicle_id, asyncio.Lock()), LOT_QUEUE_TIMEOUT_SEC)


class SnapshotRow(BaseModel):
    buyer: Buyer
    company_status: CompanyStatus
    lot: Lot | None
    now: datetime
    is_bid_stored: bool
    proxy_company_status: CompanyStatus | None


@dataclass(frozen=True)
class Snapshot:
    buyer: Buyer
    lot: Lot
    now: datetime
    is_bid_stored: bool
    # None unless the leading company has a proxy bid and is active.
    proxy_leader: ProxyBidder | None


async def read_snapshot(
    connection: AsyncConnection, session_id: UUID, vehicle_id: UUID, bid_id: UUID | None = None
) -> Snapshot:
    parameters = {"session_id": session_id, "vehicle_id": vehicle_id, "bid_id": bid_id}
    row_json = await connection.scalar(SELECT_SNAPSHOT, parameters)
    if row_json is None:
        raise InvalidTokenError
    row = SnapshotRow.model_validate_json(row_json)
    require_active_company(row.company_status)
    lot = row.lot
    if lot is None:
        raise NotFoundError("Vehicle", vehicle_id)
    proxy_leader = None
    if lot.leading_company_id and lot.proxy_bid and row.proxy_company_status == CompanyStatus.ACTIVE:
        proxy_leader = ProxyBidder(lot.leading_company_id, lot.proxy_bid.user_id, lot.proxy_bid.amount_eur)
    return Snapshot(row.buyer, lot, row.now, row.is_bid_stored, proxy_leader)


async def write_decision(
    connection: AsyncConnection, snapshot: Snapshot, decision: Decision, expires_at: datetime | None
) -> bool:
    """Return False, and store nothing, if the lot changed since `snapshot` or a time limit has passed."""
    previous_lot, lot = snapshot.lot, decision.lot
    deadline = min(previous_lot.lot_ends_at, snapshot.now + MAX_DECISION_AGE)
    parameters = {
        "vehicle_id": lot.id,
        "expected_version": previous_lot.version,
        "expected_proxy_version": previous_lot.proxy_version,
        "deadline": min(deadline, expires_at or deadline),
        "lot": lot.model_dump_json(),
        "outbid_user_ids": to_json(find_outbid_user_ids(previous_lot, decision.bids)).decode(),
        "bids": to_json(decision.bids, by_alias=False).decode(),
    }
    return bool(await connection.scalar(WRITE_DECISION, parameters))
