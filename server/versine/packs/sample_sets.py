"""Sample set definitions, and their rendering through a cache."""

import hashlib
import logging
from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field

from versine.instruments.multisample import Multisample, Sample
from versine.instruments.parameters import Definition
from versine.packs.container import Zone, decode_pack, encode_pack
from versine.packs.recordings import Recording, import_recordings
from versine.packs.storage import PackStorage, store_file
from versine.packs.zones import create_zones

# The engine copies a sample at each note-on, and 16 sets with their effects must fit in 150 MB.
MAX_SAMPLE_SECONDS = 3.0
MAX_SAMPLE_SET_SECONDS = 36.0
RENDERER_SOURCE_PATTERNS = ("instruments/*.py", "packs/recordings.py", "packs/zones.py")

logger = logging.getLogger(__name__)


def check_distinct_zones(recordings: tuple[Recording, ...]) -> tuple[Recording, ...]:
    files: dict[tuple[int, int], Path] = {}
    for recording in recordings:
        key = (recording.root_note, recording.high_velocity)
        if key in files:
            raise ValueError(
                f"{files[key]} and {recording.file} both have rootNote {recording.root_note} "
                f"and highVelocity {recording.high_velocity}"
            )
        files[key] = recording.file
    return recordings


class RecordedMultisample(Definition):
    recordings: Annotated[
        tuple[Recording, ...], Field(min_length=1), AfterValidator(check_distinct_zones)
    ]


SampleSet = Multisample | RecordedMultisample


def find_duration_problems(sample_set: SampleSet, catalog_directory: Path) -> list[str]:
    """Return the broken limits. Raises SampleError for an unusable file."""
    if isinstance(sample_set, Multisample):
        durations = [("sampleSeconds", seconds) for seconds in sample_set.list_durations()]
    else:
        durations = [
            (
                f"{recording.file} (cut it with endSeconds)",
                recording.read_duration(catalog_directory),
            )
            for recording in sample_set.recordings
        ]
    problems = [
        f"{name}: a sample must last at most {MAX_SAMPLE_SECONDS:g} s, got {seconds:g} s"
        for name, seconds in dict.fromkeys(durations)
        if seconds > MAX_SAMPLE_SECONDS
    ]
    total_seconds = sum(seconds for _, seconds in durations)
    if total_seconds > MAX_SAMPLE_SET_SECONDS:
        problems.append(
            f"the samples must last at most {MAX_SAMPLE_SET_SECONDS:g} s in total, "
            f"got {total_seconds:g} s"
        )
    return problems


def load_zones(
    sample_set_id: str, sample_set: SampleSet, catalog_directory: Path, storage: PackStorage
) -> list[Zone]:
    """Return the zones, rendering them only if the definition, a file or the renderer changed."""
    fingerprint = compute_fingerprint(sample_set, catalog_directory)
    cache_path = storage.get_cache_path(sample_set_id, fingerprint)
    if cache_path.is_file():
        cache_path.touch()
        return decode_pack(cache_path.read_bytes())[sample_set_id]
    logger.info("Rendering sample set %s", sample_set_id)
    zones = create_zones(create_samples(sample_set, catalog_directory))
    store_file(cache_path, encode_pack({sample_set_id: zones}))
    return zones


def create_samples(sample_set: SampleSet, catalog_directory: Path) -> list[Sample]:
    if isinstance(sample_set, Multisample):
        return sample_set.render_samples()
    return import_recordings(sample_set.recordings, catalog_directory)


def compute_fingerprint(sample_set: SampleSet, catalog_directory: Path) -> str:
    digest = hashlib.sha256(compute_renderer_fingerprint())
    digest.update(sample_set.model_dump_json().encode())
    if isinstance(sample_set, RecordedMultisample):
        for recording in sample_set.recordings:
            digest.update((catalog_directory / recording.file).read_bytes())
    return digest.hexdigest()


@cache
def compute_renderer_fingerprint() -> bytes:
    package_directory = Path(__file__).parent.parent
    digest = hashlib.sha256()
    for pattern in RENDERER_SOURCE_PATTERNS:
        for path in sorted(package_directory.glob(pattern)):
            digest.update(path.read_bytes())
    return digest.digest()
