from functools import partial
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.databases import drop_database, ensure_database
from dev.mail_sink import MailSink
from tests.support.builders import add_signed_in_user, build_settings
from versine.app import create_app
from versine.database import create_database_engine, create_session_factory, migrate_database
from versine.models import metadata
from versine.purchases.stores import Stores
from versine.settings import StorageSettings, load_settings
from versine.startup import StartupError


@pytest.fixture(scope="session")
def database_url():
    """A database of this run's own, so that concurrent runs do not collide."""
    name = f"versine_test_{uuid4().hex[:12]}"
    try:
        server_url = load_settings(StorageSettings).database_url
        url = ensure_database(server_url, name)
    except StartupError as error:
        pytest.exit(str(error), returncode=1)
    yield url
    drop_database(server_url, name)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    """Every table is empty at the start of a test."""
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    return create_session_factory(engine)


@pytest.fixture(scope="session")
def mail_sink():
    sink = MailSink()
    with sink.serve():
        yield sink


@pytest.fixture
def inbox(mail_sink):
    """The messages that the real SMTP server has received during the test."""
    mail_sink.messages.clear()
    return mail_sink.messages


@pytest.fixture
def settings(database_url, session_factory, mail_sink, tmp_path):
    return build_settings(database_url, tmp_path / "packs", mail_sink.port)


@pytest.fixture
def stores():
    return Stores()


@pytest.fixture
def app(settings, stores):
    """Celery tasks run in this process, before the test client's call returns."""
    app = create_app(settings, stores)
    app.state.celery.conf.update(task_always_eager=True, task_eager_propagates=True)
    return app


@pytest.fixture
def run_task(app):
    return lambda name: app.state.celery.tasks[name]()


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_user(session_factory, settings):
    return partial(add_signed_in_user, session_factory, settings.secret_key)


@pytest.fixture
def user(create_user):
    return create_user()
