"""Parameter types shared by the instrument models."""

from typing import Annotated

import numpy as np
from pydantic import BaseModel, ConfigDict, Field, PositiveFloat
from pydantic.alias_generators import to_camel

NoteNumber = Annotated[int, Field(ge=0, le=127)]
Fraction = Annotated[float, Field(ge=0, le=1)]
Decibels = Annotated[float, Field(ge=-120, le=40)]
KeyCurve = PositiveFloat | Annotated[dict[NoteNumber, PositiveFloat], Field(min_length=1)]
"""A constant, or values at some notes with geometric interpolation between them."""
VelocityRange = tuple[PositiveFloat, PositiveFloat]
"""The values at the softest and the hardest velocity, with geometric interpolation."""

SILENT_DB = -120.0


class Definition(BaseModel):
    """A part of a catalogue source file: camelCase keys, and no unknown key."""

    model_config = ConfigDict(
        alias_generator=to_camel, extra="forbid", frozen=True, allow_inf_nan=False
    )


def interpolate_key_curve(curve: KeyCurve, note_number: int) -> float:
    if not isinstance(curve, dict):
        return curve
    note_numbers = sorted(curve)
    log_values = np.log([curve[key] for key in note_numbers])
    return float(np.exp(np.interp(note_number, note_numbers, log_values)))


def interpolate_velocity_range(values: VelocityRange, velocity: float) -> float:
    softest, hardest = values
    return float(softest * (hardest / softest) ** velocity)


def convert_db_to_gain(decibels: float) -> float:
    return float(10 ** (decibels / 20))
