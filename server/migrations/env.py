"""Runs migrations on the connection that migrate_database passes, or else on DATABASE_URL."""

from alembic import context
from sqlalchemy import Connection

from versine.database import check_connection, create_database_engine
from versine.models import metadata
from versine.settings import StorageSettings, load_settings
from versine.startup import exit_on_startup_error


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with exit_on_startup_error():
        engine = create_database_engine(load_settings(StorageSettings).database_url)
        check_connection(engine)
    with engine.begin() as new_connection:
        run_migrations(new_connection)
