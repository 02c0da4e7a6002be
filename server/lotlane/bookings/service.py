from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, Select, func, literal_column, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import Buyer
from lotlane.accounts.models import User
from lotlane.auctions.models import Vehicle
from lotlane.bookings.models import TransportOrder
from lotlane.bookings.rules import BOOKABLE_STATUSES
from lotlane.bookings.schemas import (
    OperatorTransportOrder,
    TransportBooking,
    TransportOrderInput,
    TransportOrderResponse,
)
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, NotFoundError
from lotlane.core.pagination import Page, PageRequest, SortOrder, fetch_page
from lotlane.purchases.models import Purchase
from lotlane.purchases.service import load_own_purchase
from lotlane.transport.models import TransportQuote

NEWEST_FIRST = SortOrder("newest_order", [TransportOrder.booked_at, TransportOrder.id], is_descending=True)
SELECT_ORDERS: Select[*tuple[Any, ...]] = select(
    TransportOrder, func.to_jsonb(literal_column(TransportQuote.__tablename__)).label("quote")
).join_from(TransportOrder, TransportQuote)


async def find_order(connection: AsyncConnection, purchase_id: UUID) -> Row[*tuple[Any, ...]] | None:
    return (await connection.execute(SELECT_ORDERS.where(TransportOrder.purchase_id == purchase_id))).first()


async def get_booking(context: AppContext, buyer: Buyer, purchase_id: UUID) -> TransportBooking:
    async with context.database.connect() as connection:
        purchase = await load_own_purchase(connection, buyer, purchase_id)
        order = await find_order(connection, purchase_id)
    return TransportBooking(
        order=TransportOrderResponse.model_validate(order) if order else None,
        is_editable=purchase.status in BOOKABLE_STATUSES,
    )


async def require_valid_quote(
    connection: AsyncConnection, buyer: Buyer, vehicle_id: UUID, quote_id: UUID
) -> None:
    is_expired = await connection.scalar(
        select(TransportQuote.expires_at <= func.clock_timestamp())
        .join_from(TransportQuote, User)
        .where(
            TransportQuote.id == quote_id,
            TransportQuote.vehicle_id == vehicle_id,
            User.company_id == buyer.company_id,
        )
    )
    if is_expired is None:
        raise NotFoundError(f"TransportQuote of vehicle_id={vehicle_id}", quote_id)
    if is_expired:
        raise ApiError(ErrorCode.QUOTE_EXPIRED, f"quote_id={quote_id} has expired")


async def store_order(
    connection: AsyncConnection, buyer: Buyer, purchase_id: UUID, order: TransportOrderInput
) -> None:
    values = order.model_dump() | {"booked_by_user_id": buyer.user_id, "booked_at": func.clock_timestamp()}
    order_id = await connection.scalar(
        insert(TransportOrder)
        .values(id=uuid4(), purchase_id=purchase_id, **values)
        .on_conflict_do_update(index_elements=[TransportOrder.purchase_id], set_=values)
        .returning(TransportOrder.id)
    )
    await connection.execute(
        update(Purchase).where(Purchase.id == purchase_id).values(transport_order_id=order_id)
    )


async def book_transport(
    context: AppContext, buyer: Buyer, purchase_id: UUID, order: TransportOrderInput
) -> TransportOrderResponse:
    """Create or replace the order. A repeated request returns the stored order, even after a deadline."""
    async with context.database.begin() as connection:
        purchase = await load_own_purchase(connection, buyer, purchase_id, for_update=True)
        stored = await find_order(connection, purchase_id)
        if stored and TransportOrderInput.model_validate(stored).model_dump() == order.model_dump():
            return TransportOrderResponse.model_validate(stored)
        if purchase.status not in BOOKABLE_STATUSES:
            raise ApiError(
                ErrorCode.BOOKING_NOT_ALLOWED, f"purchase_id={purchase_id} has status={purchase.status}"
            )
        await require_valid_quote(connection, buyer, purchase.vehicle_id, order.quote_id)
        await store_order(connection, buyer, purchase_id, order)
        return TransportOrderResponse.model_validate(await find_order(connection, purchase_id))


async def list_orders(context: AppContext, page: PageRequest) -> Page[OperatorTransportOrder]:
    statement = (
        SELECT_ORDERS.join(Purchase, Purchase.id == TransportOrder.purchase_id)
        .join(Vehicle, Vehicle.id == Purchase.vehicle_id)
        .add_columns(
            Purchase.company_id,
            Purchase.vehicle_id,
            Vehicle.location_country.label("pickup_country"),
            Vehicle.location_postcode.label("pickup_postcode"),
        )
    )
    async with context.database.connect() as connection:
        rows, next_cursor = await fetch_page(connection, statement, NEWEST_FIRST, page)
    return Page(items=[OperatorTransportOrder.model_validate(row) for row in rows], next_cursor=next_cursor)
