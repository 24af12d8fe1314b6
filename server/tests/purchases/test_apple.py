"""The production wiring, with a generated root certificate in place of Apple's."""

import json
from base64 import urlsafe_b64encode

import pytest

from tests.support.api import get_error, list_entitled_pack_ids, submit_receipt
from tests.support.app_store import SigningChain, create_ocsp_app
from tests.support.builders import add_pack
from tests.support.servers import serve_app
from versine.production import create_stores

APP_ID = 1234567890
BUNDLE_ID = "app.versine.mobile"
PRODUCT_ID = "pack.chamber"
PURCHASE_TIME_MS = 1772396100000


def build_transaction(**overrides):
    return {
        "transactionId": "2000000001",
        "originalTransactionId": "2000000001",
        "bundleId": BUNDLE_ID,
        "productId": PRODUCT_ID,
        "type": "Non-Consumable",
        "environment": "Production",
        "signedDate": PURCHASE_TIME_MS,
        **overrides,
    }


def encode_unsigned(payload):
    segments = [json.dumps(part).encode() for part in ({"alg": "none"}, payload)]
    return ".".join(urlsafe_b64encode(segment).decode().rstrip("=") for segment in segments) + "."


@pytest.fixture(scope="module")
def ocsp_server():
    app = create_ocsp_app()
    with serve_app(app) as base_url:
        yield app, base_url


@pytest.fixture
def chain(ocsp_server):
    app, base_url = ocsp_server
    app.state.chain = SigningChain(base_url)
    return app.state.chain


@pytest.fixture
def stores(settings, session_factory, chain, tmp_path):
    add_pack(session_factory, "chamber", product_id=PRODUCT_ID)
    add_pack(session_factory, "metal", product_id="pack.metal")
    settings.apple_app_id = APP_ID
    settings.apple_root_certificate_file = tmp_path / "root.cer"
    settings.apple_root_certificate_file.write_bytes(chain.root.der)
    return create_stores(settings)


@pytest.fixture
def submit_jws(client, user):
    return lambda receipt: submit_receipt(client, user, "apple", PRODUCT_ID, receipt)


@pytest.fixture
def submit_transaction(submit_jws, chain):
    return lambda **overrides: submit_jws(chain.sign_payload(build_transaction(**overrides)))


@pytest.fixture
def send_notification(client, chain):
    def send(notification_type, delay_ms=1000, environment="Production", sign=chain.sign_payload):
        data = {
            "bundleId": BUNDLE_ID,
            "environment": environment,
            "signedTransactionInfo": chain.sign_payload(build_transaction(environment=environment)),
        }
        if environment == "Production":
            data["appAppleId"] = APP_ID
        payload = {
            "notificationType": notification_type,
            "version": "2.0",
            "signedDate": PURCHASE_TIME_MS + delay_ms,
            "data": data,
        }
        return client.post("/purchases/apple-notifications", json={"signedPayload": sign(payload)})

    return send


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_a_signed_transaction_grants_its_pack(client, user, submit_transaction, environment):
    submit_transaction(environment=environment)

    assert list_entitled_pack_ids(client, user) == ["chamber"]


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"bundleId": "app.other"}, (400, "invalid_receipt")),
        ({"productId": "pack.metal"}, (400, "invalid_receipt")),
        ({"environment": "Xcode"}, (400, "invalid_receipt")),
        ({"originalTransactionId": None}, (400, "invalid_receipt")),
        ({"revocationDate": PURCHASE_TIME_MS}, (410, "purchase_revoked")),
    ],
    ids=["wrong app", "wrong product", "Xcode", "no transaction", "refunded"],
)
def test_a_wrong_transaction_grants_nothing(
    client, user, submit_transaction, overrides, expected_error
):
    assert get_error(submit_transaction(**overrides)) == expected_error
    assert list_entitled_pack_ids(client, user) == []


def test_a_fake_receipt_is_rejected(submit_jws):
    assert get_error(submit_jws(f"fake:{PRODUCT_ID}:1")) == (400, "invalid_receipt")


@pytest.mark.parametrize("environment", ["Production", "Sandbox", "Xcode", "LocalTesting"])
def test_an_unsigned_receipt_is_rejected(submit_jws, environment):
    receipt = encode_unsigned(build_transaction(environment=environment))

    assert get_error(submit_jws(receipt)) == (400, "invalid_receipt")


def test_a_receipt_from_another_root_is_rejected(submit_jws, ocsp_server):
    receipt = SigningChain(ocsp_server[1]).sign_payload(build_transaction())

    assert get_error(submit_jws(receipt)) == (400, "invalid_receipt")


def test_a_receipt_with_a_changed_payload_is_rejected(submit_jws, chain):
    header, _, signature = chain.sign_payload(build_transaction(productId="pack.metal")).split(".")
    payload = encode_unsigned(build_transaction()).split(".")[1]

    assert get_error(submit_jws(f"{header}.{payload}.{signature}")) == (400, "invalid_receipt")


def test_a_revoked_certificate_is_rejected(submit_transaction, chain):
    chain.is_revoked = True

    assert get_error(submit_transaction()) == (400, "invalid_receipt")


def test_a_failing_ocsp_responder_asks_for_a_retry(submit_transaction, chain):
    chain.ocsp_status_code = 500

    assert get_error(submit_transaction()) == (503, "store_unavailable")


def test_a_refunded_receipt_revokes_the_earlier_grant(client, user, submit_transaction):
    submit_transaction()

    submit_transaction(revocationDate=PURCHASE_TIME_MS)

    assert list_entitled_pack_ids(client, user) == []


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
@pytest.mark.parametrize("notification_type", ["REFUND", "REVOKE"])
def test_a_refund_notification_removes_the_entitlement(
    client, user, submit_transaction, send_notification, notification_type, environment
):
    submit_transaction(environment=environment)

    send_notification(notification_type, environment=environment)

    assert list_entitled_pack_ids(client, user) == []


def test_a_refund_that_precedes_the_receipt_blocks_it(submit_transaction, send_notification):
    send_notification("REFUND")

    assert get_error(submit_transaction()) == (410, "purchase_revoked")


@pytest.mark.parametrize(
    ("notifications", "expected_pack_ids"),
    [
        ([("REFUND", 1000), ("REFUND_REVERSED", 2000)], ["chamber"]),
        ([("REFUND_REVERSED", 2000), ("REFUND", 1000)], ["chamber"]),
        ([("REFUND", 3000), ("REFUND_REVERSED", 2000)], []),
    ],
)
def test_the_latest_signed_date_decides(
    client, user, submit_transaction, send_notification, notifications, expected_pack_ids
):
    submit_transaction()

    for notification_type, delay_ms in notifications:
        send_notification(notification_type, delay_ms)

    assert list_entitled_pack_ids(client, user) == expected_pack_ids


@pytest.mark.parametrize("notification_type", ["TEST", "CONSUMPTION_REQUEST", "A_FUTURE_TYPE"])
def test_other_notifications_are_accepted_and_change_nothing(
    client, user, submit_transaction, send_notification, notification_type
):
    submit_transaction()

    assert send_notification(notification_type).status_code == 200
    assert list_entitled_pack_ids(client, user) == ["chamber"]


def test_an_unsigned_notification_changes_nothing(
    client, user, submit_transaction, send_notification
):
    submit_transaction()

    assert send_notification("REFUND", sign=encode_unsigned).status_code == 400
    assert list_entitled_pack_ids(client, user) == ["chamber"]
