from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from versine.accounts.dependencies import UNAUTHORIZED_RESPONSE, CurrentUser
from versine.dependencies import SessionFactoryDependency
from versine.errors import describe_errors
from versine.schemas import ApiModel
from versine.sync.schemas import (
    MAX_REVISION,
    LiveSetupConflictResponse,
    LiveSetupPage,
    LiveSetupRecord,
    LiveSetupWrite,
    PresetConflictResponse,
    PresetPage,
    PresetRecord,
    PresetWrite,
)
from versine.sync.service import PRESETS, SETUPS, Collection, read_page_json, write_document

DocumentId = Annotated[UUID, Path(alias="id")]
Cursor = Annotated[
    int, Query(ge=0, le=MAX_REVISION, description="The previous page's `nextCursor`.")
]

router = APIRouter(tags=["sync"], responses=UNAUTHORIZED_RESPONSE)


def describe_write_errors(
    collection: Collection, conflict_model: type[ApiModel]
) -> dict[int | str, dict[str, Any]]:
    quota = f"{collection.max_document_count} {collection.resource}"
    return describe_errors({403: f"`quota_exceeded`: the account already holds {quota}."}) | {
        409: {
            "model": conflict_model,
            "description": "`revision_conflict`: another write came first.",
        }
    }


@router.get("/presets", response_model=PresetPage)
def list_presets(
    user: CurrentUser, session_factory: SessionFactoryDependency, since: Cursor = 0
) -> Response:
    """Returns up to 200 presets written after `since`, including tombstones."""
    with session_factory() as session:
        body = read_page_json(session, PRESETS, user.id, since)
    return Response(body, media_type="application/json")


@router.put(
    "/presets/{id}",
    response_model=PresetRecord,
    responses=describe_write_errors(PRESETS, PresetConflictResponse),
)
def put_preset(
    preset_id: DocumentId,
    write: PresetWrite,
    user: CurrentUser,
    session_factory: SessionFactoryDependency,
) -> dict[str, Any]:
    """Creates, replaces or deletes a preset. Resending a request is safe."""
    with session_factory.begin() as session:
        return write_document(session, PRESETS, user, preset_id, write)


@router.get("/setups", response_model=LiveSetupPage)
def list_setups(
    user: CurrentUser, session_factory: SessionFactoryDependency, since: Cursor = 0
) -> Response:
    """Returns up to 200 live setups written after `since`, including tombstones."""
    with session_factory() as session:
        body = read_page_json(session, SETUPS, user.id, since)
    return Response(body, media_type="application/json")


@router.put(
    "/setups/{id}",
    response_model=LiveSetupRecord,
    responses=describe_write_errors(SETUPS, LiveSetupConflictResponse),
)
def put_setup(
    setup_id: DocumentId,
    write: LiveSetupWrite,
    user: CurrentUser,
    session_factory: SessionFactoryDependency,
) -> dict[str, Any]:
    """Creates, replaces or deletes a live setup with its slots. Resending a request is safe."""
    with session_factory.begin() as session:
        return write_document(session, SETUPS, user, setup_id, write)
