"""Bars, bells, plates and membranes, described by a table of their modes."""

from typing import Annotated, Literal

import numpy as np
from pydantic import Field, NonNegativeFloat, PositiveFloat

from versine.instruments.additive import apply_attack, render_modes
from versine.instruments.filters import get_lowpass_gains, get_rms, get_smooth_ramp
from versine.instruments.noise import REFERENCE_FRAMES, NoiseBurst, add_noise_bursts
from versine.instruments.note import Note, Signal
from versine.instruments.parameters import (
    Decibels,
    Definition,
    KeyCurve,
    VelocityRange,
    convert_db_to_gain,
    interpolate_key_curve,
    interpolate_velocity_range,
)

Mode = tuple[PositiveFloat, Decibels, PositiveFloat]
"""The frequency ratio to the played note, the level in dB and the relative decay time."""

SPLIT_MODE_LEVEL = 0.4


class DenseModes(Definition):
    """The many irregular modes of a gong or a cymbal, into which the energy spreads."""

    count: Annotated[int, Field(ge=1, le=500)]
    ratios: tuple[PositiveFloat, PositiveFloat]
    level_db: Decibels
    bloom_seconds: PositiveFloat

    def render(self, note: Note, decay_seconds: float, random: np.random.Generator) -> Signal:
        low_ratio, high_ratio = self.ratios
        ratios = low_ratio * (high_ratio / low_ratio) ** np.sqrt(random.random(self.count))
        amplitudes = ratios**-1.0 * np.exp(2j * np.pi * random.random(self.count))
        decays_seconds = decay_seconds * (ratios / low_ratio) ** -0.3
        modes = render_modes(note, note.frequency_hz * ratios, amplitudes, decays_seconds)
        if not modes.any():
            return modes
        gain = convert_db_to_gain(self.level_db) * note.velocity / get_rms(modes[:REFERENCE_FRAMES])
        return gain * modes * get_smooth_ramp(note.frame_times / self.bloom_seconds)


class ModalModel(Definition):
    type: Literal["modal"]
    modes: Annotated[tuple[Mode, ...], Field(min_length=1)]
    decay_seconds: KeyCurve
    """The time for a mode with a relative decay time of 1 to fall by 60 dB."""
    mallet_cutoff_hz: KeyCurve
    brightness: VelocityRange = (0.5, 1.5)
    """The factor that velocity applies to the cutoff."""
    beat_hz: NonNegativeFloat = 0
    """The split between the paired modes of an almost symmetric body."""
    dense_modes: DenseModes | None = None
    attack_seconds: PositiveFloat = 0.0015
    noises: tuple[NoiseBurst, ...] = ()

    def render(self, note: Note) -> Signal:
        random = note.create_random_generator()
        decay_seconds = interpolate_key_curve(self.decay_seconds, note.note_number)
        cutoff_hz = interpolate_key_curve(self.mallet_cutoff_hz, note.note_number)
        cutoff_hz *= interpolate_velocity_range(self.brightness, note.velocity)
        tone = render_mode_table(note, self.modes, decay_seconds, cutoff_hz, self.beat_hz)
        if self.dense_modes:
            tone_rms = get_rms(tone[:REFERENCE_FRAMES])
            tone += tone_rms * self.dense_modes.render(note, decay_seconds, random)
        return add_noise_bursts(apply_attack(tone, self.attack_seconds), self.noises, note, random)


def render_mode_table(
    note: Note, modes: tuple[Mode, ...], decay_seconds: float, cutoff_hz: float, beat_hz: float = 0
) -> Signal:
    ratios, levels_db, relative_decays = np.array(modes).T
    frequencies_hz = note.frequency_hz * ratios
    amplitudes = 10 ** (levels_db / 20) * get_lowpass_gains(frequencies_hz, cutoff_hz) + 0j
    decays_seconds = decay_seconds * relative_decays
    if not beat_hz:
        return render_modes(note, frequencies_hz, amplitudes, decays_seconds)
    # The pair straddles the nominal frequency, weighted so that its mean stays in tune.
    offsets_hz = beat_hz * np.sqrt(ratios) / (1 + SPLIT_MODE_LEVEL**2)
    return render_modes(
        note,
        np.append(frequencies_hz - SPLIT_MODE_LEVEL**2 * offsets_hz, frequencies_hz + offsets_hz),
        np.append(amplitudes, SPLIT_MODE_LEVEL * amplitudes),
        np.tile(decays_seconds, 2),
    )
