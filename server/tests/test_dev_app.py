import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from tests.support.api import list_entitled_pack_ids, submit_receipt
from tests.support.builders import add_pack


@pytest.fixture
def dev_app(settings, mail_sink):
    return create_dev_app(settings, mail_sink, rate_limit_multiplier=1)


def test_the_refund_route_revokes_a_fake_purchase(dev_app, user, session_factory):
    add_pack(session_factory, "chamber", product_id="pack.chamber")
    with TestClient(dev_app, client=("127.0.0.1", 1)) as client:
        submit_receipt(client, user, "google", "pack.chamber", "fake:pack.chamber:1")

        client.post("/dev/refund", json={"receipt": "fake:pack.chamber:1"})

        assert list_entitled_pack_ids(client, user) == []


def test_dev_routes_answer_only_on_loopback(dev_app):
    assert TestClient(dev_app, client=("192.0.2.1", 1)).get("/dev/mail").status_code == 403


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:5173", True), ("http://localhost.example.com", False)],
)
def test_cors_allows_only_loopback_origins(dev_app, origin, is_allowed):
    response = TestClient(dev_app).get("/openapi.json", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_the_production_app_has_no_dev_routes(client):
    assert client.get("/dev/mail").status_code == 404


def test_the_production_app_has_no_cors(client):
    response = client.get("/health", headers={"Origin": "http://localhost:5173"})

    assert "Access-Control-Allow-Origin" not in response.headers
