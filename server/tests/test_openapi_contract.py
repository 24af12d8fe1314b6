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
from versine.catalog.models import CatalogRelease, CatalogSound
from versine.settings import SERVER_DIRECTORY
from versine.sync.models import LiveSetup, Preset

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


def build_catalog_sound():
    return CatalogSound(
        id="sine",
        pack_id="chamber",
        name="Pure Sine",
        category="synth",
        tags=["reference"],
        engine_params={"schemaVersion": 1, "sources": [{"type": "wave", "shape": "sine"}]},
        version=1,
        withdrawn=False,
    )


@pytest.fixture
def base_url(settings, session_factory, user):
    add_pack(session_factory, "chamber", product_id="pack.chamber", version=1)
    with session_factory.begin() as session:
        session.add_all([CatalogRelease(version=1), build_catalog_sound()])
    add_documents(session_factory, Preset, user.id, None, 1)
    add_documents(session_factory, Preset, user.id, build_preset(), 199)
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


@pytest.mark.parametrize(
    ("path", "rows_key", "expected_row_count"),
    [("/catalog", "sounds", 1), ("/presets", "records", 200), ("/setups", "records", 3)],
)
def test_a_body_built_without_a_response_model_matches_its_schema(
    base_url, user, path, rows_key, expected_row_count
):
    case = schema[path]["GET"].Case()

    response = case.call_and_validate(base_url=base_url, headers=user.headers, checks=CHECKS)

    assert len(response.json()[rows_key]) == expected_row_count
