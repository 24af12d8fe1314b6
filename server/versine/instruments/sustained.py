"""Bowed, blown and sung tones: a periodic source, played imperfectly, through a fixed body."""

from typing import Annotated, Literal

import numpy as np
import scipy.fft
from pydantic import Field, NonNegativeFloat, PositiveFloat

from versine.instruments.filters import (
    IMPULSE_RESPONSE_FRAMES,
    Body,
    get_bin_frequencies,
    get_lowpass_gains,
    get_smooth_ramp,
)
from versine.instruments.noise import (
    NoiseBurst,
    add_noise_bursts,
    create_fluctuation,
    create_noise,
    get_band_gains,
)
from versine.instruments.note import BLOCK_FRAMES, MAX_PARTIAL_HZ, SAMPLE_RATE, Note, Signal
from versine.instruments.parameters import (
    SILENT_DB,
    Decibels,
    Definition,
    Fraction,
    KeyCurve,
    VelocityRange,
    convert_db_to_gain,
    interpolate_key_curve,
    interpolate_velocity_range,
)

WAVETABLE_FRAMES = 4096
MAX_HARMONIC_COUNT = 200
VIBRATO_ONSET_SECONDS = 0.5
LEVELING_BANDWIDTH_HZ = 7
CENTS_TO_RATIO = np.log(2) / 1200
# A blown pipe's even harmonics return above the cutoff of its tone holes.
TONE_HOLE_CUTOFF_HZ = 1800


class SustainedModel(Definition):
    type: Literal["sustained"]
    spectral_slope: NonNegativeFloat = 1
    """Harmonic n has the amplitude n^-slope: 1 for the sawtooth of a bowed string."""
    harmonics_db: tuple[Decibels, ...] = ()
    """Corrections to the first harmonics."""
    even_harmonics_db: Decibels = 0
    """Strongly negative for a cylindrical pipe that is closed at one end."""
    source_cutoff_hz: KeyCurve
    source_order: PositiveFloat = 2
    brightness: VelocityRange = (0.6, 1.4)
    """The factor that velocity applies to the cutoff."""
    attack_seconds: KeyCurve
    bloom_seconds: PositiveFloat = 0.05
    """How much later than the fundamental the upper harmonics reach their level."""
    onset_cents: float = 0
    """The pitch error at the start of the note, which the player corrects during the attack."""
    vibrato_hz: PositiveFloat = 5.5
    vibrato_cents: NonNegativeFloat = 0
    tremolo_depth: Fraction = 0
    """The variation in level at the vibrato rate."""
    jitter_cents: NonNegativeFloat = 1
    shimmer: Fraction = 0.03
    """The random variation in bow or breath pressure."""
    player_count: Annotated[int, Field(ge=1, le=12)] = 1
    air_db: Decibels = SILENT_DB
    """The level of the continuous bow or breath noise, relative to the source."""
    air_band_hz: tuple[PositiveFloat, PositiveFloat] = (800, 6000)
    body: Body = Body()
    noises: tuple[NoiseBurst, ...] = ()

    def render(self, note: Note) -> Signal:
        random = note.create_random_generator()
        wavetables = self._create_wavetables(note)
        source = np.zeros(note.frame_count)
        for player_index in range(self.player_count):
            source += self._render_player(note, wavetables, player_index, random)
        source_rms = float(np.std(source[-note.period_blocks * BLOCK_FRAMES :]))
        source += source_rms * self._render_air(note, random)
        tone = self.body.filter_signal(source)
        if self.player_count > 1:
            tone *= get_leveling_gains(note, tone)
        return add_noise_bursts(tone, self.noises, note, random)

    def _create_wavetables(self, note: Note) -> tuple[Signal, Signal]:
        """Return one cycle of the dull tone at the onset, and what full pressure adds to it."""
        harmonic_count = int(np.clip(MAX_PARTIAL_HZ / note.frequency_hz, 1, MAX_HARMONIC_COUNT))
        numbers = np.arange(1.0, harmonic_count + 1)
        frequencies_hz = note.frequency_hz * numbers
        levels_db = np.zeros(harmonic_count)
        levels_db[: len(self.harmonics_db)] = self.harmonics_db[:harmonic_count]
        even_weights = get_lowpass_gains(frequencies_hz[1::2], TONE_HOLE_CUTOFF_HZ, order=1)
        levels_db[1::2] += self.even_harmonics_db * even_weights**2

        cutoff_hz = interpolate_key_curve(self.source_cutoff_hz, note.note_number)
        cutoff_hz *= interpolate_velocity_range(self.brightness, note.velocity)
        amplitudes = 10 ** (levels_db / 20) * numbers**-self.spectral_slope
        amplitudes *= get_lowpass_gains(frequencies_hz, cutoff_hz, self.source_order)
        dull_amplitudes = amplitudes * get_lowpass_gains(numbers, 2.5)
        return create_wavetable(dull_amplitudes), create_wavetable(amplitudes - dull_amplitudes)

    def _render_player(
        self,
        note: Note,
        wavetables: tuple[Signal, Signal],
        player_index: int,
        random: np.random.Generator,
    ) -> Signal:
        times = note.frame_times
        attack_seconds = interpolate_key_curve(self.attack_seconds, note.note_number)
        rate_hz = self.vibrato_hz
        if player_index > 0:
            attack_seconds *= random.uniform(0.8, 1.4)
            rate_hz *= random.uniform(0.8, 1.2)
        attack = create_ramp(note, attack_seconds)

        rate_hz = float(note.quantize_to_loop(np.array(rate_hz)))
        vibrato_cycles = rate_hz * times + random.random()
        vibrato_cycles += 0.04 * create_fluctuation(note, 1.5, random)
        vibrato_onset = create_ramp(note, VIBRATO_ONSET_SECONDS if self.player_count == 1 else 0)

        cents = self.vibrato_cents * vibrato_onset * np.sin(2 * np.pi * vibrato_cycles)
        cents += self.jitter_cents * create_fluctuation(note, 4, random)
        # Every loop must hold the same whole number of cycles.
        cents -= np.mean(cents[-note.period_blocks * BLOCK_FRAMES :])
        cents += self.onset_cents * (1 - create_ramp(note, 1.5 * attack_seconds))
        cycles = note.frequency_hz * (times + np.cumsum(cents) * CENTS_TO_RATIO / SAMPLE_RATE)
        # Players stay within a fraction of a cycle on average, or their fundamentals would cancel.
        cycles += random.uniform(-0.2, 0.2) - np.mean(cycles - note.frequency_hz * times)

        pressure = self.shimmer * create_fluctuation(note, 6, random)
        # In phase with the vibrato, the tremolo would favour its sharp half.
        pressure += self.tremolo_depth * vibrato_onset * np.cos(2 * np.pi * vibrato_cycles)
        bloom = create_ramp(note, attack_seconds + self.bloom_seconds) * (1 + 0.7 * pressure)
        dull_tone, upper_harmonics = read_wavetables(wavetables, cycles)
        return attack * (1 + pressure) * (dull_tone + bloom * upper_harmonics)

    def _render_air(self, note: Note, random: np.random.Generator) -> Signal:
        """Return turbulence, which the resonances of the string or pipe colour at each harmonic."""
        period_frames = note.period_blocks * BLOCK_FRAMES
        harmonic_numbers = get_bin_frequencies(period_frames) / note.frequency_hz
        resonances = 1 / np.hypot(np.sin(np.pi * harmonic_numbers), 0.2)
        noise = create_noise(resonances * get_band_gains(period_frames, self.air_band_hz), random)
        attack_seconds = interpolate_key_curve(self.attack_seconds, note.note_number)
        envelope = convert_db_to_gain(self.air_db) * create_ramp(note, attack_seconds / 2)
        return envelope * np.resize(noise, note.frame_count)


