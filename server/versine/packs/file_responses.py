"""FileResponse with this API's error shape and a limit on a process's download bandwidth."""

import asyncio
from pathlib import Path

from fastapi.responses import FileResponse
from starlette.datastructures import Headers
from starlette.types import Message, Receive, Scope, Send

from versine.errors import ApiError, describe_errors

CHUNK_BYTES = 256 * 1024
CHUNK_INTERVAL_SECONDS = 0.005

RANGE_ERROR_RESPONSES = describe_errors(
    {
        400: "`invalid_range`: the Range header is malformed.",
        416: "`range_not_satisfiable`: the range starts past the end of the file.",
    }
)


class DownloadThrottle:
    """Lets the downloads of a process send one chunk each CHUNK_INTERVAL_SECONDS, in turn.

    Even a slow client first accepts megabytes into its socket buffers. Many such bursts at once
    would occupy the event loop and the shared threads, and delay every other request.
    """

    def __init__(self) -> None:
        self._lock = asyncio.Lock()

    async def wait_for_next_chunk(self) -> None:
        async with self._lock:
            await asyncio.sleep(CHUNK_INTERVAL_SECONDS)


def raise_range_error(start_message: Message) -> None:
    """Replaces FileResponse's plain-text refusal of a Range header, before it is sent."""
    if start_message["status"] == 400:
        raise ApiError(400, "invalid_range", "The Range header must be like bytes=1000-")
    if start_message["status"] == 416:
        content_range = Headers(raw=start_message["headers"])["Content-Range"]
        raise ApiError(
            416,
            "range_not_satisfiable",
            "The range must start before the end of the file",
            headers={"Content-Range": content_range},
        )


class DownloadResponse(FileResponse):
    chunk_size = CHUNK_BYTES

    def __init__(
        self, path: Path, throttle: DownloadThrottle, media_type: str, headers: dict[str, str]
    ) -> None:
        super().__init__(path, media_type=media_type, headers=headers)
        self._throttle = throttle

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                raise_range_error(message)
            # A stalled client waits here, outside the throttle, so it delays no other download.
            await send(message)
            if message.get("more_body"):
                await self._throttle.wait_for_next_chunk()

        await super().__call__(scope, receive, send_message)
