"""A company's purchases, as its buyers read them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import Buyer
from lotlane.auctions.models import Vehicle
from lotlane.core.context import AppContext
from lotlane.core.errors import NotFoundError
from lotlane.core.pagination import Page, PageRequest, SortOrder, fetch_page
from lotlane.purchases.models import Purchase, PurchaseStatus
from lotlane.purchases.rules import calculate_claim_deadline, find_claim_restriction
from lotlane.purchases.schemas import PurchaseResponse, PurchaseSummary
from lotlane.vehicles.cards import VehicleCard, build_vehicle_cards, select_vehicle_cards

NEWEST_FIRST = SortOrder("newest_purchase", [Purchase.won_at, Purchase.id], is_descending=True)


async def load_own_purchase(
    connection: AsyncConnection, buyer: Buyer, purchase_id: UUID, *, for_update: bool = False
) -> Row[*tuple[Any, ...]]:
    """Return the purchase's columns and the database clock as `read_at`. Another company's is not found."""
    statement = select(Purchase, func.now().label("read_at")).where(
        Purchase.id == purchase_id, Purchase.company_id == buyer.company_id
    )
    purchase = (await connection.execute(statement.with_for_update() if for_update else statement)).first()
    if purchase is None:
        raise NotFoundError("Purchase", purchase_id)
    return purchase


def select_purchases(buyer: Buyer) -> Select[*tuple[Any, ...]]:
    return (
        select_vehicle_cards(buyer)
        .join(Purchase, Purchase.vehicle_id == Vehicle.id)
        .add_columns(
            Purchase.id.label("purchase_id"),
            Purchase.status.label("purchase_status"),
            Purchase.company_id,
            Purchase.price_eur,
            Purchase.transport_order_id,
            Purchase.won_at,
            Purchase.paid_at,
            Purchase.in_transport_at,
            Purchase.delivered_at,
            func.now().label("read_at"),
        )
        .where(Purchase.company_id == buyer.company_id)
    )


def build_purchase(row: Row[*tuple[Any, ...]], card: VehicleCard) -> PurchaseResponse:
    return PurchaseResponse(
        id=row.purchase_id,
        vehicle_id=card.id,
        company_id=row.company_id,
        price_eur=row.price_eur,
        status=row.purchase_status,
        transport_order_id=row.transport_order_id,
        won_at=row.won_at,
        paid_at=row.paid_at,
        in_transport_at=row.in_transport_at,
        delivered_at=row.delivered_at,
        claim_deadline=calculate_claim_deadline(row.delivered_at),
        claim_restriction=find_claim_restriction(row.purchase_status, row.delivered_at, row.read_at),
        vehicle=card,
    )


def build_purchases(
    context: AppContext, buyer: Buyer, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[PurchaseResponse]:
    cards = build_vehicle_cards(context, buyer, rows)
    return [build_purchase(row, card) for row, card in zip(rows, cards, strict=True)]


async def list_purchases(context: AppContext, buyer: Buyer, page: PageRequest) -> Page[PurchaseResponse]:
    async with context.database.connect() as connection:
        rows, next_cursor = await fetch_page(connection, select_purchases(buyer), NEWEST_FIRST, page)
    return Page(items=build_purchases(context, buyer, rows), next_cursor=next_cursor)


async def get_purchase(context: AppContext, buyer: Buyer, purchase_id: UUID) -> PurchaseResponse:
    async with context.database.connect() as connection:
        rows = (await connection.execute(select_purchases(buyer).where(Purchase.id == purchase_id))).all()
    if not rows:
        raise NotFoundError("Purchase", purchase_id)
    return build_purchases(context, buyer, rows)[0]


async def get_purchase_summary(context: AppContext, buyer: Buyer) -> PurchaseSummary:
    is_unpaid = Purchase.status == PurchaseStatus.AWAITING_PAYMENT
    statement = select(
        func.count().label("purchase_count"),
        func.count().filter(is_unpaid).label("awaiting_payment_count"),
        func.coalesce(func.sum(Purchase.price_eur).filter(is_unpaid), 0).label("awaiting_payment_eur"),
    ).where(Purchase.company_id == buyer.company_id)
    async with context.database.connect() as connection:
        return PurchaseSummary.model_validate((await connection.execute(statement)).one())
