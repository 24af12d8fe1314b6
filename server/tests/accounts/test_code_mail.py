import logging
import re
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select, update

from dev.mail_sink import find_free_port
from tests.support.api import EMAIL, reset_password, sign_in, sign_up, verify_email
from tests.support.builders import PASSWORD
from versine.accounts.email_codes import CODE_LIFETIME, store_code_request
from versine.accounts.models import AuthSession, CodePurpose, EmailCode


def skip_retry_delay(session_factory):
    with session_factory.begin() as session:
        session.execute(
            update(EmailCode).where(EmailCode.send_after.is_not(None)).values(send_after=func.now())
        )


@pytest.fixture
def failed_delivery(client, inbox, settings, mail_sink):
    settings.smtp_port = find_free_port()
    client.post("/auth/sign-up", json={"email": EMAIL})
    settings.smtp_port = mail_sink.port


@pytest.mark.usefixtures("failed_delivery")
def test_a_failed_delivery_is_retried(client, inbox, session_factory, run_task):
    skip_retry_delay(session_factory)

    run_task("retry_code_mail")

    assert verify_email(client, inbox[-1].code).status_code == 200


@pytest.mark.usefixtures("failed_delivery")
def test_a_failed_delivery_waits_before_its_retry(inbox, run_task):
    run_task("retry_code_mail")

    assert inbox == []


@pytest.mark.usefixtures("failed_delivery")
def test_a_code_that_is_delivered_late_has_its_whole_lifetime(session_factory, run_task):
    skip_retry_delay(session_factory)
    with session_factory.begin() as session:
        session.execute(update(EmailCode).values(expires_at=func.now() + timedelta(minutes=1)))
    retried_at = datetime.now(UTC)

    run_task("retry_code_mail")

    with session_factory() as session:
        assert session.scalar(select(EmailCode.expires_at)) >= retried_at + CODE_LIFETIME


def test_a_request_whose_task_was_lost_is_sent(inbox, session_factory, run_task):
    with session_factory.begin() as session:
        store_code_request(session, EMAIL, CodePurpose.SIGN_UP)

    run_task("retry_code_mail")

    assert [mail.to for mail in inbox] == [EMAIL]


def test_a_delivered_code_is_not_sent_again(client, inbox, session_factory, run_task):
    client.post("/auth/sign-up", json={"email": EMAIL})
    skip_retry_delay(session_factory)

    run_task("retry_code_mail")

    assert len(inbox) == 1


def test_nothing_is_sent_in_clear_text_when_starttls_is_unavailable(client, inbox, settings):
    settings.smtp_security = "starttls"

    client.post("/auth/sign-up", json={"email": EMAIL})

    assert inbox == []


def test_cleanup_deletes_only_expired_sessions(create_user, session_factory, run_task):
    expired_user, active_user = create_user(), create_user()
    with session_factory.begin() as session:
        session.execute(
            update(AuthSession).filter_by(user_id=expired_user.id).values(expires_at=func.now())
        )

    run_task("delete_expired_rows")

    with session_factory() as session:
        assert session.scalars(select(AuthSession.user_id)).all() == [active_user.id]


def test_logs_hold_no_password_code_or_token(client, inbox, caplog):
    caplog.set_level(logging.INFO, "sqlalchemy.engine")
    caplog.set_level(logging.INFO)

    user = sign_up(client, inbox)
    sign_in(client, password="a mistyped password")
    client.post("/auth/renew", headers=user.headers)
    reset_password(client, inbox, "a brand new password")

    secrets = [PASSWORD, "a mistyped password", "a brand new password", user.token]
    secrets += [mail.code for mail in inbox]
    assert "send_code_mail" in caplog.text
    assert [secret for secret in secrets if re.search(rf"(?<![\w.]){secret}\b", caplog.text)] == []
