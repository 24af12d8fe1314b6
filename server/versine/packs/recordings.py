"""Import of a maker's own WAV files."""

from dataclasses import replace
from pathlib import Path
from typing import Self

import numpy as np
import scipy  # Loads scipy.signal on first use, so that a run that imports nothing starts quickly.
import soundfile
from pydantic import NonNegativeFloat, PositiveFloat, model_validator

from versine.instruments.filters import fade_out, get_smooth_ramp
from versine.instruments.multisample import (
    MAX_PEAK,
    MAX_VELOCITY,
    MIN_LOOP_SECONDS,
    Sample,
    SampleError,
    Velocity,
)
from versine.instruments.note import (
    BLOCK_FRAMES,
    BLOCK_RATE,
    LOOP_GUARD_BLOCKS,
    SAMPLE_RATE,
    Signal,
)
from versine.instruments.parameters import Definition, NoteNumber

MIN_SAMPLE_RATE = 8000
MAX_SAMPLE_RATE = 384_000
MIN_DURATION_SECONDS = 0.01
SILENCE_PEAK = 1e-4
END_FADE_FRAMES = SAMPLE_RATE // 200
MAX_CROSSFADE_BLOCKS = 15
LOOP_SEARCH_BLOCKS = 40


class Recording(Definition):
    file: Path
    """Relative to the catalogue directory."""
    root_note: NoteNumber
    high_velocity: Velocity = MAX_VELOCITY
    loop_seconds: tuple[NonNegativeFloat, PositiveFloat] | None = None
    end_seconds: PositiveFloat | None = None
    """Where to cut a recording without a loop. It fades out over its last third."""

    @model_validator(mode="after")
    def check_loop(self) -> Self:
        if self.loop_seconds is None:
            return self
        if self.end_seconds is not None:
            raise ValueError("endSeconds cannot be combined with loopSeconds")
        start_seconds, end_seconds = self.loop_seconds
        if round(end_seconds - start_seconds, 6) < MIN_LOOP_SECONDS:
            raise ValueError(
                f"loopSeconds must span at least {MIN_LOOP_SECONDS}, got {list(self.loop_seconds)}"
            )
        return self

    def read_duration(self, catalog_directory: Path) -> float:
        """Check the file's header, and return the seconds of it that the sample uses."""
        path = catalog_directory / self.file
        if not path.is_file():
            raise SampleError(f"{self.file} does not exist")
        try:
            header = soundfile.info(path)
        except soundfile.SoundFileError:
            raise SampleError(f"{self.file} is not a readable WAV file") from None
        if not MIN_SAMPLE_RATE <= header.samplerate <= MAX_SAMPLE_RATE:
            raise SampleError(
                f"the sample rate of {self.file} must be between {MIN_SAMPLE_RATE} and "
                f"{MAX_SAMPLE_RATE}, got {header.samplerate}"
            )
        used_seconds = self.loop_seconds[1] if self.loop_seconds else self.end_seconds
        used_seconds = used_seconds or float(header.duration)
        if used_seconds > header.duration:
            raise SampleError(
                f"{self.file} lasts {header.duration:g} s, so it cannot end at {used_seconds:g} s"
            )
        if used_seconds < MIN_DURATION_SECONDS:
            raise SampleError(
                f"{self.file} must last at least {MIN_DURATION_SECONDS} s, got {used_seconds:g} s"
            )
        return used_seconds

    def read_sample(self, catalog_directory: Path) -> Sample:
        audio = self._read_audio(catalog_directory)
        if self.loop_seconds:
            audio, loop_blocks = align_loop(audio, self.loop_seconds[0])
            return Sample(self.root_note, self.high_velocity, audio, loop_blocks)
        fade_frames = len(audio) // 3 if self.end_seconds else END_FADE_FRAMES
        return Sample(self.root_note, self.high_velocity, fade_out(audio, fade_frames), None)

    def _read_audio(self, catalog_directory: Path) -> Signal:
        duration_seconds = self.read_duration(catalog_directory)
        with soundfile.SoundFile(catalog_directory / self.file) as file:
            sample_rate = file.samplerate
            audio = file.read(round(duration_seconds * sample_rate), always_2d=True).mean(axis=1)
        if not np.all(np.isfinite(audio)):
            raise SampleError(f"{self.file} contains NaN or infinite samples")
        audio -= audio.mean()
        if np.max(np.abs(audio)) < SILENCE_PEAK:
            raise SampleError(f"{self.file} is silent, or its channels cancel in mono")
        return np.asarray(scipy.signal.resample_poly(audio, SAMPLE_RATE, sample_rate), np.float64)


def import_recordings(recordings: tuple[Recording, ...], catalog_directory: Path) -> list[Sample]:
    """Normalise the loudest recording, and keep the maker's balance between them."""
    samples = [recording.read_sample(catalog_directory) for recording in recordings]
    gain = MAX_PEAK / max(float(np.max(np.abs(sample.audio))) for sample in samples)
    return [replace(sample, audio=gain * sample.audio) for sample in samples]


def align_loop(audio: Signal, start_seconds: float) -> tuple[Signal, tuple[int, int]]:
    """Move a loop that runs to the end of `audio` onto block boundaries, and crossfade it.

    The new end is the nearby block boundary whose lead-in best matches that of the start.
    """
    first_block = int(np.ceil(start_seconds * BLOCK_RATE))
    last_block = len(audio) // BLOCK_FRAMES - LOOP_GUARD_BLOCKS
    crossfade_blocks = min(MAX_CROSSFADE_BLOCKS, (last_block - first_block) // 4)
    start_block = first_block + crossfade_blocks

    def get_lead_in(block: int) -> Signal:
        return audio[(block - crossfade_blocks) * BLOCK_FRAMES : block * BLOCK_FRAMES]

    earliest_end_block = max(last_block - LOOP_SEARCH_BLOCKS, (start_block + last_block) // 2)
    end_block = min(
        range(last_block, earliest_end_block, -1),
        key=lambda block: float(np.sum((get_lead_in(block) - get_lead_in(start_block)) ** 2)),
    )
    crossfade_frames = crossfade_blocks * BLOCK_FRAMES
    ramp = get_smooth_ramp(np.arange(crossfade_frames) / crossfade_frames)
    parts = [
        audio[: end_block * BLOCK_FRAMES - crossfade_frames],
        (1 - ramp) * get_lead_in(end_block) + ramp * get_lead_in(start_block),
        audio[start_block * BLOCK_FRAMES : (start_block + LOOP_GUARD_BLOCKS) * BLOCK_FRAMES],
    ]
    return np.concatenate(parts), (start_block, end_block)
