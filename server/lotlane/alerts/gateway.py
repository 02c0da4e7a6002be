"""The boundary between stored alerts and the transport that reaches a phone."""

from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from pydantic import Field

from lotlane.alerts.schemas import AlertResponse
from lotlane.core.context import AppContext
from lotlane.core.schemas import Schema
from lotlane.realtime.publishing import UserEvent, publish_user_events

ALERT_EVENT_TYPE = "alert"


class PushMessage(Schema):
    user_id: UUID = Field(exclude=True)
    alert: AlertResponse
    # The devices that show a notification. With none, the message only refreshes the user's inbox.
    device_tokens: list[str]


class PushGateway(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> None:
        """Send all of `messages`, or raise so that they are sent again."""


class SocketPushGateway:
    """Sends over the app's own socket, so it reaches only an app that is running."""

    def __init__(self, context: AppContext) -> None:
        self._context = context

    async def send_messages(self, messages: Sequence[PushMessage]) -> None:
        events = [
            UserEvent(
                user_id=message.user_id,
                type=ALERT_EVENT_TYPE,
                payload=message.model_dump(mode="json", by_alias=True),
            )
            for message in messages
        ]
        await publish_user_events(self._context, events)
