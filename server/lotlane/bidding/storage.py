"""The one read and the one write of a bid.

The read takes no lock. The write is a single statement that locks the lot and applies only if it still
has the version that was read. Otherwise it changes nothing, and the caller decides again from a new read.
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam, exists, func, text, true
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import SELECT_BUYER, Buyer, authorize_buyer
from lotlane.auctions.lots import SELECT_LOTS, Lot
from lotlane.auctions.models import Vehicle
from lotlane.bidding.models import Bid
from lotlane.bidding.schemas import BidRecord
from lotlane.core.errors import NotFoundError

_lot = SELECT_LOTS.where(Vehicle.id == bindparam("vehicle_id")).subquery()
SELECT_SNAPSHOT = SELECT_BUYER.outerjoin(_lot, true()).add_columns(
    _lot,
    func.clock_timestamp().label("now"),
    exists().where(Bid.id == bindparam("bid_id")).label("is_bid_stored"),
)

# `locked_lot` is materialized so that `clock_timestamp()` is read after any wait for the lock.
WRITE_BIDS = text("""
    WITH locked_lot AS MATERIALIZED (
        SELECT id FROM vehicles WHERE id = :vehicle_id AND version = :expected_version FOR NO KEY UPDATE
    ), updated_lot AS (
        UPDATE vehicles
        SET version = :version, current_bid_eur = :current_bid_eur, bid_count = :bid_count,
            leading_company_id = :leading_company_id, highest_bids = CAST(:highest_bids AS jsonb),
            lot_ends_at = :lot_ends_at
        WHERE id = (SELECT id FROM locked_lot WHERE clock_timestamp() < :deadline)
        RETURNING id, make || ' ' || model AS title
    ), previous_leader AS (
        UPDATE bids SET state = 'outbid'
        WHERE vehicle_id = (SELECT id FROM updated_lot) AND state IN ('leading', 'won')
        RETURNING user_id, amount_eur
    ), outbid_alert AS (
        INSERT INTO alerts (user_id, type, target_id, title, parameters)
        SELECT user_id, 'outbid', updated_lot.id, title,
               jsonb_build_object('amountEur', :current_bid_eur, 'ownAmountEur', amount_eur)
        FROM previous_leader, updated_lot
    ), new_bids AS (
        INSERT INTO bids
        SELECT bid.* FROM jsonb_populate_recordset(NULL::bids, CAST(:bids AS jsonb)) AS bid, updated_lot
    )
    SELECT EXISTS (SELECT FROM updated_lot)
""")


@dataclass(frozen=True)
class Snapshot:
    buyer: Buyer
    lot: Lot
    now: datetime
    is_bid_stored: bool


async def read_snapshot(
    connection: AsyncConnection, session_id: UUID, vehicle_id: UUID, bid_id: UUID
) -> Snapshot:
    parameters = {"session_id": session_id, "vehicle_id": vehicle_id, "bid_id": bid_id}
    row = (await connection.execute(SELECT_SNAPSHOT, parameters)).first()
    buyer = authorize_buyer(row)
    if row is None or row.id is None:
        raise NotFoundError("Vehicle", vehicle_id)
    return Snapshot(buyer, Lot.model_validate(row._asdict()), row.now, row.is_bid_stored)


async def write_bids(
    connection: AsyncConnection, expected_version: int, lot: Lot, bids: list[BidRecord], deadline: datetime
) -> bool:
    """Store `lot` and `bids`. Return False if the lot changed since the read or `deadline` has passed."""
    parameters = {
        "vehicle_id": lot.id,
        "expected_version": expected_version,
        "deadline": deadline,
        "version": lot.version,
        "current_bid_eur": lot.current_bid_eur,
        "bid_count": lot.bid_count,
        "leading_company_id": lot.leading_company_id,
        "highest_bids": to_json(lot.highest_bids).decode(),
        "lot_ends_at": lot.lot_ends_at,
        "bids": to_json(bids, by_alias=False).decode(),
    }
    return bool(await connection.scalar(WRITE_BIDS, parameters))
