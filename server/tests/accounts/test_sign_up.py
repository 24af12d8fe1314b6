from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, update

from tests.support.api import EMAIL, get_error, sign_in, sign_up, verify_email
from versine.accounts.email_codes import MAX_ATTEMPT_COUNT
from versine.accounts.models import EmailCode, User


def request_code(client, inbox):
    client.post("/auth/sign-up", json={"email": EMAIL})
    return inbox[-1].code


def create_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def test_the_emailed_code_creates_a_signed_in_account(client, inbox):
    user = sign_up(client, inbox)

    assert client.get("/presets", headers=user.headers).status_code == 200


def test_an_unverified_sign_up_creates_no_account(client, inbox, session_factory):
    request_code(client, inbox)

    with session_factory() as session:
        assert session.scalar(select(func.count(User.id))) == 0


def test_an_unverified_sign_up_does_not_block_the_owner_of_the_address(client, inbox):
    request_code(client, inbox)

    sign_up(client, inbox, password="the owner's password")

    assert sign_in(client, password="the owner's password").status_code == 200


def test_sign_up_answers_the_same_for_a_taken_address(client, create_user):
    create_user("taken@example.com")

    taken = client.post("/auth/sign-up", json={"email": "taken@example.com"})
    unused = client.post("/auth/sign-up", json={"email": "unused@example.com"})

    assert (taken.status_code, taken.headers, taken.text) == (202, unused.headers, unused.text)


def test_a_taken_address_receives_a_notice_without_a_code(client, inbox, create_user):
    create_user(EMAIL)

    assert request_code(client, inbox) is None
    assert inbox[-1].subject == "You already have a Versine account"


def test_one_of_several_concurrent_submissions_succeeds(client, inbox):
    code = request_code(client, inbox)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: verify_email(client, code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_a_code_expires(client, inbox, session_factory):
    code = request_code(client, inbox)
    with session_factory.begin() as session:
        session.execute(update(EmailCode).values(expires_at=func.now()))

    assert get_error(verify_email(client, code)) == (400, "invalid_code")


@pytest.mark.parametrize(
    ("wrong_attempt_count", "expected_status"),
    [(MAX_ATTEMPT_COUNT - 1, 200), (MAX_ATTEMPT_COUNT, 400)],
)
def test_a_code_has_limited_attempts(client, inbox, wrong_attempt_count, expected_status):
    code = request_code(client, inbox)
    for _ in range(wrong_attempt_count):
        verify_email(client, create_wrong_code(code))

    assert verify_email(client, code).status_code == expected_status


def test_a_new_code_replaces_the_earlier_one(client, inbox):
    first_code = request_code(client, inbox)
    request_code(client, inbox)

    assert get_error(verify_email(client, first_code)) == (400, "invalid_code")


def test_a_code_works_only_for_its_address(client, inbox):
    code = request_code(client, inbox)
    client.post("/auth/sign-up", json={"email": "grace@example.com"})

    assert get_error(verify_email(client, code, "grace@example.com")) == (400, "invalid_code")


@pytest.mark.parametrize(
    "template", [" {} {} ", "{}-{}", "\u200b{}{}.", "Enter this code in Versine to finish: {}{}"]
)
def test_only_the_digits_of_a_code_count(client, inbox, template):
    code = request_code(client, inbox)

    assert verify_email(client, template.format(code[:3], code[3:])).status_code == 200


def test_a_code_is_stored_hashed(client, inbox, session_factory):
    code = request_code(client, inbox)

    with session_factory() as session:
        code_hash = session.scalar(select(EmailCode.code_hash))
    assert len(code_hash) == 64
    assert code not in code_hash


def test_a_short_password_does_not_use_up_the_code(client, inbox):
    code = request_code(client, inbox)

    assert get_error(verify_email(client, code, password="short")) == (422, "invalid_request")
    assert verify_email(client, code).status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ada",
        "ada@example.com\r\nBcc: grace@example.com",
        "ada@example.com, grace@example.com",
        "Ada <ada@example.com>",
        "=?utf-8?q?grace?=@example.com",
        "ada\0@example.com",
    ],
)
def test_a_malformed_address_is_refused_and_receives_nothing(client, inbox, email):
    response = client.post("/auth/sign-up", json={"email": email})

    assert get_error(response) == (422, "invalid_request")
    assert inbox == []


def test_an_international_domain_receives_its_code(client, inbox):
    sign_up(client, inbox, "ada@Bücher.example.com")

    assert inbox[-1].to == "ada@xn--bcher-kva.example.com"
