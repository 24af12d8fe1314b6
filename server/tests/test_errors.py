from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.mail_sink import find_free_port
from tests.support.api import get_error
from versine.app import create_app, create_routes
from versine.errors import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
SECURED_OPERATIONS = [
    (method, path)
    for path, operations in create_routes().openapi()["paths"].items()
    for method, operation in operations.items()
    if {} not in operation.get("security", [{}])
]


def pad_sign_up_body(byte_count):
    return b'{"email": "ada@example.com"}'.ljust(byte_count)


def test_the_health_check_succeeds(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_an_unreachable_database_is_a_503(settings, stores):
    settings.database_url = f"postgresql://127.0.0.1:{find_free_port()}/versine"

    with TestClient(create_app(settings, stores)) as client:
        assert get_error(client.get("/health")) == (503, "service_unavailable")


@pytest.mark.parametrize(("method", "path"), SECURED_OPERATIONS)
def test_a_secured_route_refuses_a_guest(client, method, path):
    response = client.request(method, path.format(id=uuid4()))

    assert get_error(response) == (401, "unauthorized")


def test_an_unknown_route_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_an_unexpected_exception_has_the_error_shape(app):
    app.get("/failure")(lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert get_error(response) == (500, "internal_error")


def test_a_body_at_the_limit_is_accepted(client):
    body = pad_sign_up_body(MAX_BODY_BYTES)

    assert client.post("/auth/sign-up", content=body, headers=JSON_HEADERS).status_code == 202


@pytest.mark.parametrize("is_chunked", [False, True])
def test_a_body_past_the_limit_is_refused(client, is_chunked):
    body = pad_sign_up_body(MAX_BODY_BYTES + 1)

    response = client.post(
        "/auth/sign-up", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"\xff\xfe\xfd",
        b"[" * 100_000,
        b'{"email": NaN}',
        b'{"email": "ada@example.com", "password": "\\ud800"}',
    ],
    ids=["truncated", "not text", "deeply nested", "NaN", "lone surrogate"],
)
def test_a_malformed_body_is_refused(client, body):
    response = client.post("/auth/sign-in", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_a_password_with_a_nul_is_merely_wrong(client):
    response = client.post("/auth/sign-in", json={"email": "ada@example.com", "password": "a\0b"})

    assert get_error(response) == (400, "invalid_credentials")


def test_a_validation_error_does_not_echo_the_password(client):
    response = client.post("/auth/sign-in", json={"password": "my secret password"})

    assert response.json()["error"]["message"] == "body.email: Field required"
