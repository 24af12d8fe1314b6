"""`python -m dev` prepares a database, then runs the API, the Celery worker and an SMTP sink."""

import argparse
import os
import signal
import socket
import subprocess
import sys
import tempfile
import textwrap
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path
from types import FrameType

import uvicorn
from celery import Celery
from sqlalchemy.dialects.postgresql import insert

from dev.app import create_dev_app
from dev.databases import drop_database, ensure_database
from dev.mail_sink import LOOPBACK_HOST, MailSink, ReceivedMail
from versine.accounts.models import User
from versine.accounts.passwords import hash_password
from versine.database import SessionFactory, migrate_database, parse_database_url
from versine.notifications.router import MAX_MESSAGE_BYTES
from versine.settings import SERVER_DIRECTORY, Settings, StorageSettings, load_settings
from versine.startup import StartupError, exit_on_startup_error

TEST_EMAIL = "player@example.com"
TEST_PASSWORD = "versine-dev"
SHUTDOWN_TIMEOUT_SECONDS = 5


class GracefulServer(uvicorn.Server):
    """Under `npm run dev` one Ctrl-C arrives twice, which uvicorn would take as a forced exit."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        if not self.should_exit:
            super().handle_exit(sig, frame)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default=LOOPBACK_HOST, help="0.0.0.0 lets a phone connect")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--database", default="versine_dev", help="created if it is missing")
    parser.add_argument(
        "--temporary", action="store_true", help="drop the database before and after the run"
    )
    parser.add_argument("--rate-limit-multiplier", type=int, default=1)
    return parser.parse_args()


def bind_socket(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        raise StartupError(
            f"Cannot listen on {host}:{port} ({os.strerror(error.errno or 0)}). "
            "Stop the program that uses it, or pass --port."
        ) from None


def export_settings(database_url: str, smtp_port: int) -> None:
    """Sets the environment that this process and its children read their settings from."""
    broker_url = parse_database_url(database_url).render_as_string(hide_password=False)
    for name in ("SMTP_USERNAME", "SMTP_PASSWORD"):
        os.environ.pop(name, None)
    os.environ.update(
        DATABASE_URL=database_url,
        BROKER_URL=f"sqla+{broker_url}",
        SECRET_KEY="development-only-key-that-protects-nothing",
        MAIL_SENDER="Versine <no-reply@example.com>",
        SMTP_HOST=LOOPBACK_HOST,
        SMTP_PORT=str(smtp_port),
        SMTP_SECURITY="none",
    )


def publish_catalog() -> None:
    command = [sys.executable, "-m", "versine.catalog", "publish"]
    if subprocess.run(command, cwd=SERVER_DIRECTORY, check=False).returncode != 0:
        raise StartupError("Publishing the catalogue failed. Fix the problem above.")


def create_test_login(session_factory: SessionFactory) -> None:
    with session_factory.begin() as session:
        session.execute(
            insert(User)
            .values(email=TEST_EMAIL, password_hash=hash_password(TEST_PASSWORD))
            .on_conflict_do_nothing()
        )


def create_broker_tables(celery: Celery) -> None:
    """The SQL broker creates its tables on first use, and two processes would race to do so."""
    with celery.connection_for_write() as connection:
        connection.SimpleQueue(celery.conf.task_default_queue).close()


@contextmanager
def run_worker() -> Iterator[None]:
    with tempfile.TemporaryDirectory() as schedule_directory:
        command = [sys.executable, "-m", "celery", "--quiet", "--app=dev.worker", "worker"]
        options = ["--pool=solo", "--beat", f"--schedule={Path(schedule_directory, 'schedule')}"]
        worker = subprocess.Popen([*command, *options], cwd=SERVER_DIRECTORY)
        try:
            yield
        finally:
            worker.terminate()
            try:
                worker.wait(SHUTDOWN_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                worker.kill()


def print_mail(mail: ReceivedMail) -> None:
    print(f"Mail to {mail.to}: {mail.subject}\n{textwrap.indent(mail.text, '    ')}", flush=True)


def run_services(arguments: argparse.Namespace) -> None:
    server_url = load_settings(StorageSettings).database_url
    with ExitStack() as stack:
        api_socket = stack.enter_context(bind_socket(arguments.host, arguments.port))
        if arguments.temporary:
            drop_database(server_url, arguments.database)
            stack.callback(drop_database, server_url, arguments.database)
        mail_sink = MailSink(print_mail)
        stack.enter_context(mail_sink.serve())
        export_settings(ensure_database(server_url, arguments.database), mail_sink.port)

        app = create_dev_app(load_settings(Settings), mail_sink, arguments.rate_limit_multiplier)
        migrate_database(app.state.engine)
        create_test_login(app.state.session_factory)
        create_broker_tables(app.state.celery)
        stack.enter_context(run_worker())
        publish_catalog()

        address = f"http://{arguments.host}:{api_socket.getsockname()[1]}"
        print(f"API: {address}  Mail: {address}/dev/mail")
        print(f"Test login: {TEST_EMAIL} / {TEST_PASSWORD}", flush=True)
        config = uvicorn.Config(
            app,
            log_level="warning",
            ws_max_size=MAX_MESSAGE_BYTES,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        GracefulServer(config).run([api_socket])


def interrupt_once(_signal_number: int, _frame: object) -> None:
    """Raises KeyboardInterrupt, and ignores later signals so that they cannot abort cleanup."""
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.SIG_IGN)
    raise KeyboardInterrupt


if __name__ == "__main__":
    signal.signal(signal.SIGINT, interrupt_once)
    signal.signal(signal.SIGTERM, interrupt_once)
    with exit_on_startup_error(), suppress(KeyboardInterrupt):
        run_services(parse_arguments())
