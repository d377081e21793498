"""The WebSocket that tells a user's phones to pull. It carries no data."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from labelight.accounts.dependencies import authenticate_request
from labelight.accounts.tokens import TokenClaims, decode_token, load_token_owner
from labelight.database import DATABASE_UNAVAILABLE_ERRORS, SessionFactory
from labelight.dependencies import Settings
from labelight.errors import ApiError, ErrorCode
from labelight.notifications import ChangeListener
from labelight.settings import ApiSettings
from labelight.sync.schemas import SubscribeMessage

FIRST_MESSAGE_TIMEOUT_SECONDS = 10
WS_4401_UNAUTHORIZED = 4401

router = APIRouter()


@router.websocket("/sync/updates")
async def stream_updates(websocket: WebSocket, settings: Settings) -> None:
    await websocket.accept()
    try:
        first_message = await asyncio.wait_for(websocket.receive(), FIRST_MESSAGE_TIMEOUT_SECONDS)
    except TimeoutError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    if first_message["type"] == "websocket.disconnect":
        return

    async with asyncio.TaskGroup() as task_group:
        sender = task_group.create_task(
            serve_subscription(websocket, settings, first_message.get("text") or "")
        )
        await wait_for_disconnect(websocket)
        sender.cancel()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def serve_subscription(websocket: WebSocket, settings: ApiSettings, message: str) -> None:
    """Send notifications until an error, and close with the code that stands for that error."""
    with suppress(WebSocketDisconnect):
        try:
            claims = decode_token(settings.jwt_secret, parse_token(message))
            await send_notifications(websocket, settings, claims)
        except ApiError as error:
            is_unauthorized = error.status_code == status.HTTP_401_UNAUTHORIZED
            close_code = WS_4401_UNAUTHORIZED if is_unauthorized else status.WS_1013_TRY_AGAIN_LATER
            await websocket.close(close_code, error.code)
        except DATABASE_UNAVAILABLE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, ErrorCode.SERVICE_UNAVAILABLE)


def parse_token(message: str) -> str:
    try:
        return SubscribeMessage.model_validate_json(message).token
    except ValidationError:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The first message has no token.") from None


async def send_notifications(
    websocket: WebSocket, settings: ApiSettings, claims: TokenClaims
) -> None:
    session_factory: SessionFactory = websocket.state.session_factory
    change_listener: ChangeListener = websocket.state.change_listener
    with change_listener.subscribe(claims.user_id) as changed:
        async with session_factory() as session:
            await authenticate_request(session, settings, claims)
        while True:
            await websocket.send_json({"type": "changed"})
            await wait_for_change(changed, claims.expires_at)
            # The change may have been a sign-out or the account's deletion.
            async with session_factory() as session:
                await load_token_owner(session, claims)


async def wait_for_change(changed: asyncio.Event, token_expires_at: datetime) -> None:
    remaining_lifetime = token_expires_at - datetime.now(UTC)
    try:
        await asyncio.wait_for(changed.wait(), remaining_lifetime.total_seconds())
    except TimeoutError:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The token has expired.") from None
    changed.clear()
