"""Purchases, as the back office lists and advances them."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import insert, literal, select, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.models import User
from lotlane.alerts.models import Alert, AlertType
from lotlane.auctions.models import Auction, Vehicle
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, InvalidFieldsError, NotFoundError
from lotlane.core.pagination import Page, PageRequest, fetch_page
from lotlane.purchases.models import Purchase, PurchaseStatus
from lotlane.purchases.rules import NEXT_STATUSES
from lotlane.purchases.schemas import OperatorPurchase, PurchaseUpdate
from lotlane.purchases.service import NEWEST_FIRST

MAX_CLOCK_SKEW = timedelta(minutes=5)
TIMESTAMP_COLUMN_BY_STATUS = {
    PurchaseStatus.PAID: Purchase.paid_at,
    PurchaseStatus.IN_TRANSPORT: Purchase.in_transport_at,
    PurchaseStatus.DELIVERED: Purchase.delivered_at,
}
SELECT_PURCHASES = select(Purchase, Auction.vat_regime).join_from(Purchase, Vehicle).join(Auction)


async def list_all_purchases(
    context: AppContext, status: PurchaseStatus | None, page: PageRequest
) -> Page[OperatorPurchase]:
    statement = SELECT_PURCHASES.where(Purchase.status == status) if status else SELECT_PURCHASES
    async with context.database.connect() as connection:
        rows, next_cursor = await fetch_page(connection, statement, NEWEST_FIRST, page)
    return Page(items=[OperatorPurchase.model_validate(row) for row in rows], next_cursor=next_cursor)


async def create_purchase_alerts(
    connection: AsyncConnection, purchase_id: UUID, parameters: dict[str, str]
) -> None:
    """Insert a `purchase_updated` alert for every user of the purchase's company."""
    alerts = (
        select(
            User.id,
            literal(AlertType.PURCHASE_UPDATED.value),
            Purchase.id,
            Vehicle.make + " " + Vehicle.model,
            literal(parameters, JSONB),
        )
        .join_from(Purchase, Vehicle)
        .join(User, User.company_id == Purchase.company_id)
        .where(Purchase.id == purchase_id)
    )
    await connection.execute(
        insert(Alert).from_select(["user_id", "type", "target_id", "title", "parameters"], alerts)
    )


async def update_purchase(context: AppContext, purchase_id: UUID, change: PurchaseUpdate) -> OperatorPurchase:
    """Advance the purchase. Repeating its status sends no alert, and applies only a given `occurred_at`."""
    now = datetime.now(UTC)
    if change.occurred_at and change.occurred_at > now + MAX_CLOCK_SKEW:
        raise InvalidFieldsError({"occurredAt": f"{change.occurred_at.isoformat()} is in the future"})

    has_id = Purchase.id == purchase_id
    async with context.database.begin() as connection:
        status = await connection.scalar(select(Purchase.status).where(has_id).with_for_update())
        if status is None:
            raise NotFoundError("Purchase", purchase_id)
        is_advance = change.status in NEXT_STATUSES[status]
        is_repeat = change.status == status and status in TIMESTAMP_COLUMN_BY_STATUS
        if not is_advance and not is_repeat:
            raise ApiError(
                ErrorCode.INVALID_TRANSITION,
                f"A purchase with status={status} cannot change to status={change.status}",
            )

        if is_advance or change.occurred_at:
            values = {
                Purchase.status: change.status,
                TIMESTAMP_COLUMN_BY_STATUS[change.status]: change.occurred_at or now,
            }
            await connection.execute(update(Purchase).where(has_id).values(values))
        if is_advance:
            await create_purchase_alerts(connection, purchase_id, {"status": change.status})
        result = await connection.execute(SELECT_PURCHASES.where(has_id))
        return OperatorPurchase.model_validate(result.one())