def get_leveling_gains(note: Note, tone: Signal) -> Signal:
    """Undo the slow swells of a few players' interference, which would reveal the loop."""
    period_frames = note.period_blocks * BLOCK_FRAMES
    last_period = np.roll(tone[-period_frames:], len(tone) % period_frames)
    smoothing = np.exp(-((get_bin_frequencies(period_frames) / LEVELING_BANDWIDTH_HZ) ** 2))
    power = scipy.fft.irfft(scipy.fft.rfft(last_period**2) * smoothing)
    return np.resize(np.asarray(power**-0.45, np.float64), len(tone))


def create_ramp(note: Note, duration_seconds: float) -> Signal:
    """Rise to 1, early enough for the body to stop ringing from the change before the loop."""
    available_frames = max(note.transient_blocks * BLOCK_FRAMES - IMPULSE_RESPONSE_FRAMES, 1)
    ramp_frames = int(np.clip(duration_seconds * SAMPLE_RATE, 1, available_frames))
    ramp = np.ones(note.frame_count)
    ramp[:ramp_frames] = get_smooth_ramp(np.arange(ramp_frames) / ramp_frames)
    return ramp


def create_wavetable(amplitudes: Signal) -> Signal:
    """Return one cycle. Its phases disperse with frequency, which lowers the crest factor."""
    numbers = np.arange(len(amplitudes) + 1)
    spectrum = np.append(0, amplitudes) * np.exp(-0.02j * np.pi * numbers**2)
    return np.asarray(scipy.fft.irfft(spectrum, WAVETABLE_FRAMES, norm="forward"), np.float64)


def read_wavetables(wavetables: tuple[Signal, ...], cycles: Signal) -> list[Signal]:
    positions = cycles * WAVETABLE_FRAMES
    whole_positions = np.floor(positions)
    fractions = positions - whole_positions
    indices = whole_positions.astype(np.intp) % WAVETABLE_FRAMES
    return [
        wavetable[indices] + fractions * (np.roll(wavetable, -1) - wavetable)[indices]
        for wavetable in wavetables
    ]
