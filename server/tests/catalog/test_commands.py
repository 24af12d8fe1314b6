import json
from pathlib import Path

import pytest

from tests.support.catalog_source import SINE_SOURCE, create_sample_source
from versine.catalog.__main__ import main
from versine.packs.container import decode_pack


@pytest.fixture
def run_command(catalog_source, capsys):
    def run(*arguments):
        main([*map(str, arguments), "--source", str(catalog_source.write())])
        return capsys.readouterr().out

    return run


def test_bundle_prints_only_the_synthesised_sounds_of_the_core_pack(run_command, catalog_source):
    catalog_source.add_sound("core-bell", "core", create_sample_source("free-bell"))
    catalog_source.add_sound("paid-sine", "paid", SINE_SOURCE)

    catalog = json.loads(run_command("bundle"))

    assert [sound["id"] for sound in catalog["sounds"]] == ["sine"]
    assert [pack["id"] for pack in catalog["packs"]] == ["core"]


def test_export_prints_the_path_of_each_pack_file(run_command, tmp_path):
    catalog = json.loads(run_command("export", "--pack-directory", tmp_path))

    sample_set_ids = {
        pack_id: list(decode_pack(Path(path).read_bytes()))
        for pack_id, path in catalog["packFiles"].items()
    }
    assert sample_set_ids == {"free": ["free-bell"], "paid": ["paid-bell"]}


def test_export_of_a_synthesised_sound_builds_no_pack_file(run_command, tmp_path):
    catalog = json.loads(run_command("export", "--sound", "sine", "--pack-directory", tmp_path))

    assert catalog["packFiles"] == {}


def test_export_names_an_unknown_sound(run_command):
    with pytest.raises(SystemExit, match="No sound has the id kazoo"):
        run_command("export", "--sound", "sine,kazoo")


def test_check_exits_with_the_problems(run_command, catalog_source):
    catalog_source.sounds["sine"]["level"] = -1

    with pytest.raises(SystemExit, match=r"sounds/keys\.yaml: sound sine: level"):
        run_command("check")


def test_publish_reports_what_changed(run_command, settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("PACK_DIRECTORY", str(settings.pack_directory))

    assert run_command("publish") == "Catalogue version 1: 3 packs and 3 sounds changed\n"
