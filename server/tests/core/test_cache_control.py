from uuid import uuid4


async def test_response_is_not_cacheable(client):
    assert (await client.get("/health")).headers["Cache-Control"] == "no-store"


async def test_error_response_is_not_cacheable(client):
    assert (await client.get(f"/bids/{uuid4()}")).headers["Cache-Control"] == "no-store"
