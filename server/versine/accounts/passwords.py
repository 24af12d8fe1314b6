"""Password hashing: argon2id with the parameters that OWASP recommends."""

import unicodedata

from passlib.context import CryptContext

PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"],
    argon2__type="ID",
    argon2__memory_cost=19456,
    argon2__time_cost=2,
    argon2__parallelism=1,
)


def normalize_password(password: str) -> str:
    """Keyboards differ in how they compose an accented letter."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes the same time when `password_hash` is None, which hides unknown addresses."""
    if password_hash is None:
        PASSWORD_CONTEXT.dummy_verify()
        return False
    return PASSWORD_CONTEXT.verify(normalize_password(password), password_hash)
