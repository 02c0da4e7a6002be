from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from lotlane.accounts.authentication import Buyer
from lotlane.auction_overview.cards import SELECT_AUCTION_CARDS, build_auction_cards
from lotlane.auction_overview.schemas import (
    AuctionCard,
    AuctionCount,
    AuctionDetail,
    AuctionHighlights,
    AuctionSummary,
)
from lotlane.auction_overview.status import (
    CLOSES_AT,
    HAS_CLOSED,
    IS_LISTED,
    NEXT_CHANGE_AT,
    SELECT_FROM_AUCTIONS,
    STATUS,
    STATUS_FILTERS,
)
from lotlane.auctions.models import Auction, AuctionStatus, LotStatus, Vehicle
from lotlane.core.context import AppContext
from lotlane.core.errors import NotFoundError
from lotlane.core.pagination import Page, PageRequest, SortOrder, fetch_page

HIGHLIGHT_COUNT = 5
NEW_AUCTION_MAX_AGE = timedelta(days=7)

CLOSING_SOONEST = SortOrder("closing_soonest", [CLOSES_AT, Auction.id])
SORT_ORDERS = {
    None: CLOSING_SOONEST,
    AuctionStatus.LIVE: CLOSING_SOONEST,
    AuctionStatus.UPCOMING: SortOrder("starting_soonest", [Auction.starts_at, Auction.id]),
    AuctionStatus.CLOSED: SortOrder("closed_last", [CLOSES_AT, Auction.id], is_descending=True),
}

SELECT_HIGHLIGHTS = SELECT_AUCTION_CARDS.where(Auction.lot_count > 0).limit(HIGHLIGHT_COUNT)
SELECT_CLOSING_SOONEST = SELECT_HIGHLIGHTS.where(STATUS_FILTERS[AuctionStatus.LIVE]).order_by(
    *CLOSING_SOONEST.keys
)
SELECT_NEW_AUCTIONS = SELECT_HIGHLIGHTS.where(
    Auction.published_at >= func.now() - NEW_AUCTION_MAX_AGE, ~HAS_CLOSED
).order_by(Auction.published_at.desc(), Auction.id)

SELECT_COUNTS = (
    SELECT_FROM_AUCTIONS.add_columns(
        STATUS.label("auction_status"),
        Auction.country,
        func.count().label("auction_count"),
        func.min(NEXT_CHANGE_AT).label("next_change_at"),
    )
    .where(IS_LISTED)
    .group_by("auction_status", Auction.country)
    .order_by("auction_status", Auction.country)
)

OPEN_LOT_COUNT = (
    select(func.count())
    .where(Vehicle.auction_id == Auction.id, Vehicle.status == LotStatus.OPEN)
    .correlate(Auction)
    .scalar_subquery()
)


async def list_auctions(
    context: AppContext, buyer: Buyer, status: AuctionStatus | None, countries: list[str], page: PageRequest
) -> Page[AuctionCard]:
    statement = SELECT_AUCTION_CARDS.where(IS_LISTED)
    if status:
        statement = statement.where(STATUS_FILTERS[status])
    if countries:
        statement = statement.where(Auction.country.in_(countries))
    async with context.database.connect() as connection:
        rows, next_cursor = await fetch_page(connection, statement, SORT_ORDERS[status], page)
        return Page(items=await build_auction_cards(connection, buyer, rows), next_cursor=next_cursor)


async def get_auction_highlights(context: AppContext, buyer: Buyer) -> AuctionHighlights:
    async with context.database.connect() as connection:
        closing_rows = (await connection.execute(SELECT_CLOSING_SOONEST)).all()
        new_rows = (await connection.execute(SELECT_NEW_AUCTIONS)).all()
        cards = await build_auction_cards(connection, buyer, [*closing_rows, *new_rows])
    return AuctionHighlights(
        closing_soonest=cards[: len(closing_rows)], new_auctions=cards[len(closing_rows) :]
    )


async def get_auction_summary(context: AppContext) -> AuctionSummary:
    async with context.database.connect() as connection:
        rows = (await connection.execute(SELECT_COUNTS)).all()
    return AuctionSummary(
        counts=[
            AuctionCount(status=row.auction_status, country=row.country, auction_count=row.auction_count)
            for row in rows
        ],
        next_change_at=min((row.next_change_at for row in rows if row.next_change_at), default=None),
    )


async def get_auction(context: AppContext, buyer: Buyer, auction_id: UUID) -> AuctionDetail:
    statement = SELECT_AUCTION_CARDS.add_columns(OPEN_LOT_COUNT.label("open_lot_count"))
    async with context.database.connect() as connection:
        row = (await connection.execute(statement.where(Auction.id == auction_id))).first()
        if row is None:
            raise NotFoundError("Auction", auction_id)
        [card] = await build_auction_cards(connection, buyer, [row])
    return AuctionDetail(**vars(card), open_lot_count=row.open_lot_count)
