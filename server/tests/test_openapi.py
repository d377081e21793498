"""Schemathesis generates valid and invalid requests from the committed OpenAPI file."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from labelight.cli import OPENAPI_PATH

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def premium_phone(sign_in):
    return sign_in(is_premium=True)


@schema.parametrize()
@hypothesis.settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_responses_conform_to_the_document(case, premium_phone):
    case.call_and_validate(
        base_url=str(premium_phone.http.base_url),
        headers={"Authorization": f"Bearer {premium_phone.token}"},
        checks=CHECKS,
    )
