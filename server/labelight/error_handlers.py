"""Converts every exception into an `ErrorResponse`."""

import logging
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from labelight.database import DATABASE_UNAVAILABLE_ERRORS
from labelight.errors import ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

DATABASE_RETRY_AFTER_SECONDS = 5
MAX_MESSAGE_LENGTH = 300
CODE_BY_HTTP_STATUS = {
    status.HTTP_404_NOT_FOUND: ErrorCode.NOT_FOUND,
    status.HTTP_405_METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    status.HTTP_413_CONTENT_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(error: ApiError) -> Response:
    body = ErrorResponse(
        code=error.code, message=error.message, mutation_indexes=error.mutation_indexes
    )
    response = JSONResponse(body.model_dump(exclude_none=True), error.status_code)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.status_code == status.HTTP_401_UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def handle_api_error(_request: Request, error: ApiError) -> Response:
    return build_error_response(error)


async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
    code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    response = build_error_response(ApiError(code, error.detail))
    response.headers.update(error.headers or {})
    return response


def find_invalid_mutation_indexes(error: RequestValidationError) -> list[int]:
    indexes = set()
    for problem in error.errors():
        match problem["loc"]:
            case ("body", "mutations", int(index), *_):
                indexes.add(index)
    return sorted(indexes)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    first_problem = error.errors()[0]
    field_path = ".".join(str(part) for part in first_problem["loc"])
    return build_error_response(
        ApiError(
            ErrorCode.INVALID_REQUEST,
            f"{field_path}: {first_problem['msg']}"[:MAX_MESSAGE_LENGTH],
            mutation_indexes=find_invalid_mutation_indexes(error) or None,
        )
    )


async def handle_database_error(_request: Request, error: Exception) -> Response:
    logger.warning("PostgreSQL is unavailable: %s", error)
    return build_error_response(
        ApiError(
            ErrorCode.SERVICE_UNAVAILABLE,
            "The database is unavailable.",
            retry_after_seconds=DATABASE_RETRY_AFTER_SECONDS,
        )
    )


async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
    """Starlette raises the exception again after this response, so that uvicorn logs it."""
    return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error."))


EXCEPTION_HANDLERS: dict[
    int | type[Exception], Callable[[Request, Any], Coroutine[Any, Any, Response]]
] = {
    ApiError: handle_api_error,
    HTTPException: handle_http_exception,
    RequestValidationError: handle_validation_error,
    **dict.fromkeys(DATABASE_UNAVAILABLE_ERRORS, handle_database_error),
    Exception: handle_unexpected_error,
}
