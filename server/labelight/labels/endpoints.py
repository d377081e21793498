from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from labelight.accounts.dependencies import AUTHENTICATION_ERRORS
from labelight.dependencies import DatabaseSession
from labelight.entitlements.dependencies import PremiumUser
from labelight.errors import ApiError, ErrorCode, describe_errors
from labelight.labels.photo import MAX_PIXEL_COUNT
from labelight.labels.pool import ReaderPool
from labelight.labels.schemas import LabelResponse
from labelight.labels.upload import MAX_PHOTO_BYTES, MEDIA_TYPE, PHOTO_FIELD, receive_photo
from labelight.rate_limits import RateLimit, decrement_counter, enforce_rate_limit
from labelight.schemas import DEFAULT_LANGUAGE, Language

LABEL_RATE_LIMIT = RateLimit("labels_per_user", max_requests=60, window=timedelta(hours=1))

# FastAPI would read an `UploadFile` parameter before it checks the user, so the endpoint has
# no body parameter from which to generate this description.
PHOTO_SCHEMA = {
    "type": "string",
    "format": "binary",
    "description": f"JPEG, PNG or WebP; at most {MAX_PHOTO_BYTES} bytes, {MAX_PIXEL_COUNT} pixels.",
}
FORM_SCHEMA = {
    "type": "object",
    "required": [PHOTO_FIELD],
    "properties": {PHOTO_FIELD: PHOTO_SCHEMA},
}
REQUEST_BODY = {"required": True, "content": {MEDIA_TYPE: {"schema": FORM_SCHEMA}}}

router = APIRouter(tags=["labels"])


async def get_reader_pool(request: Request) -> ReaderPool:
    pool: ReaderPool = request.state.reader_pool
    return pool


@router.post(
    "/labels",
    openapi_extra={"requestBody": REQUEST_BODY},
    responses=describe_errors(
        *AUTHENTICATION_ERRORS,
        ErrorCode.PREMIUM_REQUIRED,
        ErrorCode.PHOTO_TOO_LARGE,
        ErrorCode.NOT_AN_IMAGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.TOO_MANY_PIXELS,
        ErrorCode.READER_BUSY,
    ),
)
async def read_label(
    request: Request,
    user: PremiumUser,
    session: DatabaseSession,
    pool: Annotated[ReaderPool, Depends(get_reader_pool)],
    language: Language = DEFAULT_LANGUAGE,
) -> LabelResponse:
    """Read the ingredient list from a photo, preferably in `language`. The photo is not stored."""
    await enforce_rate_limit(session, LABEL_RATE_LIMIT, str(user.id))
    content = await receive_photo(request)
    try:
        return LabelResponse(ingredients_text=await pool.read_ingredients(content, language))
    except ApiError as error:
        if error.code is ErrorCode.READER_BUSY:
            await decrement_counter(session, LABEL_RATE_LIMIT, str(user.id))
        raise
