"""Publishes committed lot changes to every API process."""

from collections.abc import Sequence

import structlog
from pydantic import TypeAdapter
from redis import RedisError

from lotlane.auctions.lots import Lot
from lotlane.core.context import AppContext

logger = structlog.get_logger()

LOT_CHANNEL = "lots"
LOT_LIST_ADAPTER = TypeAdapter(list[Lot])


async def publish_lots(context: AppContext, lots: Sequence[Lot]) -> None:
    """A Redis failure is only logged: the change is committed, and the app polls while Redis is down."""
    if not lots:
        return
    try:
        await context.redis.publish(
            context.build_channel_name(LOT_CHANNEL), LOT_LIST_ADAPTER.dump_json(list(lots))
        )
    except RedisError:
        logger.warning("lots_not_published", lot_count=len(lots))
