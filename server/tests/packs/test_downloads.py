import hashlib
import shutil
from datetime import UTC, datetime

import pytest

from tests.support.api import get_error
from tests.support.builders import add_purchase
from versine.instruments.note import SAMPLE_RATE
from versine.packs.zones import decode_flac


@pytest.fixture(autouse=True)
def catalog(publish, client):
    publish()
    body = client.get("/catalog").json()
    return {entry["id"]: entry for entry in body["packs"] + body["sounds"]}


def test_a_guest_downloads_a_free_pack_with_the_listed_size_and_hash(client, catalog):
    content = client.get("/packs/free/download").content

    assert len(content) == catalog["free"]["sizeBytes"]
    assert hashlib.sha256(content).hexdigest() == catalog["free"]["sha256"]


def test_the_etag_is_the_sha256(client, catalog):
    assert client.get("/packs/free/download").headers["ETag"] == f'"{catalog["free"]["sha256"]}"'


def test_a_range_request_resumes_a_download(client):
    whole = client.get("/packs/free/download")

    response = client.get(
        "/packs/free/download", headers={"Range": "bytes=1000-", "If-Range": whole.headers["ETag"]}
    )

    assert (response.status_code, response.content) == (206, whole.content[1000:])


def test_resuming_a_replaced_file_starts_again(client):
    headers = {"Range": "bytes=1000-", "If-Range": '"previous"'}

    assert client.get("/packs/free/download", headers=headers).status_code == 200


def test_a_range_past_the_end_is_refused_with_the_size(client, catalog):
    size_bytes = catalog["free"]["sizeBytes"]

    response = client.get("/packs/free/download", headers={"Range": f"bytes={size_bytes}-"})

    assert get_error(response) == (416, "range_not_satisfiable")
    assert response.headers["Content-Range"] == f"bytes */{size_bytes}"


@pytest.mark.parametrize("range_header", ["1000", "lines=1-2", "bytes=a-b", "bytes=9-1"])
def test_a_malformed_range_is_refused(client, range_header):
    response = client.get("/packs/free/download", headers={"Range": range_header})

    assert get_error(response) == (400, "invalid_range")


def test_a_malformed_range_of_a_preview_is_refused(client, catalog):
    response = client.get(catalog["paid-bell"]["sampleUrl"], headers={"Range": "1000"})

    assert get_error(response) == (400, "invalid_range")


def test_a_guest_cannot_download_a_paid_pack(client):
    assert get_error(client.get("/packs/paid/download")) == (403, "not_entitled")


def test_a_buyer_downloads_a_paid_pack(client, session_factory, user, catalog):
    add_purchase(session_factory, user.id, "paid")

    response = client.get("/packs/paid/download", headers=user.headers)

    assert len(response.content) == catalog["paid"]["sizeBytes"]


def test_another_users_purchase_unlocks_nothing(client, session_factory, user, create_user):
    add_purchase(session_factory, create_user().id, "paid")

    response = client.get("/packs/paid/download", headers=user.headers)

    assert get_error(response) == (403, "not_entitled")


def test_a_refunded_purchase_unlocks_nothing(client, session_factory, user):
    add_purchase(session_factory, user.id, "paid", revoked_at=datetime.now(UTC))

    response = client.get("/packs/paid/download", headers=user.headers)

    assert get_error(response) == (403, "not_entitled")


def test_an_invalid_token_is_unauthorized(client):
    response = client.get("/packs/paid/download", headers={"Authorization": "Bearer invalid"})

    assert response.status_code == 401


@pytest.mark.parametrize("pack_id", ["unknown", "core"])
def test_a_pack_without_a_file_is_not_found(client, pack_id):
    assert get_error(client.get(f"/packs/{pack_id}/download")) == (404, "pack_not_found")


def test_refuses_a_malformed_pack_id(client):
    assert client.get("/packs/a%00b/download").status_code == 422


def test_a_file_that_is_missing_from_the_pack_directory_is_unavailable(client, settings):
    shutil.rmtree(settings.pack_directory)

    assert get_error(client.get("/packs/free/download")) == (503, "pack_unavailable")


def test_a_guest_gets_a_two_second_preview_of_a_paid_sound(client, catalog):
    audio = decode_flac(client.get(catalog["paid-bell"]["sampleUrl"]).content)

    assert len(audio) == 2 * SAMPLE_RATE


def test_the_preview_is_the_zone_of_middle_c(catalog):
    assert catalog["paid-bell"]["sampleRootNote"] == 62


def test_a_synthesised_sound_has_no_preview(catalog):
    assert catalog["sine"]["sampleUrl"] is None


def test_the_preview_route_does_not_serve_a_pack_file(client, catalog):
    response = client.get(f"/catalog/previews/{catalog['paid']['sha256']}.flac")

    assert get_error(response) == (404, "preview_not_found")
