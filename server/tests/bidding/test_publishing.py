import asyncio

import pytest

from lotlane.bidding import publishing


@pytest.fixture
def batches(monkeypatch):
    batches = []

    async def record_batch(context, lots):
        await asyncio.sleep(0)
        batches.append(lots)

    monkeypatch.setattr(publishing, "publish_lots", record_batch)
    return batches


async def test_concurrent_lots_share_one_message_in_order(context, batches):
    await asyncio.gather(*(publishing.publish_lot(context, lot) for lot in "abc"))
    assert batches == [["a", "b", "c"]]


async def test_cancelled_request_does_not_block_later_lots(context, batches):
    request = asyncio.create_task(publishing.publish_lot(context, "a"))
    await asyncio.sleep(0)
    request.cancel()
    await asyncio.wait([request])
    await publishing.publish_lot(context, "b")
    assert batches == [["a"], ["b"]]
