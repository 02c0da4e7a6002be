"""Announces each auction once, when it has open lots."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, exists, func, insert, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.models import Company, CompanyStatus, User
from lotlane.alerts.models import Alert, AlertType, AuctionAnnouncement
from lotlane.auctions.models import Auction, LotStatus, Vehicle
from lotlane.core.advisory_locks import try_advisory_lock
from lotlane.core.context import AppContext

AUCTIONS_PER_RUN = 10


# A correlated subquery instead of EXISTS, which the planner may turn into a scan of all open lots.
FIRST_OPEN_LOT_ID = (
    select(Vehicle.id)
    .where(Vehicle.auction_id == Auction.id, Vehicle.status == LotStatus.OPEN)
    .limit(1)
    .scalar_subquery()
)
_unannounced = (
    select(Auction.id, FIRST_OPEN_LOT_ID.label("open_lot_id"))
    .where(Auction.ends_at > func.now(), ~exists().where(AuctionAnnouncement.auction_id == Auction.id))
    .order_by(Auction.published_at)
    .cte()
    .prefix_with("MATERIALIZED")
)
CLAIM_NEW_AUCTIONS = (
    insert(AuctionAnnouncement)
    .from_select(
        ["auction_id"],
        select(_unannounced.c.id).where(_unannounced.c.open_lot_id.is_not(None)).limit(AUCTIONS_PER_RUN),
    )
    .returning(AuctionAnnouncement.auction_id)
)


async def announce_new_auctions(context: AppContext) -> None:
    async with context.database.begin() as connection:
        # A concurrent run would claim the same auctions.
        if not await try_advisory_lock(connection, "announce_new_auctions"):
            return
        if auction_ids := (await connection.scalars(CLAIM_NEW_AUCTIONS)).all():
            await insert_new_auction_alerts(connection, auction_ids)


async def insert_new_auction_alerts(connection: AsyncConnection, auction_ids: Sequence[UUID]) -> None:
    is_interested = or_(
        func.cardinality(User.preferred_countries) == 0, Auction.country == any_(User.preferred_countries)
    )
    alerts = (
        select(
            User.id,
            literal(AlertType.NEW_AUCTION.value),
            Auction.id,
            Auction.title,
            func.jsonb_build_object("country", Auction.country, "lotCount", Auction.lot_count),
        )
        .join_from(User, Company)
        .join(Auction, is_interested)
        .where(Auction.id.in_(auction_ids), Company.status == CompanyStatus.ACTIVE)
    )
    await connection.execute(
        insert(Alert).from_select(["user_id", "type", "target_id", "title", "parameters"], alerts)
    )
