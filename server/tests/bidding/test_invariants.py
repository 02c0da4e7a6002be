"""The invariant check must notice broken records, or the tests that rely on it prove nothing."""

import pytest
from sqlalchemy import text

from tests.support.bidding import find_violations


@pytest.mark.parametrize(
    ("statement", "expected_invariant"),
    [
        ("UPDATE bids SET state = 'lost'", "one_leader"),
        ("UPDATE bids SET amount_eur = 8001 WHERE amount_eur = 8000", "increment"),
        ("UPDATE bids SET company_id = (SELECT leading_company_id FROM vehicles)", "no_self_outbid"),
        ("UPDATE bids SET placed_at = placed_at + interval '1 day'", "nothing_after_end"),
        ("UPDATE vehicles SET bid_count = 3", "bid_count"),
        ("UPDATE vehicles SET current_bid_eur = 8000", "current_bid"),
        ("DELETE FROM purchases", "one_purchase"),
    ],
)
async def test_broken_record_is_reported(context, factory, buyer, rival, statement, expected_invariant):
    lot_id = await factory.create_lot(startPriceEur=8000)
    await rival.submit_bid(lot_id, 8000)
    await buyer.submit_bid(lot_id, 8100)
    await factory.close_lot(lot_id)
    async with context.database.connect() as connection:
        await connection.execute(text(statement))
    assert await find_violations(context) == [f"{expected_invariant}: vehicle_id={lot_id}"]
