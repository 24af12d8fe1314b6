"""The limit on the size of a request body."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from versine.errors import MAX_BODY_BYTES, RequestTooLargeError


class BodyLimitMiddleware:
    """Starlette's limit, with this API's error shape.

    Starlette answers an oversized Content-Length in plain text, after running the handler. This
    refuses it first. A chunked body is left to Starlette, whose exception the error handlers see.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            content_length = Headers(scope=scope).get("content-length", "")
            if content_length.isdecimal() and int(content_length) > MAX_BODY_BYTES:
                await RequestTooLargeError().to_response()(scope, receive, send)
                return
        await self.app(scope, receive, send)
