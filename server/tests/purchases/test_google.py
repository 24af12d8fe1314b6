"""The real Google client, against a local server that follows the documented replies."""

import pytest
from sqlalchemy import func, update

from dev.mail_sink import find_free_port
from tests.support.api import get_error, list_entitled_pack_ids, submit_receipt
from tests.support.builders import add_pack
from tests.support.google_play import (
    ACKNOWLEDGED,
    PACKAGE_NAME,
    PlayState,
    create_play_app,
    write_service_account_file,
)
from tests.support.servers import serve_app
from versine.purchases.google import GooglePlayClient
from versine.purchases.google_jobs import ACKNOWLEDGEMENT_PERIOD, list_unacknowledged_purchase_ids
from versine.purchases.models import Purchase
from versine.purchases.stores import InvalidReceiptError, Stores, StoreUnavailableError

PRODUCT_ID = "pack.chamber"
TOKEN = "opaque.AO-J1Ox_token"


@pytest.fixture(scope="module")
def play_app():
    return create_play_app()


@pytest.fixture(scope="module")
def play_url(play_app):
    with serve_app(play_app) as base_url:
        yield base_url


@pytest.fixture(scope="module")
def service_account_file(play_app, play_url, tmp_path_factory):
    path = tmp_path_factory.mktemp("google") / "service-account.json"
    write_service_account_file(path, play_app, play_url)
    return path


@pytest.fixture(autouse=True)
def play(play_app):
    play_app.state.play = PlayState()
    play_app.state.play.add_purchase(TOKEN, PRODUCT_ID)
    return play_app.state.play


@pytest.fixture
def stores(session_factory, service_account_file, play_url):
    add_pack(session_factory, "chamber", product_id=PRODUCT_ID)
    add_pack(session_factory, "metal", product_id="pack.metal")
    return Stores(google=GooglePlayClient(service_account_file, PACKAGE_NAME, play_url))


@pytest.fixture
def submit_token(client, user):
    return lambda token=TOKEN: submit_receipt(client, user, "google", PRODUCT_ID, token)


def test_a_purchased_token_grants_its_pack(client, user, submit_token):
    submit_token()

    assert list_entitled_pack_ids(client, user) == ["chamber"]


def test_a_granted_purchase_is_acknowledged(submit_token, play):
    submit_token()

    assert play.is_acknowledged(TOKEN)


@pytest.mark.parametrize(
    ("purchase", "expected_error"),
    [
        ({"state": "PENDING"}, (409, "purchase_pending")),
        ({"state": "CANCELLED"}, (410, "purchase_revoked")),
        ({"refundable_quantity": 0}, (410, "purchase_revoked")),
        ({"product_id": "pack.metal"}, (400, "invalid_receipt")),
    ],
    ids=["pending", "cancelled", "refunded", "wrong product"],
)
def test_a_wrong_purchase_is_neither_granted_nor_acknowledged(
    client, user, submit_token, play, purchase, expected_error
):
    play.add_purchase(TOKEN, **{"product_id": PRODUCT_ID, **purchase})

    assert get_error(submit_token()) == expected_error
    assert list_entitled_pack_ids(client, user) == []
    assert not play.is_acknowledged(TOKEN)


def test_a_pending_purchase_is_granted_once_it_is_paid(submit_token, play):
    play.add_purchase(TOKEN, PRODUCT_ID, "PENDING")
    submit_token()

    play.add_purchase(TOKEN, PRODUCT_ID, "PURCHASED")

    assert submit_token().status_code == 200


def test_a_token_that_google_does_not_know_yet_asks_for_a_retry(submit_token):
    assert get_error(submit_token("new-token")) == (409, "purchase_pending")


@pytest.mark.parametrize("token", [f"fake:{PRODUCT_ID}:1", "..", f"../tokens/{TOKEN}", f"{TOKEN}#"])
def test_a_receipt_that_is_not_a_token_is_rejected(submit_token, token):
    assert get_error(submit_token(token)) == (400, "invalid_receipt")


def test_a_token_of_another_app_is_rejected(service_account_file, play_url):
    google = GooglePlayClient(service_account_file, "app.other", play_url)

    with pytest.raises(InvalidReceiptError):
        google.verify_receipt(TOKEN)


@pytest.mark.parametrize("failure_status", [401, 403, 429, 500])
def test_a_failure_at_google_is_a_503(submit_token, play, failure_status):
    play.failure_status = failure_status

    assert get_error(submit_token()) == (503, "store_unavailable")


def test_a_connection_failure_does_not_quote_the_token(service_account_file):
    closed_url = f"http://127.0.0.1:{find_free_port()}"

    with pytest.raises(StoreUnavailableError, match=r"^Google Play failed: ConnectionError$"):
        GooglePlayClient(service_account_file, PACKAGE_NAME, closed_url).verify_receipt(TOKEN)


def test_a_failed_acknowledgement_is_retried(submit_token, play, run_task):
    play.acknowledgement_failure_status = 500
    assert submit_token().status_code == 200
    play.acknowledgement_failure_status = None

    run_task("retry_acknowledgements")

    assert play.is_acknowledged(TOKEN)


def test_retries_end_with_the_acknowledgement_period(submit_token, play, session_factory):
    play.acknowledgement_failure_status = 500
    submit_token()

    with session_factory.begin() as session:
        session.execute(update(Purchase).values(verified_at=func.now() - ACKNOWLEDGEMENT_PERIOD))

    assert list_unacknowledged_purchase_ids(session_factory) == []


def test_an_acknowledgement_whose_response_was_lost_stops_being_retried(
    submit_token, play, run_task, session_factory
):
    play.acknowledgement_failure_status = 500
    submit_token()
    play.purchases[TOKEN]["acknowledgementState"] = ACKNOWLEDGED

    run_task("retry_acknowledgements")

    assert list_unacknowledged_purchase_ids(session_factory) == []


@pytest.mark.parametrize(
    ("voided_tokens", "expected_pack_ids"),
    [([], ["chamber"]), (["other"], ["chamber"]), (["first", "second", TOKEN], [])],
    ids=["none", "another purchase", "on the second page"],
)
def test_the_voided_purchase_poll_revokes_only_refunds(
    client, user, submit_token, play, run_task, voided_tokens, expected_pack_ids
):
    submit_token()
    play.voided_tokens = voided_tokens

    run_task("revoke_voided_purchases")

    assert list_entitled_pack_ids(client, user) == expected_pack_ids
