from tests.support.alerts import insert_alert, list_alerts


async def get_unread_count(buyer):
    return (await buyer.get_json("/alerts/unread-count"))["unreadCount"]


async def test_outbid_alert_has_both_amounts_and_the_current_lot(factory, buyer, rival):
    lot_id = await factory.create_lot()
    await buyer.submit_bid(lot_id, 8000)
    await rival.submit_bid(lot_id, 8500)
    [alert] = await list_alerts(buyer, "outbid")
    assert (alert["targetId"], alert["title"]) == (lot_id, "Volkswagen Golf")
    assert alert["parameters"] == {"amountEur": 8500, "ownAmountEur": 8000}
    assert (alert["lot"]["bidStatus"], alert["lot"]["minimumBidEur"]) == ("outbid", 8600)


async def test_outbid_alert_has_no_lot_after_closing(factory, buyer, rival):
    lot_id = await factory.create_lot()
    await buyer.submit_bid(lot_id, 8000)
    await rival.submit_bid(lot_id, 8500)
    await factory.close_lot(lot_id)
    [alert] = await list_alerts(buyer, "outbid")
    assert alert["lot"] is None


async def test_pages_list_unread_alerts_first_and_then_by_age(context, buyer):
    for title, is_read in [
        ("old unread", False),
        ("old read", True),
        ("new unread", False),
        ("new read", True),
    ]:
        await insert_alert(context, buyer, title=title, read=is_read)
    titles, cursor = [], ""
    while cursor is not None:
        page = await buyer.get_json("/alerts", limit=1, cursor=cursor)
        titles += [alert["title"] for alert in page["items"]]
        cursor = page["nextCursor"]
    assert titles == ["new unread", "old unread", "new read", "old read"]


async def test_colleague_sees_none_of_the_users_alerts(context, factory, buyer):
    colleague = await factory.create_buyer(buyer.company_id, isAdmin=True)
    await insert_alert(context, buyer)
    assert (await colleague.get_json("/alerts"))["items"] == []
    assert await get_unread_count(colleague) == 0


async def test_marking_one_alert_leaves_the_others_unread(context, buyer):
    alert_id = await insert_alert(context, buyer)
    await insert_alert(context, buyer)
    responses = [await buyer.post(f"/alerts/{alert_id}/read") for _ in range(2)]
    assert [response.status_code for response in responses] == [204, 204]
    assert await get_unread_count(buyer) == 1


async def test_other_user_cannot_mark_an_alert(context, buyer, rival):
    alert_id = await insert_alert(context, buyer)
    assert (await rival.post(f"/alerts/{alert_id}/read")).status_code == 404
    assert await get_unread_count(buyer) == 1


async def test_marking_all_alerts_affects_only_their_user(context, buyer, rival):
    for recipient in (buyer, buyer, rival):
        await insert_alert(context, recipient)
    await buyer.post("/alerts/read")
    assert (await get_unread_count(buyer), await get_unread_count(rival)) == (0, 1)
