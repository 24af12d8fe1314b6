from tests.support.catalog_fixtures import catalog_source, publish

__all__ = ["catalog_source", "publish"]
