"""Brings the database in line with the catalogue source."""

from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from sqlalchemy import func, select

from versine.catalog.building import build_catalog
from versine.catalog.definitions import CatalogError, CatalogSource
from versine.catalog.loading import load_source
from versine.catalog.models import CatalogRelease, CatalogSound, SoundPack
from versine.catalog.queries import read_catalog
from versine.catalog.schemas import Catalog, Pack, Sound
from versine.database import SessionFactory
from versine.packs.storage import PackStorage

PUBLISH_LOCK_KEY = int.from_bytes(b"catalog")

EntryT = TypeVar("EntryT", Pack, Sound)


@dataclass(frozen=True)
class PublishResult:
    version: int
    changed_pack_count: int
    changed_sound_count: int


def publish_catalog(
    session_factory: SessionFactory, source_directory: Path, pack_directory: Path
) -> PublishResult:
    """Publish in one transaction, after every file is stored. Raises CatalogError."""
    source = load_source(source_directory)
    storage = PackStorage(pack_directory)
    with session_factory.begin() as session:
        session.execute(select(func.pg_advisory_xact_lock(PUBLISH_LOCK_KEY)))
        published = read_catalog(session)
        check_product_ids(source, published)
        catalog = build_catalog(source, storage, published)
        packs = find_changed_entries(catalog.packs, published.packs)
        sounds = find_changed_entries(catalog.sounds, published.sounds)

        version = published.version
        if packs or sounds:
            version += 1
            session.add(CatalogRelease(version=version))
        for pack in packs:
            values = pack.model_dump(by_alias=False, exclude={"free", "version"})
            session.merge(SoundPack(**values, version=version))
        for sound in sounds:
            values = sound.model_dump(by_alias=False, exclude={"version"})
            session.merge(CatalogSound(**values, version=version))
    storage.delete_unused_files()
    return PublishResult(version, len(packs), len(sounds))


def find_changed_entries(entries: list[EntryT], published_entries: list[EntryT]) -> list[EntryT]:
    published = {entry.id: entry.model_dump(exclude={"version"}) for entry in published_entries}
    return [
        entry
        for entry in entries
        if entry.model_dump(exclude={"version"}) != published.get(entry.id)
    ]


def check_product_ids(source: CatalogSource, published: Catalog) -> None:
    """Receipts name a product, so a sold product must keep unlocking the same pack."""
    problems = []
    for pack in source.packs.values():
        for sold in published.packs:
            if pack.product_id is None or sold.product_id is None:
                continue
            if (pack.id == sold.id) != (pack.product_id == sold.product_id):
                problems.append(
                    f"packs.yaml: pack {pack.id}: productId: {sold.product_id} is published for "
                    f"pack {sold.id} and cannot be reassigned or replaced, got {pack.product_id}"
                )
    if problems:
        raise CatalogError(problems)
