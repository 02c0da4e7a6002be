"""Publishes a batch of vehicles, all or nothing."""

from collections import Counter
from datetime import datetime
from itertools import count
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Row, func, insert, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.auctions.lots import SELECT_LOTS, Lot
from lotlane.auctions.models import Auction, LotStatus, Vehicle
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, InvalidFieldsError
from lotlane.core.text import normalize_text
from lotlane.operator.auctions import lock_auction
from lotlane.operator.schemas import StoredVehicle, VehicleDescription, VehicleInput
from lotlane.realtime.publishing import publish_lots

StoredRow = Row[*tuple[Any, ...]]

# With RETURNING, SQLAlchemy sends one statement per page, and each page has its own time limit.
INSERT_VEHICLES = insert(Vehicle).returning(Vehicle.id).execution_options(insertmanyvalues_page_size=100)


async def publish_vehicles(
    context: AppContext, auction_id: UUID, vehicles: list[VehicleInput]
) -> list[StoredVehicle]:
    vehicle_ids = [vehicle.id for vehicle in vehicles]
    in_batch = Vehicle.id.in_(vehicle_ids)
    async with context.database.begin() as connection:
        auction = await lock_auction(connection, auction_id)
        validate_batch(auction, vehicles)
        result = await connection.execute(
            select(Vehicle).where(in_batch).order_by(Vehicle.id).with_for_update(key_share=True)
        )
        stored_by_id = {row.id: row for row in result}
        now = (await connection.execute(select(func.clock_timestamp()))).scalar_one()

        changed_ids = []
        for vehicle in vehicles:
            stored = stored_by_id.get(vehicle.id)
            if stored and (values := build_update_values(auction, stored, vehicle, now)):
                await connection.execute(update(Vehicle).where(Vehicle.id == vehicle.id).values(values))
                changed_ids.append(vehicle.id)
        await insert_vehicles(
            connection, auction, [vehicle for vehicle in vehicles if vehicle.id not in stored_by_id]
        )

        changed_lots = await connection.execute(SELECT_LOTS.where(Vehicle.id.in_(changed_ids)))
        columns = [getattr(Vehicle, name) for name in StoredVehicle.model_fields]
        published = await connection.execute(select(*columns).where(in_batch).order_by(Vehicle.lot_number))
    await publish_lots(context, [Lot.model_validate(row) for row in changed_lots])
    return [StoredVehicle.model_validate(row) for row in published]


def validate_batch(auction: StoredRow, vehicles: list[VehicleInput]) -> None:
    id_counts = Counter(vehicle.id for vehicle in vehicles)
    for index, vehicle in enumerate(vehicles):
        if id_counts[vehicle.id] > 1:
            raise InvalidFieldsError({f"{index}.id": f"{vehicle.id} occurs more than once in the batch"})
        if vehicle.lot_ends_at and vehicle.lot_ends_at <= auction.starts_at:
            raise InvalidFieldsError(
                {f"{index}.lotEndsAt": f"not after the auction's startsAt={auction.starts_at}"}
            )


def build_description_values(vehicle: VehicleInput) -> dict[str, Any]:
    return (
        vehicle.model_dump(include=set(VehicleDescription.model_fields))
        | vehicle.model_dump(include={"damage_report", "maintenance_entries"}, mode="json")
        | {"make_key": normalize_text(vehicle.make), "model_key": normalize_text(vehicle.model)}
    )


def build_update_values(
    auction: StoredRow, stored: StoredRow, vehicle: VehicleInput, now: datetime
) -> dict[str, Any]:
    """Return the columns that `vehicle` changes, or raise `lot_not_editable` if they are fixed."""
    requested = build_description_values(vehicle) | {"auction_id": auction.id}
    changes = {name: value for name, value in requested.items() if getattr(stored, name) != value}
    end_at = vehicle.lot_ends_at or auction.ends_at
    has_ended = stored.status != LotStatus.OPEN or (stored.bid_count > 0 and stored.lot_ends_at <= now)
    has_bids = stored.bid_count > 0

    fixed_names = [name for name in changes if has_bids or has_ended or name == "auction_id"]
    # A lot that has ended does not follow later changes of its auction's end.
    if end_at != stored.scheduled_end_at and not (has_ended and vehicle.lot_ends_at is None):
        if has_ended or (has_bids and end_at < stored.scheduled_end_at):
            fixed_names.append("lot_ends_at")
        changes["scheduled_end_at"] = end_at
        changes["lot_ends_at"] = max(end_at, stored.lot_ends_at) if has_bids else end_at
    if fixed_names:
        fields = ", ".join(to_camel(name) for name in fixed_names if not name.endswith("_key"))
        raise ApiError(
            ErrorCode.LOT_NOT_EDITABLE,
            f"Vehicle id={stored.id} with status={stored.status} and bidCount={stored.bid_count} "
            f"cannot change {fields}; withdraw it and publish it under a new id",
        )

    if vehicle.lot_number not in (None, stored.lot_number):
        changes["lot_number"] = vehicle.lot_number
    return changes and changes | {"version": stored.version + 1}


async def insert_vehicles(
    connection: AsyncConnection, auction: StoredRow, vehicles: list[VehicleInput]
) -> None:
    if not vehicles:
        return
    stored_maximum = await connection.scalar(
        select(func.max(Vehicle.lot_number)).where(Vehicle.auction_id == auction.id)
    )
    free_lot_numbers = count(1 + max(stored_maximum or 0, *(vehicle.lot_number or 0 for vehicle in vehicles)))
    rows = [
        build_description_values(vehicle)
        | {
            "id": vehicle.id,
            "auction_id": auction.id,
            "lot_number": vehicle.lot_number or next(free_lot_numbers),
            "scheduled_end_at": vehicle.lot_ends_at or auction.ends_at,
            "lot_ends_at": vehicle.lot_ends_at or auction.ends_at,
        }
        for vehicle in vehicles
    ]
    try:
        await connection.execute(INSERT_VEHICLES, rows)
    except IntegrityError:
        raise ApiError(
            ErrorCode.LOT_NOT_EDITABLE,
            "A concurrent request published one of the vehicle ids in another auction",
        ) from None
    await connection.execute(
        update(Auction).where(Auction.id == auction.id).values(lot_count=Auction.lot_count + len(rows))
    )
