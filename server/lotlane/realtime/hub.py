"""Routes lot updates and user events to the sockets of one API process."""

import asyncio
import json
from uuid import UUID

from lotlane.auctions.lots import Lot
from lotlane.core.errors import ApiError, ErrorCode
from lotlane.realtime.publishing import UserEvent
from lotlane.realtime.subscriber import LotUpdate, Subscriber, keep_newest_update

# HTTP requests get a turn on the event loop after this many sockets.
FAN_OUT_BATCH_SIZE = 50
# Updates of one lot within this interval are merged into the newest.
FAN_OUT_INTERVAL_SEC = 0.05


class FeedUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, "Live updates are interrupted; poll GET /lots")


class SubscriberIndex:
    def __init__(self) -> None:
        self._subscribers_by_id: dict[UUID, set[Subscriber]] = {}

    def add(self, key: UUID, subscriber: Subscriber) -> None:
        self._subscribers_by_id.setdefault(key, set()).add(subscriber)

    def remove(self, key: UUID, subscriber: Subscriber) -> None:
        self._subscribers_by_id[key].remove(subscriber)
        if not self._subscribers_by_id[key]:
            del self._subscribers_by_id[key]

    def find_subscribers(self, *keys: UUID) -> set[Subscriber]:
        return {subscriber for key in keys for subscriber in self._subscribers_by_id.get(key, ())}


class Hub:
    def __init__(self) -> None:
        self.subscribers: set[Subscriber] = set()
        self.is_feed_available = False
        self._by_lot = SubscriberIndex()
        self._by_company = SubscriberIndex()
        self._by_user = SubscriberIndex()
        self._lot_updates: dict[UUID, LotUpdate] = {}
        self._has_lot_updates = asyncio.Event()

    def add_subscriber(self, subscriber: Subscriber) -> None:
        if not self.is_feed_available:
            raise FeedUnavailableError
        self.subscribers.add(subscriber)
        self._by_company.add(subscriber.buyer.company_id, subscriber)
        self._by_user.add(subscriber.buyer.user_id, subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        self.replace_subscriptions(subscriber, set())
        self.subscribers.remove(subscriber)
        self._by_company.remove(subscriber.buyer.company_id, subscriber)
        self._by_user.remove(subscriber.buyer.user_id, subscriber)

    def replace_subscriptions(self, subscriber: Subscriber, lot_ids: set[UUID]) -> set[UUID]:
        """Return the ids to which `subscriber` was not yet subscribed."""
        added_ids = lot_ids - subscriber.lot_ids
        for lot_id in added_ids:
            self._by_lot.add(lot_id, subscriber)
        for lot_id in subscriber.lot_ids - lot_ids:
            self._by_lot.remove(lot_id, subscriber)
        subscriber.lot_ids = lot_ids
        return added_ids

    def reset_feed(self, *, is_available: bool) -> None:
        """Disconnect every socket: it may have missed updates, and its client refetches on reconnect."""
        self.is_feed_available = is_available
        for subscriber in self.subscribers:
            subscriber.disconnect(FeedUnavailableError())

    def deliver_user_event(self, event: UserEvent) -> None:
        message = json.dumps({"type": "event", "event": {"type": event.type, "payload": event.payload}})
        for subscriber in self._by_user.find_subscribers(event.user_id):
            subscriber.queue_message(message)

    def queue_lot(self, lot: Lot) -> None:
        keep_newest_update(self._lot_updates, LotUpdate(lot))
        self._has_lot_updates.set()

    async def deliver_lot_updates(self) -> None:
        """Send each queued lot to its subscribers and to every company that bid on it, until cancelled."""
        while True:
            await self._has_lot_updates.wait()
            self._has_lot_updates.clear()
            updates, self._lot_updates = self._lot_updates, {}
            for update in updates.values():
                recipients = self._by_lot.find_subscribers(update.lot.id)
                recipients |= self._by_company.find_subscribers(*update.lot.highest_bids)
                for count, subscriber in enumerate(recipients, start=1):
                    subscriber.queue_lot_update(update)
                    if count % FAN_OUT_BATCH_SIZE == 0:
                        await asyncio.sleep(0)
            await asyncio.sleep(FAN_OUT_INTERVAL_SEC)
