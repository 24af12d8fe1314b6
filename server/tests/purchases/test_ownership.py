from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select, update

from dev.fake_store import FAKE_STORES
from tests.support.api import get_error, list_entitled_pack_ids, submit_receipt
from tests.support.builders import add_pack
from versine.app import create_app
from versine.production import create_stores
from versine.purchases.models import Purchase
from versine.purchases.service import TRANSFERS_BY_PURCHASE

PRODUCT_ID = "pack.chamber"
RECEIPT = f"fake:{PRODUCT_ID}:1"


@pytest.fixture
def stores(session_factory):
    add_pack(session_factory, "chamber", product_id=PRODUCT_ID)
    return FAKE_STORES


def submit_purchase(client, user, receipt=RECEIPT, **options):
    return submit_receipt(client, user, "apple", PRODUCT_ID, receipt, **options)


def revoke_purchases(session_factory):
    with session_factory.begin() as session:
        session.execute(update(Purchase).values(revoked_at=func.now()))


def test_a_purchase_answers_with_the_entitlements(client, user):
    response = submit_purchase(client, user)

    assert response.json() == client.get("/entitlements", headers=user.headers).json()
    assert list_entitled_pack_ids(client, user) == ["chamber"]


def test_a_purchase_entitles_no_other_user(client, user, create_user):
    submit_purchase(client, user)

    assert list_entitled_pack_ids(client, create_user()) == []


def test_concurrent_resubmissions_record_one_purchase(client, user, session_factory):
    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: submit_purchase(client, user), range(6)))

    assert {response.status_code for response in responses} == {200}
    with session_factory() as session:
        assert session.scalar(select(func.count(Purchase.id))) == 1


def test_one_of_several_racing_accounts_gets_the_purchase(client, create_user):
    users = [create_user() for _ in range(4)]

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda user: submit_purchase(client, user), users))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_two_purchases_of_a_pack_make_one_entitlement(client, user):
    submit_purchase(client, user)
    submit_receipt(client, user, "google", PRODUCT_ID, RECEIPT)

    assert list_entitled_pack_ids(client, user) == ["chamber"]


def test_automatic_submission_does_not_take_another_accounts_purchase(client, user, create_user):
    submit_purchase(client, user)

    response = submit_purchase(client, create_user())

    assert get_error(response) == (409, "purchase_owned_by_another_account")
    assert list_entitled_pack_ids(client, user) == ["chamber"]


def test_restore_transfers_the_purchase(client, user, create_user):
    submit_purchase(client, user)
    new_owner = create_user()

    submit_purchase(client, new_owner, is_restore=True)

    assert list_entitled_pack_ids(client, new_owner) == ["chamber"]
    assert list_entitled_pack_ids(client, user) == []


def test_transfers_of_one_purchase_are_limited(client, user, create_user):
    submit_purchase(client, user)
    for _ in range(TRANSFERS_BY_PURCHASE.max_request_count):
        assert submit_purchase(client, create_user(), is_restore=True).status_code == 200

    assert submit_purchase(client, create_user(), is_restore=True).status_code == 429


def test_restores_by_the_owner_are_not_transfers(client, user):
    for _ in range(TRANSFERS_BY_PURCHASE.max_request_count + 1):
        submit_purchase(client, user, is_restore=True)

    assert submit_purchase(client, user, is_restore=True).status_code == 200


def test_a_new_account_gets_the_purchase_of_a_deleted_one(client, user, create_user):
    submit_purchase(client, user)
    client.delete("/account", headers=user.headers)

    assert submit_purchase(client, create_user()).status_code == 200


def test_resubmitting_does_not_clear_a_revocation(client, user, session_factory):
    submit_purchase(client, user)
    revoke_purchases(session_factory)

    response = submit_purchase(client, user, is_restore=True)

    assert get_error(response) == (410, "purchase_revoked")
    assert list_entitled_pack_ids(client, user) == []


def test_a_refunded_pack_can_be_bought_again(client, user, session_factory):
    submit_purchase(client, user)
    revoke_purchases(session_factory)

    submit_purchase(client, user, f"fake:{PRODUCT_ID}:2")

    assert list_entitled_pack_ids(client, user) == ["chamber"]


def test_a_product_without_a_pack_is_refused(client, user):
    response = submit_receipt(client, user, "apple", "pack.other", "fake:pack.other:1")

    assert get_error(response) == (404, "unknown_product")


@pytest.mark.parametrize("store", ["apple", "google"])
@pytest.mark.usefixtures("stores")
def test_an_unconfigured_store_answers_503_and_grants_nothing(settings, user, store):
    with TestClient(create_app(settings, create_stores(settings))) as client:
        response = submit_receipt(client, user, store, PRODUCT_ID, RECEIPT)

        assert get_error(response) == (503, "store_unavailable")
        assert list_entitled_pack_ids(client, user) == []
