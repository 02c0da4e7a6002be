"""Takes a lot out of its auction."""

from uuid import UUID

from sqlalchemy import func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.alerts.models import Alert, AlertType
from lotlane.auctions.lots import SELECT_LOTS, Lot
from lotlane.auctions.models import LotStatus, Vehicle
from lotlane.bidding.models import Bid, BidState
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, NotFoundError
from lotlane.operator.auctions import lock_auction
from lotlane.operator.schemas import StoredVehicle
from lotlane.realtime.publishing import publish_lots


async def withdraw_lot(context: AppContext, vehicle_id: UUID) -> StoredVehicle:
    is_target = Vehicle.id == vehicle_id
    async with context.database.begin() as connection:
        auction_id = await connection.scalar(select(Vehicle.auction_id).where(is_target))
        if auction_id is None:
            raise NotFoundError("Vehicle", vehicle_id)
        await lock_auction(connection, auction_id)
        lock_vehicle = select(Vehicle).where(is_target).with_for_update(key_share=True)
        vehicle = (await connection.execute(lock_vehicle)).one()
        if vehicle.status == LotStatus.WITHDRAWN:
            return StoredVehicle.model_validate(vehicle)

        # A lot with a bid is sold at its end time, even if the closing job has not run yet.
        now = (await connection.execute(select(func.clock_timestamp()))).scalar_one()
        if vehicle.status == LotStatus.SOLD or (vehicle.bid_count > 0 and vehicle.lot_ends_at <= now):
            raise ApiError(
                ErrorCode.LOT_CLOSED,
                f"Vehicle id={vehicle_id} was sold at lotEndsAt={vehicle.lot_ends_at.isoformat()}",
            )

        updated_rows = await connection.execute(
            update(Vehicle)
            .where(is_target)
            .values(status=LotStatus.WITHDRAWN, version=Vehicle.version + 1)
            .returning(Vehicle)
        )
        await cancel_bids(connection, vehicle_id, f"{vehicle.make} {vehicle.model}")
        lot = Lot.model_validate((await connection.execute(SELECT_LOTS.where(is_target))).one())
    await publish_lots(context, [lot])
    return StoredVehicle.model_validate(updated_rows.one())


async def cancel_bids(connection: AsyncConnection, vehicle_id: UUID, title: str) -> None:
    """Turn the accepted bids to lost, and store one alert for each bidder."""
    bidder_ids = await connection.scalars(
        update(Bid)
        .where(Bid.vehicle_id == vehicle_id, Bid.state != BidState.REJECTED)
        .values(state=BidState.LOST)
        .returning(Bid.user_id)
    )
    alerts = [
        {"user_id": user_id, "type": AlertType.LOT_WITHDRAWN, "target_id": vehicle_id, "title": title}
        for user_id in set(bidder_ids)
    ]
    if alerts:
        await connection.execute(insert(Alert), alerts)
