"""Renders an instrument model across the keyboard, at matched loudness."""

from dataclasses import dataclass, replace
from itertools import pairwise
from typing import Annotated, Self

import numpy as np
import scipy  # Loads scipy.signal on first use, so that a run that renders nothing starts quickly.
from pydantic import Field, model_validator

from versine.instruments.electric_piano import ElectricPianoModel
from versine.instruments.filters import fade_out
from versine.instruments.modal import ModalModel
from versine.instruments.note import (
    BLOCK_RATE,
    LOOP_GUARD_BLOCKS,
    SAMPLE_RATE,
    Note,
    Signal,
    find_loop_blocks,
)
from versine.instruments.parameters import Definition, KeyCurve, NoteNumber, interpolate_key_curve
from versine.instruments.strings import StringModel
from versine.instruments.sustained import SustainedModel

InstrumentModel = Annotated[
    StringModel | ElectricPianoModel | ModalModel | SustainedModel, Field(discriminator="type")
]
Velocity = Annotated[int, Field(ge=1, le=127)]

MAX_VELOCITY = 127
MAX_PEAK = 0.97
TARGET_RMS = 0.18
LOUDNESS_WINDOW_FRAMES = SAMPLE_RATE // 4
MIN_TRANSIENT_SECONDS = 0.2
MIN_LOOP_SECONDS = 0.1
# The shelf and the high-pass of ITU-R BS.1770, as second-order sections at 48 kHz.
K_WEIGHTING = (
    (1.53512486, -2.69169619, 1.19839281, 1.0, -1.69065929, 0.73248077),
    (1.0, -2.0, 1.0, 1.0, -1.99004745, 0.99007225),
)


class SampleError(Exception):
    """A sample that cannot be made. The message names its file or its note."""


@dataclass(frozen=True)
class Sample:
    """Mono audio at `SAMPLE_RATE`, before the key ranges are assigned."""

    root_note: int
    high_velocity: int
    audio: Signal
    loop_blocks: tuple[int, int] | None
    """The start and the end of the loop."""


class Multisample(Definition):
    model: InstrumentModel
    root_notes: Annotated[tuple[NoteNumber, ...], Field(min_length=1)]
    velocity_splits: tuple[Annotated[int, Field(ge=1, le=126)], ...] = ()
    """The highest velocity of each layer but the last."""
    sample_seconds: KeyCurve
    loop_seconds: KeyCurve | None = None

    @model_validator(mode="after")
    def check_layout(self) -> Self:
        for name, values in (
            ("rootNotes", self.root_notes),
            ("velocitySplits", self.velocity_splits),
        ):
            if any(lower >= higher for lower, higher in pairwise(values)):
                raise ValueError(f"{name} must be in ascending order, got {list(values)}")
        for root_note in self.root_notes:
            minimum_seconds = MIN_TRANSIENT_SECONDS
            if self.loop_seconds is not None:
                loop_seconds = interpolate_key_curve(self.loop_seconds, root_note)
                if loop_seconds < MIN_LOOP_SECONDS:
                    raise ValueError(
                        f"loopSeconds must be at least {MIN_LOOP_SECONDS}, got {loop_seconds:g}"
                    )
                minimum_seconds += loop_seconds
            sample_seconds = interpolate_key_curve(self.sample_seconds, root_note)
            if sample_seconds < minimum_seconds:
                raise ValueError(
                    f"sampleSeconds must be at least {minimum_seconds:g} at note {root_note}, "
                    f"got {sample_seconds:g}"
                )
        return self

    def list_durations(self) -> list[float]:
        """Return the duration in seconds of every sample."""
        durations = [self._get_block_count(note) / BLOCK_RATE for note in self.root_notes]
        return durations * (len(self.velocity_splits) + 1)

    def render_samples(self) -> list[Sample]:
        layers = list(pairwise([0, *self.velocity_splits, MAX_VELOCITY]))
        samples = [
            self._render_sample(root_note, layer)
            for root_note in self.root_notes
            for layer in layers
        ]
        return match_loudness(samples)

    def _get_block_count(self, root_note: int) -> int:
        return round(interpolate_key_curve(self.sample_seconds, root_note) * BLOCK_RATE)

    def _render_sample(self, root_note: int, layer: tuple[int, int]) -> Sample:
        low_velocity, high_velocity = layer
        # Players rarely use the bottom of a layer, so it is voiced above its middle.
        velocity = (0.35 * low_velocity + 0.65 * high_velocity) / MAX_VELOCITY
        block_count = self._get_block_count(root_note)
        if self.loop_seconds is None:
            audio = self.model.render(Note(root_note, velocity, block_count, None))
            return Sample(root_note, high_velocity, fade_out(audio, len(audio) // 3), None)
        loop_blocks = find_loop_blocks(
            root_note, interpolate_key_curve(self.loop_seconds, root_note)
        )
        note = Note(root_note, velocity, block_count, loop_blocks)
        loop = (note.transient_blocks, block_count - LOOP_GUARD_BLOCKS)
        return Sample(root_note, high_velocity, self.model.render(note), loop)


def measure_loudness(audio: Signal) -> float:
    """Return the K-weighted RMS of the loudest quarter of a second."""
    window_frames = min(LOUDNESS_WINDOW_FRAMES, len(audio) - 1)
    energy = np.cumsum(scipy.signal.sosfilt(np.array(K_WEIGHTING), audio) ** 2)
    return float(np.sqrt(np.max(energy[window_frames:] - energy[:-window_frames]) / window_frames))


def match_loudness(samples: list[Sample]) -> list[Sample]:
    """Give every sample the same loudness. The synth applies the velocity's gain."""
    matched = []
    for sample in samples:
        loudness = measure_loudness(sample.audio)
        if not loudness > 0:
            raise SampleError(f"the model is silent at root note {sample.root_note}")
        matched.append(replace(sample, audio=sample.audio * (TARGET_RMS / loudness)))
    return limit_peak(matched)


def limit_peak(samples: list[Sample]) -> list[Sample]:
    """Attenuate all samples alike if any exceeds `MAX_PEAK`."""
    peak = max(float(np.max(np.abs(sample.audio))) for sample in samples)
    gain = MAX_PEAK / max(peak, MAX_PEAK)
    return [replace(sample, audio=gain * sample.audio) for sample in samples]
