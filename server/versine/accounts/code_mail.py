"""The worker's half of an emailed code: it generates the code, so no queue ever holds one."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, func, select, update

from versine.accounts.email_codes import CODE_LIFETIME, generate_code, hash_code
from versine.accounts.models import CodePurpose, EmailCode, User
from versine.database import SessionFactory
from versine.mail import send_mail
from versine.settings import Settings

RETRY_DELAY = timedelta(seconds=60)
IS_DUE = (EmailCode.send_after <= func.now()) & (EmailCode.expires_at > func.now())

CODE_MESSAGES = {
    CodePurpose.SIGN_UP: (
        "Your Versine sign-up code",
        "Enter this code in Versine to finish creating your account.",
    ),
    CodePurpose.PASSWORD_RESET: (
        "Your Versine password reset code",
        "Enter this code in Versine to choose a new password.",
    ),
    CodePurpose.ACCOUNT_DELETION: (
        "Your Versine account deletion code",
        "Enter this code on the deletion page to delete your account, presets and setups for good.",
    ),
}
EXISTING_ACCOUNT_MESSAGE = (
    "You already have a Versine account",
    "Someone tried to create a Versine account with this address, which already has one.\n\n"
    "If that was you, sign in instead. If you have forgotten your password, you can reset it "
    "from the sign-in screen.\n\nIf it was not you, nothing has changed.\n",
)

logger = logging.getLogger(__name__)


def compose_code_message(purpose: CodePurpose, code: str) -> tuple[str, str]:
    subject, instruction = CODE_MESSAGES[purpose]
    lifetime_minutes = CODE_LIFETIME // timedelta(minutes=1)
    return subject, (
        f"{instruction}\n\n{code}\n\nIt works once, for {lifetime_minutes} minutes. "
        "If you did not ask for it, you can ignore this message.\n"
    )


def send_code_mail(
    session_factory: SessionFactory, settings: Settings, email_code_id: UUID
) -> None:
    """Sends the message if it is due. After a failure it is due again in RETRY_DELAY."""
    message: tuple[str, str] | None = None
    with session_factory.begin() as session:
        # Moving send_after claims the row, so a duplicate task sends nothing.
        email_code = session.scalar(
            update(EmailCode)
            .where(EmailCode.id == email_code_id, IS_DUE)
            .values(send_after=func.now() + RETRY_DELAY)
            .returning(EmailCode)
        )
        if email_code is None:
            return
        has_account = session.scalar(select(exists().where(User.email == email_code.email)))
        is_sign_up = email_code.purpose is CodePurpose.SIGN_UP
        if is_sign_up and has_account:
            message = EXISTING_ACCOUNT_MESSAGE
        elif is_sign_up or has_account:
            code = generate_code()
            email_code.code_hash = hash_code(email_code.id, code, settings.secret_key)
            message = compose_code_message(email_code.purpose, code)

    if message is not None:
        try:
            send_mail(settings, email_code.email, *message)
        except OSError as error:
            # An SMTP reply can quote the message, so only the error's type is logged.
            logger.warning("Sending email code %s failed: %s", email_code_id, type(error).__name__)
            return

    with session_factory.begin() as session:
        # The lifetime that the message states starts now, however late the delivery was.
        session.execute(
            update(EmailCode)
            .where(EmailCode.id == email_code_id)
            .values(send_after=None, expires_at=func.now() + CODE_LIFETIME)
        )


def list_due_code_ids(session_factory: SessionFactory) -> Sequence[UUID]:
    with session_factory() as session:
        return session.scalars(select(EmailCode.id).where(IS_DUE)).all()
