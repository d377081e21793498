"""Limits the size of request bodies.

FastAPI's `max_body_size` is not used because its response is plain text without an error code.
"""

from collections.abc import Collection

from fastapi import HTTPException, status
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 4 * 1024 * 1024


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI turns any other exception type that is raised while it reads a body into a 400.
        raise HTTPException(
            status.HTTP_413_CONTENT_TOO_LARGE, f"The request body exceeds {MAX_BODY_BYTES} bytes."
        )


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, exempt_paths: Collection[str]) -> None:
        self.app = app
        self.exempt_paths = exempt_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or self.is_exempt(scope):
            await self.app(scope, receive, send)
            return

        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)

    def is_exempt(self, scope: Scope) -> bool:
        return scope["path"].removeprefix(scope.get("root_path", "")) in self.exempt_paths
