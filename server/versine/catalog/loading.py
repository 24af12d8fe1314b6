"""Reads and validates the source files, and reports every problem at once."""

from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Any, TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError

from versine.catalog.definitions import (
    CatalogError,
    CatalogSource,
    Identifier,
    PackDefinition,
    SoundDefinition,
)
from versine.catalog.engine_params import (
    create_validator,
    find_engine_params_problems,
    get_sample_set_id,
)
from versine.catalog.yaml_files import read_yaml_file
from versine.instruments.multisample import Multisample, SampleError
from versine.packs.sample_sets import RecordedMultisample, SampleSet, find_duration_problems

SOUND_FILE_DEFAULT_KEYS = ("packId", "category")
IDENTIFIER_ADAPTER: TypeAdapter[str] = TypeAdapter(Identifier)

DefinitionT = TypeVar(
    "DefinitionT", PackDefinition, SoundDefinition, Multisample, RecordedMultisample
)


def load_source(directory: Path) -> CatalogSource:
    """Raises CatalogError, whose lines name the file, the entry and the field."""
    return SourceLoader(directory).load()


class SourceLoader:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._problems: list[str] = []
        # Invalid entries are listed too, so that a reference to one is not a second problem.
        self._files_by_entry: dict[tuple[str, str], Path] = {}

    def load(self) -> CatalogSource:
        packs = dict(self._load_packs())
        sample_sets = dict(self._load_sample_sets())
        sounds = dict(self._load_sounds())
        if self._problems:
            raise CatalogError(self._problems)
        return CatalogSource(self._directory, packs, sounds, sample_sets)

    def _load_packs(self) -> Iterator[tuple[str, PackDefinition]]:
        pack_ids_by_product: dict[str, str] = {}
        for location, entry in self._read_entries(self._directory / "packs.yaml", "packs", "pack"):
            pack = self._parse(PackDefinition, entry, location)
            if pack is None:
                continue
            if pack.product_id:
                owner_id = pack_ids_by_product.setdefault(pack.product_id, pack.id)
                if owner_id != pack.id:
                    self._report(location, ["productId"], f"already used by pack {owner_id}")
            yield pack.id, pack

    def _load_sample_sets(self) -> Iterator[tuple[str, SampleSet]]:
        for path in self._list_files("sample-sets"):
            for location, entry in self._read_entries(path, "sampleSets", "sample set"):
                sample_set_id = entry.pop("id")
                sample_set = (
                    self._parse(RecordedMultisample, entry, location)
                    if "recordings" in entry
                    else self._parse(Multisample, entry, location)
                )
                if sample_set is None:
                    continue
                try:
                    problems = find_duration_problems(sample_set, self._directory)
                except SampleError as error:
                    problems = [f"recordings: {error}"]
                self._problems.extend(f"{location}: {problem}" for problem in problems)
                yield sample_set_id, sample_set

    def _load_sounds(self) -> Iterator[tuple[str, SoundDefinition]]:
        validator = create_validator()
        sound_ids_by_name: dict[str, str] = {}
        for path in self._list_files("sounds"):
            for location, entry in self._read_entries(
                path, "sounds", "sound", SOUND_FILE_DEFAULT_KEYS
            ):
                sound = self._parse(SoundDefinition, entry, location)
                if sound is None:
                    continue
                self._check_reference(location, "packId", "pack", sound.pack_id)
                if not sound.withdrawn:
                    owner_id = sound_ids_by_name.setdefault(sound.name.casefold(), sound.id)
                    if owner_id != sound.id:
                        self._report(location, ["name"], f"already used by sound {owner_id}")
                problems = find_engine_params_problems(validator, sound.engine_params)
                for field_path, message in problems:
                    self._report(location, field_path, message)
                if not problems and (sample_set_id := get_sample_set_id(sound.engine_params)):
                    self._check_reference(location, "sampleSetId", "sample set", sample_set_id)
                yield sound.id, sound

    def _list_files(self, directory_name: str) -> list[Path]:
        directory = self._directory / directory_name
        return sorted([*directory.glob("*.yaml"), *directory.glob("*.yml")])

    def _read_entries(
        self, path: Path, list_key: str, kind: str, default_keys: tuple[str, ...] = ()
    ) -> Iterator[tuple[str, dict[str, Any]]]:
        """Yield the location and the content of each entry that has a valid, unused id."""
        file = path.relative_to(self._directory)
        document = self._read_document(file, list_key)
        for key in sorted(document.keys() - {list_key, *default_keys}, key=str):
            self._report(str(file), [key], "unknown key")
        defaults = {key: document[key] for key in default_keys if key in document}
        for index, entry in enumerate(document[list_key]):
            raw_id = entry.get("id") if isinstance(entry, dict) else None
            try:
                entry_id = IDENTIFIER_ADAPTER.validate_python(raw_id)
            except ValidationError as error:
                self._report_validation_error(f"{file}: {list_key}.{index}.id", error)
                continue
            location = f"{file}: {kind} {entry_id}"
            if (kind, entry_id) in self._files_by_entry:
                self._report(
                    location, ["id"], f"already used in {self._files_by_entry[kind, entry_id]}"
                )
                continue
            self._files_by_entry[kind, entry_id] = file
            yield location, {**defaults, **entry}

    def _read_document(self, file: Path, list_key: str) -> dict[str, Any]:
        try:
            document = read_yaml_file(self._directory / file)
        except (OSError, yaml.YAMLError) as error:
            self._problems.append(f"{file}: {' '.join(str(error).split())}")
        else:
            if isinstance(document, dict) and isinstance(document.get(list_key), list):
                return document
            self._report(str(file), [list_key], "must be a list at the top level")
        return {list_key: []}

    def _parse(
        self, definition_class: type[DefinitionT], entry: dict[str, Any], location: str
    ) -> DefinitionT | None:
        try:
            return definition_class.model_validate(entry)
        except ValidationError as error:
            self._report_validation_error(location, error)
            return None

    def _check_reference(self, location: str, field_name: str, kind: str, entry_id: str) -> None:
        if (kind, entry_id) not in self._files_by_entry:
            self._report(location, [field_name], f"no {kind} has the id {entry_id}")

    def _report_validation_error(self, location: str, error: ValidationError) -> None:
        for detail in error.errors():
            message = detail["msg"].removeprefix("Value error, ")
            if not isinstance(detail["input"], dict | list):
                message += f", got {detail['input']!r}"
            self._report(location, detail["loc"], message)

    def _report(self, location: str, field_path: Iterable[str | int], message: str) -> None:
        field_name = ".".join(map(str, field_path))
        self._problems.append(": ".join(filter(None, [location, field_name, message])))
