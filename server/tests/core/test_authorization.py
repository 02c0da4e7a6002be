"""Checks every operation of the OpenAPI document, so that a new endpoint is covered without a new test."""

import re
from uuid import uuid4

import pytest

from dev.settings import load_development_settings
from lotlane.main import create_app

PUBLIC_PATHS = {"/health", "/auth/sign-in", "/auth/forgot-password", "/auth/reset-password"}
OPERATIONS = [
    (method, path)
    for path, operations in create_app(load_development_settings()).openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]
OPERATOR_OPERATIONS = [(method, path) for method, path in OPERATIONS if path.startswith("/operator")]


async def send_request(client, method, path):
    return await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
async def test_request_without_token_is_refused(client, method, path):
    response = await send_request(client, method, path)
    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), OPERATOR_OPERATIONS)
async def test_buyer_token_is_refused_on_operator_endpoint(buyer, method, path):
    assert (await send_request(buyer, method, path)).status_code == 401
