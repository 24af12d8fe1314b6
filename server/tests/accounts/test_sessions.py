from datetime import UTC, datetime, timedelta

import pytest
from jose import jwt
from sqlalchemy import func, select, update

from tests.support.api import EMAIL, get_error, parse_session, reset_password, sign_in, sign_up
from versine.accounts.models import AuthSession, User

NEW_PASSWORD = "a brand new password"


def request_with_token(client, token):
    return client.get("/presets", headers={"Authorization": f"Bearer {token}"})


def test_sign_in_ignores_the_case_and_surrounding_spaces_of_the_email(client, inbox):
    user = sign_up(client, inbox, " Ada@Example.com")

    assert parse_session(sign_in(client, "ADA@example.COM  ")).id == user.id


def test_sign_in_accepts_either_composition_of_an_accent(client, inbox):
    sign_up(client, inbox, password="caf\u00e9 au lait")

    assert sign_in(client, password="cafe\u0301 au lait").status_code == 200


def test_a_wrong_password_and_an_unknown_address_get_the_same_answer(client, inbox):
    sign_up(client, inbox)

    wrong_password = sign_in(client, password="not the password")
    unknown_address = sign_in(client, "grace@example.com")

    assert get_error(wrong_password) == (400, "invalid_credentials")
    assert unknown_address.text == wrong_password.text


def test_a_password_is_stored_as_argon2id(client, inbox, session_factory):
    sign_up(client, inbox)

    with session_factory() as session:
        password_hash = session.scalar(select(User.password_hash))
    assert password_hash.startswith("$argon2id$v=19$m=19456,t=2,p=1$")


def test_sign_out_revokes_the_token(client, user):
    client.post("/auth/sign-out", headers=user.headers)

    assert get_error(request_with_token(client, user.token)) == (401, "unauthorized")


def test_sign_out_leaves_other_devices_signed_in(client, inbox):
    first_device = sign_up(client, inbox)
    second_device = parse_session(sign_in(client))

    client.post("/auth/sign-out", headers=first_device.headers)

    assert request_with_token(client, second_device.token).status_code == 200


def test_renewal_extends_the_session_to_90_days(client, user, session_factory):
    with session_factory.begin() as session:
        session.execute(update(AuthSession).values(expires_at=func.now() + timedelta(days=1)))

    renewed = parse_session(client.post("/auth/renew", headers=user.headers))

    expires_at = datetime.fromtimestamp(jwt.get_unverified_claims(renewed.token)["exp"], UTC)
    assert expires_at > datetime.now(UTC) + timedelta(days=89)


def test_the_old_token_survives_a_renewal_whose_response_is_lost(client, user):
    client.post("/auth/renew", headers=user.headers)

    assert request_with_token(client, user.token).status_code == 200


def test_sign_out_revokes_the_token_from_before_a_renewal(client, user):
    renewed = parse_session(client.post("/auth/renew", headers=user.headers))

    client.post("/auth/sign-out", headers=renewed.headers)

    assert request_with_token(client, user.token).status_code == 401


@pytest.mark.parametrize(
    "changes",
    [{"exp": 1}, {"exp": None}, {"aud": "other"}, {"aud": None}, {"sub": None}, {"sid": None}],
    ids=str,
)
def test_a_token_with_a_wrong_or_missing_claim_is_refused(client, user, settings, changes):
    claims = {**jwt.get_unverified_claims(user.token), **changes}
    present_claims = {name: value for name, value in claims.items() if value is not None}
    token = jwt.encode(present_claims, settings.secret_key.get_secret_value())

    assert request_with_token(client, token).status_code == 401


def test_a_token_signed_with_another_key_is_refused(client, user):
    token = jwt.encode(jwt.get_unverified_claims(user.token), "another key")

    assert request_with_token(client, token).status_code == 401


def test_a_reset_replaces_the_password(client, inbox):
    sign_up(client, inbox)

    reset_password(client, inbox, NEW_PASSWORD)

    assert sign_in(client).status_code == 400
    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_a_reset_revokes_every_token_but_the_new_one(client, inbox):
    old_device = sign_up(client, inbox)

    new_device = parse_session(reset_password(client, inbox, NEW_PASSWORD))

    assert request_with_token(client, old_device.token).status_code == 401
    assert request_with_token(client, new_device.token).status_code == 200


def test_a_reset_for_an_unknown_address_is_accepted_and_sends_nothing(client, inbox):
    response = client.post("/auth/password-reset", json={"email": EMAIL})

    assert (response.status_code, response.text, inbox) == (202, "", [])


def test_a_deletion_code_cannot_reset_the_password(client, inbox):
    sign_up(client, inbox)
    client.post("/account/deletion", data={"email": EMAIL})

    body = {"email": EMAIL, "code": inbox[-1].code, "password": NEW_PASSWORD}
    response = client.post("/auth/password-reset/confirm", json=body)

    assert get_error(response) == (400, "invalid_code")


def test_a_code_works_once(client, inbox):
    sign_up(client, inbox)
    reset_password(client, inbox, NEW_PASSWORD)

    body = {"email": EMAIL, "code": inbox[-1].code, "password": "yet another password"}
    response = client.post("/auth/password-reset/confirm", json=body)

    assert get_error(response) == (400, "invalid_code")
