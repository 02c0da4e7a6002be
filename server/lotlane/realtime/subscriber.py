"""One socket's subscriptions and unsent messages."""

import asyncio
from functools import cached_property
from uuid import UUID

from lotlane.accounts.authentication import Buyer
from lotlane.auctions.lots import Lot, build_lot_state
from lotlane.core.errors import ApiError, ErrorCode

MAX_QUEUED_MESSAGE_COUNT = 1000


class LotUpdate:
    """One version of a lot, serialized once for all subscribers whose company has no bid on it."""

    def __init__(self, lot: Lot) -> None:
        self.lot = lot

    @cached_property
    def _shared_json(self) -> str:
        return build_lot_state(self.lot, None, None).model_dump_json(by_alias=True)

    def serialize_state(self, buyer: Buyer) -> str:
        if buyer.company_id not in self.lot.highest_bids:
            return self._shared_json
        return build_lot_state(self.lot, buyer.company_id, buyer.user_id).model_dump_json(by_alias=True)


def keep_newest_update(updates: dict[UUID, LotUpdate], update: LotUpdate) -> None:
    """Processes publish after their commits, so versions can arrive out of order."""
    stored = updates.get(update.lot.id)
    if stored is None or stored.lot.version < update.lot.version:
        updates[update.lot.id] = update


class Subscriber:
    """Queuing never waits for the client, so a slow client delays no other."""

    def __init__(self, buyer: Buyer) -> None:
        self.buyer = buyer
        self.lot_ids: set[UUID] = set()
        self._lot_updates: dict[UUID, LotUpdate] = {}
        self._messages: list[str] = []
        self._error: ApiError | None = None
        self._has_output = asyncio.Event()

    def queue_lot_update(self, update: LotUpdate) -> None:
        keep_newest_update(self._lot_updates, update)
        self._has_output.set()

    def queue_message(self, message: str) -> None:
        if len(self._messages) >= MAX_QUEUED_MESSAGE_COUNT:
            self.disconnect(
                ApiError(ErrorCode.RATE_LIMITED, f"More than {MAX_QUEUED_MESSAGE_COUNT} messages are unread")
            )
            return
        self._messages.append(message)
        self._has_output.set()

    def disconnect(self, error: ApiError) -> None:
        self._error = error
        self._has_output.set()

    async def take_messages(self) -> list[str]:
        """Wait for queued output and return it. Raise the error that was passed to `disconnect`."""
        await self._has_output.wait()
        self._has_output.clear()
        if self._error:
            raise self._error
        messages, self._messages = self._messages, []
        if self._lot_updates:
            states = ",".join(update.serialize_state(self.buyer) for update in self._lot_updates.values())
            messages.append(f'{{"type":"lots","lots":[{states}]}}')
            self._lot_updates.clear()
        return messages
