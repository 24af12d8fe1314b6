import numpy as np
import pytest
import scipy.signal

from tests.support.audio_analysis import (
    convert_to_cents,
    measure_centroid_hz,
    measure_partial_db,
    measure_partial_hz,
)
from versine.instruments.additive import render_modes
from versine.instruments.filters import Body, get_rms
from versine.instruments.note import SAMPLE_RATE, Note, get_note_frequency

MIDDLE_C_HZ = get_note_frequency(60)


@pytest.fixture
def render_middle_c(shipped_source):
    def render(sample_set_id, velocity=0.7, seconds=1, **changes):
        model = shipped_source.sample_sets[sample_set_id].model.model_copy(update=changes)
        return model.render(Note(60, velocity, 300 * seconds, None))

    return render


def measure_partial_envelope(audio, frequency_hz):
    times = np.arange(len(audio)) / SAMPLE_RATE
    baseband = audio * np.exp(-2j * np.pi * frequency_hz * times)
    return np.abs(scipy.signal.fftconvolve(baseband, np.hanning(2400), "valid"))[::480]


def test_block_synthesis_equals_the_direct_sum_of_damped_sinusoids():
    note = Note(60, 1, 300, None)
    frequencies_hz, decays_seconds = np.array([261.0, 5432.1]), np.array([3.0, 1.0])
    times = note.frame_times[:, np.newaxis]
    partials = np.sin(2 * np.pi * frequencies_hz * times) * 1000 ** (-times / decays_seconds)

    audio = render_modes(note, frequencies_hz, np.ones(2, complex), decays_seconds)

    assert np.abs(audio - partials.sum(axis=1)).max() < 1e-4


def test_a_body_resonance_boosts_its_frequency():
    tone = np.sin(2 * np.pi * 500 * np.arange(SAMPLE_RATE) / SAMPLE_RATE)

    filtered = Body(resonances=[(500, 100, 12)]).filter_signal(tone)

    assert 20 * np.log10(get_rms(filtered) / get_rms(tone)) == pytest.approx(12, abs=0.2)


@pytest.mark.parametrize("sample_set_id", ["grand", "tine", "reed-piano", "marimba", "trumpet"])
def test_a_harder_note_is_brighter(render_middle_c, sample_set_id):
    soft, hard = (render_middle_c(sample_set_id, velocity)[:6000] for velocity in (0.25, 0.95))

    assert measure_centroid_hz(hard) > 1.25 * measure_centroid_hz(soft)


def test_the_piano_has_stretched_partials(render_middle_c):
    tenth_partial_hz = measure_partial_hz(
        render_middle_c("grand"), 10 * MIDDLE_C_HZ, relative_width=0.04
    )

    assert 15 < convert_to_cents(tenth_partial_hz, 10 * MIDDLE_C_HZ) < 40


def test_the_upper_partials_of_the_piano_decay_first(render_middle_c):
    audio = render_middle_c("grand")

    assert measure_centroid_hz(audio[-12_000:]) < 0.9 * measure_centroid_hz(audio[:12_000])


@pytest.mark.parametrize(("unison_cents", "expected"), [(1.1, True), (0, False)])
def test_detuned_piano_strings_beat(render_middle_c, unison_cents, expected):
    audio = render_middle_c("grand", seconds=6, unison_cents=unison_cents)

    envelope = measure_partial_envelope(audio, 3 * MIDDLE_C_HZ)

    assert np.any(np.diff(envelope) > 0) == expected


def test_the_hammer_noise_ends_with_the_attack(render_middle_c):
    noise = render_middle_c("grand") - render_middle_c("grand", noises=())

    assert get_rms(noise[:2400]) > 100 * get_rms(noise[12_000:])


def test_the_clarinet_lacks_its_second_harmonic(render_middle_c):
    audio = render_middle_c("clarinet")

    second_db, third_db = (measure_partial_db(audio, n * MIDDLE_C_HZ) for n in (2, 3))

    assert second_db < third_db - 15


def test_the_upper_harmonics_of_brass_arrive_late(render_middle_c):
    audio = render_middle_c("trumpet")

    assert measure_centroid_hz(audio[:1200]) < 0.85 * measure_centroid_hz(audio[24_000:25_200])


@pytest.mark.parametrize("sample_set_id", ["string-section", "choir-ooh", "horn-section"])
def test_a_section_holds_a_steady_level(render_middle_c, sample_set_id):
    sustain = render_middle_c(sample_set_id, seconds=3)[SAMPLE_RATE:]

    levels = np.sqrt(np.mean(sustain.reshape(-1, SAMPLE_RATE // 5) ** 2, axis=1))

    assert 20 * np.log10(levels.max() / levels.min()) < 3
