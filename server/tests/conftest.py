from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.databases import drop_database, ensure_database
from tests.support.builders import SignedInUser
from versine.accounts.auth_sessions import create_auth_session, encode_token
from versine.accounts.models import User
from versine.app import create_app
from versine.database import create_database_engine, create_session_factory, migrate_database
from versine.models import metadata
from versine.purchases.stores import Stores
from versine.settings import Settings, StorageSettings, load_settings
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


@pytest.fixture
def settings(database_url, session_factory, tmp_path):
    return Settings(
        database_url=database_url,
        pack_directory=tmp_path / "packs",
        secret_key="test-secret-key-of-at-least-32-bytes",
        broker_url="memory://",
        mail_sender="Versine <no-reply@example.com>",
        smtp_host="127.0.0.1",
        smtp_security="none",
    )


@pytest.fixture
def app(settings):
    return create_app(settings, Stores())


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_user(session_factory, settings):
    def create(email=None):
        with session_factory.begin() as session:
            user = User(email=email or f"{uuid4().hex}@example.com", password_hash="")
            session.add(user)
            session.flush()
            token = encode_token(create_auth_session(session, user.id), settings.secret_key)
        return SignedInUser(user.id, user.email, token)

    return create


@pytest.fixture
def user(create_user):
    return create_user()
