from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Enum, ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from versine.database import Base


class User(Base):
    """An account. The row exists only once its email address has been verified."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # The revision of the user's latest preset or setup write.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes every token that names it."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class CodePurpose(StrEnum):
    SIGN_UP = "SIGN_UP"
    PASSWORD_RESET = "PASSWORD_RESET"
    ACCOUNT_DELETION = "ACCOUNT_DELETION"


class EmailCode(Base):
    """The latest request for a code. The worker generates the code when it sends the message."""

    __tablename__ = "email_codes"
    __table_args__ = (UniqueConstraint("email", "purpose"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    purpose: Mapped[CodePurpose] = mapped_column(Enum(CodePurpose, native_enum=False, length=32))
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # When a worker may next try to send the message; null once it has been sent.
    send_after: Mapped[datetime | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
