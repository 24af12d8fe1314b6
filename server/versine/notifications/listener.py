"""One LISTEN connection a process, fanned out to that process's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import get_args
from uuid import UUID

import psycopg
from psycopg import sql
from pydantic import ValidationError

from versine.accounts.auth_sessions import AuthenticatedUser
from versine.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from versine.notifications.events import CHANNEL, Resource, Topic, UserEvent

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30
ALL_TOPICS: set[Topic] = {"auth_sessions", *get_args(Resource)}

logger = logging.getLogger(__name__)


class Subscription:
    """The topics that changed since a socket last read. A set, so a slow socket queues nothing."""

    def __init__(self, auth_session_id: UUID) -> None:
        self.auth_session_id = auth_session_id
        self._topics: set[Topic] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: set[Topic]) -> None:
        self._topics |= topics
        self._has_topics.set()

    async def wait_for_topics(self) -> set[Topic]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return topics


class EventListener:
    def __init__(self, database_url: str) -> None:
        url = parse_database_url(database_url).set(drivername="postgresql")
        self._connection_url = url.render_as_string(hide_password=False)
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, user: AuthenticatedUser) -> Iterator[Subscription]:
        subscription = Subscription(user.auth_session_id)
        self._subscriptions[user.id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user.id].remove(subscription)
            if not self._subscriptions[user.id]:
                del self._subscriptions[user.id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed: %s", error)
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANNEL)))
            self.is_listening.set()
            # Events published while disconnected are lost, so anything may have changed.
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.add_topics(ALL_TOPICS)
            async for notification in connection.notifies():
                self._dispatch_event(notification.payload)

    def _dispatch_event(self, payload: str) -> None:
        try:
            event = UserEvent.model_validate_json(payload)
        except ValidationError:
            # During a deployment, a newer process can publish a topic that this one lacks.
            logger.warning("Ignoring an unknown event on channel %s", CHANNEL)
            return
        for subscription in self._subscriptions.get(event.user_id, ()):
            if subscription.auth_session_id != event.origin_session_id:
                subscription.add_topics({event.topic})
