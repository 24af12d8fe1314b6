"""Account operations, shared by the API routes and the deletion page."""

from contextlib import AbstractContextManager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from versine.accounts.auth_sessions import (
    TOKEN_LIFETIME,
    AuthenticatedUser,
    create_auth_session,
    encode_token,
)
from versine.accounts.dependencies import UnauthorizedError
from versine.accounts.email_codes import InvalidCodeError, redeem_code, store_code_request
from versine.accounts.models import AuthSession, CodePurpose, EmailCode, User
from versine.accounts.passwords import hash_password, verify_password
from versine.accounts.schemas import (
    CodeSubmission,
    NewPasswordRequest,
    SessionResponse,
    SignInRequest,
    UserResponse,
)
from versine.database import SessionFactory
from versine.dependencies import SessionFactoryDependency, SettingsDependency
from versine.errors import ApiError
from versine.notifications.events import publish_event
from versine.rate_limits.limiter import (
    ClientNetwork,
    RateLimit,
    RateLimiter,
    RateLimiterDependency,
)
from versine.settings import Settings
from versine.task_queue import TaskName, TaskQueue, TaskQueueDependency

CODE_REQUESTS_BY_NETWORK = RateLimit("code-requests-network", 30, timedelta(hours=1))
CODE_REQUESTS_BY_EMAIL = RateLimit("code-requests-email", 5, timedelta(hours=1))
DAILY_CODE_REQUESTS_BY_EMAIL = RateLimit("code-requests-email-daily", 10, timedelta(days=1))
CODE_ATTEMPTS_BY_NETWORK = RateLimit("code-attempts-network", 60, timedelta(minutes=15))
SIGN_INS_BY_NETWORK = RateLimit("sign-ins-network", 60, timedelta(minutes=15))
SIGN_INS_BY_EMAIL = RateLimit("sign-ins-email", 10, timedelta(minutes=15))
RENEWALS_BY_USER = RateLimit("renewals-user", 120, timedelta(hours=1))


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(400, "invalid_credentials", "The email or password is wrong")


def delete_user(session: Session, user_id: UUID) -> None:
    """Foreign keys delete the user's sessions, presets and setups, and disown the purchases."""
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    session.execute(delete(EmailCode).where(EmailCode.email == email))
    session.execute(delete(User).where(User.id == user_id))
    publish_event(session, user_id, "auth_sessions")


@dataclass(frozen=True)
class AccountService:
    session_factory: SessionFactory
    settings: Settings
    rate_limiter: RateLimiter
    task_queue: TaskQueue
    client_network: str

    def request_code(self, email: str, purpose: CodePurpose) -> None:
        self.rate_limiter.enforce_limit(CODE_REQUESTS_BY_NETWORK, self.client_network)
        self.rate_limiter.enforce_limit(CODE_REQUESTS_BY_EMAIL, email)
        self.rate_limiter.enforce_limit(DAILY_CODE_REQUESTS_BY_EMAIL, email)
        with self.session_factory.begin() as session:
            email_code_id = store_code_request(session, email, purpose)
        self.task_queue.enqueue_task(TaskName.SEND_CODE_MAIL, email_code_id)

    def create_account(self, request: NewPasswordRequest) -> SessionResponse:
        with self._redeem_code(request, CodePurpose.SIGN_UP) as session:
            user = session.scalar(
                insert(User)
                .values(email=request.email, password_hash=hash_password(request.password))
                .on_conflict_do_nothing()
                .returning(User)
            )
            if user is None:
                raise InvalidCodeError
            return self._describe_session(user, create_auth_session(session, user.id))

    def reset_password(self, request: NewPasswordRequest) -> SessionResponse:
        with self._redeem_code(request, CodePurpose.PASSWORD_RESET) as session:
            user = session.scalar(
                update(User)
                .where(User.email == request.email)
                .values(password_hash=hash_password(request.password))
                .returning(User)
            )
            if user is None:
                raise InvalidCodeError
            session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
            publish_event(session, user.id, "auth_sessions")
            return self._describe_session(user, create_auth_session(session, user.id))

    def sign_in(self, request: SignInRequest) -> SessionResponse:
        self.rate_limiter.enforce_limit(SIGN_INS_BY_NETWORK, self.client_network)
        self.rate_limiter.enforce_limit(SIGN_INS_BY_EMAIL, request.email)
        with self.session_factory() as session:
            password_hash = session.scalar(
                select(User.password_hash).where(User.email == request.email)
            )
        if not verify_password(request.password, password_hash):
            raise InvalidCredentialsError
        with self.session_factory.begin() as session:
            # Hashing holds no connection, so a reset or deletion can have committed meanwhile.
            user = session.scalar(
                select(User)
                .where(User.email == request.email, User.password_hash == password_hash)
                .with_for_update(read=True)
            )
            if user is None:
                raise InvalidCredentialsError
            return self._describe_session(user, create_auth_session(session, user.id))

    def renew_token(self, user: AuthenticatedUser) -> SessionResponse:
        """Extends the same auth session, so a lost response leaves the old token working."""
        self.rate_limiter.enforce_limit(RENEWALS_BY_USER, str(user.id))
        with self.session_factory.begin() as session:
            auth_session = session.scalar(
                update(AuthSession)
                .where(AuthSession.id == user.auth_session_id)
                .values(expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
                .returning(AuthSession)
            )
            if auth_session is None:
                raise UnauthorizedError
            return self._describe_session(session.get_one(User, user.id), auth_session)

    def sign_out(self, user: AuthenticatedUser) -> None:
        with self.session_factory.begin() as session:
            session.execute(delete(AuthSession).where(AuthSession.id == user.auth_session_id))
            publish_event(session, user.id, "auth_sessions")

    def delete_account(self, user: AuthenticatedUser) -> None:
        with self.session_factory.begin() as session:
            delete_user(session, user.id)

    def delete_account_by_code(self, submission: CodeSubmission) -> None:
        with self._redeem_code(submission, CodePurpose.ACCOUNT_DELETION) as session:
            user_id = session.scalar(select(User.id).where(User.email == submission.email))
            if user_id is not None:
                delete_user(session, user_id)

    def _redeem_code(
        self, submission: CodeSubmission, purpose: CodePurpose
    ) -> AbstractContextManager[Session]:
        self.rate_limiter.enforce_limit(CODE_ATTEMPTS_BY_NETWORK, self.client_network)
        return redeem_code(self.session_factory, submission, purpose, self.settings.secret_key)

    def _describe_session(self, user: User, auth_session: AuthSession) -> SessionResponse:
        return SessionResponse(
            token=encode_token(auth_session, self.settings.secret_key),
            expires_at=auth_session.expires_at,
            user=UserResponse.model_validate(user),
        )


async def get_account_service(
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
    task_queue: TaskQueueDependency,
    client_network: ClientNetwork,
) -> AccountService:
    return AccountService(session_factory, settings, rate_limiter, task_queue, client_network)


AccountServiceDependency = Annotated[AccountService, Depends(get_account_service)]
