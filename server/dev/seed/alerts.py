"""Turns the alerts that seeding caused into a believable history, of which nothing is pushed at start."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import any_, delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from dev.seed.accounts import SeedUser, SeedUsers, build_seed_id
from dev.seed.saved_searches import NAME_WITH_NEW_MATCHES
from lotlane.accounts.models import User
from lotlane.alerts.closing_reminders import REMINDER_LEAD_TIME
from lotlane.alerts.models import Alert, AlertType, AuctionAnnouncement
from lotlane.auctions.models import Auction, LotStatus, Vehicle
from lotlane.bidding.schemas import BidRequest
from lotlane.bidding.service import submit_bid
from lotlane.core.context import AppContext
from lotlane.operator.withdrawal import withdraw_lot
from lotlane.purchases.models import Purchase, PurchaseStatus
from lotlane.saved_searches.models import SavedSearch
from lotlane.search.filters import build_condition, build_operands, get_searched_lots
from lotlane.search.schemas import SearchCriteria

# Older alerts are read.
MAX_UNREAD_AGE = timedelta(hours=3)
ANNOUNCEMENT_AGES = [timedelta(hours=2, minutes=20), timedelta(hours=21), timedelta(days=2, hours=3)]
SAVED_SEARCH_ALERT_AGE = timedelta(minutes=87)
WITHDRAWAL_AGE = timedelta(hours=5)
SAVED_SEARCH_MATCH_COUNT = 4


async def insert_alert(
    connection: AsyncConnection, user: SeedUser, alert_type: AlertType, target_id: UUID, **values: Any
) -> None:
    await connection.execute(
        insert(Alert).values(user_id=user.user_id, type=alert_type, target_id=target_id, **values)
    )


async def seed_withdrawn_lot(context: AppContext, buyer: SeedUser) -> None:
    statement = (
        select(Vehicle.id, Vehicle.start_price_eur)
        .join(Auction)
        .where(Auction.starts_at < func.now(), Vehicle.status == LotStatus.OPEN, Vehicle.bid_count == 0)
        .order_by(Vehicle.lot_ends_at.desc())
        .limit(1)
    )
    async with context.database.connect() as connection:
        lot = (await connection.execute(statement)).one()
    await submit_bid(
        context, buyer.session_id, lot.id, BidRequest(id=uuid4(), amount_eur=lot.start_price_eur)
    )
    await withdraw_lot(context, lot.id)


async def rewrite_bidding_alerts(connection: AsyncConnection) -> None:
    """Keep an outbid alert only where its user is still outbid, and date the others to their events."""
    is_still_outbid = exists().where(
        Vehicle.id == Alert.target_id,
        User.id == Alert.user_id,
        Vehicle.status == LotStatus.OPEN,
        Vehicle.leading_company_id != User.company_id,
    )
    await connection.execute(delete(Alert).where(Alert.type == AlertType.OUTBID, ~is_still_outbid))
    await connection.execute(
        update(Alert)
        .where(Alert.type == AlertType.WON, Alert.target_id == Purchase.id)
        .values(created_at=Purchase.won_at)
    )
    await connection.execute(
        update(Alert)
        .where(Alert.type == AlertType.LOT_WITHDRAWN)
        .values(created_at=Alert.created_at - WITHDRAWAL_AGE)
    )


async def insert_purchase_alerts(connection: AsyncConnection, buyer: SeedUser) -> None:
    """Add the reminder that preceded the latest win, and the update of each vehicle in transport."""
    result = await connection.execute(
        select(Purchase, (Vehicle.make + " " + Vehicle.model).label("title"))
        .join(Vehicle, Vehicle.id == Purchase.vehicle_id)
        .where(Purchase.company_id == buyer.company_id)
        .order_by(Purchase.won_at.desc())
    )
    purchases = result.all()
    await insert_alert(
        connection,
        buyer,
        AlertType.CLOSING_SOON,
        purchases[0].vehicle_id,
        title=purchases[0].title,
        parameters={"lotEndsAt": purchases[0].won_at.isoformat()},
        created_at=purchases[0].won_at - REMINDER_LEAD_TIME,
    )
    for purchase in purchases:
        if purchase.status == PurchaseStatus.IN_TRANSPORT:
            await insert_alert(
                connection,
                buyer,
                AlertType.PURCHASE_UPDATED,
                purchase.id,
                title=purchase.title,
                parameters={"status": purchase.status},
                created_at=purchase.in_transport_at,
            )


async def insert_announcements(connection: AsyncConnection, buyer: SeedUser) -> None:
    auctions = await connection.execute(
        select(Auction)
        .join(User, Auction.country == any_(User.preferred_countries))
        .where(User.id == buyer.user_id, Auction.starts_at > func.now())
        .order_by(Auction.starts_at.desc())
    )
    for auction, age in zip(auctions, ANNOUNCEMENT_AGES, strict=False):
        await insert_alert(
            connection,
            buyer,
            AlertType.NEW_AUCTION,
            auction.id,
            title=auction.title,
            parameters={"country": auction.country, "lotCount": auction.lot_count},
            created_at=datetime.now(UTC) - age,
        )


async def insert_saved_search_alert(connection: AsyncConnection, buyer: SeedUser) -> None:
    search_id = build_seed_id(NAME_WITH_NEW_MATCHES)
    criteria = SearchCriteria.model_validate(
        await connection.scalar(select(SavedSearch.criteria).where(SavedSearch.id == search_id))
    )
    lots = get_searched_lots(criteria)
    result = await connection.scalars(
        select(lots.c.make + " " + lots.c.model)
        .where(build_condition(lots, build_operands(criteria)))
        .distinct()
        .limit(SAVED_SEARCH_MATCH_COUNT)
    )
    vehicle_names = result.all()
    await insert_alert(
        connection,
        buyer,
        AlertType.SAVED_SEARCH,
        search_id,
        title=NAME_WITH_NEW_MATCHES,
        parameters={"matchCount": len(vehicle_names), "vehicleNames": vehicle_names[:2]},
        created_at=datetime.now(UTC) - SAVED_SEARCH_ALERT_AGE,
    )


async def mark_alerts_sent(context: AppContext) -> None:
    """Keep the worker from announcing the seeded auctions and from pushing the seeded alerts."""
    async with context.database.begin() as connection:
        await connection.execute(
            insert(AuctionAnnouncement)
            .from_select(["auction_id"], select(Auction.id))
            .on_conflict_do_nothing()
        )
        await connection.execute(
            update(Alert)
            .where(Alert.pushed_at.is_(None))
            .values(pushed_at=Alert.created_at, read=Alert.created_at < func.now() - MAX_UNREAD_AGE)
        )


async def seed_alerts(context: AppContext, users: SeedUsers) -> None:
    buyer = users.by_role["buyer"]
    await seed_withdrawn_lot(context, buyer)
    async with context.database.begin() as connection:
        await rewrite_bidding_alerts(connection)
        await insert_purchase_alerts(connection, buyer)
        await insert_announcements(connection, buyer)
        await insert_saved_search_alert(connection, buyer)
    await mark_alerts_sent(context)
