"""The one error shape, `{"error": {"code", "message"}}`, and the handlers that produce it."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from versine.schemas import ApiModel

MAX_BODY_BYTES = 256 * 1024
MAX_REPORTED_FIELD_COUNT = 5
MAX_FIELD_PATH_LENGTH = 100

logger = logging.getLogger(__name__)


class ErrorDetail(ApiModel):
    code: str
    message: str


class ErrorResponse(ApiModel):
    error: ErrorDetail


class ApiError(Exception):
    """A refusal. `code` is stable for programs; `message` is for developers."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        headers: Mapping[str, str] | None = None,
        extra_fields: Mapping[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers
        self.extra_fields = extra_fields or {}

    def to_response(self) -> JSONResponse:
        error = {"code": self.code, "message": self.message, **self.extra_fields}
        return JSONResponse({"error": error}, self.status_code, self.headers)


class RequestTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            413, "request_too_large", f"The request body must be at most {MAX_BODY_BYTES} bytes"
        )


def describe_errors(descriptions: Mapping[int, str]) -> dict[int | str, dict[str, Any]]:
    """Returns a route's OpenAPI `responses` for the given status codes."""
    return {
        status_code: {"model": ErrorResponse, "description": description}
        for status_code, description in descriptions.items()
    }


COMMON_RESPONSES = describe_errors(
    {
        413: f"`request_too_large`: the body exceeds {MAX_BODY_BYTES} bytes.",
        422: "`invalid_request`: the message names each invalid field.",
        503: "`service_unavailable`: the database is unavailable; retry later.",
    }
)


def describe_validation_error(error: RequestValidationError) -> str:
    """Names the fields and their rules. It omits the values, which can be passwords."""
    problems = []
    for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]:
        field_path = ".".join(str(part) for part in detail["loc"])[:MAX_FIELD_PATH_LENGTH]
        problems.append(f"{field_path}: {detail['msg']}")
    # A path or a message can quote a key that holds a lone surrogate, which UTF-8 cannot encode.
    return "; ".join(problems).encode(errors="replace").decode()


def convert_to_api_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            return ApiError(422, "invalid_request", describe_validation_error(error))
        case HTTPException(status_code=413):
            return RequestTooLargeError()
        case HTTPException(status_code=400):
            return ApiError(422, "invalid_request", "The request body cannot be parsed")
        case HTTPException():
            code = HTTPStatus(error.status_code).name.lower()
            return ApiError(error.status_code, code, error.detail, headers=error.headers)
        case OperationalError() | PoolTimeoutError():
            logger.error("The database is unavailable: %s", error)
            return ApiError(503, "service_unavailable", "The database is unavailable")
        case _:
            return ApiError(500, "internal_error", "The server failed to handle the request")


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    return convert_to_api_error(error).to_response()


def register_error_handlers(app: FastAPI) -> None:
    for error_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        OperationalError,
        PoolTimeoutError,
        Exception,
    ):
        app.add_exception_handler(error_class, handle_error)
