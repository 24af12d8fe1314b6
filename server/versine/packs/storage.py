"""The files under the pack directory. A name holds a content hash, so no file ever changes."""

import time
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

UNUSED_FILE_RETENTION_SECONDS = 30 * 24 * 60 * 60
STORED_FILE_PATTERNS = ("downloads/*.vpk", "previews/*.flac", "cache/*.vpk", "*/*.vpk-part")


@dataclass(frozen=True)
class PackStorage:
    directory: Path

    def get_pack_path(self, pack_id: str, sha256: str) -> Path:
        return self.directory / "downloads" / f"{pack_id}-{sha256}.vpk"

    def get_preview_path(self, sha256: str) -> Path:
        return self.directory / "previews" / f"{sha256}.flac"

    def get_cache_path(self, sample_set_id: str, fingerprint: str) -> Path:
        return self.directory / "cache" / f"{sample_set_id}-{fingerprint}.vpk"

    def delete_unused_files(self) -> None:
        """Delete the files that no build has passed to `store_file` in the retention period."""
        oldest_time = time.time() - UNUSED_FILE_RETENTION_SECONDS
        for pattern in STORED_FILE_PATTERNS:
            for path in self.directory.glob(pattern):
                if path.stat().st_mtime < oldest_time:
                    path.unlink(missing_ok=True)


def store_file(path: Path, content: bytes) -> None:
    """Write the file atomically, or mark an intact copy as still in use."""
    if path.is_file() and path.read_bytes() == content:
        path.touch()
        return
    path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = path.with_name(f"{uuid4().hex}.vpk-part")
    partial_path.write_bytes(content)
    partial_path.replace(path)
