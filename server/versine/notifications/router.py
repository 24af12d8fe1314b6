"""The WebSocket that tells a user's other phones when to pull."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import Field, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from versine.accounts.auth_sessions import AuthenticatedUser, authenticate_token
from versine.database import SessionFactory
from versine.dependencies import SessionFactoryDependency, SettingsDependency
from versine.notifications.listener import EventListener, Subscription
from versine.schemas import ApiModel
from versine.settings import Settings

MAX_MESSAGE_BYTES = 4096
HANDSHAKE_TIMEOUT_SECONDS = 10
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


async def report_disconnect(websocket: WebSocket, subscription: Subscription) -> None:
    """Discards client messages until the socket closes, then wakes the sending loop."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    subscription.add_topics(set())


@router.websocket("/changes")
async def stream_changes(
    websocket: WebSocket, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> None:
    listener: EventListener = websocket.app.state.event_listener
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        token = await receive_token(websocket)
        user = await run_in_threadpool(require_user, session_factory, settings, token)
        await listener.is_listening.wait()
        with listener.subscribe(user) as subscription:
            # The token can have been revoked between the check above and the subscription.
            subscription.add_topics({"auth_sessions"})
            await websocket.send_json({"type": "ready"})
            receiver = asyncio.create_task(report_disconnect(websocket, subscription))
            try:
                while True:
                    try:
                        async with asyncio.timeout(TOKEN_CHECK_INTERVAL_SECONDS):
                            topics = await subscription.wait_for_topics()
                    except TimeoutError:
                        topics = {"auth_sessions"}
                    if "auth_sessions" in topics:
                        await run_in_threadpool(require_user, session_factory, settings, token)
                    if receiver.done():
                        return
                    for resource in sorted(topics - {"auth_sessions"}):
                        await websocket.send_json({"type": "changed", "resource": resource})
            finally:
                receiver.cancel()
