"""The WebSocket that tells a user's other phones when to pull."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import Field, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from versine.accounts.auth_sessions import AuthenticatedUser, authenticate_token
from versine.database import SessionFactory
from versine.dependencies import SessionFactoryDependency, SettingsDependency
from versine.notifications.events import Topic
from versine.notifications.listener import EventListener, Subscription
from versine.schemas import ApiModel
from versine.settings import Settings

MAX_MESSAGE_BYTES = 4096
HANDSHAKE_TIMEOUT_SECONDS = 10
LISTEN_TIMEOUT_SECONDS = 5
TOKEN_CHECK_INTERVAL_SECONDS = 600
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class HandshakeMessage(ApiModel):
    token: str = Field(repr=False)


async def receive_token(websocket: WebSocket) -> str:
    """The token arrives in the first message, because URLs end up in access logs."""
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return HandshakeMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        raise WebSocketException(
            status.WS_1008_POLICY_VIOLATION, 'The first message must be {"token": "..."}'
        ) from None


def require_user(
    session_factory: SessionFactory, settings: Settings, token: str
) -> AuthenticatedUser:
    try:
        with session_factory() as session:
            user = authenticate_token(session, token, settings.secret_key)
    except SQLAlchemyError:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from None
    if user is None:
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, "The token is invalid or revoked")
    return user


async def wait_until_listening(listener: EventListener) -> None:
    try:
        await asyncio.wait_for(listener.is_listening.wait(), LISTEN_TIMEOUT_SECONDS)
    except TimeoutError:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from None


async def wait_for_topics(subscription: Subscription) -> set[Topic]:
    """A token's expiry publishes no event, so an idle socket checks its token periodically."""
    try:
        return await asyncio.wait_for(subscription.wait_for_topics(), TOKEN_CHECK_INTERVAL_SECONDS)
    except TimeoutError:
        return {"auth_sessions"}


async def report_disconnect(websocket: WebSocket, subscription: Subscription) -> None:
    """Discards client messages until the socket closes, then wakes the sending loop."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    subscription.add_topics(set())


async def send_changes(
    websocket: WebSocket, subscription: Subscription, check_token: Callable[[], Awaitable[object]]
) -> None:
    """Returns when the client disconnects. `check_token` raises if the token is revoked."""
    receiver = asyncio.create_task(report_disconnect(websocket, subscription))
    try:
        while True:
            topics = await wait_for_topics(subscription)
            if "auth_sessions" in topics:
                await check_token()
            if receiver.done():
                return
            for resource in sorted(topics - {"auth_sessions"}):
                await websocket.send_json({"type": "changed", "resource": resource})
    finally:
        receiver.cancel()


@router.websocket("/changes")
async def stream_changes(
    websocket: WebSocket, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> None:
    listener: EventListener = websocket.app.state.event_listener
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        token = await receive_token(websocket)

        async def check_token() -> AuthenticatedUser:
            return await run_in_threadpool(require_user, session_factory, settings, token)

        user = await check_token()
        await wait_until_listening(listener)
        with listener.subscribe(user) as subscription:
            # The token can have been revoked between the check above and the subscription.
            subscription.add_topics({"auth_sessions"})
            await websocket.send_json({"type": "ready"})
            await send_changes(websocket, subscription, check_token)
