"""Emailed codes: random, stored hashed, single-use, expiring and limited in attempts."""

import hmac
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from versine.accounts.models import CodePurpose, EmailCode
from versine.accounts.schemas import CODE_LENGTH, CodeSubmission
from versine.database import SessionFactory
from versine.errors import ApiError
from versine.hashing import compute_keyed_hash

CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(400, "invalid_code", "The code is wrong, expired or already used")


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


def hash_code(email_code_id: UUID, code: str, secret_key: SecretStr) -> str:
    return compute_keyed_hash(secret_key, "email-code", str(email_code_id), code)


def store_code_request(session: Session, email: str, purpose: CodePurpose) -> UUID:
    """Replaces any earlier code. It does the same work whether or not `email` has an account."""
    email_code_id = uuid4()
    values = {
        "id": email_code_id,
        "code_hash": None,
        "attempt_count": 0,
        "send_after": func.now(),
        "expires_at": func.now() + CODE_LIFETIME,
    }
    session.execute(
        insert(EmailCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email, EmailCode.purpose], set_=values)
    )
    return email_code_id


@contextmanager
def redeem_code(
    session_factory: SessionFactory,
    submission: CodeSubmission,
    purpose: CodePurpose,
    secret_key: SecretStr,
) -> Iterator[Session]:
    """Yields the transaction that uses the code up, or raises InvalidCodeError.

    A wrong code commits its attempt. If the caller's block fails, the code stays valid.
    """
    with session_factory.begin() as session:
        email_code = session.scalar(
            select(EmailCode)
            .where(
                EmailCode.email == submission.email,
                EmailCode.purpose == purpose,
                EmailCode.expires_at > func.now(),
                EmailCode.attempt_count < MAX_ATTEMPT_COUNT,
            )
            .with_for_update()
        )
        if email_code is not None:
            submitted_hash = hash_code(email_code.id, submission.code, secret_key)
            if hmac.compare_digest(submitted_hash, email_code.code_hash or ""):
                session.delete(email_code)
                yield session
                return
            email_code.attempt_count += 1
    raise InvalidCodeError


def delete_expired_codes(session: Session) -> None:
    session.execute(delete(EmailCode).where(EmailCode.expires_at < func.now()))
