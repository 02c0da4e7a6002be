"""Publishes the lots of concurrent bids in one Redis message. A single bid is published without delay."""

import asyncio
from dataclasses import dataclass, field
from weakref import WeakKeyDictionary

from redis.asyncio import Redis

from lotlane.auctions.lots import Lot
from lotlane.core.context import AppContext
from lotlane.realtime.publishing import publish_lots


@dataclass
class LotQueue:
    lots: list[Lot] = field(default_factory=list)
    publishing_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


_queues: WeakKeyDictionary[Redis, LotQueue] = WeakKeyDictionary()


async def flush_queue(context: AppContext, queue: LotQueue) -> None:
    async with queue.publishing_lock:
        lots, queue.lots = queue.lots, []
        await publish_lots(context, lots)


async def publish_lot(context: AppContext, lot: Lot) -> None:
    """The first caller of a batch also publishes the lots that arrive while the previous batch is sent."""
    queue = _queues.setdefault(context.redis, LotQueue())
    queue.lots.append(lot)
    if len(queue.lots) == 1:
        # Shielded, because the other lots of the batch have no caller that waits for them.
        await asyncio.shield(flush_queue(context, queue))
