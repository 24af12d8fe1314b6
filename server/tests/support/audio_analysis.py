"""Plays zones as the phone's engine does, and measures the result."""

import numpy as np
import scipy.fft
import scipy.signal

from versine.instruments.note import SAMPLE_RATE
from versine.packs.zones import decode_flac


def decode_zone(zone, sample_rate):
    """Returns the resampled audio and its loop points, truncated to frames as the engine does."""
    audio = scipy.signal.resample_poly(decode_flac(zone.audio_file), sample_rate, SAMPLE_RATE)
    if zone.loop_seconds is None:
        return audio, None
    return audio, tuple(int(seconds * sample_rate) for seconds in zone.loop_seconds)


def play_zone(zone, sample_rate, seconds):
    audio, loop = decode_zone(zone, sample_rate)
    frame_count = int(seconds * sample_rate)
    if loop:
        audio = np.append(audio[: loop[0]], np.resize(audio[loop[0] : loop[1]], frame_count))
    return audio[:frame_count]


def measure_loop_error(zone, sample_rate):
    """Returns how far the frames after the jump differ from those that would have followed."""
    audio, (start_frame, end_frame) = decode_zone(zone, sample_rate)
    offsets = np.arange(64)
    return np.max(np.abs(audio[start_frame + offsets] - audio[end_frame + offsets]))


def compute_power_spectrum(audio, sample_rate=SAMPLE_RATE):
    size = scipy.fft.next_fast_len(max(len(audio), 2 * sample_rate))
    power = np.abs(np.fft.rfft(audio * np.hanning(len(audio)), size)) ** 2
    return np.fft.rfftfreq(size, 1 / sample_rate), power


def measure_partial_hz(audio, expected_hz, sample_rate=SAMPLE_RATE, relative_width=0.08):
    """Returns the power-weighted mean frequency near `expected_hz`."""
    frequencies_hz, power = compute_power_spectrum(audio, sample_rate)
    band = np.abs(frequencies_hz / expected_hz - 1) < relative_width
    return np.average(frequencies_hz[band], weights=power[band])


def measure_partial_db(audio, expected_hz):
    frequencies_hz, power = compute_power_spectrum(audio)
    return 10 * np.log10(power[np.abs(frequencies_hz / expected_hz - 1) < 0.02].sum())


def measure_centroid_hz(audio):
    frequencies_hz, power = compute_power_spectrum(audio)
    return np.average(frequencies_hz, weights=np.sqrt(power))


def convert_to_cents(frequency_hz, reference_hz):
    return 1200 * np.log2(frequency_hz / reference_hz)
