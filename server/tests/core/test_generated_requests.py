"""Sends each operation valid and invalid requests that Schemathesis generates from the OpenAPI document."""

import hypothesis
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from schemathesis import GenerationMode

from dev.api_processes import run_api_processes
from tests.support.operations import OPENAPI_DOCUMENT, OPERATIONS, assert_no_server_error, build_valid_request
from tests.support.polling import WAIT_TIMEOUT_SEC

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
GENERATION_SETTINGS = hypothesis.settings(
    max_examples=10,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture(scope="module")
async def api(settings):
    async with run_api_processes(settings, 1) as [api]:
        yield api


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_generated_request_is_no_server_error(api, factory, operation):
    valid = await build_valid_request(factory, operation)

    def check_case(case):
        response = case.call(base_url=api.url, timeout=WAIT_TIMEOUT_SEC)
        assert_no_server_error(response, (case.query, case.body))

    # No request is invalid for an operation without input, or for the reset form, which takes any text.
    has_input = operation.query_names or operation.media_type
    has_invalid_requests = has_input and operation.path != "/auth/reset-password"
    for mode in GenerationMode if has_invalid_requests else [GenerationMode.POSITIVE]:
        strategy = SCHEMA[operation.path][operation.method].as_strategy(
            generation_mode=mode,
            path_parameters=valid.path_parameters,
            headers={"Authorization": f"Bearer {valid.client.token}"},
        )
        GENERATION_SETTINGS(given(strategy)(check_case))()
