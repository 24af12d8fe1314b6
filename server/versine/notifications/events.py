"""Events for a user's sockets. They cross processes through PostgreSQL's LISTEN and NOTIFY."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

CHANNEL = "versine_user_events"

Resource = Literal["presets", "setups", "entitlements"]
Topic = Resource | Literal["auth_sessions"]


class UserEvent(BaseModel):
    user_id: UUID
    topic: Topic
    # The auth session that made the change, which needs no notification.
    origin_session_id: UUID | None


def publish_event(
    session: Session, user_id: UUID, topic: Topic, origin_session_id: UUID | None = None
) -> None:
    """PostgreSQL delivers the event if and when the transaction of `session` commits."""
    event = UserEvent(user_id=user_id, topic=topic, origin_session_id=origin_session_id)
    session.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))
