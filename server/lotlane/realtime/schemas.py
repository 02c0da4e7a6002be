"""The messages that a client sends on the socket, and the response of the polling endpoint."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from lotlane.auctions.lots import LotState
from lotlane.core.schemas import Schema

MAX_SUBSCRIPTION_COUNT = 200


class AuthenticateMessage(Schema):
    type: Literal["authenticate"]
    access_token: str


class SubscribeMessage(Schema):
    """Replaces the socket's subscriptions."""

    type: Literal["subscribe"]
    lot_ids: list[UUID] = Field(max_length=MAX_SUBSCRIPTION_COUNT)


class PingMessage(Schema):
    type: Literal["ping"]


ClientMessage = Annotated[AuthenticateMessage | SubscribeMessage | PingMessage, Field(discriminator="type")]


class LotStateList(Schema):
    items: list[LotState]
