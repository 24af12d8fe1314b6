from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from uuid import uuid4

import pytest

from tests.support.api import get_error
from tests.support.builders import add_documents, build_preset, build_setup, build_write
from versine.sync.service import PAGE_SIZE, PRESETS, SETUPS

DOCUMENT_ID = "0b9c6c0e-3a0f-4f57-8f3e-5f1d2a7c9e44"


@dataclass
class Device:
    """One user's calls to one collection."""

    client: object
    collection: object
    user: object

    def build_content(self, name):
        return (build_preset if self.collection is PRESETS else build_setup)(name=name)

    def put_document(self, name, base_revision=0, document_id=DOCUMENT_ID):
        """`name` None deletes the document."""
        body = build_write(name and self.build_content(name), base_revision)
        path = f"/{self.collection.resource}/{document_id}"
        return self.client.put(path, json=body, headers=self.user.headers)

    def get_page(self, since=0):
        path = f"/{self.collection.resource}?since={since}"
        return self.client.get(path, headers=self.user.headers).json()


@pytest.fixture(params=[PRESETS, SETUPS], ids=["presets", "setups"])
def device(request, client, user):
    return Device(client, request.param, user)


@pytest.fixture
def fill_collection(device, session_factory):
    def fill(document_count):
        model, content = device.collection.model, device.build_content("Filler")
        add_documents(session_factory, model, device.user.id, content, document_count)

    return fill


def test_a_document_returns_as_it_was_sent(device):
    record = device.put_document("Été 🎹").json()

    content = device.build_content("Été 🎹")
    assert record == {"id": DOCUMENT_ID, "revision": 1, "deleted": False, "content": content}
    assert device.get_page() == {"records": [record], "nextCursor": 1, "hasMore": False}


def test_an_empty_page_keeps_the_cursor(device):
    assert device.get_page(since=7) == {"records": [], "nextCursor": 7, "hasMore": False}


def test_an_edit_of_the_current_revision_is_stored(device):
    device.put_document("First")

    record = device.put_document("Second", base_revision=1).json()

    assert (record["revision"], record["content"]["name"]) == (2, "Second")


def test_an_edit_of_a_stale_revision_conflicts_with_the_current_record(device):
    device.put_document("First")
    current = device.put_document("Second", base_revision=1).json()

    response = device.put_document("Stale", base_revision=1)

    assert get_error(response) == (409, "revision_conflict")
    assert response.json()["error"]["current"] == current
    assert device.get_page()["records"] == [current]


@pytest.mark.parametrize("name", ["First", None], ids=["edit", "deletion"])
def test_a_resent_request_returns_the_same_record(device, name):
    first_response = device.put_document(name)

    assert device.put_document(name).json() == first_response.json()


def test_a_missing_document_is_written_whatever_its_base_revision(device):
    assert device.put_document("First", base_revision=99).status_code == 200


def test_a_deletion_is_listed_as_a_tombstone(device):
    device.put_document("First")

    device.put_document(None, base_revision=1)

    tombstone = {"id": DOCUMENT_ID, "revision": 2, "deleted": True, "content": None}
    assert device.get_page(since=1)["records"] == [tombstone]


def test_a_stale_deletion_does_not_remove_an_edit(device):
    device.put_document("First")
    device.put_document("Edited", base_revision=1)

    assert device.put_document(None, base_revision=1).status_code == 409


def test_an_edit_of_a_tombstone_restores_the_document(device):
    device.put_document(None)

    assert device.put_document("Restored", base_revision=1).json()["deleted"] is False


def test_pages_list_every_record_once_in_order(device, fill_collection):
    fill_collection(2 * PAGE_SIZE)

    first_page = device.get_page()
    second_page = device.get_page(first_page["nextCursor"])

    revisions = [record["revision"] for record in first_page["records"] + second_page["records"]]
    assert revisions == list(range(1, 2 * PAGE_SIZE + 1))
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_one_of_several_concurrent_edits_wins(device):
    device.put_document("First")

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda name: device.put_document(name, 1), "ABCDEFGH"))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_a_cursor_misses_no_concurrent_write(device):
    document_ids = {str(uuid4()) for _ in range(60)}
    pulled_ids, cursor, is_writing = set(), 0, True

    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(device.put_document, "New", 0, id_) for id_ in document_ids]
        while is_writing:
            is_writing = not all(write.done() for write in writes)
            page = device.get_page(cursor)
            pulled_ids |= {record["id"] for record in page["records"]}
            cursor = page["nextCursor"]

    assert pulled_ids == document_ids


def test_a_user_cannot_read_the_documents_of_another(device, create_user):
    device.put_document("Private")

    other_device = Device(device.client, device.collection, create_user())

    assert other_device.get_page()["records"] == []


@pytest.mark.parametrize("name", ["Overwritten", None], ids=["edit", "deletion"])
def test_a_user_cannot_change_the_documents_of_another(device, create_user, name):
    record = device.put_document("Private").json()

    Device(device.client, device.collection, create_user()).put_document(name, base_revision=1)

    assert device.get_page()["records"] == [record]


def test_a_document_past_the_quota_is_refused(device, fill_collection):
    fill_collection(device.collection.max_document_count - 1)

    assert device.put_document("Last").status_code == 200
    assert get_error(device.put_document("Excess", 0, uuid4())) == (403, "quota_exceeded")


def test_a_full_account_can_still_edit(device, fill_collection):
    device.put_document("First")
    fill_collection(device.collection.max_document_count - 1)

    assert device.put_document("Edited", base_revision=1).status_code == 200


def test_a_deletion_frees_quota(device, fill_collection):
    device.put_document("First")
    fill_collection(device.collection.max_document_count - 1)

    device.put_document(None, base_revision=1)

    assert device.put_document("New", 0, uuid4()).status_code == 200


def test_tombstones_are_bounded(client, user, session_factory):
    add_documents(session_factory, SETUPS.model, user.id, None, SETUPS.max_row_count)

    response = Device(client, SETUPS, user).put_document(None)

    assert get_error(response) == (403, "quota_exceeded")
