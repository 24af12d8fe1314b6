import pytest
from fastapi.testclient import TestClient
from jsonschema import Draft202012Validator
from sqlalchemy import event

from versine.app import create_app


def list_sound_ids(response):
    return [sound["id"] for sound in response.json()["sounds"]]


def test_an_unpublished_catalog_is_empty(client):
    assert client.get("/catalog").json() == {"version": 0, "packs": [], "sounds": []}


def test_a_guest_gets_every_sound(publish, client):
    publish()

    assert list_sound_ids(client.get("/catalog")) == ["free-bell", "paid-bell", "sine"]


def test_the_response_matches_its_openapi_schema(publish, client, app):
    publish()
    schema = {"$ref": "#/components/schemas/Catalog", "components": app.openapi()["components"]}

    errors = list(Draft202012Validator(schema).iter_errors(client.get("/catalog").json()))

    assert errors == []


def test_a_current_client_gets_no_changes(publish, client):
    publish()

    assert client.get("/catalog?since=1").json() == {"version": 1, "packs": [], "sounds": []}


@pytest.mark.parametrize("since", [2, 10**30])
def test_a_client_that_is_ahead_gets_the_whole_catalog(publish, client, since):
    publish()

    assert client.get(f"/catalog?since={since}").json() == client.get("/catalog").json()


@pytest.mark.parametrize("since", ["-1", "latest", "1.5"])
def test_refuses_an_invalid_since(client, since):
    assert client.get(f"/catalog?since={since}").status_code == 422


def test_every_worker_serves_a_publish_at_once(publish, catalog_source, client, settings, stores):
    publish()
    with TestClient(create_app(settings, stores)) as second_client:
        workers = [client, second_client]
        for worker in workers:
            worker.get("/catalog?since=1")
        catalog_source.sounds["sine"]["name"] = "Renamed"

        publish()

        responses = [worker.get("/catalog?since=1") for worker in workers]
    assert [list_sound_ids(response) for response in responses] == [["sine"], ["sine"]]


def test_a_repeat_request_runs_one_query(publish, client, app):
    publish()
    client.get("/catalog")
    statements = []
    event.listen(app.state.engine, "before_execute", lambda *args: statements.append(args[1]))

    client.get("/catalog")

    assert len(statements) == 1


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_compresses_only_for_a_client_that_accepts_gzip(publish, client, accepted, expected):
    publish()

    response = client.get("/catalog", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["version"] == 1
