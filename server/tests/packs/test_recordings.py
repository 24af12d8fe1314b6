import numpy as np
import pytest
import soundfile

from tests.support.audio_analysis import (
    convert_to_cents,
    measure_loop_error,
    measure_partial_hz,
    play_zone,
)
from versine.catalog.building import build_catalog
from versine.catalog.definitions import CatalogError
from versine.catalog.loading import load_source
from versine.instruments.note import SAMPLE_RATE
from versine.packs.container import decode_pack
from versine.packs.storage import PackStorage
from versine.packs.zones import decode_flac

TONE_HZ = 261.626


def create_tone(sample_rate=44_100, seconds=1.0):
    return 0.5 * np.sin(2 * np.pi * TONE_HZ * np.arange(int(seconds * sample_rate)) / sample_rate)


@pytest.fixture
def add_recording(catalog_source):
    recordings = []
    catalog_source.sample_sets["free-bell"] = {"recordings": recordings}
    catalog_source.directory.mkdir()

    def add(audio, sample_rate=44_100, subtype="PCM_24", file="c4.wav", **fields):
        soundfile.write(catalog_source.directory / file, audio, sample_rate, subtype)
        recordings.append({"file": file, "rootNote": 60, **fields})

    return add


@pytest.fixture
def build_zones(catalog_source, tmp_path):
    def build():
        storage = PackStorage(tmp_path / "packs")
        catalog = build_catalog(load_source(catalog_source.write()), storage)
        [pack] = [pack for pack in catalog.packs if pack.id == "free"]
        return decode_pack(storage.get_pack_path(pack.id, pack.sha256).read_bytes())["free-bell"]

    return build


@pytest.mark.parametrize(
    ("sample_rate", "subtype"),
    [
        (8000, "PCM_U8"),
        (22_050, "ULAW"),
        (44_100, "PCM_16"),
        (48_000, "PCM_24"),
        (88_200, "PCM_32"),
        (96_000, "FLOAT"),
        (192_000, "DOUBLE"),
    ],
)
def test_any_rate_and_bit_depth_keeps_its_pitch(add_recording, build_zones, sample_rate, subtype):
    add_recording(create_tone(sample_rate), sample_rate, subtype)

    [zone] = build_zones()

    frequency_hz = measure_partial_hz(decode_flac(zone.audio_file), TONE_HZ)
    assert abs(convert_to_cents(frequency_hz, TONE_HZ)) < 0.1


def test_stereo_is_mixed_to_mono(add_recording, build_zones):
    add_recording(np.column_stack([np.zeros(44_100), create_tone()]))

    audio = decode_flac(build_zones()[0].audio_file)

    assert audio.shape == (SAMPLE_RATE,)
    assert audio.max() == pytest.approx(0.97, abs=0.01)


def test_the_balance_between_recordings_is_kept(add_recording, build_zones):
    add_recording(create_tone() / 4, file="soft.wav", highVelocity=64)
    add_recording(create_tone(), file="hard.wav")

    soft_peak, hard_peak = (decode_flac(zone.audio_file).max() for zone in build_zones())

    assert hard_peak / soft_peak == pytest.approx(4, rel=0.01)


def test_a_float_file_above_full_scale_does_not_clip(add_recording, build_zones):
    add_recording(10 * create_tone(), subtype="FLOAT")

    assert decode_flac(build_zones()[0].audio_file).max() == pytest.approx(0.97, abs=0.01)


def test_a_dc_offset_is_removed(add_recording, build_zones):
    add_recording(create_tone() + 0.2)

    assert abs(decode_flac(build_zones()[0].audio_file).mean()) < 0.001


@pytest.mark.parametrize("loop_seconds", [[0.2137, 0.9011], [0, 1], [0.5, 0.6]])
@pytest.mark.parametrize("sample_rate", [44_100, 48_000])
def test_any_loop_points_give_a_seamless_loop(
    add_recording, build_zones, sample_rate, loop_seconds
):
    add_recording(create_tone(), loopSeconds=loop_seconds)

    assert measure_loop_error(build_zones()[0], sample_rate) < 0.001


def test_a_looped_recording_stays_in_tune(add_recording, build_zones):
    add_recording(create_tone(), loopSeconds=[0.2137, 0.9011])

    audio = play_zone(build_zones()[0], SAMPLE_RATE, seconds=5)

    assert abs(convert_to_cents(measure_partial_hz(audio, TONE_HZ), TONE_HZ)) < 1


def test_end_seconds_cuts_a_long_recording_and_fades_it(add_recording, build_zones):
    add_recording(create_tone(seconds=10), endSeconds=2)

    audio = decode_flac(build_zones()[0].audio_file)

    assert len(audio) == 2 * SAMPLE_RATE
    assert np.abs(audio[-100:]).max() < 0.001


def test_a_replaced_file_is_imported_again(add_recording, build_zones, catalog_source):
    add_recording(create_tone())
    build_zones()
    soundfile.write(catalog_source.directory / "c4.wav", create_tone(seconds=2), 44_100)

    assert len(decode_flac(build_zones()[0].audio_file)) == 2 * SAMPLE_RATE


@pytest.mark.parametrize(
    ("audio", "fields", "expected"),
    [
        (create_tone(seconds=4), {}, r"c4\.wav .* must last at most 3 s, got 4 s"),
        (create_tone(), {"loopSeconds": [0.5, 2]}, r"c4\.wav lasts 1 s, so it cannot end at 2 s"),
        (create_tone(), {"loopSeconds": [0.5, 0.4]}, "loopSeconds must span at least 0.1"),
        (create_tone(), {"sample_rate": 4000}, r"sample rate of c4\.wav must be between"),
        (np.zeros(0), {}, r"c4\.wav must last at least"),
        (np.zeros(44_100), {}, r"c4\.wav is silent"),
        (np.full(44_100, np.nan), {"subtype": "FLOAT"}, r"c4\.wav contains NaN"),
    ],
)
def test_an_unusable_recording_is_named(add_recording, build_zones, audio, fields, expected):
    add_recording(audio, **fields)

    with pytest.raises(CatalogError, match=expected):
        build_zones()


def test_a_file_that_is_not_audio_is_named(add_recording, build_zones, catalog_source):
    add_recording(create_tone())
    (catalog_source.directory / "c4.wav").write_text("not audio")

    with pytest.raises(CatalogError, match=r"c4\.wav is not a readable WAV file"):
        build_zones()


def test_a_missing_file_is_named(add_recording, build_zones, catalog_source):
    add_recording(create_tone())
    (catalog_source.directory / "c4.wav").unlink()

    with pytest.raises(CatalogError, match=r"c4\.wav does not exist"):
        build_zones()


def test_refuses_two_recordings_of_one_zone(add_recording, build_zones):
    add_recording(create_tone(), file="take1.wav")
    add_recording(create_tone(), file="take2.wav")

    with pytest.raises(CatalogError, match=r"take1\.wav and take2\.wav both have rootNote 60"):
        build_zones()
