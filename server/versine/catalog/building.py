"""Builds the catalogue and its files from a validated source, without a database."""

import hashlib
import os
from concurrent.futures import ThreadPoolExecutor

from threadpoolctl import threadpool_limits

from versine.catalog.definitions import CatalogError, CatalogSource
from versine.catalog.engine_params import get_sample_set_id
from versine.catalog.schemas import PREVIEW_PATH, Catalog, Pack, Sound
from versine.instruments.multisample import SampleError
from versine.packs.container import Zone, decode_pack, encode_pack
from versine.packs.sample_sets import load_zones
from versine.packs.storage import PackStorage, store_file
from versine.packs.zones import create_preview

BUNDLED_PACK_ID = "core"
EMPTY_CATALOG = Catalog(version=0, packs=[], sounds=[])


def list_entries(source: CatalogSource) -> Catalog:
    """Return the source's packs and sounds at version 0, with nothing rendered."""
    packs = [
        Pack(
            **pack.model_dump(), free=pack.product_id is None, size_bytes=0, sha256=None, version=0
        )
        for pack in source.packs.values()
    ]
    sounds = [
        Sound(
            id=sound.id,
            pack_id=sound.pack_id,
            name=sound.name,
            category=sound.category,
            tags=list(sound.tags),
            engine_params=sound.engine_params,
            sample_url=None,
            sample_root_note=None,
            version=0,
            withdrawn=sound.withdrawn or source.packs[sound.pack_id].withdrawn,
        )
        for sound in source.sounds.values()
    ]
    return Catalog(version=0, packs=packs, sounds=sounds)


def build_bundled_catalog(source: CatalogSource) -> Catalog:
    """Return what the app ships with: the synthesised sounds of the core pack."""
    catalog = list_entries(source)
    catalog.packs = [pack for pack in catalog.packs if pack.id == BUNDLED_PACK_ID]
    catalog.sounds = [
        sound
        for sound in catalog.sounds
        if sound.pack_id == BUNDLED_PACK_ID and get_sample_set_id(sound.engine_params) is None
    ]
    return catalog


def build_catalog(
    source: CatalogSource, storage: PackStorage, published: Catalog = EMPTY_CATALOG
) -> Catalog:
    """Store the pack files and previews, and return the catalogue that refers to them.

    A published pack or sound that has left the source stays, withdrawn, with its samples.
    """
    catalog = list_entries(source)
    withdrawal = {"withdrawn": True}
    catalog.packs += [
        pack.model_copy(update=withdrawal)
        for pack in published.packs
        if pack.id not in source.packs
    ]
    catalog.sounds += [
        sound.model_copy(update=withdrawal)
        for sound in published.sounds
        if sound.id not in source.sounds
    ]
    published_packs = {pack.id: pack for pack in published.packs}
    for pack in catalog.packs:
        sounds_by_sample_set: dict[str, list[Sound]] = {}
        for sound in catalog.sounds:
            if sound.pack_id == pack.id and (set_id := get_sample_set_id(sound.engine_params)):
                sounds_by_sample_set.setdefault(set_id, []).append(sound)

        defined_ids = sorted(sounds_by_sample_set.keys() & source.sample_sets.keys())
        sample_sets = render_sample_sets(defined_ids, source, storage)
        if removed_ids := sorted(sounds_by_sample_set.keys() - source.sample_sets.keys()):
            sample_sets |= read_published_sample_sets(
                removed_ids, published_packs[pack.id], storage
            )

        attach_pack_file(pack, sample_sets, storage)
        for set_id, sounds in sounds_by_sample_set.items():
            attach_preview(sounds, sample_sets[set_id], storage)
    return catalog


def render_sample_sets(
    sample_set_ids: list[str], source: CatalogSource, storage: PackStorage
) -> dict[str, list[Zone]]:
    def load(sample_set_id: str) -> list[Zone]:
        try:
            return load_zones(
                sample_set_id, source.sample_sets[sample_set_id], source.directory, storage
            )
        except SampleError as error:
            raise CatalogError([f"sample set {sample_set_id}: {error}"]) from None

    # NumPy and libsndfile release the interpreter lock, so threads render in parallel. BLAS's own
    # threads would only compete with them.
    with threadpool_limits(1), ThreadPoolExecutor(os.cpu_count()) as executor:
        return dict(zip(sample_set_ids, executor.map(load, sample_set_ids), strict=True))


def read_published_sample_sets(
    sample_set_ids: list[str], pack: Pack, storage: PackStorage
) -> dict[str, list[Zone]]:
    path = storage.get_pack_path(pack.id, pack.sha256 or "")
    if not path.is_file():
        raise CatalogError(
            [
                f"sample set {sample_set_id}: a withdrawn sound of pack {pack.id} still plays it; "
                f"restore its definition, or the file {path}"
                for sample_set_id in sample_set_ids
            ]
        )
    sample_sets = decode_pack(path.read_bytes())
    return {sample_set_id: sample_sets[sample_set_id] for sample_set_id in sample_set_ids}


def attach_pack_file(pack: Pack, sample_sets: dict[str, list[Zone]], storage: PackStorage) -> None:
    if not sample_sets:
        pack.size_bytes, pack.sha256 = 0, None
        return
    content = encode_pack(sample_sets)
    pack.size_bytes, pack.sha256 = len(content), hashlib.sha256(content).hexdigest()
    store_file(storage.get_pack_path(pack.id, pack.sha256), content)


def attach_preview(sounds: list[Sound], zones: list[Zone], storage: PackStorage) -> None:
    root_note, audio_file = create_preview(zones)
    sha256 = hashlib.sha256(audio_file).hexdigest()
    store_file(storage.get_preview_path(sha256), audio_file)
    for sound in sounds:
        sound.sample_url, sound.sample_root_note = PREVIEW_PATH.format(sha256=sha256), root_note
