"""Turns samples into encoded zones that cover every key and velocity."""

import io

import numpy as np
import soundfile

from versine.instruments.filters import fade_out
from versine.instruments.multisample import MAX_VELOCITY, Sample
from versine.instruments.note import BLOCK_RATE, SAMPLE_RATE, Signal
from versine.packs.container import Zone

MAX_NOTE = 127
PCM_16_FULL_SCALE = 32_767
# The engine truncates seconds * rate, and rounding can leave that just under a whole frame.
LOOP_POINT_BIAS_SECONDS = 2e-6
PREVIEW_NOTE = 60
PREVIEW_VELOCITY = 90
PREVIEW_FRAMES = 2 * SAMPLE_RATE


def create_zones(samples: list[Sample]) -> list[Zone]:
    """Give each key to the nearest root note. The last layer of a root reaches velocity 127."""
    root_notes = sorted({sample.root_note for sample in samples})
    zones = []
    low_note = 0
    for root_note, next_root_note in zip(root_notes, [*root_notes[1:], None], strict=True):
        high_note = MAX_NOTE if next_root_note is None else (root_note + next_root_note - 1) // 2
        layers = [sample for sample in samples if sample.root_note == root_note]
        layers.sort(key=lambda sample: sample.high_velocity)
        low_velocity = 0
        for layer in layers:
            high_velocity = MAX_VELOCITY if layer is layers[-1] else layer.high_velocity
            zones.append(create_zone(layer, (low_note, high_note), (low_velocity, high_velocity)))
            low_velocity = high_velocity + 1
        low_note = high_note + 1
    return zones


def create_zone(sample: Sample, notes: tuple[int, int], velocities: tuple[int, int]) -> Zone:
    loop_seconds = None
    if sample.loop_blocks:
        start_block, end_block = sample.loop_blocks
        loop_seconds = (convert_block_to_seconds(start_block), convert_block_to_seconds(end_block))
    return Zone(sample.root_note, notes, velocities, loop_seconds, encode_flac(sample.audio))


def convert_block_to_seconds(block_index: int) -> float:
    return round(block_index / BLOCK_RATE + LOOP_POINT_BIAS_SECONDS, 7)


def create_preview(zones: list[Zone]) -> tuple[int, bytes]:
    """Return the root note and the audio file of the one sample that anyone may fetch."""
    zone = next(
        zone
        for zone in zones
        if zone.notes[0] <= PREVIEW_NOTE <= zone.notes[1]
        and zone.velocities[0] <= PREVIEW_VELOCITY <= zone.velocities[1]
    )
    audio = decode_flac(zone.audio_file)
    if zone.loop_seconds:
        start_frame, end_frame = (int(seconds * SAMPLE_RATE) for seconds in zone.loop_seconds)
        repeated_loop = np.resize(audio[start_frame:end_frame], PREVIEW_FRAMES)
        audio = np.concatenate([audio[:start_frame], repeated_loop])
    audio = audio[:PREVIEW_FRAMES]
    return zone.root_note, encode_flac(fade_out(audio, len(audio) // 4))


def encode_flac(audio: Signal) -> bytes:
    output = io.BytesIO()
    frames = np.round(audio * PCM_16_FULL_SCALE).astype(np.int16)
    soundfile.write(output, frames, SAMPLE_RATE, format="FLAC", subtype="PCM_16")
    return output.getvalue()


def decode_flac(audio_file: bytes) -> Signal:
    frames, _ = soundfile.read(io.BytesIO(audio_file), dtype="int16")
    return np.asarray(frames / PCM_16_FULL_SCALE, np.float64)
