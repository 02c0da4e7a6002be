"""Dealers who bid without pause through both API processes, and the check of what they were told."""

import asyncio
from collections import Counter
from itertools import cycle
from uuid import uuid4

from httpx2 import TransportError

from tests.support.bidding import find_violations
from tests.support.polling import wait_until

START_PRICE_EUR = 1_000_000
REQUEST_INTERVAL_SEC = 0.05


class BidTraffic:
    def __init__(self, deployment, client, auction_id, lot_ids, buyers):
        self.deployment, self.auction_id, self.lot_ids, self.buyers = deployment, auction_id, lot_ids, buyers
        self.lot_id_by_accepted_bid_id = {}
        self.status_counts = Counter()
        self.unanswered_count = 0
        self._client = client
        self._minimum_bids_eur = dict.fromkeys(lot_ids, START_PRICE_EUR)
        self._is_running = True
        self._tasks = [asyncio.create_task(self._submit_bids(buyer)) for buyer in buyers]

    def cancel(self):
        for task in self._tasks:
            task.cancel()

    async def wait_until(self, predicate, description):
        async def is_true():
            for task in self._tasks:
                if task.done():
                    task.result()
            return predicate()

        await wait_until(is_true, description)

    async def wait_for_accepted_bids(self, bid_count=10):
        expected_count = self.status_counts[201] + bid_count
        await self.wait_until(lambda: self.status_counts[201] >= expected_count, "bids are accepted")

    async def finish_and_verify(self):
        """Let the workers close every lot, then compare the database with the responses."""
        await self.deployment.close_lots(self.lot_ids)
        self._is_running = False
        await asyncio.gather(*self._tasks)
        await self.deployment.wait_until_true("SELECT count(*) = 0 FROM alerts WHERE pushed_at IS NULL")

        stored_bid_ids = await self._query_lots(
            "SELECT CAST(id AS text) FROM bids WHERE vehicle_id = ANY(:lot_ids) AND state <> 'rejected'"
        )
        assert sorted(stored_bid_ids) == sorted(self.lot_id_by_accepted_bid_id)
        assert await find_violations(self.deployment.context) == []
        alert_counts = Counter(
            await self._query_lots("SELECT type FROM alerts WHERE target_id = ANY(:lot_ids)")
        )
        assert alert_counts["won"] == len(
            await self._query_lots("SELECT id FROM purchases WHERE id = ANY(:lot_ids)")
        )
        assert alert_counts["outbid"] == len(stored_bid_ids) - len(self.lot_ids)

    async def _query_lots(self, statement):
        return await self.deployment.query_values(statement, lot_ids=self.lot_ids)

    async def _submit_bids(self, buyer):
        lot_ids, api_urls = cycle(self.lot_ids), cycle([api.url for api in self.deployment.apis])
        while self._is_running:
            lot_id = next(lot_ids)
            body = {"id": str(uuid4()), "amountEur": self._minimum_bids_eur[lot_id]}
            response = await self._send_until_decided(buyer, api_urls, lot_id, body)
            assert response.status_code in (201, 409), response.text
            self._minimum_bids_eur[lot_id] = response.json()["vehicle"]["minimumBidEur"]
            if response.status_code == 201:
                self.lot_id_by_accepted_bid_id[body["id"]] = lot_id

    async def _send_until_decided(self, buyer, api_urls, lot_id, body):
        """Repeat the bid with the same id, as the app does, alternating between the API processes."""
        while True:
            await asyncio.sleep(REQUEST_INTERVAL_SEC)
            url = f"{next(api_urls)}/vehicles/{lot_id}/bids"
            try:
                response = await self._client.post(url, json=body, headers=buyer.headers)
            except TransportError:
                self.unanswered_count += 1
                continue
            self.status_counts[response.status_code] += 1
            if response.status_code != 503:
                return response
