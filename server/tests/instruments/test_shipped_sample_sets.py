"""Checks every zone of every shipped sample set, as it is stored in a pack."""

import numpy as np
import pytest
import scipy.signal

from tests.support.audio_analysis import (
    convert_to_cents,
    measure_loop_error,
    measure_partial_hz,
    play_zone,
)
from versine.catalog.building import render_sample_sets
from versine.catalog.engine_params import get_sample_set_id
from versine.instruments.multisample import K_WEIGHTING, Multisample
from versine.instruments.note import SAMPLE_RATE, get_note_frequency
from versine.packs.storage import PackStorage
from versine.packs.zones import decode_flac
from versine.settings import StorageSettings


@pytest.fixture(scope="module")
def sample_sets(shipped_source):
    """Shares the render cache of `npm run dev`, which is keyed by the renderer's source code."""
    modelled_ids = [
        sample_set_id
        for sample_set_id, sample_set in shipped_source.sample_sets.items()
        if isinstance(sample_set, Multisample)
    ]
    storage = PackStorage(StorageSettings.model_fields["pack_directory"].default)
    return render_sample_sets(modelled_ids, shipped_source, storage)


def find_zones_over_limit(sample_sets, measure, limit):
    return [
        (sample_set_id, zone.root_note, value)
        for sample_set_id, zones in sample_sets.items()
        for zone in zones
        if (value := abs(measure(zone))) > limit
    ]


def measure_tuning_cents(zone):
    expected_hz = get_note_frequency(zone.root_note)
    audio = play_zone(zone, 44_100, seconds=4)
    return convert_to_cents(measure_partial_hz(audio, expected_hz, 44_100), expected_hz)


def measure_peak_loudness_db(zone):
    weighted = scipy.signal.sosfilt(K_WEIGHTING, decode_flac(zone.audio_file))
    energy = np.cumsum(weighted**2)
    return 10 * np.log10(np.max(energy[SAMPLE_RATE // 4 :] - energy[: -SAMPLE_RATE // 4]))


@pytest.mark.parametrize("sample_rate", [44_100, 48_000])
def test_every_loop_is_seamless(sample_sets, sample_rate):
    def measure(zone):
        return measure_loop_error(zone, sample_rate) if zone.loop_seconds else 0

    assert find_zones_over_limit(sample_sets, measure, limit=2e-4) == []


def test_every_pitched_zone_is_within_2_cents(sample_sets, shipped_source):
    pitched_ids = {
        get_sample_set_id(sound.engine_params)
        for sound in shipped_source.sounds.values()
        if "unpitched" not in sound.tags
    }
    pitched_sets = {key: zones for key, zones in sample_sets.items() if key in pitched_ids}

    assert find_zones_over_limit(pitched_sets, measure_tuning_cents, limit=2) == []


def test_the_zones_of_a_set_are_within_1_db_of_each_other(sample_sets):
    spreads_db = {
        sample_set_id: np.ptp([measure_peak_loudness_db(zone) for zone in zones])
        for sample_set_id, zones in sample_sets.items()
    }

    assert {key: spread for key, spread in spreads_db.items() if spread > 1} == {}


def test_every_zone_starts_from_silence(sample_sets):
    def measure(zone):
        return decode_flac(zone.audio_file)[0]

    assert find_zones_over_limit(sample_sets, measure, limit=1e-3) == []


def test_every_zone_without_a_loop_ends_in_silence(sample_sets):
    def measure(zone):
        return 0 if zone.loop_seconds else np.abs(decode_flac(zone.audio_file)[-48:]).max()

    assert find_zones_over_limit(sample_sets, measure, limit=1e-3) == []


def test_every_sample_set_is_used(shipped_source):
    used_ids = {get_sample_set_id(sound.engine_params) for sound in shipped_source.sounds.values()}

    assert shipped_source.sample_sets.keys() - used_ids == set()


def test_the_free_piano_has_three_velocity_layers(sample_sets, shipped_source):
    piano = shipped_source.sounds["grand-piano"]
    zones = sample_sets[get_sample_set_id(piano.engine_params)]

    assert shipped_source.packs[piano.pack_id].product_id is None
    assert len({zone.velocities for zone in zones}) == 3
