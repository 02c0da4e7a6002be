"""The one Redis subscription of an API process."""

import asyncio

import structlog
from pydantic import ValidationError
from redis import RedisError

from lotlane.core.context import AppContext
from lotlane.realtime.hub import Hub
from lotlane.realtime.publishing import LOT_CHANNEL, LOT_LIST_ADAPTER, USER_CHANNEL, USER_EVENT_LIST_ADAPTER

logger = structlog.get_logger()

PING_INTERVAL_SEC = 2
SILENCE_TIMEOUT_SEC = 6
RECONNECT_DELAY_SEC = 1


async def run_feed(context: AppContext, hub: Hub) -> None:
    """Pass published messages to `hub` until cancelled, and resubscribe after every failure."""
    while True:
        try:
            await read_feed(context, hub)
        except (RedisError, OSError, ValidationError) as error:
            if hub.is_feed_available:
                logger.warning("live_feed_interrupted", error_type=type(error).__name__)
        hub.reset_feed(is_available=False)
        await asyncio.sleep(RECONNECT_DELAY_SEC)


async def read_feed(context: AppContext, hub: Hub) -> None:
    lot_channel = context.build_channel_name(LOT_CHANNEL).encode()
    user_channel = context.build_channel_name(USER_CHANNEL).encode()
    clock = asyncio.get_running_loop().time
    async with context.redis.pubsub() as pubsub:
        await pubsub.subscribe(lot_channel, user_channel)
        received_at = clock()
        while clock() - received_at < SILENCE_TIMEOUT_SEC:
            message = await pubsub.get_message(timeout=PING_INTERVAL_SEC)
            if message is None:
                await pubsub.ping()
                continue
            received_at = clock()
            if message["type"] == "subscribe" and message["channel"] == user_channel:
                # Also arrives after redis-py has reconnected by itself.
                hub.reset_feed(is_available=True)
            elif message["type"] == "message" and message["channel"] == lot_channel:
                for lot in LOT_LIST_ADAPTER.validate_json(message["data"]):
                    hub.queue_lot(lot)
            elif message["type"] == "message":
                for event in USER_EVENT_LIST_ADAPTER.validate_json(message["data"]):
                    hub.deliver_user_event(event)
    raise TimeoutError(f"Redis sent nothing for {SILENCE_TIMEOUT_SEC} s")
