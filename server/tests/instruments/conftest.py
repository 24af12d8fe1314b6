from tests.support.catalog_fixtures import shipped_source

__all__ = ["shipped_source"]
