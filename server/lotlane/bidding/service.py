from datetime import datetime
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import Buyer
from lotlane.auctions.lots import Lot, build_lot_state
from lotlane.auctions.models import Vehicle
from lotlane.bidding.errors import BidRejectedError
from lotlane.bidding.models import Bid, BidState
from lotlane.bidding.proxy_rules import decide_manual_bid
from lotlane.bidding.publishing import publish_lot
from lotlane.bidding.rules import find_rejection_reason
from lotlane.bidding.schemas import BidRecord, BidRequest, BidResponse
from lotlane.bidding.storage import Snapshot, lock_lot, read_snapshot, write_decision
from lotlane.core.context import AppContext
from lotlane.core.errors import ErrorCode, NotFoundError

INSERT_NEW_BID = insert(Bid).on_conflict_do_nothing(index_elements=[Bid.id]).returning(Bid.id)


async def submit_bid(
    context: AppContext, session_id: UUID, vehicle_id: UUID, request: BidRequest
) -> BidResponse:
    async with lock_lot(vehicle_id), context.database.connect() as connection:
        outcome = None
        while outcome is None:
            snapshot = await read_snapshot(connection, session_id, vehicle_id, request.id)
            if snapshot.is_bid_stored:
                outcome = await load_repeated_bid(connection, snapshot, request), snapshot.lot
            else:
                outcome = await decide_bid(connection, snapshot, request)

    bid, lot = outcome
    if bid.reject_reason:
        # Outside the lot's lock, so that the next bid does not wait for this commit.
        if not snapshot.is_bid_stored and not await store_rejected_bid(context, bid):
            return await submit_bid(context, session_id, vehicle_id, request)
        raise BidRejectedError(bid.reject_reason, bid.amount_eur, lot, snapshot.buyer)
    if lot.version != snapshot.lot.version:
        await publish_lot(context, lot)
    return BidResponse(bid=bid, vehicle=build_lot_state(lot, bid.company_id, bid.user_id))


async def decide_bid(
    connection: AsyncConnection, snapshot: Snapshot, request: BidRequest
) -> tuple[BidRecord, Lot] | None:
    """Store the bid if it is valid. Return None if `snapshot` became outdated first."""
    bid = BidRecord(
        id=request.id,
        vehicle_id=snapshot.lot.id,
        user_id=snapshot.buyer.user_id,
        company_id=snapshot.buyer.company_id,
        amount_eur=request.amount_eur,
        placed_at=snapshot.now,
        expires_at=request.expires_at,
        state=BidState.LEADING,
    )
    if reject_reason := find_rejection_reason(snapshot.lot, bid):
        return bid.model_copy(
            update={"state": BidState.REJECTED, "reject_reason": reject_reason}
        ), snapshot.lot
    decision = decide_manual_bid(snapshot.lot, snapshot.proxy_leader, bid)
    try:
        is_written = await write_decision(connection, snapshot, decision, request.expires_at)
    except IntegrityError as error:
        # A concurrent request stored the same bid id.
        if isinstance(error.orig, UniqueViolation) and error.orig.diag.constraint_name == "pk_bids":
            return None
        raise
    return (decision.bids[0], decision.lot) if is_written else None


async def store_rejected_bid(context: AppContext, bid: BidRecord) -> bool:
    """Return False if a concurrent request stored the same bid id, whose outcome then applies."""
    async with context.database.connect() as connection:
        return await connection.scalar(INSERT_NEW_BID, bid.model_dump()) is not None


async def load_repeated_bid(
    connection: AsyncConnection, snapshot: Snapshot, request: BidRequest
) -> BidRecord:
    bid = BidRecord.model_validate((await connection.execute(select(Bid).where(Bid.id == request.id))).one())
    buyer, lot = snapshot.buyer, snapshot.lot
    stored_request = (bid.user_id, bid.vehicle_id, bid.amount_eur, bid.expires_at)
    if stored_request != (buyer.user_id, lot.id, request.amount_eur, request.expires_at):
        raise BidRejectedError(ErrorCode.BID_ID_CONFLICT, request.amount_eur, lot, buyer)
    return bid


async def get_bid(context: AppContext, buyer: Buyer, bid_id: UUID) -> BidRecord:
    statement = select(Bid).where(Bid.id == bid_id, Bid.company_id == buyer.company_id)
    if not buyer.is_admin:
        statement = statement.where(Bid.user_id == buyer.user_id)
    async with context.database.connect() as connection:
        row = (await connection.execute(statement)).first()
    if row is None:
        raise NotFoundError("Bid", bid_id)
    return BidRecord.model_validate(row)


async def read_lot_clock(context: AppContext, vehicle_id: UUID) -> datetime:
    """Wait for the lot's row lock, because a bid whose commit is stalled is accepted but not yet visible."""
    statement = select(func.statement_timestamp()).where(Vehicle.id == vehicle_id).with_for_update(read=True)
    async with context.database.connect() as connection:
        now: datetime | None = await connection.scalar(statement)
    if now is None:
        raise NotFoundError("Vehicle", vehicle_id)
    return now
