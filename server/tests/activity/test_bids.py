import pytest

from tests.support.bidding import set_proxy_bid
from tests.support.factory import format_time_from_now


@pytest.fixture
async def lot_ids(factory, buyer, rival):
    """One lot for each status of `buyer`, who made two bids on each."""
    lot_ids = {}
    for hour_count, status in enumerate(["outbid", "leading", "won", "lost"], start=1):
        lot_id = lot_ids[status] = await factory.create_lot(lotEndsAt=format_time_from_now(hours=hour_count))
        bidders = [buyer, rival, buyer] + ([rival] if status in ("outbid", "lost") else [])
        for index, bidder in enumerate(bidders):
            await bidder.submit_bid(lot_id, 8000 + 100 * index)
        if status in ("won", "lost"):
            await factory.close_lot(lot_id)
    return lot_ids


async def list_lot_ids(buyer, **params):
    return [item["vehicleId"] for item in (await buyer.get_json("/bids", **params))["items"]]


async def test_open_lots_by_end_precede_ended_lots_latest_first(buyer, lot_ids):
    assert await list_lot_ids(buyer) == [lot_ids[status] for status in ("outbid", "leading", "lost", "won")]


@pytest.mark.parametrize("status", ["leading", "outbid", "won", "lost"])
async def test_each_lot_has_exactly_one_status(buyer, lot_ids, status):
    assert await list_lot_ids(buyer, status=status) == [lot_ids[status]]


async def test_item_is_the_highest_own_bid(buyer, lot_ids):
    assert [item["amountEur"] for item in (await buyer.get_json("/bids"))["items"]] == [8200] * 4


@pytest.mark.parametrize("limit", [1, 2, 3])
async def test_pages_contain_each_lot_once(buyer, lot_ids, limit):
    page = await buyer.get_json("/bids", limit=limit)
    items = page["items"]
    while page["nextCursor"]:
        page = await buyer.get_json("/bids", limit=limit, cursor=page["nextCursor"])
        items += page["items"]
    assert [item["vehicleId"] for item in items] == await list_lot_ids(buyer)


@pytest.mark.parametrize("cursor", ["abc", "ended.abc"])
async def test_invalid_cursor_is_rejected(buyer, cursor):
    assert (await buyer.get("/bids", params={"cursor": cursor})).status_code == 422


async def test_rejected_bid_is_not_listed(factory, buyer):
    await buyer.submit_bid(await factory.create_lot(), 1)
    assert await list_lot_ids(buyer) == []


async def test_summary_counts_lots_and_sums_the_leading_bids(buyer, lot_ids):
    assert await buyer.get_json("/bid-summary") == {
        "leadingCount": 1,
        "outbidCount": 1,
        "wonCount": 1,
        "lostCount": 1,
        "committedEur": 8200,
        "atStakeEur": 8200,
    }


async def test_total_at_stake_uses_the_maximum(buyer, lot_ids):
    await set_proxy_bid(buyer, lot_ids["leading"], 9777)
    summary = await buyer.get_json("/bid-summary")
    assert (summary["committedEur"], summary["atStakeEur"]) == (8200, 9777)


async def test_administrator_sees_a_colleagues_bid_with_the_name(factory):
    colleague = await factory.create_buyer(name="Mira Kovač")
    await colleague.submit_bid(await factory.create_lot(), 8000)
    administrator = await factory.create_buyer(colleague.company_id, isAdmin=True)
    assert [item["bidderName"] for item in (await administrator.get_json("/bids"))["items"]] == ["Mira Kovač"]


async def test_administrator_can_list_only_own_bids(factory, buyer, lot_ids):
    administrator = await factory.create_buyer(buyer.company_id, isAdmin=True)
    assert await list_lot_ids(administrator, scope="mine") == []


async def test_buyer_does_not_see_a_colleagues_bids(factory, buyer, lot_ids):
    colleague = await factory.create_buyer(buyer.company_id)
    assert await list_lot_ids(colleague) == []
    assert set((await colleague.get_json("/bid-summary")).values()) == {0}


@pytest.mark.parametrize("path", ["/bids", "/bid-summary"])
async def test_company_scope_requires_an_administrator(buyer, path):
    assert (await buyer.get(path, params={"scope": "company"})).json()["fields"][0]["field"] == "scope"


async def test_administrator_does_not_see_another_companys_bids(factory, lot_ids):
    administrator = await factory.create_buyer(isAdmin=True)
    assert await list_lot_ids(administrator) == []
    assert set((await administrator.get_json("/bid-summary")).values()) == {0}


async def test_lot_won_by_a_colleague_is_not_lost(factory, buyer, lot_ids):
    await (await factory.create_buyer(buyer.company_id)).submit_bid(lot_ids["outbid"], 8400)
    await factory.close_lot(lot_ids["outbid"])
    assert await list_lot_ids(buyer, status="won") == [lot_ids["outbid"], lot_ids["won"]]
