"""A tine or reed that swings past a pickup, whose nonlinearity creates the harmonics."""

from typing import Literal

import numpy as np
import scipy.fft
from pydantic import PositiveFloat

from versine.instruments.additive import apply_attack, get_decay_times, render_partials
from versine.instruments.filters import Body, get_rms
from versine.instruments.modal import Mode, render_mode_table
from versine.instruments.noise import LOG_60_DB, REFERENCE_FRAMES, NoiseBurst, add_noise_bursts
from versine.instruments.note import MAX_PARTIAL_HZ, Note, Signal
from versine.instruments.parameters import (
    Definition,
    KeyCurve,
    VelocityRange,
    interpolate_key_curve,
    interpolate_velocity_range,
)

CYCLE_POINT_COUNT = 256
MAX_HARMONIC_COUNT = 64
ATTACK_SECONDS = 0.002


class ElectricPianoModel(Definition):
    type: Literal["electric-piano"]
    pickup: Literal["magnetic", "electrostatic"]
    pickup_offset: PositiveFloat
    """The rest position off the pickup's axis, in pickup widths. Less gives more even harmonics."""
    swing: KeyCurve
    """The initial displacement, in pickup widths."""
    dynamics: VelocityRange = (0.25, 1.5)
    """The factor that velocity applies to the swing."""
    decay_seconds: KeyCurve
    overtones: tuple[Mode, ...] = ()
    """The inharmonic bending modes that give the attack its bell."""
    body: Body = Body()
    noises: tuple[NoiseBurst, ...] = ()

    def render(self, note: Note) -> Signal:
        random = note.create_random_generator()
        tone = self._render_pickup_signal(note)
        tone /= np.sqrt(2) * get_rms(tone[:REFERENCE_FRAMES])
        if self.overtones:
            decay_seconds = interpolate_key_curve(self.decay_seconds, note.note_number)
            overtones = render_mode_table(note, self.overtones, decay_seconds, MAX_PARTIAL_HZ)
            tone += (0.4 + 0.6 * note.velocity) * overtones
        return add_noise_bursts(apply_attack(tone, ATTACK_SECONDS), self.noises, note, random)

    def _render_pickup_signal(self, note: Note) -> Signal:
        """Analyse one cycle for each block and resynthesise it, so that nothing aliases."""
        swing = interpolate_key_curve(self.swing, note.note_number)
        swing *= interpolate_velocity_range(self.dynamics, note.velocity)
        decay_seconds = interpolate_key_curve(self.decay_seconds, note.note_number)
        swings = swing * np.exp(-LOG_60_DB * get_decay_times(note) / decay_seconds)
        cycle = np.sin(2 * np.pi * np.arange(CYCLE_POINT_COUNT) / CYCLE_POINT_COUNT)
        squared_distances = 1 + (np.outer(swings, cycle) - self.pickup_offset) ** 2

        harmonic_count = int(np.clip(MAX_PARTIAL_HZ / note.frequency_hz, 1, MAX_HARMONIC_COUNT))
        numbers = np.arange(1.0, harmonic_count + 1)
        if self.pickup == "magnetic":
            # A coil senses the rate of change of the flux.
            coupling, harmonic_gains = squared_distances**-1.0, numbers
        else:
            # A charged plate senses the capacitance, through a high-pass load.
            coupling, harmonic_gains = squared_distances**-0.5, np.minimum(numbers, 5)
        harmonics = scipy.fft.rfft(coupling, axis=1)[:, 1 : harmonic_count + 1]
        frequencies_hz = note.frequency_hz * numbers
        envelopes = harmonics * harmonic_gains * self.body.get_gains(frequencies_hz)
        return render_partials(frequencies_hz, np.asarray(envelopes, np.complex128))
