import subprocess
import sys

import pytest

from dev.mail_sink import find_free_port
from versine.production import create_production_app
from versine.settings import SERVER_DIRECTORY, Settings
from versine.startup import StartupError


@pytest.fixture
def environment(monkeypatch, database_url):
    """A complete production environment, for a test to break."""
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SECRET_KEY", "k" * 32)
    monkeypatch.setenv("BROKER_URL", "memory://")
    monkeypatch.setenv("MAIL_SENDER", "no-reply@example.com")
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    return monkeypatch


def run_module(*arguments):
    command = [sys.executable, "-m", *arguments]
    result = subprocess.run(
        command, cwd=SERVER_DIRECTORY, capture_output=True, text=True, timeout=120, check=False
    )
    return result.returncode, result.stderr


@pytest.mark.usefixtures("environment")
def test_the_production_app_has_no_store_until_one_is_configured():
    stores = create_production_app().state.store_gateway.stores

    assert (stores.apple, stores.google) == (None, None)


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "BROKER_URL", "SMTP_HOST"])
def test_production_refuses_an_empty_setting(environment, name):
    environment.setenv(name, "")

    with pytest.raises(StartupError, match=f"^Set {name}"):
        create_production_app()


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"SECRET_KEY": "k" * 31}, "^SECRET_KEY must be at least 32 bytes"),
        ({"DATABASE_URL": "sqlite://"}, "^DATABASE_URL must be a PostgreSQL URL"),
        (
            {"SMTP_USERNAME": "ada", "SMTP_PASSWORD": "caf\u00e9"},
            r"^SMTP_PASSWORD must be ASCII\.$",
        ),
        ({"APPLE_APP_ID": "1"}, "^Set both APPLE_APP_ID and APPLE_ROOT_CERTIFICATE_FILE"),
        ({"APPLE_APP_ID": "1", "APPLE_ROOT_CERTIFICATE_FILE": __file__}, "DER certificate"),
        ({"GOOGLE_SERVICE_ACCOUNT_FILE": __file__}, "JSON key file"),
    ],
)
def test_production_refuses_an_invalid_setting(environment, values, expected_message):
    for name, value in values.items():
        environment.setenv(name, value)

    with pytest.raises(StartupError, match=expected_message):
        create_production_app()


def test_the_api_command_exits_with_one_line_without_its_secret(environment):
    environment.delenv("SECRET_KEY")

    assert run_module("versine", "api", "--workers=2") == (1, "Set SECRET_KEY.\n")


def test_the_dev_command_exits_with_one_line_without_a_database(environment):
    port = find_free_port()
    environment.setenv("DATABASE_URL", f"postgresql://ada:hunter2@127.0.0.1:{port}/postgres")

    assert run_module("dev", "--port=0") == (
        1,
        f"Cannot connect to postgresql://ada:***@127.0.0.1:{port}/postgres (Connection refused). "
        "Start PostgreSQL or correct DATABASE_URL.\n",
    )
