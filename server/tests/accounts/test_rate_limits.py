from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, update

from tests.support.api import EMAIL, get_error, sign_in, verify_email
from versine.accounts.service import (
    CODE_ATTEMPTS_BY_NETWORK,
    CODE_REQUESTS_BY_EMAIL,
    CODE_REQUESTS_BY_NETWORK,
    SIGN_INS_BY_EMAIL,
)
from versine.app import create_app
from versine.rate_limits.models import RateLimitCounter


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset", json={"email": email})


def exhaust_code_requests(client):
    for _ in range(CODE_REQUESTS_BY_EMAIL.max_request_count):
        assert request_reset(client).status_code == 202


def test_code_requests_for_one_address_are_limited(client):
    exhaust_code_requests(client)

    response = request_reset(client, EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_an_address_with_an_account_has_the_same_limit(client, create_user):
    create_user(EMAIL)
    exhaust_code_requests(client)

    assert get_error(request_reset(client)) == (429, "rate_limited")


def test_a_limit_ends_with_its_window(client, session_factory):
    exhaust_code_requests(client)
    with session_factory.begin() as session:
        session.execute(update(RateLimitCounter).values(expires_at=func.now()))

    assert request_reset(client).status_code == 202


def test_a_limit_holds_across_workers(client, settings, stores):
    exhaust_code_requests(client)

    with TestClient(create_app(settings, stores)) as other_worker:
        assert request_reset(other_worker).status_code == 429


def test_concurrent_sign_ins_cannot_exceed_the_limit(client):
    limit = SIGN_INS_BY_EMAIL.max_request_count

    with ThreadPoolExecutor(8) as executor:
        statuses = list(executor.map(lambda _: sign_in(client).status_code, range(limit + 5)))

    assert sorted(statuses) == [400] * limit + [429] * 5


def test_code_attempts_from_one_network_are_limited(client):
    for index in range(CODE_ATTEMPTS_BY_NETWORK.max_request_count):
        verify_email(client, "000000", f"player{index}@example.com")

    assert verify_email(client, "000000").status_code == 429


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 202),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
    ],
)
@pytest.mark.usefixtures("client")
def test_code_requests_are_limited_by_network(app, first_host, second_host, expected_status):
    first_client = TestClient(app, client=(first_host, 1))
    for index in range(CODE_REQUESTS_BY_NETWORK.max_request_count):
        request_reset(first_client, f"player{index}@example.com")

    response = request_reset(TestClient(app, client=(second_host, 1)))

    assert response.status_code == expected_status
