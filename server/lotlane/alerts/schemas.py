from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from lotlane.alerts.models import AlertType, DevicePlatform
from lotlane.auctions.lots import LotState
from lotlane.core.schemas import NO_NUL_PATTERN, Schema

OMITTED_IF_NONE = Field(exclude_if=lambda value: value is None)


class AlertParameters(Schema):
    """The values in an alert's text. The alert's type decides which of them are present."""

    amount_eur: Annotated[int | None, OMITTED_IF_NONE] = None
    own_amount_eur: Annotated[int | None, OMITTED_IF_NONE] = None
    lot_ends_at: Annotated[datetime | None, OMITTED_IF_NONE] = None
    country: Annotated[str | None, OMITTED_IF_NONE] = None
    lot_count: Annotated[int | None, OMITTED_IF_NONE] = None
    match_count: Annotated[int | None, OMITTED_IF_NONE] = None
    vehicle_names: Annotated[list[str] | None, OMITTED_IF_NONE] = None
    status: Annotated[str | None, OMITTED_IF_NONE] = None
    claim_status: Annotated[str | None, OMITTED_IF_NONE] = None


class AlertResponse(Schema):
    id: UUID
    type: AlertType
    target_id: UUID
    title: str
    parameters: AlertParameters
    read: bool
    created_at: datetime
    # In the inbox, the current state of an `outbid` alert's lot while that lot is open.
    lot: LotState | None = None


class UnreadAlertCount(Schema):
    unread_count: int


class ClosingReminder(Schema):
    vehicle_id: UUID
    title: str
    lot_ends_at: datetime
    remind_at: datetime


class ClosingReminders(Schema):
    items: list[ClosingReminder]


class DeviceTokenRequest(Schema):
    token: Annotated[str, StringConstraints(min_length=1, max_length=512, pattern=NO_NUL_PATTERN)]
    platform: DevicePlatform
