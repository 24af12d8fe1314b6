"""Pack downloads, and the public preview samples."""

from typing import Annotated

from fastapi import APIRouter, Depends, Path, Request
from fastapi.responses import FileResponse

from versine.accounts.dependencies import UNAUTHORIZED_RESPONSE, OptionalUser
from versine.catalog.models import SoundPack
from versine.catalog.schemas import IDENTIFIER_PATTERN, PREVIEW_PATH
from versine.dependencies import SessionFactoryDependency, SettingsDependency
from versine.errors import ApiError, describe_errors
from versine.packs.file_responses import RANGE_ERROR_RESPONSES, DownloadResponse, DownloadThrottle
from versine.packs.storage import PackStorage
from versine.purchases.entitlements import has_entitlement

PACK_MEDIA_TYPE = "application/octet-stream"
PREVIEW_MEDIA_TYPE = "audio/flac"
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}

router = APIRouter(tags=["packs"], responses=RANGE_ERROR_RESPONSES)


async def get_download_throttle(request: Request) -> DownloadThrottle:
    throttle: DownloadThrottle = request.app.state.download_throttle
    return throttle


ThrottleDependency = Annotated[DownloadThrottle, Depends(get_download_throttle)]


@router.get(
    "/packs/{id}/download",
    response_class=FileResponse,
    responses={
        200: {"description": "The pack file.", "content": {PACK_MEDIA_TYPE: BINARY_CONTENT}},
        206: {"description": "The requested range.", "content": {PACK_MEDIA_TYPE: BINARY_CONTENT}},
        **UNAUTHORIZED_RESPONSE,
        **describe_errors(
            {
                403: "`not_entitled`: the pack is paid, and the caller does not own it.",
                404: "`pack_not_found`: no such pack, or it has no samples.",
                503: "`pack_unavailable`: the file is missing from the pack directory.",
            }
        ),
    },
    # A free pack needs no token.
    openapi_extra={"security": [{}]},
)
def download_pack(
    pack_id: Annotated[str, Path(alias="id", pattern=IDENTIFIER_PATTERN)],
    user: OptionalUser,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    throttle: ThrottleDependency,
) -> FileResponse:
    """Sends a pack file, with Range support. Its ETag is its SHA-256."""
    with session_factory() as session:
        pack = session.get(SoundPack, pack_id)
        if pack is None:
            raise ApiError(404, "pack_not_found", f"No pack has the id {pack_id}")
        if not pack.free and not (user and has_entitlement(session, user.id, pack_id)):
            raise ApiError(403, "not_entitled", f"Pack {pack_id} requires an entitlement")
    if pack.sha256 is None:
        raise ApiError(404, "pack_not_found", f"Pack {pack_id} has no samples to download")
    path = PackStorage(settings.pack_directory).get_pack_path(pack_id, pack.sha256)
    if not path.is_file():
        raise ApiError(503, "pack_unavailable", f"The file of pack {pack_id} is missing")
    return DownloadResponse(
        path,
        throttle,
        media_type=PACK_MEDIA_TYPE,
        headers={"ETag": f'"{pack.sha256}"', "Cache-Control": "private, no-store"},
    )


@router.get(
    PREVIEW_PATH,
    response_class=FileResponse,
    responses={
        200: {"description": "The sample.", "content": {PREVIEW_MEDIA_TYPE: BINARY_CONTENT}},
        **describe_errors({404: "`preview_not_found`: no preview has this hash."}),
    },
)
def download_preview(
    sha256: Annotated[str, Path(pattern="^[0-9a-f]{64}$")],
    settings: SettingsDependency,
    throttle: ThrottleDependency,
) -> FileResponse:
    """Sends the short public sample that a sound's `sampleUrl` names."""
    path = PackStorage(settings.pack_directory).get_preview_path(sha256)
    if not path.is_file():
        raise ApiError(404, "preview_not_found", f"No preview has the hash {sha256}")
    return DownloadResponse(
        path,
        throttle,
        media_type=PREVIEW_MEDIA_TYPE,
        headers={"ETag": f'"{sha256}"', "Cache-Control": "public, max-age=31536000, immutable"},
    )
