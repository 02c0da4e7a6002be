import asyncio
from datetime import timedelta
from uuid import UUID
from weakref import WeakValueDictionary

from psycopg.errors import UniqueViolation
from sqlalchemy import insert, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import Buyer
from lotlane.auctions.lots import Lot, LotState, build_lot_state
from lotlane.bidding.models import Bid, BidState
from lotlane.bidding.rules import apply_bid, find_rejection_reason
from lotlane.bidding.schemas import BidRecord, BidRejection, BidRequest, BidResponse
from lotlane.bidding.storage import Snapshot, read_snapshot, write_bids
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, NotFoundError
from lotlane.realtime.publishing import publish_lots

# A decision that waited longer for the row lock is made again, so that its clock reading is current.
MAX_DECISION_AGE = timedelta(seconds=1)
INSERT_BID = insert(Bid)

# Queues one process's bids per lot, so that a busy lot occupies one connection. PostgreSQL alone decides.
_lot_locks: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


class BidRejectedError(ApiError):
    def __init__(self, code: ErrorCode, amount_eur: int, lot: LotState) -> None:
        message = (
            f"amount_eur={amount_eur} was rejected with {code}; "
            f"minimum_bid_eur={lot.minimum_bid_eur}, bid_limit_eur={lot.bid_limit_eur}"
        )
        super().__init__(code, message)
        self.body = BidRejection(code=code, message=message, minimum_bid_eur=lot.minimum_bid_eur, vehicle=lot)


async def submit_bid(
    context: AppContext, session_id: UUID, vehicle_id: UUID, request: BidRequest
) -> BidResponse:
    async with _lot_locks.setdefault(vehicle_id, asyncio.Lock()), context.database.connect() as connection:
        outcome = None
        while outcome is None:
            snapshot = await read_snapshot(connection, session_id, vehicle_id, request.id)
            if snapshot.is_bid_stored:
                outcome = await load_repeated_bid(connection, snapshot, request), snapshot.lot
            else:
                outcome = await decide_bid(connection, snapshot, request)

    bid, lot = outcome
    if lot.version != snapshot.lot.version:
        await publish_lots(context, [lot])
    lot_state = build_lot_state(lot, bid.company_id, bid.user_id)
    if bid.reject_reason:
        raise BidRejectedError(bid.reject_reason, bid.amount_eur, lot_state)
    return BidResponse(bid=bid, vehicle=lot_state)


async def decide_bid(
    connection: AsyncConnection, snapshot: Snapshot, request: BidRequest
) -> tuple[BidRecord, Lot] | None:
    """Store the bid as leading or rejected. Return None if `snapshot` became outdated first."""
    lot, buyer, now = snapshot.lot, snapshot.buyer, snapshot.now
    reject_reason = find_rejection_reason(lot, buyer.company_id, request.amount_eur, request.expires_at, now)
    bid = BidRecord(
        id=request.id,
        vehicle_id=lot.id,
        user_id=buyer.user_id,
        company_id=buyer.company_id,
        amount_eur=request.amount_eur,
        placed_at=now,
        expires_at=request.expires_at,
        state=BidState.REJECTED if reject_reason else BidState.LEADING,
        reject_reason=reject_reason,
    )
    try:
        if reject_reason:
            await connection.execute(INSERT_BID, bid.model_dump())
            return bid, lot
        updated_lot = apply_bid(lot, bid)
        deadline = min(lot.lot_ends_at, request.expires_at or lot.lot_ends_at, now + MAX_DECISION_AGE)
        is_written = await write_bids(connection, lot.version, updated_lot, [bid], deadline)
        return (bid, updated_lot) if is_written else None
    except IntegrityError as error:
        # A concurrent request stored the same bid id.
        if isinstance(error.orig, UniqueViolation) and error.orig.diag.constraint_name == "pk_bids":
            return None
        raise


async def load_repeated_bid(
    connection: AsyncConnection, snapshot: Snapshot, request: BidRequest
) -> BidRecord:
    bid = BidRecord.model_validate((await connection.execute(select(Bid).where(Bid.id == request.id))).one())
    buyer, lot = snapshot.buyer, snapshot.lot
    stored_request = (bid.user_id, bid.vehicle_id, bid.amount_eur, bid.expires_at)
    if stored_request != (buyer.user_id, lot.id, request.amount_eur, request.expires_at):
        lot_state = build_lot_state(lot, buyer.company_id, buyer.user_id)
        raise BidRejectedError(ErrorCode.BID_ID_CONFLICT, request.amount_eur, lot_state)
    return bid


async def get_bid(context: AppContext, buyer: Buyer, bid_id: UUID) -> BidRecord:
    is_visible = Bid.company_id == buyer.company_id if buyer.is_admin else Bid.user_id == buyer.user_id
    async with context.database.connect() as connection:
        row = (await connection.execute(select(Bid).where(Bid.id == bid_id, is_visible))).first()
    if row is None:
        raise NotFoundError("Bid", bid_id)
    return BidRecord.model_validate(row)
