"""A small catalogue source that tests edit and write to disk."""

from copy import deepcopy

import yaml

BELL = {
    "rootNotes": [48, 60, 72],
    "sampleSeconds": 0.5,
    "loopSeconds": 0.2,
    "model": {
        "type": "modal",
        "modes": [[1, 0, 1], [2.76, -6, 0.5]],
        "decaySeconds": 2,
        "malletCutoffHz": 4000,
    },
}
SINE_SOURCE = {"type": "wave", "shape": "sine"}


def create_sample_source(sample_set_id):
    return {"type": "sample", "sampleSetId": sample_set_id}


class SourceBuilder:
    """Three packs: `core` with `sine`, `free` with `free-bell` and `paid` with `paid-bell`."""

    def __init__(self, directory):
        self.directory = directory
        self.packs = {
            "core": {"name": "Core", "description": "Bundled."},
            "free": {"name": "Free", "description": "Sampled."},
            "paid": {"name": "Paid", "description": "Sampled.", "productId": "pack.paid"},
        }
        self.sample_sets = {
            "free-bell": deepcopy(BELL),
            "paid-bell": {**deepcopy(BELL), "rootNotes": [50, 62, 74]},
        }
        self.sounds = {}
        self.add_sound("sine", "core", SINE_SOURCE)
        self.add_sound("free-bell", "free", create_sample_source("free-bell"))
        self.add_sound("paid-bell", "paid", create_sample_source("paid-bell"))

    def add_sound(self, sound_id, pack_id, source):
        self.sounds[sound_id] = {"name": sound_id.title(), "packId": pack_id, "sources": [source]}

    def write(self):
        self._write_file("packs.yaml", "packs", self.packs)
        self._write_file("sample-sets/bells.yaml", "sampleSets", self.sample_sets)
        self._write_file("sounds/keys.yaml", "sounds", self.sounds, category="keys")
        return self.directory

    def _write_file(self, name, list_key, entries, **defaults):
        path = self.directory / name
        path.parent.mkdir(parents=True, exist_ok=True)
        entry_list = [{"id": entry_id, **entry} for entry_id, entry in entries.items()]
        path.write_text(yaml.safe_dump({**defaults, list_key: entry_list}))
