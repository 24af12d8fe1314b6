"""Bearer tokens and the auth-session rows that make them revocable."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from jose import JOSEError, jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from versine.accounts.models import AuthSession

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "versine-api"

SELECT_SESSION_OWNER = select(AuthSession.user_id).where(AuthSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    auth_session_id: UUID


def create_auth_session(session: Session, user_id: UUID) -> AuthSession:
    auth_session = AuthSession(user_id=user_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(auth_session)
    session.flush()
    return auth_session


def encode_token(auth_session: AuthSession, secret_key: SecretStr) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "aud": TOKEN_AUDIENCE,
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, secret_key.get_secret_value(), TOKEN_ALGORITHM)


def authenticate_token(
    session: Session, token: str, secret_key: SecretStr
) -> AuthenticatedUser | None:
    """Returns None for a token that is malformed, forged, expired or revoked."""
    try:
        claims = jwt.decode(
            token,
            secret_key.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            options={"require_exp": True, "require_aud": True, "require_sub": True},
        )
        user = AuthenticatedUser(id=UUID(claims["sub"]), auth_session_id=UUID(claims["sid"]))
    except (JOSEError, KeyError, ValueError):
        return None
    owner_id = session.scalar(SELECT_SESSION_OWNER, {"session_id": user.auth_session_id})
    return user if owner_id == user.id else None


def delete_expired_auth_sessions(session: Session) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at < func.now()))
