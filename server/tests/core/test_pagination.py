async def test_invalid_cursor_is_a_validation_error(buyer):
    response = await buyer.get("/vehicles", params={"cursor": "not a cursor"})
    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "cursor")
