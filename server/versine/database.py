"""The engine, the declarative base and migrations."""

from datetime import datetime
from typing import Any, ClassVar

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.exc import ArgumentError, OperationalError
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from versine.settings import EXAMPLE_DATABASE_URL, SERVER_DIRECTORY
from versine.startup import StartupError

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

SessionFactory = sessionmaker[Session]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def parse_database_url(database_url: str) -> URL:
    try:
        return make_url(database_url).set(drivername="postgresql+psycopg")
    except (ArgumentError, ValueError):
        raise StartupError(f"Set DATABASE_URL to a URL such as {EXAMPLE_DATABASE_URL}.") from None


def create_database_engine(database_url: str, pool_size: int = 5) -> Engine:
    """Returns an engine that has not connected yet."""
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Exceptions are logged, and their bound parameters include hashes and receipts.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


def check_connection(engine: Engine) -> None:
    """Raises StartupError if PostgreSQL refuses or does not answer."""
    try:
        engine.connect().close()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0].rsplit(": ", 1)[-1].strip()
        address = engine.url.set(drivername="postgresql", query={})
        raise StartupError(
            f"Cannot connect to {address} ({reason}). Start PostgreSQL or correct DATABASE_URL."
        ) from None


def migrate_database(engine: Engine) -> None:
    """Applies every pending Alembic migration."""
    config = Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
