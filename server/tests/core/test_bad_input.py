"""Replaces one part of a valid request at a time, for every operation."""

import json
from urllib.parse import quote, urlencode
from uuid import uuid4

import pytest

from lotlane.core import pagination
from tests.support.operations import OPERATIONS, assert_no_server_error, build_valid_request

JSON_TYPE = "application/json"
BAD_TEXTS = ["a\x00b", "a\ud800b", str(2**31), "9" * 5000, "-1", "²", "9999-12-31T23:59:59-23:59"]
BAD_JSON_VALUES = [*BAD_TEXTS, 2**31, 10**400, -(2**63), float("nan"), float("inf"), None, {"\ud800": 1}]
MALFORMED_BODIES = [
    b"[" * 100_000 + b"]" * 100_000,
    b'{"criteria":' * 500 + b"1" + b"}" * 500,
    b'{"amountEur":' + b"9" * 5000 + b"}",
    b'{"\\ud800":1,"criteria":{"\\ud800":1,"\\u0000":1}}',
    b"\xff\xfe\x00",
    b"",
]
BAD_CURSOR_VALUES = [2**31, 10**400, 1e308, "1e200000", "a\x00b", None, "9999-12-31T23:59:59-23:59"]


def encode_text(text):
    return str(text).encode(errors="surrogatepass")


def replace_each_value(document, bad_values):
    """Yield copies of the JSON `document` in which one value, at any depth, is one of `bad_values`."""
    is_list = isinstance(document, list)
    for key, value in enumerate(document) if is_list else document.items():
        nested = replace_each_value(value, bad_values) if isinstance(value, dict | list) else []
        for replacement in [*bad_values, *nested]:
            copy = document.copy()
            copy[key] = replacement
            yield copy


def encode_body(media_type, body):
    if media_type == JSON_TYPE:
        return {"content": json.dumps(body), "headers": {"Content-Type": media_type}}
    fields = {name: encode_text(value) for name, value in body.items()}
    if media_type == "multipart/form-data":
        return {"files": {name: (None, value) for name, value in fields.items()}}
    return {"content": urlencode(fields), "headers": {"Content-Type": media_type}}


async def check_request(operation, valid, path_parameters=None, query=None, **options):
    path_values = valid.path_parameters | (path_parameters or {})
    path = operation.path.format_map({name: quote(encode_text(value)) for name, value in path_values.items()})
    query_values = {name: encode_text(value) for name, value in (valid.query | (query or {})).items()}
    url = f"{path}?{urlencode(query_values)}"
    if operation.media_type and not options:
        options = encode_body(operation.media_type, valid.body)
    response = await valid.client.request(operation.method, url, **options)
    assert_no_server_error(response, (url, options))
    return response


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if "parameters" in item.definition], ids=str
)
async def test_bad_parameter_is_no_server_error(factory, operation):
    valid = await build_valid_request(factory, operation)
    for text in BAD_TEXTS:
        for name in valid.path_parameters:
            await check_request(operation, valid, path_parameters={name: text})
        for name in operation.query_names:
            await check_request(operation, valid, query={name: text})


@pytest.mark.parametrize("operation", [item for item in OPERATIONS if item.media_type], ids=str)
async def test_bad_body_is_no_server_error(factory, operation):
    valid = await build_valid_request(factory, operation)
    for content in MALFORMED_BODIES:
        await check_request(operation, valid, content=content, headers={"Content-Type": operation.media_type})
    for body in replace_each_value(valid.body, BAD_JSON_VALUES):
        await factory.context.redis.flushdb()
        await check_request(operation, valid, **encode_body(operation.media_type, body))


@pytest.mark.parametrize("operation", [item for item in OPERATIONS if "cursor" in item.query_names], ids=str)
async def test_altered_cursor_is_refused(factory, operation, monkeypatch):
    # The checksum is no secret, so a client can recalculate it.
    monkeypatch.setattr(pagination, "calculate_checksum", lambda *_: bytes(pagination.CHECKSUM_LENGTH))
    valid = await build_valid_request(factory, operation)
    row_id = uuid4()
    for value in BAD_CURSOR_VALUES:
        for values in ([value], [value, row_id], [0, value, row_id]):
            await check_request(operation, valid, query={"cursor": pagination.encode_cursor(None, values)})

    response = await check_request(operation, valid, query={"cursor": "AAAAaltered"})
    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "cursor")


@pytest.mark.parametrize("path", ["/me", "/operator/purchases"])
@pytest.mark.parametrize(
    "token", [b"\xff\xfe", b"a.b.c", b"e30.e30.", b"W10.W10.W10", b"a" * 50_000], ids=len
)
async def test_malformed_token_is_refused(client, path, token):
    response = await client.get(path, headers={"Authorization": b"Bearer " + token})
    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")
