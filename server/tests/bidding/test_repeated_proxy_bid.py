async def test_repeated_maximum_returns_the_same_state(factory, buyer):
    path = f"/vehicles/{await factory.create_lot(startPriceEur=8000)}/proxy-bid"
    first, second = [await buyer.put(path, json={"amountEur": 8000}) for _ in range(2)]
    assert (second.status_code, second.json()) == (200, first.json())
