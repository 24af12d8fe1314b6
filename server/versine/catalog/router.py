"""GET /catalog."""

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from versine.catalog.response_cache import CatalogResponseCache
from versine.catalog.schemas import Catalog

router = APIRouter(tags=["catalog"])


@router.get("/catalog", response_model=Catalog)
def get_catalog(request: Request, since: Annotated[int, Query(ge=0)] = 0) -> Response:
    """Lists the packs and sounds that changed after version `since`.

    If `since` is ahead of the server, the response is the whole catalogue with its lower version.
    """
    cache: CatalogResponseCache = request.app.state.catalog_response_cache
    body = cache.get_body(since)
    headers = {"Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(body.gzipped_json, headers=headers, media_type="application/json")
    return Response(body.json, headers=headers, media_type="application/json")
