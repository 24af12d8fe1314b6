import json
from contextlib import ExitStack
from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select, text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.fake_store import FAKE_STORES
from tests.support.api import (
    create_preset,
    parse_session,
    reset_password,
    sign_in,
    sign_up,
    submit_receipt,
)
from tests.support.builders import add_pack, build_setup, build_write
from tests.support.servers import serve_app
from versine.app import create_app
from versine.notifications.events import CHANNEL
from versine.notifications.listener import EventListener
from versine.purchases.service import record_notification
from versine.purchases.stores import RevocationChange

RECEIVE_TIMEOUT_SECONDS = 30


def receive_message(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        receive_message(socket)
    return closed.value.rcvd.code


def create_setup(client, user):
    client.put(f"/setups/{uuid4()}", json=build_write(build_setup()), headers=user.headers)


def record_refund(session_factory, receipt):
    refund = RevocationChange(is_revoked=True, changed_at=datetime.now(UTC))
    transaction = FAKE_STORES.google.verify_receipt(receipt)
    record_notification(session_factory, replace(transaction, revocation_change=refund))


@pytest.fixture
def stores():
    return FAKE_STORES


@pytest.fixture
def open_socket(settings, stores):
    """Connects to a second worker, so that every event has to cross PostgreSQL."""
    with serve_app(create_app(settings, stores)) as base_url, ExitStack() as stack:

        def open_with_message(first_message):
            url = f"{base_url.replace('http', 'ws')}/changes"
            socket = stack.enter_context(connect(url, proxy=None))
            socket.send(first_message)
            return socket

        yield open_with_message


@pytest.fixture
def first_device(client, inbox):
    return sign_up(client, inbox)


@pytest.fixture
def second_device(client, first_device):
    return parse_session(sign_in(client))


@pytest.fixture
def socket(open_socket, first_device):
    socket = open_socket(json.dumps({"token": first_device.token}))
    assert receive_message(socket) == {"type": "ready"}
    return socket


def test_a_write_notifies_the_other_device(client, socket, second_device):
    create_preset(client, second_device)

    assert receive_message(socket) == {"type": "changed", "resource": "presets"}


def test_a_device_is_not_notified_of_its_own_write(client, socket, first_device, second_device):
    create_preset(client, first_device)
    create_setup(client, second_device)

    assert receive_message(socket)["resource"] == "setups"


def test_a_device_is_not_notified_of_another_user(client, socket, second_device, user):
    create_preset(client, user)
    create_setup(client, second_device)

    assert receive_message(socket)["resource"] == "setups"


def test_a_purchase_notifies_the_other_device(client, socket, second_device, session_factory):
    add_pack(session_factory, "chamber", product_id="pack.chamber")

    submit_receipt(client, second_device, "apple", "pack.chamber", "fake:pack.chamber:1")

    assert receive_message(socket)["resource"] == "entitlements"


def test_a_repeated_refund_notifies_once(client, socket, second_device, session_factory):
    add_pack(session_factory, "chamber", product_id="pack.chamber")
    submit_receipt(client, second_device, "google", "pack.chamber", "fake:pack.chamber:1")
    receive_message(socket)
    record_refund(session_factory, "fake:pack.chamber:1")
    receive_message(socket)

    record_refund(session_factory, "fake:pack.chamber:1")
    create_setup(client, second_device)

    assert receive_message(socket) == {"type": "changed", "resource": "setups"}


def test_an_unknown_event_does_not_stop_later_ones(client, socket, second_device, session_factory):
    with session_factory.begin() as session:
        session.execute(select(func.pg_notify(CHANNEL, '{"topic": "future_topic"}')))

    create_setup(client, second_device)

    assert receive_message(socket) == {"type": "changed", "resource": "setups"}


def test_a_socket_is_closed_while_the_process_cannot_listen(app, user, monkeypatch):
    monkeypatch.setattr("versine.notifications.router.LISTEN_TIMEOUT_SECONDS", 0.01)
    app.state.event_listener = EventListener(app.state.settings.database_url)

    # Outside a `with` block the test client runs no lifespan, so the listener never connects.
    with TestClient(app).websocket_connect("/changes") as socket:
        socket.send_json({"token": user.token})

        assert socket.receive()["code"] == 1013


def test_sign_out_closes_the_socket(client, socket, first_device):
    client.post("/auth/sign-out", headers=first_device.headers)

    assert receive_close_code(socket) == 4401


def test_sign_out_on_another_device_leaves_the_socket_open(client, socket, second_device):
    client.post("/auth/sign-out", headers=second_device.headers)
    create_preset(client, parse_session(sign_in(client)))

    assert receive_message(socket)["resource"] == "presets"


def test_a_password_reset_closes_the_socket(client, inbox, socket):
    reset_password(client, inbox, "a brand new password")

    assert receive_close_code(socket) == 4401


def test_account_deletion_closes_the_socket(client, socket, second_device):
    client.delete("/account", headers=second_device.headers)

    assert receive_close_code(socket) == 4401


def test_a_revoked_token_cannot_open_a_socket(client, open_socket, user):
    client.post("/auth/sign-out", headers=user.headers)

    assert receive_close_code(open_socket(json.dumps({"token": user.token}))) == 4401


@pytest.mark.parametrize("first_message", ["hello", "{}", b"\0"])
def test_a_malformed_handshake_closes_the_socket(open_socket, first_message):
    assert receive_close_code(open_socket(first_message)) == 1008


def test_a_lost_listen_connection_reports_every_resource_as_changed(socket, session_factory):
    with session_factory() as session:
        session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )

    resources = [receive_message(socket)["resource"] for _ in range(3)]

    assert resources == ["entitlements", "presets", "setups"]
