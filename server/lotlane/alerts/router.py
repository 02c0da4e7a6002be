from uuid import UUID

from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.alerts import closing_reminders, service
from lotlane.alerts.schemas import AlertResponse, ClosingReminders, DeviceTokenRequest, UnreadAlertCount
from lotlane.core.context import Context
from lotlane.core.pagination import Page, Paging

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
async def list_alerts(context: Context, buyer: CurrentBuyer, page: Paging) -> Page[AlertResponse]:
    """List the unread alerts, then the read ones, each newest first."""
    return await service.list_alerts(context, buyer, page)


@router.get("/alerts/unread-count")
async def count_unread_alerts(context: Context, buyer: CurrentBuyer) -> UnreadAlertCount:
    return UnreadAlertCount(unread_count=await service.count_unread_alerts(context, buyer))


@router.get("/alerts/closing-reminders")
async def list_closing_reminders(context: Context, buyer: CurrentBuyer) -> ClosingReminders:
    """List the next reminders for the phone to schedule, so that they arrive while the app is closed."""
    return ClosingReminders(items=await closing_reminders.list_closing_reminders(context, buyer))


@router.post("/alerts/read", status_code=204)
async def mark_all_alerts_read(context: Context, buyer: CurrentBuyer) -> None:
    await service.mark_all_alerts_read(context, buyer)


@router.post("/alerts/{alert_id}/read", status_code=204)
async def mark_alert_read(context: Context, buyer: CurrentBuyer, alert_id: UUID) -> None:
    await service.mark_alert_read(context, buyer, alert_id)


@router.put("/device-token", status_code=204)
async def store_device_token(context: Context, buyer: CurrentBuyer, body: DeviceTokenRequest) -> None:
    """Set the push address of this session. Sign-out removes it."""
    await service.store_device_token(context, buyer, body)
