"""`python -m dev.check_database` exits with one line of advice if DATABASE_URL does not work."""

from versine.database import check_connection, create_database_engine
from versine.settings import StorageSettings, load_settings
from versine.startup import exit_on_startup_error

if __name__ == "__main__":
    with exit_on_startup_error():
        check_connection(create_database_engine(load_settings(StorageSettings).database_url))
