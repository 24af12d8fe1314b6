"""Freely vibrating strings: pianos, and plucked or fretted instruments."""

from typing import Annotated, Literal

import numpy as np
from pydantic import Field, NonNegativeFloat, PositiveFloat

from versine.instruments.additive import apply_attack, render_modes
from versine.instruments.filters import Body, get_lowpass_gains
from versine.instruments.noise import NoiseBurst, add_noise_bursts
from versine.instruments.note import MAX_PARTIAL_HZ, Note, Signal
from versine.instruments.parameters import (
    Definition,
    Fraction,
    KeyCurve,
    VelocityRange,
    interpolate_key_curve,
    interpolate_velocity_range,
)

MAX_PARTIAL_COUNT = 140
HIGH_DECAY_REFERENCE_HZ = 4000

StringPosition = Annotated[float, Field(gt=0, le=0.5)]


class StringModel(Definition):
    """A stiff string, or a course of unison strings, that a hammer or a pluck excites."""

    type: Literal["string"]
    inharmonicity: KeyCurve = 2e-5
    """The stiffness coefficient B in f(n) = n f0 sqrt(1 + B n²)."""
    excitation_position: StringPosition
    excitation_cutoff_hz: KeyCurve
    """The bandwidth of the hammer, finger or plectrum."""
    excitation_order: PositiveFloat = 2
    """The slope above that cutoff, in multiples of 6 dB an octave."""
    brightness: VelocityRange = (0.5, 1.5)
    """The factor that velocity applies to the cutoff."""
    spectral_slope: NonNegativeFloat = 1
    """Partial n has the amplitude n^-slope: 1 for an ideal pluck, less for a hammer."""
    pickup_position: StringPosition | None = None
    decay_seconds: KeyCurve
    """The time for the aftersound of the fundamental to fall by 60 dB."""
    high_decay_seconds: KeyCurve
    """The same time for a partial at 4 kHz, from the string's internal losses alone."""
    aftersound: Fraction = 0.4
    """The share of the amplitude in the slowly decaying modes."""
    prompt_decay_ratio: Annotated[float, Field(gt=0, le=1)] = 0.3
    unison_cents: NonNegativeFloat = 0.3
    """The typical detuning between the strings of a course, which makes the partials beat."""
    octave_level: Fraction = 0
    """The level of a second course an octave higher, as on a twelve-string guitar."""
    attack_seconds: PositiveFloat = 0.002
    body: Body = Body()
    noises: tuple[NoiseBurst, ...] = ()

    def render(self, note: Note) -> Signal:
        random = note.create_random_generator()
        tone = self._render_course(note, note.frequency_hz, random)
        if self.octave_level:
            tone += self.octave_level * self._render_course(note, 2 * note.frequency_hz, random)
        return add_noise_bursts(apply_attack(tone, self.attack_seconds), self.noises, note, random)

    def _render_course(
        self, note: Note, fundamental_hz: float, random: np.random.Generator
    ) -> Signal:
        partial_count = int(np.clip(MAX_PARTIAL_HZ / fundamental_hz, 1, MAX_PARTIAL_COUNT))
        numbers = np.arange(1.0, partial_count + 1)
        stiffness = interpolate_key_curve(self.inharmonicity, note.note_number)
        stretch = np.sqrt((1 + stiffness * numbers**2) / (1 + stiffness))
        # Quantising first keeps a slow beat from becoming a fast one across two loop bins.
        frequencies_hz = note.quantize_to_loop(fundamental_hz * numbers * stretch)

        # The body shifts the phase of each partial, which also keeps the crest factor low.
        phases = np.exp(2j * np.pi * random.random(partial_count))
        amplitudes = self._get_amplitudes(note, numbers, frequencies_hz) * phases

        # Strings that move in phase drive the bridge and decay promptly. The modes in which they
        # oppose each other decay slowly and beat, symmetrically so that the note stays in tune.
        detuning = self.unison_cents / 1200 * random.uniform(0.5, 1.5, partial_count)
        bridge_rates = np.sqrt(numbers) * random.uniform(0.75, 1.3, partial_count)
        bridge_rates /= interpolate_key_curve(self.decay_seconds, note.note_number)
        internal_rates = (frequencies_hz / HIGH_DECAY_REFERENCE_HZ) ** 1.6
        internal_rates /= interpolate_key_curve(self.high_decay_seconds, note.note_number)
        # The multiple of the detuning, the share of the amplitude and the relative decay time.
        modes = [
            (0.0, 1 - self.aftersound, self.prompt_decay_ratio),
            (0.0, 0.68 * self.aftersound, 1.0),
            (-1.0, 0.16 * self.aftersound, 1.0),
            (1.0, 0.16 * self.aftersound, 1.0),
        ]
        return render_modes(
            note,
            np.concatenate([frequencies_hz * 2 ** (shift * detuning) for shift, _, _ in modes]),
            np.concatenate([amplitudes * share for _, share, _ in modes]),
            np.concatenate([1 / (bridge_rates / ratio + internal_rates) for _, _, ratio in modes]),
        )

    def _get_amplitudes(self, note: Note, numbers: Signal, frequencies_hz: Signal) -> Signal:
        cutoff_hz = interpolate_key_curve(self.excitation_cutoff_hz, note.note_number)
        cutoff_hz *= interpolate_velocity_range(self.brightness, note.velocity)
        amplitudes = (
            get_comb_gains(numbers, self.excitation_position)
            * numbers**-self.spectral_slope
            * get_lowpass_gains(frequencies_hz, cutoff_hz, self.excitation_order)
            * self.body.get_gains(frequencies_hz)
        )
        if self.pickup_position is None:
            return amplitudes
        return amplitudes * get_comb_gains(numbers, self.pickup_position)


def get_comb_gains(numbers: Signal, position: float) -> Signal:
    """Return how far each partial moves at `position`. Contact has a width, so no null is total."""
    return np.hypot(np.sin(np.pi * numbers * position), 0.1)
