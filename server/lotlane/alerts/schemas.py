from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, StringConstraints, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from lotlane.alerts.models import AlertType, DevicePlatform
from lotlane.auctions.lots import LotState
from lotlane.core.schemas import NO_NUL_PATTERN, Schema


@with_config(ConfigDict(alias_generator=to_camel))
class AlertParameters(TypedDict, total=False):
    """The values in an alert's text. The alert's type decides which of them are present."""

    amount_eur: int
    own_amount_eur: int
    lot_ends_at: datetime
    country: str
    lot_count: int
    match_count: int
    vehicle_names: list[str]
    status: str
    claim_status: str | None


class AlertRecord(Schema):
    id: UUID
    type: AlertType
    target_id: UUID
    title: str
    parameters: AlertParameters
    read: bool
    created_at: datetime


class AlertResponse(AlertRecord):
    # The current state of an `outbid` alert's lot, while that lot is open.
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
