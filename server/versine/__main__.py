"""Production commands: `python -m versine {migrate,api,worker,scheduler}`."""

import argparse

import uvicorn

from versine.database import check_connection, create_database_engine, migrate_database
from versine.notifications.router import MAX_MESSAGE_BYTES
from versine.production import create_production_celery_app, create_stores
from versine.settings import Settings, StorageSettings, load_settings
from versine.startup import exit_on_startup_error

# Without a timeout, one stalled download keeps the process from ever stopping.
SHUTDOWN_TIMEOUT_SECONDS = 20


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m versine")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="apply pending database migrations")
    api = commands.add_parser("api", help="serve the API")
    api.add_argument("--host", default="127.0.0.1")
    api.add_argument("--port", type=int, default=8000)
    api.add_argument("--workers", type=int, default=1, help="the number of processes")
    commands.add_parser("worker", help="run a Celery worker")
    commands.add_parser("scheduler", help="publish the periodic tasks; run exactly one")
    return parser.parse_args()


def run_command(arguments: argparse.Namespace) -> None:
    if arguments.command == "migrate":
        engine = create_database_engine(load_settings(StorageSettings).database_url)
        check_connection(engine)
        migrate_database(engine)
        return

    # Checked here, because uvicorn restarts a worker process that exits.
    settings = load_settings(Settings)
    create_stores(settings)
    engine = create_database_engine(settings.database_url)
    check_connection(engine)
    engine.dispose()

    if arguments.command == "api":
        uvicorn.run(
            "versine.production:create_production_app",
            factory=True,
            host=arguments.host,
            port=arguments.port,
            workers=arguments.workers,
            ws_max_size=MAX_MESSAGE_BYTES,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
    elif arguments.command == "worker":
        pool_options = ["--pool=threads", f"--concurrency={settings.database_pool_size}"]
        create_production_celery_app().start(["worker", "--loglevel=INFO", *pool_options])
    else:
        create_production_celery_app().start(["beat", "--loglevel=INFO"])


if __name__ == "__main__":
    with exit_on_startup_error():
        run_command(parse_arguments())
