"""Sends the stored alerts that have not been pushed."""

from sqlalchemy import case, func, literal, select, true, update

from lotlane.accounts.models import User
from lotlane.alerts.gateway import PushGateway, PushMessage
from lotlane.alerts.models import Alert, AlertType, DeviceToken
from lotlane.alerts.schemas import AlertResponse
from lotlane.core.context import AppContext

# One batch per run keeps every run short, so that a backlog never occupies the worker.
BATCH_SIZE = 1000

# A type without a toggle is always pushed.
TOGGLE_BY_TYPE = {
    AlertType.NEW_AUCTION: User.notify_new_auction,
    AlertType.SAVED_SEARCH: User.notify_saved_search,
    AlertType.OUTBID: User.notify_outbid,
    AlertType.CLOSING_SOON: User.notify_closing,
}

# Announcements come last, so that thousands of them never delay an outbid alert.
_batch = (
    select(Alert.id)
    .where(Alert.pushed_at.is_(None))
    .order_by(Alert.type == literal(AlertType.NEW_AUCTION.value, literal_execute=True), Alert.created_at)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True, key_share=True)
    .cte("batch")
)
_claimed = (
    update(Alert).where(Alert.id == _batch.c.id).values(pushed_at=func.now()).returning(Alert).cte("claimed")
)
CLAIM_PENDING_ALERTS = (
    select(
        _claimed,
        case(TOGGLE_BY_TYPE, value=_claimed.c.type, else_=true()).label("is_enabled"),
        func.array(select(DeviceToken.token).where(DeviceToken.user_id == User.id).scalar_subquery()).label(
            "device_tokens"
        ),
    )
    .join_from(_claimed, User, User.id == _claimed.c.user_id)
    .order_by(_claimed.c.type == AlertType.NEW_AUCTION, _claimed.c.created_at)
)


async def send_pending_alerts(context: AppContext, gateway: PushGateway) -> None:
    """A gateway failure rolls the claim back, so the next run sends the same alerts."""
    async with context.database.begin() as connection:
        messages = [
            PushMessage(
                user_id=row.user_id,
                alert=AlertResponse.model_validate(row),
                device_tokens=row.device_tokens if row.is_enabled and not row.read else [],
            )
            for row in await connection.execute(CLAIM_PENDING_ALERTS)
        ]
        if messages:
            await gateway.send_messages(messages)
