import json
from uuid import uuid4

import pytest

from tests.support.api import create_preset, get_error
from tests.support.builders import build_preset, build_setup, build_write

CHORUS = build_preset()["effects"][0]
SLOT = build_setup()["slots"][0]


def put_json(client, user, resource, body):
    """Uses the standard encoder, which can write NaN and lone surrogates."""
    headers = {**user.headers, "Content-Type": "application/json"}
    return client.put(f"/{resource}/{uuid4()}", content=json.dumps(body), headers=headers)


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("🎹" * 40, "🎹" * 40),
        ("e\u0301" * 40, "\u00e9" * 40),
        ("  Dark \t Pad\ufeff", "Dark Pad"),
        ("'); DROP TABLE presets; --\\\"<b>", "'); DROP TABLE presets; --\\\"<b>"),
    ],
)
def test_a_name_is_normalized_as_in_the_app(client, user, name, expected_name):
    create_preset(client, user, name=name)

    (record,) = client.get("/presets", headers=user.headers).json()["records"]
    assert record["content"]["name"] == expected_name


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": "x" * 41},
        {"name": "   "},
        {"name": "a\0b"},
        {"name": "a\x85b"},
        {"name": "\ud800"},
        {"\ud800": 1},
        {"glideSeconds": float("nan")},
        {"glideSeconds": 2.001},
        {"glideSeconds": True},
        {"effects": [CHORUS] * 5},
        {"effects": [{**CHORUS, "type": "reverb"}]},
        {"effects": [{**CHORUS, "type": "\ud800"}]},
        {"updatedAt": "2026-03-01T20:15:00"},
        {"updatedAt": "0001-01-01T00:00:00+01:00"},
    ],
    ids=lambda overrides: ascii(overrides)[:50],
)
def test_an_invalid_preset_is_refused(client, user, overrides):
    response = put_json(client, user, "presets", build_write(build_preset(**overrides)))

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    "slots", [[SLOT] * 17, [{**SLOT, "transpose": 25}], [{**SLOT, "transpose": 1.5}]]
)
def test_an_invalid_setup_is_refused(client, user, slots):
    response = put_json(client, user, "setups", build_write(build_setup(slots=slots)))

    assert get_error(response) == (422, "invalid_request")


def test_the_error_names_the_field_and_its_range(client, user):
    response = create_preset(client, user, filter={**build_preset()["filter"], "cutoffHz": 0})

    assert response.json()["error"]["message"] == (
        "body.content.filter.cutoffHz: Input should be greater than or equal to 20"
    )


def test_a_document_that_is_not_deleted_needs_content(client, user):
    response = put_json(client, user, "presets", {**build_write(None), "deleted": False})

    assert get_error(response) == (422, "invalid_request")


def test_a_document_with_invalid_content_can_be_deleted(client, user):
    response = put_json(client, user, "presets", {**build_write({"name": ""}), "deleted": True})

    assert response.json()["content"] is None
