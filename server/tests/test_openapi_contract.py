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

from dev.fake_store import FAKE_STORES
from tests.support.builders import add_documents, add_pack, build_preset, build_setup
from tests.support.servers import serve_app
from versine.app import create_app
from versine.settings import SERVER_DIRECTORY
from versine.sync.models import LiveSetup, Preset

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture
def base_url(settings, session_factory, user):
    add_pack(session_factory, "chamber", product_id="pack.chamber", version=1)
    add_documents(session_factory, Preset, user.id, build_preset(), 3)
    add_documents(session_factory, LiveSetup, user.id, build_setup(), 3)
    with serve_app(create_app(settings, FAKE_STORES, rate_limit_multiplier=1000)) as url:
        yield url


@schema.parametrize()
@hypothesis.settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_every_response_matches_the_openapi_file(case, base_url, user):
    case.call_and_validate(base_url=base_url, headers=user.headers, checks=CHECKS)
