import json

import numpy as np
import pytest

from versine.instruments.multisample import Sample
from versine.packs.container import Zone, decode_pack, encode_pack
from versine.packs.zones import convert_block_to_seconds, create_zones

SAMPLE_SETS = {
    "a": [Zone(60, (0, 127), (0, 127), None, b"first")],
    "b": [Zone(48, (0, 54), (0, 80), (0.5, 1.0), b"second")],
}


def create_sample(root_note, high_velocity=127):
    return Sample(root_note, high_velocity, np.zeros(100), None)


def test_a_zone_offset_counts_from_the_end_of_the_index():
    content = encode_pack(SAMPLE_SETS)

    audio_offset = 8 + int.from_bytes(content[4:8], "little")
    [zone] = json.loads(content[8:audio_offset])["sampleSets"]["b"]["zones"]
    assert content[audio_offset + zone["offset"] :][: zone["byteLength"]] == b"second"


def test_decoding_reverses_encoding():
    assert decode_pack(encode_pack(SAMPLE_SETS)) == SAMPLE_SETS


def test_decoding_refuses_another_format():
    with pytest.raises(ValueError, match="signature must be b'VPK1'"):
        decode_pack(b"RIFF\0\0\0\0")


def test_each_key_goes_to_the_nearest_root_note():
    zones = create_zones([create_sample(67), create_sample(48), create_sample(60)])

    assert [zone.notes for zone in zones] == [(0, 53), (54, 63), (64, 127)]


def test_the_layers_of_a_root_note_cover_every_velocity():
    zones = create_zones([create_sample(60, 100), create_sample(60, 50)])

    assert [zone.velocities for zone in zones] == [(0, 50), (51, 127)]


@pytest.mark.parametrize("number_type", [np.float32, np.float64])
@pytest.mark.parametrize("sample_rate", [44_100, 48_000])
def test_every_loop_point_truncates_to_its_block_boundary(sample_rate, number_type):
    blocks = range(901)

    frames = [int(number_type(convert_block_to_seconds(block)) * sample_rate) for block in blocks]

    assert frames == [block * sample_rate // 300 for block in blocks]
