from lotlane.core.errors import ApiError
from lotlane.core.rate_limits import SessionRequestLimit


async def test_large_body_is_refused_in_the_error_format(client):
    response = await client.post("/auth/sign-in", json={"email": "a" * 300_000, "password": "b"})
    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def count_admitted_requests(limit, session_name, request_count):
    for index in range(request_count):
        try:
            limit.count_request(session_name)
        except ApiError:
            return index
    return request_count


def test_session_above_the_request_limit_is_refused():
    assert count_admitted_requests(SessionRequestLimit(3, window_sec=3600), "first", 5) == 3


def test_request_limit_of_one_session_leaves_others_alone():
    limit = SessionRequestLimit(3, window_sec=3600)
    count_admitted_requests(limit, "first", 5)
    assert count_admitted_requests(limit, "second", 3) == 3
