from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import Buyer
from lotlane.accounts.models import User
from lotlane.activity import queries
from lotlane.activity.queries import BidOwner
from lotlane.activity.schemas import BidActivityItem, BidScope, BidStatusFilter, BidSummary
from lotlane.auctions.models import Vehicle
from lotlane.bidding.models import ENDED_STATES, OPEN_STATES, Bid, has_state
from lotlane.core.context import AppContext
from lotlane.core.errors import InvalidFieldsError
from lotlane.core.pagination import Page, PageRequest, fetch_page
from lotlane.vehicles.cards import build_vehicle_cards, select_vehicle_cards

# Starts a cursor that has passed the open lots.
ENDED_CURSOR_PREFIX = "ended."
OPEN_STATUSES = (BidStatusFilter.LEADING, BidStatusFilter.OUTBID)


def resolve_owner(buyer: Buyer, scope: BidScope | None) -> BidOwner:
    if scope == BidScope.COMPANY and not buyer.is_admin:
        raise InvalidFieldsError({"scope": "scope=company requires a user with isAdmin=true"})
    is_company_wide = buyer.is_admin and scope != BidScope.MINE
    return BidOwner(buyer.company_id, None if is_company_wide else buyer.user_id)


async def list_bids(
    context: AppContext,
    buyer: Buyer,
    scope: BidScope | None,
    status: BidStatusFilter | None,
    page: PageRequest,
) -> Page[BidActivityItem]:
    owner = resolve_owner(buyer, scope)
    async with context.database.connect() as connection:
        if status is None:
            vehicle_ids, next_cursor = await fetch_all_lot_ids(connection, owner, page)
        elif status in OPEN_STATUSES:
            vehicle_ids, next_cursor = await fetch_open_lot_ids(connection, owner, status, page)
        else:
            vehicle_ids, next_cursor = await fetch_ended_lot_ids(connection, owner, status, page)
        items = await load_items(context, connection, buyer, owner, vehicle_ids)
    return Page(items=items, next_cursor=next_cursor)


async def fetch_open_lot_ids(
    connection: AsyncConnection, owner: BidOwner, status: BidStatusFilter | None, page: PageRequest
) -> tuple[list[UUID], str | None]:
    statement = queries.select_open_lot_ids(owner, status)
    rows, next_cursor = await fetch_page(connection, statement, queries.ENDING_SOONEST, page)
    return [row.vehicle_id for row in rows], next_cursor


async def fetch_ended_lot_ids(
    connection: AsyncConnection, owner: BidOwner, status: BidStatusFilter | None, page: PageRequest
) -> tuple[list[UUID], str | None]:
    statement = queries.select_ended_lot_ids(owner, status)
    rows, next_cursor = await fetch_page(connection, statement, queries.ENDED_LATEST, page)
    return [row.vehicle_id for row in rows], next_cursor


async def fetch_all_lot_ids(
    connection: AsyncConnection, owner: BidOwner, page: PageRequest
) -> tuple[list[UUID], str | None]:
    """Page through the open lots, and continue with the ended lots where they run out."""
    open_ids: list[UUID] = []
    if page.cursor and page.cursor.startswith(ENDED_CURSOR_PREFIX):
        ended_page = PageRequest(page.cursor.removeprefix(ENDED_CURSOR_PREFIX), page.limit)
    else:
        open_ids, next_cursor = await fetch_open_lot_ids(connection, owner, None, page)
        if len(open_ids) == page.limit:
            return open_ids, next_cursor or ENDED_CURSOR_PREFIX
        ended_page = PageRequest(None, page.limit - len(open_ids))
    ended_ids, next_cursor = await fetch_ended_lot_ids(connection, owner, None, ended_page)
    return open_ids + ended_ids, next_cursor and ENDED_CURSOR_PREFIX + next_cursor


async def load_items(
    context: AppContext, connection: AsyncConnection, buyer: Buyer, owner: BidOwner, vehicle_ids: list[UUID]
) -> list[BidActivityItem]:
    highest_bid = (
        select(Bid, User.name.label("bidder_name"))
        .join(User, User.id == Bid.user_id)
        .where(Bid.vehicle_id == Vehicle.id, has_state(Bid, OPEN_STATES + ENDED_STATES), owner.match_bid(Bid))
        .order_by(Bid.amount_eur.desc())
        .limit(1)
        .lateral()
    )
    in_page = Vehicle.id.in_(vehicle_ids)
    bid_rows = await connection.execute(
        select(highest_bid).join_from(Vehicle, highest_bid, true()).where(in_page)
    )
    card_rows = await connection.execute(select_vehicle_cards(buyer).where(in_page))
    cards = {card.id: card for card in build_vehicle_cards(context, buyer, card_rows.all())}
    items = [
        BidActivityItem.model_validate(row._asdict() | {"vehicle": cards[row.vehicle_id]}) for row in bid_rows
    ]
    return sorted(items, key=lambda item: vehicle_ids.index(item.vehicle_id))


async def get_bid_summary(context: AppContext, buyer: Buyer, scope: BidScope | None) -> BidSummary:
    statement = queries.select_summary(resolve_owner(buyer, scope))
    async with context.database.connect() as connection:
        return BidSummary.model_validate((await connection.execute(statement)).one())
