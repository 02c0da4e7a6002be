"""A user's inbox and device tokens."""

from uuid import UUID

from sqlalchemy import delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from lotlane.accounts.authentication import Buyer
from lotlane.accounts.models import UserSession
from lotlane.alerts.models import Alert, AlertType, DeviceToken
from lotlane.alerts.schemas import AlertResponse, DeviceTokenRequest
from lotlane.auctions.lots import SELECT_LOTS, Lot, build_lot_state
from lotlane.auctions.models import LotStatus, Vehicle
from lotlane.core.context import AppContext
from lotlane.core.errors import NotFoundError
from lotlane.core.pagination import Page, PageRequest, SortOrder, fetch_page

INBOX_ORDER = SortOrder("inbox", [~Alert.read, Alert.created_at, Alert.id], is_descending=True)


async def list_alerts(context: AppContext, buyer: Buyer, page: PageRequest) -> Page[AlertResponse]:
    async with context.database.connect() as connection:
        rows, next_cursor = await fetch_page(
            connection, select(Alert).where(Alert.user_id == buyer.user_id), INBOX_ORDER, page
        )
        alerts = [AlertResponse.model_validate(row) for row in rows]
        outbid_alerts = [alert for alert in alerts if alert.type == AlertType.OUTBID]
        lot_rows = await connection.execute(
            SELECT_LOTS.where(Vehicle.id.in_({alert.target_id for alert in outbid_alerts}))
        )
    open_lots = {row.id: Lot.model_validate(row) for row in lot_rows if row.status == LotStatus.OPEN}
    for alert in outbid_alerts:
        if lot := open_lots.get(alert.target_id):
            alert.lot = build_lot_state(lot, buyer.company_id, buyer.user_id)
    return Page(items=alerts, next_cursor=next_cursor)


async def count_unread_alerts(context: AppContext, buyer: Buyer) -> int:
    statement = select(func.count()).where(Alert.user_id == buyer.user_id, ~Alert.read)
    async with context.database.connect() as connection:
        return (await connection.execute(statement)).scalar_one()


async def mark_alert_read(context: AppContext, buyer: Buyer, alert_id: UUID) -> None:
    statement = update(Alert).where(Alert.id == alert_id, Alert.user_id == buyer.user_id).values(read=True)
    async with context.database.connect() as connection:
        result = await connection.execute(statement)
    if result.rowcount == 0:
        raise NotFoundError("Alert", alert_id)


async def mark_all_alerts_read(context: AppContext, buyer: Buyer) -> None:
    async with context.database.connect() as connection:
        await connection.execute(
            update(Alert).where(Alert.user_id == buyer.user_id, ~Alert.read).values(read=True)
        )


async def store_device_token(context: AppContext, buyer: Buyer, request: DeviceTokenRequest) -> None:
    # Selecting the session stores nothing if a concurrent sign-out has deleted it.
    session_row = (
        select(UserSession.id, UserSession.user_id, literal(request.token), literal(request.platform.value))
        .where(UserSession.id == buyer.session_id)
        .with_for_update(read=True, key_share=True)
    )
    upsert = (
        insert(DeviceToken)
        .from_select(["session_id", "user_id", "token", "platform"], session_row)
        .on_conflict_do_update(
            index_elements=[DeviceToken.session_id], set_=request.model_dump() | {"updated_at": func.now()}
        )
    )
    async with context.database.connect() as connection:
        await connection.execute(upsert)
        # A device receives the pushes of its latest session only.
        await connection.execute(
            delete(DeviceToken).where(
                DeviceToken.token == request.token, DeviceToken.session_id != buyer.session_id
            )
        )
