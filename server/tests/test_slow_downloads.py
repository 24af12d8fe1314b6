import socket
from contextlib import ExitStack
from urllib.parse import urlsplit

import httpx2

from tests.support.api import create_preset
from tests.support.builders import add_large_paid_pack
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


def test_stalled_downloads_block_no_other_request(app, settings, session_factory, user):
    add_large_paid_pack(session_factory, settings.pack_directory, user.id)

    with serve_app(app) as base_url, ExitStack() as stack:
        for _ in range(DOWNLOAD_COUNT):
            stack.enter_context(start_stalled_download(base_url, user))
        client = stack.enter_context(httpx2.Client(base_url=base_url, timeout=30, trust_env=False))

        assert app.state.engine.pool.checkedout() == 0
        assert create_preset(client, user).status_code == 200
