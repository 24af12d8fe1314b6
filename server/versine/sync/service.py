"""The revision protocol, the same for presets and setups."""

from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Text, bindparam, cast, func, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from versine.accounts.auth_sessions import AuthenticatedUser
from versine.accounts.dependencies import UnauthorizedError
from versine.accounts.models import User
from versine.errors import ApiError
from versine.notifications.events import Resource, publish_event
from versine.sync.models import LiveSetup, Preset, SyncedDocument
from versine.sync.schemas import DocumentWrite

PAGE_SIZE = 200


@dataclass(frozen=True)
class Collection:
    resource: Resource
    model: type[SyncedDocument]
    # Tombstones do not count.
    max_document_count: int
    # Tombstones count. It bounds the storage of a client that creates and deletes without end.
    max_row_count: int


PRESETS = Collection("presets", Preset, max_document_count=5000, max_row_count=100_000)
SETUPS = Collection("setups", LiveSetup, max_document_count=500, max_row_count=10_000)


def serialize_record(document: SyncedDocument) -> dict[str, Any]:
    return {
        "id": str(document.id),
        "revision": document.revision,
        "deleted": document.deleted,
        "content": document.content,
    }


def allocate_revision(session: Session, user_id: UUID) -> int:
    """Also locks the user's row, so that revisions commit in order and no cursor skips one."""
    revision = session.scalar(
        update(User)
        .where(User.id == user_id)
        .values(revision=User.revision + 1)
        .returning(User.revision)
    )
    if revision is None:
        raise UnauthorizedError
    return revision


def check_quota(
    session: Session, collection: Collection, user_id: UUID, *, adds_document: bool, adds_row: bool
) -> None:
    if not (adds_document or adds_row):
        return
    model = collection.model
    document_count, row_count = session.execute(
        select(func.count().filter(~model.deleted), func.count()).where(model.user_id == user_id)
    ).one()
    if adds_document and document_count >= collection.max_document_count:
        limit = f"{collection.max_document_count} {collection.resource}"
    elif adds_row and row_count >= collection.max_row_count:
        limit = f"{collection.max_row_count} {collection.resource}, including deleted ones"
    else:
        return
    raise ApiError(403, "quota_exceeded", f"An account holds at most {limit}")


def write_document(
    session: Session,
    collection: Collection,
    user: AuthenticatedUser,
    document_id: UUID,
    write: DocumentWrite[Any],
) -> dict[str, Any]:
    """Returns the stored record. Raises a 409 ApiError if another write came first."""
    revision = allocate_revision(session, user.id)
    content = None if write.content is None else write.content.model_dump(mode="json")
    document = session.get(collection.model, (user.id, document_id))

    if document is not None:
        # A request that is resent after a lost response finds its own content.
        if document.content == content:
            return serialize_record(document)
        if document.revision != write.base_revision:
            raise ApiError(
                409,
                "revision_conflict",
                f"baseRevision must be {document.revision}, got {write.base_revision}",
                extra_fields={"current": serialize_record(document)},
            )
    adds_document = not write.deleted and (document is None or document.deleted)
    check_quota(
        session, collection, user.id, adds_document=adds_document, adds_row=document is None
    )

    if document is None:
        document = collection.model(user_id=user.id, id=document_id)
    document.revision = revision
    document.deleted = write.deleted
    document.content = content
    session.add(document)
    publish_event(session, user.id, collection.resource, user.auth_session_id)
    return serialize_record(document)


@cache
def build_page_query(model: type[SyncedDocument]) -> Select[str]:
    """PostgreSQL builds the whole JSON body, which avoids an ORM and a Pydantic object a row."""
    is_owned = model.user_id == bindparam("user_id")
    since = bindparam("since", type_=model.revision.type)
    rows = (
        select(model.id, model.revision, model.deleted, model.content)
        .where(is_owned, model.revision > since)
        .order_by(model.revision)
        .limit(PAGE_SIZE)
        .subquery()
    )
    page = select(
        func.coalesce(
            func.json_agg(aggregate_order_by(rows.table_valued(), rows.c.revision)),
            func.json_build_array(),
        ).label("records"),
        func.coalesce(func.max(rows.c.revision), since).label("nextCursor"),
    ).subquery()
    has_more = select(model.id).where(is_owned, model.revision > page.c.nextCursor).exists()
    body = select(page, has_more.label("hasMore")).subquery()
    return select(cast(func.row_to_json(body.table_valued()), Text))


def read_page_json(session: Session, collection: Collection, user_id: UUID, since: int) -> str:
    """Returns a DocumentPage as JSON: the records after revision `since`, oldest first."""
    query = build_page_query(collection.model)
    return session.execute(query, {"user_id": user_id, "since": since}).scalar_one()
