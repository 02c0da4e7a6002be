"""Closes lots at their end time."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.alerts.models import Alert, AlertType
from lotlane.auctions.lots import SELECT_LOTS, Lot
from lotlane.auctions.models import LotStatus, Vehicle
from lotlane.bidding.models import OPEN_STATES, Bid, BidState, has_state
from lotlane.core.context import AppContext
from lotlane.purchases.models import Purchase
from lotlane.realtime.publishing import publish_lots

BATCH_SIZE = 500

# A skipped lot has a bid in progress. The next run closes it, unless that bid extended it.
LOCK_EXPIRED_LOTS = (
    select(Vehicle.id)
    .where(
        Vehicle.status == literal(LotStatus.OPEN.value, literal_execute=True),
        Vehicle.lot_ends_at <= func.now(),
    )
    .order_by(Vehicle.lot_ends_at)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True, key_share=True)
)


async def close_expired_lots(context: AppContext) -> None:
    while True:
        async with context.database.begin() as connection:
            vehicle_ids = (await connection.scalars(LOCK_EXPIRED_LOTS)).all()
            if not vehicle_ids:
                return
            lots = await close_lots(connection, vehicle_ids)
        await publish_lots(context, lots)


async def close_lots(connection: AsyncConnection, vehicle_ids: Sequence[UUID]) -> list[Lot]:
    """Decide the locked lots, and create the winners' purchases and alerts."""
    await connection.execute(
        update(Vehicle)
        .where(Vehicle.id.in_(vehicle_ids))
        .values(
            status=case((Vehicle.bid_count > 0, LotStatus.SOLD.value), else_=LotStatus.UNSOLD.value),
            version=Vehicle.version + 1,
        )
    )
    await connection.execute(
        update(Bid)
        .where(Bid.vehicle_id.in_(vehicle_ids), Bid.vehicle_id == Vehicle.id, has_state(Bid, OPEN_STATES))
        .values(
            state=case((Bid.state == BidState.LEADING, BidState.WON.value), else_=BidState.LOST.value),
            lot_ended_at=Vehicle.lot_ends_at,
        )
    )

    winning_bids = (
        select().join_from(Bid, Vehicle).where(Vehicle.id.in_(vehicle_ids), has_state(Bid, [BidState.WON]))
    )
    await connection.execute(
        insert(Purchase).from_select(
            ["id", "vehicle_id", "company_id", "price_eur", "won_at"],
            winning_bids.add_columns(
                Vehicle.id, Bid.vehicle_id, Bid.company_id, Bid.amount_eur, Vehicle.lot_ends_at
            ),
        )
    )
    await connection.execute(
        insert(Alert).from_select(
            ["user_id", "type", "target_id", "title", "parameters"],
            winning_bids.add_columns(
                Bid.user_id,
                literal(AlertType.WON.value),
                Vehicle.id,
                Vehicle.make + " " + Vehicle.model,
                func.jsonb_build_object("amountEur", Bid.amount_eur),
            ),
        )
    )
    rows = await connection.execute(SELECT_LOTS.where(Vehicle.id.in_(vehicle_ids)))
    return [Lot.model_validate(row) for row in rows]
