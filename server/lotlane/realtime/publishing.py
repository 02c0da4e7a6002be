"""Publishes committed lot changes to every API process."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

import structlog
from pydantic import BaseModel, TypeAdapter
from redis import RedisError

from lotlane.auctions.lots import Lot
from lotlane.core.context import AppContext

logger = structlog.get_logger()

LOT_CHANNEL = "lots"
LOT_LIST_ADAPTER = TypeAdapter(list[Lot])


async def publish_lots(context: AppContext, lots: Sequence[Lot]) -> None:
    """A silent Redis does not delay the caller's response."""
    if lots:
        await context.background_tasks.run_task(send_lots(context, lots))


async def send_lots(context: AppContext, lots: Sequence[Lot]) -> None:
    """A Redis failure is only logged: the change is committed, and the app polls while Redis is down."""
    try:
        await context.redis.publish(
            context.build_channel_name(LOT_CHANNEL), LOT_LIST_ADAPTER.dump_json(list(lots))
        )
    except RedisError:
        logger.warning("lots_not_published", lot_count=len(lots))


USER_CHANNEL = "users"


class UserEvent(BaseModel):
    """A message for every open socket of one user. The app receives `type` and `payload`."""

    user_id: UUID
    type: str
    payload: dict[str, Any]


USER_EVENT_LIST_ADAPTER = TypeAdapter(list[UserEvent])


async def publish_user_events(context: AppContext, events: Sequence[UserEvent]) -> None:
    """Raises `RedisError`, so that the caller can send the events again later."""
    await context.redis.publish(
        context.build_channel_name(USER_CHANNEL), USER_EVENT_LIST_ADAPTER.dump_json(list(events))
    )
