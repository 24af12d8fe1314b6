"""The content of presets and setups. An app test compares these ranges with its parameter table."""

import re
import unicodedata
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from versine.schemas import ApiModel, Timestamp

MAX_NAME_LENGTH = 40
MAX_EFFECT_COUNT = 4
MAX_SLOT_COUNT = 16

# JavaScript's \s, which differs from Python's in U+001C to U+001F, U+0085 and U+FEFF.
WHITESPACE = re.compile("[\t-\r \xa0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]+")


def normalize_name(name: object) -> object:
    """Composes accents and collapses white space, as the app does."""
    if not isinstance(name, str):
        return name
    return WHITESPACE.sub(" ", unicodedata.normalize("NFC", name)).strip(" ")


def reject_control_characters(name: str) -> str:
    for character in name:
        if unicodedata.category(character) == "Cc":
            raise ValueError(f"name must have no control character, got U+{ord(character):04X}")
    return name


Name = Annotated[
    str,
    Field(min_length=1, max_length=MAX_NAME_LENGTH),
    BeforeValidator(normalize_name),
    AfterValidator(reject_control_characters),
]
# Strict, so that true and "1" are not numbers.
Number = Annotated[float, Field(strict=True)]
Ratio = Annotated[Number, Field(ge=0, le=1)]


class Envelope(ApiModel):
    attack_seconds: Number = Field(ge=0.001, le=10)
    decay_seconds: Number = Field(ge=0.005, le=30)
    sustain_level: Ratio
    release_seconds: Number = Field(ge=0.005, le=10)


class Filter(ApiModel):
    type: Literal["lowpass", "highpass", "bandpass"]
    cutoff_hz: Number = Field(ge=20, le=20000)
    resonance: Ratio


class Groove(ApiModel):
    arpeggiator_mode: Literal["off", "up", "down", "random"]
    rate: Literal["1/4", "1/8", "1/8T", "1/16", "1/16T", "1/32"]
    swing: Number = Field(ge=0, le=0.6)


class ReverbParams(ApiModel):
    decay_seconds: Number = Field(ge=0.3, le=12)
    damping_hz: Number = Field(ge=1000, le=16000)
    pre_delay_seconds: Number = Field(ge=0, le=0.2)


class DelayParams(ApiModel):
    time_seconds: Number = Field(ge=0.02, le=1.5)
    feedback: Number = Field(ge=0, le=0.9)
    tone_hz: Number = Field(ge=500, le=16000)


class ChorusParams(ApiModel):
    rate_hz: Number = Field(ge=0.05, le=8)
    depth: Ratio


class DistortionParams(ApiModel):
    drive: Ratio
    tone_hz: Number = Field(ge=500, le=16000)


class CompressorParams(ApiModel):
    threshold_db: Number = Field(ge=-50, le=0)
    ratio: Number = Field(ge=1, le=20)
    makeup_db: Number = Field(ge=0, le=18)


class ReverbEffect(ApiModel):
    type: Literal["reverb"]
    wet: Ratio
    params: ReverbParams


class DelayEffect(ApiModel):
    type: Literal["delay"]
    wet: Ratio
    params: DelayParams


class ChorusEffect(ApiModel):
    type: Literal["chorus"]
    wet: Ratio
    params: ChorusParams


class DistortionEffect(ApiModel):
    type: Literal["distortion"]
    wet: Ratio
    params: DistortionParams


class CompressorEffect(ApiModel):
    type: Literal["compressor"]
    wet: Ratio
    params: CompressorParams


Effect = Annotated[
    ReverbEffect | DelayEffect | ChorusEffect | DistortionEffect | CompressorEffect,
    Field(discriminator="type"),
]


class PresetContent(ApiModel):
    name: Name
    base_sound_id: str = Field(pattern=r"^[A-Za-z0-9_.-]{1,100}$")
    envelope: Envelope
    filter: Filter
    effects: list[Effect] = Field(max_length=MAX_EFFECT_COUNT)
    groove: Groove
    voice_mode: Literal["poly", "mono"]
    glide_seconds: Number = Field(ge=0, le=2)
    updated_at: Timestamp


class LiveSlot(ApiModel):
    preset_id: UUID | None
    volume: Ratio
    transpose: int = Field(ge=-24, le=24, strict=True)


class LiveSetupContent(ApiModel):
    name: Name
    slots: list[LiveSlot] = Field(max_length=MAX_SLOT_COUNT)
    created_at: Timestamp
    updated_at: Timestamp
