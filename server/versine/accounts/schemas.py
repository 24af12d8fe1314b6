import re
import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from versine.schemas import ApiModel, Timestamp

CODE_LENGTH = 6
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_email(email: str) -> str:
    """Returns the trimmed, lower-case address with its domain in ASCII, as SMTP needs it."""
    try:
        address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ValueError(f"email is not a valid address: {error}") from None
    # In a header, "=?" starts an encoded word, which would decode to a different recipient.
    if address.ascii_email is None or "=?" in address.ascii_email:
        raise ValueError("email is not a deliverable address")
    return address.ascii_email.lower()


def normalize_code(code: str) -> str:
    """Keeps only the digits, as the app's check does. Full-width digits count."""
    return re.sub(r"[^0-9]", "", unicodedata.normalize("NFKC", code))


EmailAddress = Annotated[
    str,
    Field(max_length=320, examples=["ada@example.com"], json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Code = Annotated[str, Field(max_length=320, examples=["123456"]), AfterValidator(normalize_code)]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeSubmission(ApiModel):
    email: EmailAddress
    code: Code


class NewPasswordRequest(CodeSubmission):
    """The password accompanies the code, so only the mailbox's owner ever chooses it."""

    password: str = Field(
        min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, repr=False
    )


class SignInRequest(ApiModel):
    email: EmailAddress
    password: str = Field(max_length=MAX_PASSWORD_LENGTH, repr=False)


class UserResponse(ApiModel):
    id: UUID
    email: str


class SessionResponse(ApiModel):
    token: str = Field(repr=False)
    expires_at: Timestamp
    user: UserResponse
