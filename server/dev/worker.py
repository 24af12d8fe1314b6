"""The Celery application with the fake store, for `celery --app dev.worker`."""

from dev.fake_store import FAKE_STORES
from versine.database import create_database_engine, create_session_factory
from versine.jobs import create_celery_app
from versine.settings import Settings, load_settings

settings = load_settings(Settings)
session_factory = create_session_factory(create_database_engine(settings.database_url))
app = create_celery_app(settings, session_factory, FAKE_STORES)
