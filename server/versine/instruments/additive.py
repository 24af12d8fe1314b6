"""Additive synthesis of decaying partials that settle into an exactly periodic loop."""

import numpy as np
from numpy.typing import NDArray

from versine.instruments.filters import get_smooth_ramp
from versine.instruments.noise import LOG_60_DB
from versine.instruments.note import (
    BLOCK_FRAMES,
    BLOCK_RATE,
    MAX_PARTIAL_HZ,
    SAMPLE_RATE,
    Note,
    Signal,
)

ComplexArray = NDArray[np.complex128]

MIN_RELATIVE_AMPLITUDE = 1e-4


def get_decay_times(note: Note) -> Signal:
    """Return the model's elapsed time at each block boundary.

    It slows to a halt at the loop start, which freezes decay and beating without a step. The
    sound's envelope continues the decay from there.
    """
    times = np.arange(note.block_count + 1) / BLOCK_RATE
    if note.loop_blocks is None:
        return times
    loop_start_seconds = note.transient_blocks / BLOCK_RATE
    progress: Signal = np.minimum(times / loop_start_seconds, 1)
    return loop_start_seconds * (progress - progress**5 / 5)


def render_modes(
    note: Note, frequencies_hz: Signal, amplitudes: ComplexArray, decays_seconds: Signal
) -> Signal:
    """Sum damped sinusoids. `decays_seconds` is the time for each to fall by 60 dB."""
    magnitudes = np.abs(amplitudes)
    audible = frequencies_hz < MAX_PARTIAL_HZ
    audible &= magnitudes > MIN_RELATIVE_AMPLITUDE * magnitudes.max()
    carriers_hz = note.quantize_to_loop(frequencies_hz[audible])
    offsets_hz = frequencies_hz[audible] - carriers_hz
    exponents = -LOG_60_DB / decays_seconds[audible] + 2j * np.pi * offsets_hz
    envelopes = amplitudes[audible] * np.exp(np.outer(get_decay_times(note), exponents))
    return render_partials(carriers_hz, envelopes)


def render_partials(frequencies_hz: Signal, envelopes: ComplexArray) -> Signal:
    """Sum sines with complex envelopes: a row for each block boundary, a column for each partial.

    Every block is a weighted sum of the same short sinusoids, so the whole sample is one matrix
    product, which is far cheaper than evaluating each partial at each frame.
    """
    block_count = len(envelopes) - 1
    block_rotations = np.tile(np.exp(2j * np.pi * frequencies_hz / BLOCK_RATE), (block_count, 1))
    block_rotations[0] = 1
    block_phasors = np.cumprod(block_rotations, axis=0)
    weights = np.hstack([envelopes[:-1] * block_phasors, envelopes[1:] * block_phasors])

    frames = np.arange(BLOCK_FRAMES)
    sinusoids = np.exp(2j * np.pi * np.outer(frequencies_hz, frames) / SAMPLE_RATE)
    ramp = frames / BLOCK_FRAMES
    basis = np.vstack([sinusoids * (1 - ramp), sinusoids * ramp])
    return np.asarray((weights @ basis).imag, np.float64).ravel()


def apply_attack(signal: Signal, attack_seconds: float) -> Signal:
    return signal * get_smooth_ramp(np.arange(len(signal)) / (attack_seconds * SAMPLE_RATE))
