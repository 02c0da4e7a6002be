import pytest


@pytest.mark.parametrize("mode", ["down", "silent"])
async def test_redis_failure_closes_open_sockets(live_server, redis_proxy, buyer, mode):
    client = await live_server.connect_buyer(buyer)
    redis_proxy.set_mode(mode)
    assert await client.receive_error() == ("service_unavailable", 4503)


async def test_new_socket_is_refused_while_redis_is_down(live_server, redis_proxy, buyer):
    previous_client = await live_server.connect_buyer(buyer)
    redis_proxy.set_mode("down")
    await previous_client.receive_error()
    client = await live_server.open_socket()
    await client.send_message(type="authenticate", accessToken=buyer.token)
    assert (await client.receive_message())["code"] == "service_unavailable"


async def test_updates_resume_after_redis_returns(live_server, redis_proxy, factory, buyer):
    previous_client = await live_server.connect_buyer(buyer)
    redis_proxy.set_mode("down")
    await previous_client.receive_error()
    redis_proxy.set_mode("normal")
    client = await live_server.connect_buyer(buyer)
    await buyer.submit_bid(await factory.create_lot(), 8000)
    assert (await client.receive_lot())["bidStatus"] == "leading"
