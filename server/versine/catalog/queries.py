"""Reads of the published catalogue."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from versine.catalog.models import CatalogRelease, CatalogSound, SoundPack
from versine.catalog.schemas import Catalog, Pack, Sound

SELECT_VERSION = select(func.coalesce(func.max(CatalogRelease.version), 0))


def read_catalog_version(session: Session) -> int:
    return session.execute(SELECT_VERSION).scalar_one()


def read_catalog(session: Session, since: int = 0) -> Catalog:
    """Return the packs and sounds that changed after version `since`."""
    packs = select(SoundPack).where(SoundPack.version > since).order_by(SoundPack.id)
    sounds = select(CatalogSound).where(CatalogSound.version > since).order_by(CatalogSound.id)
    return Catalog(
        version=read_catalog_version(session),
        packs=[Pack.model_validate(pack) for pack in session.scalars(packs)],
        sounds=[Sound.model_validate(sound) for sound in session.scalars(sounds)],
    )
