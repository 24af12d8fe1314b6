"""Noise sources. All of them repeat with the loop or end before it."""

import numpy as np
import scipy.fft
from pydantic import PositiveFloat

from versine.instruments.filters import (
    fade_out,
    get_bin_frequencies,
    get_highpass_gains,
    get_lowpass_gains,
    get_rms,
    get_smooth_ramp,
)
from versine.instruments.note import BLOCK_FRAMES, BLOCK_RATE, SAMPLE_RATE, Note, Signal
from versine.instruments.parameters import Decibels, Definition, convert_db_to_gain

LOG_60_DB = np.log(1000)
REFERENCE_FRAMES = SAMPLE_RATE // 10
BURST_ATTACK_SECONDS = 0.0015


class NoiseBurst(Definition):
    """The knock, click or scrape at the start of a note."""

    level_db: Decibels
    """The initial level at full velocity, relative to the first 100 ms of the tone."""
    band_hz: tuple[PositiveFloat, PositiveFloat]
    decay_seconds: PositiveFloat
    """The time to fall by 60 dB."""

    def render(self, note: Note, random: np.random.Generator) -> Signal:
        decay_blocks = int(np.ceil(self.decay_seconds * BLOCK_RATE))
        frame_count = min(decay_blocks, note.transient_blocks) * BLOCK_FRAMES
        times = np.arange(frame_count) / SAMPLE_RATE
        envelope = np.exp(-LOG_60_DB * times / self.decay_seconds)
        envelope *= get_smooth_ramp(times / BURST_ATTACK_SECONDS)
        gain = convert_db_to_gain(self.level_db) * (0.5 + 0.5 * note.velocity)
        noise = create_noise(get_band_gains(frame_count, self.band_hz), random)
        return fade_out(gain * envelope * noise, frame_count // 3)


def add_noise_bursts(
    tone: Signal, bursts: tuple[NoiseBurst, ...], note: Note, random: np.random.Generator
) -> Signal:
    mixed = tone.copy()
    tone_rms = get_rms(tone[:REFERENCE_FRAMES])
    for burst in bursts:
        noise = burst.render(note, random)
        mixed[: len(noise)] += tone_rms * noise
    return mixed


def get_band_gains(frame_count: int, band_hz: tuple[float, float]) -> Signal:
    frequencies_hz = get_bin_frequencies(frame_count)
    low_hz, high_hz = band_hz
    return get_highpass_gains(frequencies_hz, low_hz) * get_lowpass_gains(frequencies_hz, high_hz)


def create_noise(gains: Signal, random: np.random.Generator) -> Signal:
    """Return one period of noise with the given magnitude spectrum and an RMS of 1."""
    spectrum = gains * (random.normal(size=len(gains)) + 1j * random.normal(size=len(gains)))
    noise = np.asarray(scipy.fft.irfft(spectrum), np.float64)
    return noise / get_rms(noise)


def create_fluctuation(note: Note, bandwidth_hz: float, random: np.random.Generator) -> Signal:
    """Return a slow random signal with zero mean and an RMS of 1 that repeats with the loop."""
    # Two points a block keep the period even, which `create_noise` requires.
    point_count = 2 * note.period_blocks
    frequencies_hz = np.linspace(0, BLOCK_RATE, note.period_blocks + 1)
    gains = get_lowpass_gains(frequencies_hz, bandwidth_hz, order=1.5)
    gains[0] = 0
    points = create_noise(gains, random)
    positions = np.arange(note.period_blocks * BLOCK_FRAMES) * (2 / BLOCK_FRAMES)
    period = np.interp(positions, np.arange(point_count + 1), np.append(points, points[0]))
    return np.resize(period, note.frame_count)
