"""The catalogue as the app receives it."""

from typing import Any, Literal

from pydantic import Field

from versine.schemas import ApiModel

IDENTIFIER_PATTERN = "^[a-z0-9][a-z0-9-]{0,63}$"
PREVIEW_PATH = "/catalog/previews/{sha256}.flac"

Category = Literal["keys", "synth", "strings", "pads", "drums", "fx"]


class Pack(ApiModel):
    id: str
    name: str
    description: str
    product_id: str | None
    free: bool
    size_bytes: int = Field(description="0 when the pack has no samples.")
    sha256: str | None
    version: int
    withdrawn: bool


class Sound(ApiModel):
    id: str
    pack_id: str
    name: str
    category: Category
    tags: list[str]
    engine_params: dict[str, Any] = Field(description="See catalog/engine-params.schema.json.")
    sample_url: str | None = Field(description="The relative URL of a sampled sound's preview.")
    sample_root_note: int | None
    version: int
    withdrawn: bool = Field(description="Hidden from browsing, but still the base of presets.")


class Catalog(ApiModel):
    version: int
    packs: list[Pack]
    sounds: list[Sound]
