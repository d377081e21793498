"""The error codes of the API, and the exception that carries one."""

from enum import StrEnum, auto
from typing import Any

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from labelight.schemas import Schema


class ErrorCode(StrEnum):
    """The stable identifier of an error. Clients branch on it, never on the message."""

    INVALID_CODE = auto()
    INVALID_TOKEN = auto()
    ACCOUNT_DELETED = auto()
    PREMIUM_REQUIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    RECORD_LIMIT_EXCEEDED = auto()
    BODY_TOO_LARGE = auto()
    PHOTO_TOO_LARGE = auto()
    NOT_AN_IMAGE = auto()
    INVALID_REQUEST = auto()
    INVALID_RECEIPT = auto()
    TOO_MANY_PIXELS = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    EMAIL_UNAVAILABLE = auto()
    READER_BUSY = auto()


STATUS_BY_CODE = {
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.PREMIUM_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.RECORD_LIMIT_EXCEEDED: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.PHOTO_TOO_LARGE: 413,
    ErrorCode.NOT_AN_IMAGE: 415,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_RECEIPT: 422,
    ErrorCode.TOO_MANY_PIXELS: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.EMAIL_UNAVAILABLE: 503,
    ErrorCode.READER_BUSY: 503,
}

# The errors of every endpoint that takes a JSON body.
BODY_ERRORS = (ErrorCode.INVALID_REQUEST, ErrorCode.BODY_TOO_LARGE)


class ErrorResponse(Schema):
    code: ErrorCode
    message: str = Field(description="Technical English, for developers.")
    mutation_indexes: list[int] | SkipJsonSchema[None] = Field(
        default=None, description="Every mutation that caused `PUT /sync` to refuse the batch."
    )


class ApiError(Exception):
    """An expected failure, which is sent to the client as an `ErrorResponse`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        retry_after_seconds: int | None = None,
        mutation_indexes: list[int] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status_code = STATUS_BY_CODE[code]
        self.retry_after_seconds = retry_after_seconds
        self.mutation_indexes = mutation_indexes


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of an endpoint that can fail with `codes`."""
    return {
        status: {
            "model": ErrorResponse,
            "description": ", ".join(code for code in codes if STATUS_BY_CODE[code] == status),
        }
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }
