"""Receives the photo of a multipart request in memory."""

from collections.abc import AsyncGenerator

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from labelight.errors import ApiError, ErrorCode

MEDIA_TYPE = "multipart/form-data"
PHOTO_FIELD = "photo"
MAX_PHOTO_BYTES = 4 * 1024 * 1024
# The body also holds the multipart boundaries and headers.
MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + 16 * 1024


class InMemoryMultiPartParser(MultiPartParser):
    # Starlette moves a file that exceeds this size to the disk.
    spool_max_size = MAX_UPLOAD_BYTES


async def receive_photo(request: Request) -> bytes:
    """Return the `photo` file's content, or raise `photo_too_large` or `invalid_request`."""
    if not request.headers.get("content-type", "").lower().startswith(MEDIA_TYPE):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"Content-Type must be {MEDIA_TYPE}.")
    _check_size(int(request.headers.get("content-length", 0)), MAX_UPLOAD_BYTES)
    parser = InMemoryMultiPartParser(request.headers, _stream_body(request), max_files=1)
    try:
        form = await parser.parse()
    except MultiPartException as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, error.message) from None
    except ClientDisconnect:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The client cancelled the upload.") from None
    try:
        photo = form.get(PHOTO_FIELD)
        if not isinstance(photo, UploadFile):
            raise ApiError(ErrorCode.INVALID_REQUEST, f"The form has no file named {PHOTO_FIELD}.")
        content = await photo.read()
    finally:
        await form.close()
    _check_size(len(content), MAX_PHOTO_BYTES)
    return content


async def _stream_body(request: Request) -> AsyncGenerator[bytes]:
    byte_count = 0
    async for chunk in request.stream():
        byte_count += len(chunk)
        _check_size(byte_count, MAX_UPLOAD_BYTES)
        yield chunk


def _check_size(byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, f"The photo exceeds {MAX_PHOTO_BYTES} bytes.")
