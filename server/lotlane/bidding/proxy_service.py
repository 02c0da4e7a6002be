"""Sets and cancels a company's proxy bid."""

from datetime import datetime
from uuid import UUID

import structlog
from redis import RedisError
from sqlalchemy import select

from lotlane.accounts.models import User
from lotlane.auctions.lots import Lot, build_lot_state
from lotlane.bidding.errors import BidRejectedError
from lotlane.bidding.proxy_rules import Decision, ProxyBidder, decide_proxy_bid, replace_proxy_bid
from lotlane.bidding.publishing import publish_lot
from lotlane.bidding.rules import find_amount_error, find_timing_error
from lotlane.bidding.schemas import ProxyBidResponse
from lotlane.bidding.storage import Snapshot, lock_lot, read_snapshot, write_decision
from lotlane.core.context import AppContext
from lotlane.realtime.publishing import UserEvent, publish_user_events

logger = structlog.get_logger()


async def update_proxy_bid(
    context: AppContext,
    session_id: UUID,
    vehicle_id: UUID,
    amount_eur: int | None,
    expires_at: datetime | None,
) -> ProxyBidResponse:
    """Set the company's maximum to `amount_eur`, or cancel it with `amount_eur=None`."""
    async with lock_lot(vehicle_id), context.database.connect() as connection:
        while True:
            snapshot = await read_snapshot(connection, session_id, vehicle_id)
            decision = decide_update(snapshot, amount_eur, expires_at)
            if decision is None or await write_decision(connection, snapshot, decision, expires_at):
                break

    buyer, lot = snapshot.buyer, decision.lot if decision else snapshot.lot
    if lot.version != snapshot.lot.version:
        await publish_lot(context, lot)
    elif decision:
        await publish_to_company(context, lot, buyer.company_id)
    return ProxyBidResponse(vehicle=build_lot_state(lot, buyer.company_id, buyer.user_id))


def decide_update(snapshot: Snapshot, amount_eur: int | None, expires_at: datetime | None) -> Decision | None:
    """Return None if the company already has the requested maximum, or has none to cancel."""
    lot, buyer = snapshot.lot, snapshot.buyer
    if timing_error := find_timing_error(lot, expires_at, snapshot.now):
        raise BidRejectedError(timing_error, amount_eur, lot, buyer)
    if amount_eur == build_lot_state(lot, buyer.company_id, buyer.user_id).proxy_bid_eur:
        return None
    if amount_eur is None:
        return replace_proxy_bid(lot, buyer.company_id, None)
    if amount_error := find_amount_error(lot, amount_eur):
        raise BidRejectedError(amount_error, amount_eur, lot, buyer)
    bidder = ProxyBidder(buyer.company_id, buyer.user_id, amount_eur)
    return decide_proxy_bid(lot, snapshot.proxy_leader, bidder, snapshot.now)


async def publish_to_company(context: AppContext, lot: Lot, company_id: UUID) -> None:
    """Update the company's other devices. A message on the lot's channel would also reach its rivals."""
    async with context.database.connect() as connection:
        user_ids = await connection.scalars(select(User.id).where(User.company_id == company_id))
    events = [
        UserEvent(
            user_id=user_id,
            type="proxy_bid_changed",
            payload=build_lot_state(lot, company_id, user_id).model_dump(mode="json", by_alias=True),
        )
        for user_id in user_ids
    ]
    await context.background_tasks.run_task(try_publish_events(context, events))


async def try_publish_events(context: AppContext, events: list[UserEvent]) -> None:
    try:
        await publish_user_events(context, events)
    except RedisError:
        logger.warning("proxy_bid_change_not_published", event_count=len(events))
