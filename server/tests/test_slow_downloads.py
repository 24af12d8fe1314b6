import socket
from contextlib import ExitStack
from urllib.parse import urlsplit

import httpx2
import pytest

from tests.support.api import create_preset
from tests.support.builders import LARGE_PACK_BYTES, add_large_paid_pack
from tests.support.servers import serve_app

# More than the database pool's connections and more than the server's 40 threads.
DOWNLOAD_COUNT = 50


def start_stalled_download(base_url, user):
    """Returns the socket once the response has begun, with the rest unread."""
    address = urlsplit(base_url)
    connection = socket.create_connection((address.hostname, address.port), timeout=30)
    request_lines = [
        "GET /packs/large/download HTTP/1.1",
        f"Host: {address.netloc}",
        f"Authorization: Bearer {user.token}",
    ]
    connection.sendall(("\r\n".join(request_lines) + "\r\n\r\n").encode())
    assert connection.recv(12) == b"HTTP/1.1 200"
    return connection


@pytest.fixture
def http_client(app, settings, session_factory, user):
    add_large_paid_pack(session_factory, settings.pack_directory, user.id)
    with serve_app(app) as url, httpx2.Client(base_url=url, timeout=60, trust_env=False) as client:
        yield client


@pytest.fixture
def stalled_downloads(http_client, user):
    with ExitStack() as stack:
        for _ in range(DOWNLOAD_COUNT):
            stack.enter_context(start_stalled_download(str(http_client.base_url), user))
        yield


@pytest.mark.usefixtures("stalled_downloads")
def test_stalled_downloads_hold_no_database_connection(app):
    assert app.state.engine.pool.checkedout() == 0


@pytest.mark.usefixtures("stalled_downloads")
def test_stalled_downloads_block_no_other_request(http_client, user):
    assert create_preset(http_client, user).status_code == 200


def test_a_stalled_download_blocks_no_other_download(http_client, user):
    with start_stalled_download(str(http_client.base_url), user):
        response = http_client.get("/packs/large/download", headers=user.headers)

    assert len(response.content) == LARGE_PACK_BYTES
