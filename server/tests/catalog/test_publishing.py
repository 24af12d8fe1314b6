import logging
import os
import shutil
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.catalog_source import SINE_SOURCE
from versine.catalog.definitions import CatalogError
from versine.catalog.publishing import PublishResult, publish_catalog
from versine.packs.container import decode_pack


def get_entries(client, kind, since=0):
    catalog = client.get("/catalog", params={"since": since}).json()
    return {entry["id"]: entry for entry in catalog[kind]}


def download_sample_sets(client, pack_id):
    return decode_pack(client.get(f"/packs/{pack_id}/download").content)


def test_the_first_publish_is_version_1(publish):
    assert publish() == PublishResult(version=1, changed_pack_count=3, changed_sound_count=3)


def test_a_repeat_publish_changes_nothing(publish):
    publish()

    assert publish() == PublishResult(version=1, changed_pack_count=0, changed_sound_count=0)


def test_a_repeat_publish_renders_nothing(publish, caplog):
    caplog.set_level(logging.INFO, "versine.packs")
    publish()

    publish()

    assert caplog.messages == ["Rendering sample set free-bell", "Rendering sample set paid-bell"]


def test_rendering_again_gives_identical_files(publish, settings):
    publish()
    shutil.rmtree(settings.pack_directory)

    assert publish().version == 1


def test_a_repeat_publish_repairs_a_damaged_pack_file(publish, settings, client):
    publish()
    [path] = settings.pack_directory.glob("downloads/free-*")
    expected = path.read_bytes()
    path.write_bytes(expected[:100])

    publish()

    assert client.get("/packs/free/download").content == expected


def test_editing_a_sound_raises_only_its_version(publish, catalog_source, client):
    publish()
    catalog_source.sounds["free-bell"]["level"] = 2

    publish()

    assert list(get_entries(client, "sounds", since=1)) == ["free-bell"]
    assert get_entries(client, "packs", since=1) == {}


def test_editing_a_sample_set_raises_only_the_version_of_its_pack(publish, catalog_source, client):
    publish()
    catalog_source.sample_sets["paid-bell"]["model"]["decaySeconds"] = 5

    publish()

    assert list(get_entries(client, "packs", since=1)) == ["paid"]


def test_an_invalid_source_publishes_nothing(publish, catalog_source, client):
    publish()
    catalog_source.sounds["sine"]["name"] = "Renamed"
    catalog_source.sounds["paid-bell"]["level"] = -1

    with pytest.raises(CatalogError):
        publish()

    assert get_entries(client, "sounds", since=1) == {}


def test_refuses_a_model_that_renders_silence(publish, catalog_source):
    catalog_source.sample_sets["paid-bell"]["model"]["modes"] = [[500, 0, 1]]

    with pytest.raises(CatalogError, match="paid-bell: the model is silent at root note 50"):
        publish()


def test_concurrent_publishes_make_one_release(catalog_source, session_factory, settings):
    arguments = (session_factory, catalog_source.write(), settings.pack_directory)

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(publish_catalog, *arguments) for _ in range(3)]

    assert sorted(future.result().changed_sound_count for future in futures) == [0, 0, 3]


def test_a_removed_sound_is_withdrawn_with_its_engine_params(publish, catalog_source, client):
    publish()
    del catalog_source.sounds["sine"]

    publish()

    sound = get_entries(client, "sounds", since=1)["sine"]
    assert sound["withdrawn"]
    assert sound["engineParams"]["sources"] == [SINE_SOURCE]


def test_a_withdrawn_sound_is_published_once(publish, catalog_source):
    publish()
    del catalog_source.sounds["free-bell"]
    publish()

    assert publish().version == 2


def test_a_restored_sound_is_no_longer_withdrawn(publish, catalog_source, client):
    publish()
    sine = catalog_source.sounds.pop("sine")
    publish()
    catalog_source.sounds["sine"] = sine

    publish()

    assert not get_entries(client, "sounds", since=2)["sine"]["withdrawn"]


def test_a_removed_pack_keeps_the_samples_of_its_sounds(publish, catalog_source, client):
    publish()
    expected = download_sample_sets(client, "free")
    del catalog_source.packs["free"]
    del catalog_source.sounds["free-bell"]
    del catalog_source.sample_sets["free-bell"]

    publish()

    assert get_entries(client, "packs")["free"]["withdrawn"]
    assert download_sample_sets(client, "free") == expected


def test_refuses_to_lose_the_samples_of_a_withdrawn_sound(publish, catalog_source, settings):
    publish()
    del catalog_source.sounds["free-bell"]
    del catalog_source.sample_sets["free-bell"]
    shutil.rmtree(settings.pack_directory)

    with pytest.raises(CatalogError, match="sample set free-bell: a withdrawn sound of pack free"):
        publish()


def test_withdrawing_a_pack_withdraws_its_sounds(publish, catalog_source, client):
    catalog_source.packs["paid"]["withdrawn"] = True

    publish()

    assert get_entries(client, "sounds")["paid-bell"]["withdrawn"]


def test_refuses_to_replace_a_published_product(publish, catalog_source):
    publish()
    catalog_source.packs["paid"]["productId"] = "pack.other"

    with pytest.raises(CatalogError, match=r"pack paid: productId: pack\.paid is published"):
        publish()


def test_refuses_to_move_a_published_product_to_another_pack(publish, catalog_source):
    publish()
    catalog_source.packs["free"]["productId"] = catalog_source.packs["paid"].pop("productId")

    with pytest.raises(CatalogError, match=r"pack free: productId: pack\.paid is published"):
        publish()


def test_deletes_only_old_files_that_are_no_longer_used(publish, catalog_source, settings):
    publish()
    old_paths = set(settings.pack_directory.glob("downloads/*"))
    for path in old_paths:
        os.utime(path, (0, 0))
    catalog_source.sample_sets["paid-bell"]["model"]["decaySeconds"] = 5

    publish()

    assert [path.name.split("-")[0] for path in old_paths if path.exists()] == ["free"]
