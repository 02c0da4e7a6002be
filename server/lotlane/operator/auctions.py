"""Publishes auctions and applies changed terms to their lots."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, case, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.auctions.lots import SELECT_LOTS, Lot
from lotlane.auctions.models import Auction, LotStatus, Vehicle
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, NotFoundError
from lotlane.operator.schemas import AuctionInput, StoredAuction
from lotlane.realtime.publishing import publish_lots


async def lock_auction(connection: AsyncConnection, auction_id: UUID) -> Row[*tuple[Any, ...]]:
    """Also clears `closed_at`, because a change to the auction or its lots can move that time."""
    statement = update(Auction).where(Auction.id == auction_id).values(closed_at=None).returning(Auction)
    auction = (await connection.execute(statement)).first()
    if auction is None:
        raise NotFoundError("Auction", auction_id)
    return auction


async def upsert_auction(context: AppContext, auction_id: UUID, auction: AuctionInput) -> StoredAuction:
    values = auction.model_dump()
    lots: list[Lot] = []
    async with context.database.begin() as connection:
        await connection.execute(insert(Auction).values(id=auction_id, **values).on_conflict_do_nothing())
        stored = await lock_auction(connection, auction_id)
        previous = AuctionInput.model_validate(stored)
        if previous != auction:
            await connection.execute(update(Auction).where(Auction.id == auction_id).values(values))
            lots = await apply_terms_to_lots(connection, auction_id, previous, auction)
    await publish_lots(context, lots)
    return StoredAuction(id=auction_id, lot_count=stored.lot_count, **values)


async def apply_terms_to_lots(
    connection: AsyncConnection, auction_id: UUID, previous: AuctionInput, auction: AuctionInput
) -> list[Lot]:
    """Raise the version of the open lots, and move those that end with the auction to its new end."""
    in_auction = Vehicle.auction_id == auction_id
    result = await connection.execute(
        select(Vehicle.bid_count, Vehicle.status, Vehicle.scheduled_end_at)
        .where(in_auction)
        .order_by(Vehicle.id)
        .with_for_update(key_share=True)
    )
    stored_lots = result.all()
    if any(lot.bid_count > 0 and lot.status != LotStatus.WITHDRAWN for lot in stored_lots):
        require_unchanged_terms(auction_id, previous, auction)

    is_open = in_auction & (Vehicle.status == LotStatus.OPEN)
    await connection.execute(update(Vehicle).where(is_open).values(version=Vehicle.version + 1))
    # A lot past its end is decided, even if the closing job has not run yet.
    is_running = is_open & (Vehicle.lot_ends_at > func.clock_timestamp())
    await connection.execute(
        update(Vehicle)
        .where(is_running, Vehicle.scheduled_end_at == previous.ends_at)
        .values(
            scheduled_end_at=auction.ends_at,
            lot_ends_at=case(
                (Vehicle.bid_count > 0, func.greatest(Vehicle.lot_ends_at, auction.ends_at)),
                else_=auction.ends_at,
            ),
        )
    )
    return [Lot.model_validate(row) for row in await connection.execute(SELECT_LOTS.where(is_open))]


def require_unchanged_terms(auction_id: UUID, previous: AuctionInput, auction: AuctionInput) -> None:
    is_changed_by_field = {
        "incrementEur": auction.increment_eur != previous.increment_eur,
        "vatRegime": auction.vat_regime != previous.vat_regime,
        "extensionSec": auction.extension_sec < previous.extension_sec,
        "startsAt": auction.starts_at > previous.starts_at,
        "endsAt": auction.ends_at < previous.ends_at,
    }
    if fields := [field for field, is_changed in is_changed_by_field.items() if is_changed]:
        raise ApiError(
            ErrorCode.LOT_NOT_EDITABLE,
            f"Auction id={auction_id} has bids, so {', '.join(fields)} cannot change",
        )
