"""Sends valid and invalid requests generated from openapi.json."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from sweepcade.cli import OPENAPI_PATH

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@schema.parametrize()
@hypothesis.settings(
    database=None,
    deadline=None,
    derandomize=True,
    max_examples=40,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_follows_the_openapi_file(case, unlimited_app):
    case.call_and_validate(
        app=unlimited_app,
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )


@pytest.fixture
def unlimited_app(create_client):
    return create_client(
        AUTH_RATE_LIMIT="9999/second", TELEMETRY_RATE_LIMIT="9999/second"
    ).application
