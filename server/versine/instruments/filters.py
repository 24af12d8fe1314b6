"""Frequency responses and their application to signals."""

import numpy as np
import scipy.fft
from pydantic import PositiveFloat

from versine.instruments.note import SAMPLE_RATE, Signal
from versine.instruments.parameters import Decibels, Definition, Fraction

IMPULSE_RESPONSE_FRAMES = 4096
# A longer design grid keeps the cepstrum from aliasing.
FILTER_DESIGN_FRAMES = 8 * IMPULSE_RESPONSE_FRAMES
RIPPLE_MODE_COUNT = 90


class Body(Definition):
    """The fixed response of a soundboard, a bore or a vocal tract."""

    highpass_hz: PositiveFloat = 20
    lowpass_hz: PositiveFloat = 16_000
    resonances: tuple[tuple[PositiveFloat, PositiveFloat, Decibels], ...] = ()
    """Centre frequency in Hz, bandwidth in Hz and gain in dB."""
    ripple: Fraction = 0
    """The depth of the dense, irregular modes of a wooden plate; 1 is about 6 dB RMS."""

    def get_gains(self, frequencies_hz: Signal) -> Signal:
        gains_db = np.zeros_like(frequencies_hz)
        for center_hz, bandwidth_hz, gain_db in self.resonances:
            gains_db += gain_db / (1 + (2 * (frequencies_hz - center_hz) / bandwidth_hz) ** 2)
        if self.ripple:
            gains_db += self.ripple * self._get_ripple_db(frequencies_hz)
        return (
            10 ** (gains_db / 20)
            * get_highpass_gains(frequencies_hz, self.highpass_hz)
            * get_lowpass_gains(frequencies_hz, self.lowpass_hz)
        )

    def _get_ripple_db(self, frequencies_hz: Signal) -> Signal:
        # The modes belong to the body, so every note of the instrument meets the same ones.
        random = np.random.default_rng(round(self.highpass_hz))
        centers_hz = np.geomspace(2 * self.highpass_hz, 12_000, RIPPLE_MODE_COUNT)
        return np.interp(frequencies_hz, centers_hz, random.uniform(-11, 11, RIPPLE_MODE_COUNT))

    def filter_signal(self, signal: Signal) -> Signal:
        """Apply the response as a causal filter that rings for `IMPULSE_RESPONSE_FRAMES`."""
        gains = self.get_gains(get_bin_frequencies(FILTER_DESIGN_FRAMES))
        impulse_response = create_minimum_phase_response(gains)[:IMPULSE_RESPONSE_FRAMES]
        impulse_response = fade_out(impulse_response, IMPULSE_RESPONSE_FRAMES // 2)
        size = scipy.fft.next_fast_len(len(signal) + len(impulse_response), real=True)
        spectrum = scipy.fft.rfft(signal, size) * scipy.fft.rfft(impulse_response, size)
        return np.asarray(scipy.fft.irfft(spectrum, size)[: len(signal)], np.float64)


def get_bin_frequencies(frame_count: int) -> Signal:
    return np.arange(frame_count // 2 + 1, dtype=np.float64) * (SAMPLE_RATE / frame_count)


def get_lowpass_gains(frequencies_hz: Signal, cutoff_hz: float, order: float = 2) -> Signal:
    return 1 / np.sqrt(1 + (frequencies_hz / cutoff_hz) ** (2 * order))


def get_highpass_gains(frequencies_hz: Signal, cutoff_hz: float) -> Signal:
    return (frequencies_hz / cutoff_hz) ** 2 * get_lowpass_gains(frequencies_hz, cutoff_hz)


def create_minimum_phase_response(gains: Signal) -> Signal:
    """Return the causal impulse response with these magnitudes, by folding the real cepstrum."""
    cepstrum = scipy.fft.irfft(np.log(np.maximum(gains, 1e-4)))
    half_length = len(cepstrum) // 2
    cepstrum[1:half_length] *= 2
    cepstrum[half_length + 1 :] = 0
    return np.asarray(scipy.fft.irfft(np.exp(scipy.fft.rfft(cepstrum))), np.float64)


def get_rms(signal: Signal) -> float:
    return float(np.sqrt(np.mean(signal**2)))


def get_smooth_ramp(positions: Signal) -> Signal:
    """Rise from 0 at position 0 to 1 at position 1, with zero slope at both ends."""
    clipped = np.clip(positions, 0, 1)
    return clipped * clipped * (3 - 2 * clipped)


def fade_out(signal: Signal, fade_frames: int) -> Signal:
    remaining_frames = np.arange(len(signal) - 1, -1, -1, dtype=np.float64)
    return signal * get_smooth_ramp(remaining_frames / fade_frames)
