"""Creates and drops the development and test databases on the DATABASE_URL server."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, text

from versine.database import check_connection, create_database_engine, parse_database_url
from versine.startup import StartupError


@contextmanager
def connect_to_server(server_url: str) -> Iterator[Connection]:
    engine = create_database_engine(server_url).execution_options(isolation_level="AUTOCOMMIT")
    try:
        check_connection(engine)
        with engine.connect() as connection:
            yield connection
    finally:
        engine.dispose()


def ensure_database(server_url: str, name: str) -> str:
    """Creates the database `name` if it is missing, and returns its URL."""
    with connect_to_server(server_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            query = text("SELECT rolcreatedb OR rolsuper FROM pg_roles WHERE rolname = user")
            if not connection.scalar(query):
                raise StartupError(
                    f"Cannot create the database {name}. Grant CREATEDB to the DATABASE_URL role."
                )
            quoted_name = connection.dialect.identifier_preparer.quote_identifier(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    return parse_database_url(server_url).set(database=name).render_as_string(hide_password=False)


def drop_database(server_url: str, name: str) -> None:
    with connect_to_server(server_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote_identifier(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
