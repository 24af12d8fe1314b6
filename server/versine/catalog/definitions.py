"""The entries of the catalogue's source files."""

from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, Any

from pydantic import ConfigDict, StringConstraints

from versine.catalog.schemas import IDENTIFIER_PATTERN, Category
from versine.instruments.parameters import Definition
from versine.packs.sample_sets import SampleSet

ENGINE_PARAMS_SCHEMA_VERSION = 1
PRINTABLE_PATTERN = r"^\P{Cc}+$"

Identifier = Annotated[str, StringConstraints(pattern=IDENTIFIER_PATTERN)]
Name = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=40, pattern=PRINTABLE_PATTERN)
]
Description = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=300, pattern=PRINTABLE_PATTERN)
]
# The characters that both app stores accept.
ProductId = Annotated[str, StringConstraints(pattern="^[a-z0-9][a-z0-9._]{0,99}$")]


class CatalogError(Exception):
    """Everything that is wrong with the source, one problem a line."""

    def __init__(self, problems: list[str]) -> None:
        super().__init__("\n".join(problems))
        self.problems = problems


class PackDefinition(Definition):
    id: Identifier
    name: Name
    description: Description
    product_id: ProductId | None = None
    """A pack without a product is free."""
    withdrawn: bool = False


class SoundDefinition(Definition):
    """Every key that is not declared here belongs to the sound's `engineParams`."""

    model_config = ConfigDict(extra="allow")

    id: Identifier
    name: Name
    pack_id: Identifier
    category: Category
    tags: tuple[Identifier, ...] = ()
    withdrawn: bool = False

    @property
    def engine_params(self) -> dict[str, Any]:
        return {"schemaVersion": ENGINE_PARAMS_SCHEMA_VERSION, **(self.model_extra or {})}


@dataclass(frozen=True)
class CatalogSource:
    directory: Path
    packs: dict[str, PackDefinition]
    sounds: dict[str, SoundDefinition]
    sample_sets: dict[str, SampleSet]
