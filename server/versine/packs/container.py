"""The pack file format: `VPK1`, a uint32 index length, a JSON index, then the audio files."""

import json
import struct
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

SIGNATURE = b"VPK1"
HEADER = struct.Struct("<4sI")


@dataclass(frozen=True)
class Zone:
    root_note: int
    notes: tuple[int, int]
    velocities: tuple[int, int]
    loop_seconds: tuple[float, float] | None
    audio_file: bytes


def encode_pack(sample_sets: Mapping[str, list[Zone]]) -> bytes:
    index: dict[str, Any] = {}
    audio_files = []
    offset = 0
    for sample_set_id in sorted(sample_sets):
        entries = []
        for zone in sample_sets[sample_set_id]:
            entries.append(create_index_entry(zone, offset))
            audio_files.append(zone.audio_file)
            offset += len(zone.audio_file)
        index[sample_set_id] = {"zones": entries}
    index_bytes = json.dumps({"sampleSets": index}, separators=(",", ":")).encode("ascii")
    return b"".join([HEADER.pack(SIGNATURE, len(index_bytes)), index_bytes, *audio_files])


def decode_pack(content: bytes) -> dict[str, list[Zone]]:
    signature, index_length = HEADER.unpack_from(content)
    if signature != SIGNATURE:
        raise ValueError(f"signature must be {SIGNATURE!r}, got {signature!r}")
    audio_offset = HEADER.size + index_length
    index = json.loads(content[HEADER.size : audio_offset])
    audio = memoryview(content)[audio_offset:]
    return {
        sample_set_id: [read_zone(entry, audio) for entry in sample_set["zones"]]
        for sample_set_id, sample_set in index["sampleSets"].items()
    }


def create_index_entry(zone: Zone, offset: int) -> dict[str, Any]:
    loop = zone.loop_seconds
    return {
        "rootNote": zone.root_note,
        "lowNote": zone.notes[0],
        "highNote": zone.notes[1],
        "lowVelocity": zone.velocities[0],
        "highVelocity": zone.velocities[1],
        "loop": {"startSeconds": loop[0], "endSeconds": loop[1]} if loop else None,
        "offset": offset,
        "byteLength": len(zone.audio_file),
    }


def read_zone(entry: dict[str, Any], audio: memoryview) -> Zone:
    loop = entry["loop"]
    return Zone(
        root_note=entry["rootNote"],
        notes=(entry["lowNote"], entry["highNote"]),
        velocities=(entry["lowVelocity"], entry["highVelocity"]),
        loop_seconds=(loop["startSeconds"], loop["endSeconds"]) if loop else None,
        audio_file=bytes(audio[entry["offset"] : entry["offset"] + entry["byteLength"]]),
    )
