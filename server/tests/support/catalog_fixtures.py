import pytest

from tests.support.catalog_source import SourceBuilder
from versine.catalog.loading import load_source
from versine.catalog.publishing import publish_catalog
from versine.settings import SERVER_DIRECTORY


@pytest.fixture
def catalog_source(tmp_path):
    return SourceBuilder(tmp_path / "catalog")


@pytest.fixture
def publish(catalog_source, session_factory, settings):
    """Writes `catalog_source` in its current state, and publishes it."""
    return lambda: publish_catalog(session_factory, catalog_source.write(), settings.pack_directory)


@pytest.fixture(scope="session")
def shipped_source():
    return load_source(SERVER_DIRECTORY / "catalog")
