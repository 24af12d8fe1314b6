"""Catalogue commands; docs/publishing.md describes them."""

import argparse
import json
import logging
import sys
from dataclasses import replace
from pathlib import Path

from versine.catalog.building import build_bundled_catalog, build_catalog
from versine.catalog.definitions import CatalogError
from versine.catalog.loading import load_source
from versine.catalog.publishing import publish_catalog
from versine.database import check_connection, create_database_engine, create_session_factory
from versine.packs.storage import PackStorage
from versine.settings import SERVER_DIRECTORY, StorageSettings, load_settings
from versine.startup import exit_on_startup_error

DEFAULT_SOURCE_DIRECTORY = SERVER_DIRECTORY / "catalog"


def run_check(arguments: argparse.Namespace) -> None:
    source = load_source(arguments.source)
    print(
        f"Valid: {len(source.packs)} packs, {len(source.sounds)} sounds, "
        f"{len(source.sample_sets)} sample sets"
    )


def run_bundle(arguments: argparse.Namespace) -> None:
    print(json.dumps(build_bundled_catalog(load_source(arguments.source)).model_dump()))


def run_export(arguments: argparse.Namespace) -> None:
    source = load_source(arguments.source)
    if arguments.sound:
        sound_ids = arguments.sound.split(",")
        if unknown_ids := [sound_id for sound_id in sound_ids if sound_id not in source.sounds]:
            raise CatalogError([f"No sound has the id {sound_id}" for sound_id in unknown_ids])
        source = replace(source, sounds={key: source.sounds[key] for key in sound_ids})
    storage = PackStorage(arguments.pack_directory.resolve())
    catalog = build_catalog(source, storage)
    pack_files = {
        pack.id: str(storage.get_pack_path(pack.id, pack.sha256))
        for pack in catalog.packs
        if pack.sha256
    }
    print(json.dumps({**catalog.model_dump(), "packFiles": pack_files}))


def run_publish(arguments: argparse.Namespace) -> None:
    settings = load_settings(StorageSettings)
    engine = create_database_engine(settings.database_url)
    check_connection(engine)
    result = publish_catalog(
        create_session_factory(engine), arguments.source, settings.pack_directory
    )
    print(
        f"Catalogue version {result.version}: {result.changed_pack_count} packs and "
        f"{result.changed_sound_count} sounds changed"
    )


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m versine.catalog")
    commands = parser.add_subparsers(required=True)
    for name, handler, description in [
        ("check", run_check, "validate the source"),
        ("bundle", run_bundle, "print the catalogue that the app ships with"),
        ("export", run_export, "build the pack files and print the whole catalogue"),
        ("publish", run_publish, "build the pack files and update the database"),
    ]:
        command = commands.add_parser(name, help=description)
        command.set_defaults(handler=handler)
        command.add_argument("--source", type=Path, default=DEFAULT_SOURCE_DIRECTORY)
    export = commands.choices["export"]
    export.add_argument("--sound", metavar="ID[,ID…]", help="build only these sounds")
    export.add_argument(
        "--pack-directory",
        type=Path,
        default=StorageSettings.model_fields["pack_directory"].default,
    )
    return parser


def main(argument_list: list[str] | None = None) -> None:
    arguments = create_parser().parse_args(argument_list)
    try:
        with exit_on_startup_error():
            arguments.handler(arguments)
    except CatalogError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    main()
