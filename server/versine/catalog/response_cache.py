"""Serialised GET /catalog bodies, kept for each worker process."""

import gzip
from dataclasses import dataclass
from functools import lru_cache
from threading import Lock

from versine.catalog.queries import read_catalog, read_catalog_version
from versine.database import SessionFactory

CACHED_BODY_COUNT = 32


@dataclass(frozen=True)
class CatalogBody:
    json: bytes
    gzipped_json: bytes


class CatalogResponseCache:
    """Keyed by the version in the database, so every worker sees a publish at once."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._get_body_of_version = lru_cache(CACHED_BODY_COUNT)(self._create_body)
        # After a publish, one thread serialises while the others wait for its result.
        self._lock = Lock()

    def get_body(self, since: int) -> CatalogBody:
        with self._session_factory() as session:
            session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
            version = read_catalog_version(session)
        # A client that is ahead has seen a database that was since replaced: it needs everything.
        with self._lock:
            return self._get_body_of_version(version, since if since <= version else 0)

    def _create_body(self, _version: int, since: int) -> CatalogBody:
        with self._session_factory() as session:
            # One snapshot, so that a concurrent publish cannot add sounds without their pack.
            session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            json = read_catalog(session, since).model_dump_json().encode()
        return CatalogBody(json, gzip.compress(json))
