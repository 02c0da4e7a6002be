"""Checks every operation of the OpenAPI document, so that a new endpoint is covered without a new test."""

import re
from uuid import uuid4

import pytest

from tests.support.operations import OPERATIONS

PUBLIC_PATHS = {"/health", "/auth/sign-in", "/auth/forgot-password", "/auth/reset-password"}
PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation.path not in PUBLIC_PATHS]
OPERATOR_OPERATIONS = [operation for operation in OPERATIONS if operation.path.startswith("/operator")]


async def send_request(client, operation):
    return await client.request(operation.method, re.sub(r"\{\w+\}", str(uuid4()), operation.path))


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
async def test_request_without_token_is_refused(client, operation):
    response = await send_request(client, operation)
    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


@pytest.mark.parametrize("operation", OPERATOR_OPERATIONS, ids=str)
async def test_buyer_token_is_refused_on_operator_endpoint(buyer, operation):
    assert (await send_request(buyer, operation)).status_code == 401
