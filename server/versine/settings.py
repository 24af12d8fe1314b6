"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal, Self, TypeVar

from pydantic import Field, FilePath, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from versine.startup import StartupError

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
EXAMPLE_DATABASE_URL = "postgresql://user:password@localhost:5432/postgres"
MIN_SECRET_KEY_BYTES = 32


class StorageSettings(BaseSettings):
    """What migrating and publishing need: no secrets."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False, examples=[EXAMPLE_DATABASE_URL])
    pack_directory: Path = SERVER_DIRECTORY / "build" / "packs"

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://", "postgresql+psycopg://")):
            raise ValueError(f"must be a PostgreSQL URL such as {EXAMPLE_DATABASE_URL}")
        return database_url


class Settings(StorageSettings):
    """What the API and the Celery worker need."""

    secret_key: SecretStr
    broker_url: str = Field(repr=False, examples=["redis://localhost:6379/0"])
    database_pool_size: int = Field(default=10, ge=1)

    mail_sender: str = Field(examples=["Versine <no-reply@example.com>"])
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    apple_bundle_id: str = "app.versine.mobile"
    apple_app_id: int | None = None
    apple_root_certificate_file: FilePath | None = None
    google_package_name: str = "app.versine.mobile"
    google_service_account_file: FilePath | None = None

    @field_validator("secret_key")
    @classmethod
    def check_secret_key_length(cls, secret_key: SecretStr) -> SecretStr:
        if len(secret_key.get_secret_value().encode()) < MIN_SECRET_KEY_BYTES:
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_BYTES} bytes; use `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("smtp_username", "smtp_password", mode="before")
    @classmethod
    def check_smtp_credential(cls, credential: object) -> object:
        """smtplib fails on other text, with an exception that holds the password."""
        if isinstance(credential, str) and not credential.isascii():
            raise ValueError("must be ASCII")
        return credential

    @model_validator(mode="after")
    def check_paired_settings(self) -> Self:
        for first, second in [
            ("smtp_username", "smtp_password"),
            ("apple_app_id", "apple_root_certificate_file"),
        ]:
            if (getattr(self, first) is None) != (getattr(self, second) is None):
                raise ValueError(f"Set both {first.upper()} and {second.upper()}, or neither")
        return self


SettingsT = TypeVar("SettingsT", bound=StorageSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Reads the environment. Raises StartupError naming each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = []
        for detail in error.errors():
            name = str(detail["loc"][0]) if detail["loc"] else ""
            if detail["type"] == "missing":
                examples = settings_class.model_fields[name].examples
                hint = f" (for example {examples[0]})" if examples else ""
                problems.append(f"Set {name.upper()}{hint}.")
            else:
                reason = detail["msg"].removeprefix("Value error, ")
                problems.append(f"{name.upper()} {reason}.".lstrip())
        raise StartupError(" ".join(problems)) from None
