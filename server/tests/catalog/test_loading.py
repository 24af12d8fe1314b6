import pytest

from tests.support.catalog_source import SINE_SOURCE, create_sample_source
from versine.catalog.definitions import CatalogError
from versine.catalog.loading import load_source


def list_problems(directory):
    with pytest.raises(CatalogError) as error:
        load_source(directory)
    return error.value.problems


def test_keys_that_are_not_metadata_become_engine_params(catalog_source):
    catalog_source.sounds["sine"].update(tags=["plain"], filter={"cutoffHz": 500})

    sound = load_source(catalog_source.write()).sounds["sine"]

    assert sound.engine_params == {
        "schemaVersion": 1,
        "sources": [SINE_SOURCE],
        "filter": {"cutoffHz": 500},
    }


def test_a_sound_overrides_the_defaults_of_its_file(catalog_source):
    catalog_source.sounds["sine"]["category"] = "synth"

    sounds = load_source(catalog_source.write()).sounds

    assert (sounds["sine"].category, sounds["free-bell"].category) == ("synth", "keys")


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"filter": {"cutoffHz": 5}}, "filter.cutoffHz: 5 is less than the minimum of 20"),
        ({"filter": {"cutoffHz": float("nan")}}, "filter.cutoffHz: nan is not a number"),
        ({"filtre": {}}, "Additional properties are not allowed ('filtre' was unexpected)"),
        ({"sources": [{"type": "wave", "shape": "saw"}]}, "sources.0.shape: 'saw' is not one of"),
        ({"sources": [{"type": "organ"}]}, "sources.0.type: 'organ' is not one of"),
        ({"sources": ["sine"]}, "sources.0: 'sine' is not valid"),
        ({"effects": [{"type": "delay", "params": {"feedback": 2}}]}, "effects.0.params.feedback"),
        ({"sources": [create_sample_source("free-bell")] * 2}, "sources: at most one source"),
        ({"sources": [{"type": "drums"}, SINE_SOURCE]}, "sources: a source of the type 'drums'"),
        ({"sources": [create_sample_source("gong")]}, "sampleSetId: no sample set has the id gong"),
        ({"packId": "brass"}, "packId: no pack has the id brass"),
        ({"category": "organs"}, "category: Input should be 'keys'"),
        ({"name": "x" * 41}, "name: String should have at most 40 characters"),
        ({"name": "a\0b"}, "name: String should match pattern"),
    ],
)
def test_a_sound_problem_names_the_file_the_sound_and_the_field(catalog_source, changes, expected):
    catalog_source.sounds["sine"].update(changes)

    [problem] = list_problems(catalog_source.write())

    assert problem.startswith(f"sounds/keys.yaml: sound sine: {expected}")


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"sampleSeconds": 3.5}, "sampleSeconds: a sample must last at most 3 s, got 3.5 s"),
        ({"rootNotes": list(range(100))}, "the samples must last at most 36 s in total, got 50 s"),
        ({"rootNotes": [60, 48]}, "rootNotes must be in ascending order"),
        ({"loopSeconds": 0.45}, "sampleSeconds must be at least 0.65 at note 48, got 0.5"),
        ({"loopSeconds": 0.01}, "loopSeconds must be at least 0.1"),
        ({"model": {"type": "theremin"}}, "model: Input tag 'theremin'"),
    ],
)
def test_a_sample_set_problem_names_the_file_and_the_set(catalog_source, changes, expected):
    catalog_source.sample_sets["free-bell"].update(changes)

    [problem] = list_problems(catalog_source.write())

    assert problem.startswith(f"sample-sets/bells.yaml: sample set free-bell: {expected}")


def test_reports_the_problems_of_every_file_at_once(catalog_source):
    catalog_source.packs["free"]["name"] = " "
    catalog_source.sample_sets["paid-bell"]["rootNotes"] = []
    catalog_source.sounds["sine"]["level"] = -1

    files = [problem.split(":")[0] for problem in list_problems(catalog_source.write())]

    assert files == ["packs.yaml", "sample-sets/bells.yaml", "sounds/keys.yaml"]


def test_refuses_two_sounds_with_the_same_name(catalog_source):
    catalog_source.sounds["paid-bell"]["name"] = " SINE "

    assert list_problems(catalog_source.write()) == [
        "sounds/keys.yaml: sound paid-bell: name: already used by sound sine"
    ]


def test_refuses_two_packs_with_the_same_product(catalog_source):
    catalog_source.packs["free"]["productId"] = "pack.paid"

    assert list_problems(catalog_source.write()) == [
        "packs.yaml: pack paid: productId: already used by pack free"
    ]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"sounds: [{id: sine}]", "sound sine: id: already used in sounds/keys.yaml"),
        (b"sounds: [{id: Big Pad}]", "sounds.0.id: String should match pattern"),
        (b"sounds: [pad]", "sounds.0.id: Input should be a valid string"),
        (b"sounds: []\nsounds: []", "found duplicate key sounds"),
        (b"sounds: []\npack: core", "pack: unknown key"),
        (b"sounds: [", "while parsing"),
        (b"sounds: \xff", "unacceptable character"),
        (b"", "sounds: must be a list at the top level"),
    ],
)
def test_a_malformed_file_is_named(catalog_source, content, expected):
    directory = catalog_source.write()
    (directory / "sounds" / "pads.yaml").write_bytes(content)

    [problem] = list_problems(directory)

    assert problem.startswith(f"sounds/pads.yaml: {expected}")


def test_a_missing_source_directory_is_a_problem(tmp_path):
    [problem] = list_problems(tmp_path / "missing")

    assert problem.startswith("packs.yaml: [Errno 2]")
