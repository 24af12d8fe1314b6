"""The sample that an instrument model is asked to render."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

Signal = NDArray[np.float64]

SAMPLE_RATE = 48_000
# A block is a whole number of frames at both 44.1 kHz (147) and 48 kHz (160). The phone's engine
# truncates loop points to frames, so only a loop of whole blocks survives resampling.
BLOCK_RATE = 300
BLOCK_FRAMES = SAMPLE_RATE // BLOCK_RATE
# Frames after the loop end, which absorb the edge effects of the decoder's resampler.
LOOP_GUARD_BLOCKS = 3
MAX_PARTIAL_HZ = 16_000.0
LOOP_TUNING_TOLERANCE_CENTS = 0.5


@dataclass(frozen=True)
class Note:
    note_number: int
    velocity: float
    """Playing strength, from 0 to 1."""
    block_count: int
    loop_blocks: int | None
    """The loop length. The loop ends `LOOP_GUARD_BLOCKS` before the end of the sample."""

    @property
    def frequency_hz(self) -> float:
        return float(self.quantize_to_loop(np.array(get_note_frequency(self.note_number))))

    @property
    def frame_count(self) -> int:
        return self.block_count * BLOCK_FRAMES

    @property
    def frame_times(self) -> Signal:
        return np.arange(self.frame_count) / SAMPLE_RATE

    @property
    def period_blocks(self) -> int:
        """The period of everything that repeats: the loop, or the whole sample without one."""
        return self.loop_blocks or self.block_count

    @property
    def transient_blocks(self) -> int:
        """The length in which transients must end: up to the loop, or the whole sample."""
        if self.loop_blocks is None:
            return self.block_count
        return self.block_count - LOOP_GUARD_BLOCKS - self.loop_blocks

    def quantize_to_loop(self, frequencies_hz: Signal) -> Signal:
        """Round each frequency to a whole number of cycles a loop."""
        if self.loop_blocks is None:
            return frequencies_hz
        resolution_hz = BLOCK_RATE / self.loop_blocks
        return np.maximum(np.round(frequencies_hz / resolution_hz), 1) * resolution_hz

    def create_random_generator(self) -> np.random.Generator:
        """Seed by pitch alone, so that the velocity layers of a key share one instrument."""
        return np.random.default_rng(self.note_number)


def get_note_frequency(note_number: float) -> float:
    return float(440 * 2 ** ((note_number - 69) / 12))


def find_loop_blocks(note_number: int, loop_seconds: float) -> int:
    """Return the longest loop up to `loop_seconds` that holds whole cycles of the note in tune."""
    maximum_blocks = round(loop_seconds * BLOCK_RATE)
    candidates = np.arange(maximum_blocks, maximum_blocks // 2, -1)
    cycle_counts = get_note_frequency(note_number) * candidates / BLOCK_RATE
    errors_cents = np.abs(1200 * np.log2(np.maximum(np.round(cycle_counts), 1) / cycle_counts))
    return int(candidates[np.argmin(np.maximum(errors_cents, LOOP_TUNING_TOLERANCE_CENTS))])
