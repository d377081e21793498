"""Assembles the FastAPI application from the dependencies that an entry point passes in."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from labelight import health
from labelight.accounts import endpoints as accounts
from labelight.body_limit import BodyLimitMiddleware
from labelight.database import open_database
from labelight.entitlements import endpoints as entitlements
from labelight.entitlements.verifier import ReceiptVerifier
from labelight.error_handlers import EXCEPTION_HANDLERS
from labelight.labels import endpoints as labels
from labelight.labels.engine import OcrEngine
from labelight.labels.pool import open_reader_pool
from labelight.notifications import open_change_listener
from labelight.settings import ApiSettings
from labelight.sync import endpoints as sync
from labelight.sync import websocket as sync_websocket


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Declare the routes. Without `lifespan`, the result only serves to export OpenAPI."""
    api = FastAPI(
        title="Labelight",
        version=version("labelight"),
        lifespan=lifespan,
        exception_handlers=EXCEPTION_HANDLERS,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        # Both documentation pages would load scripts from a third party's host.
        docs_url=None,
        redoc_url=None,
    )
    # POST /labels enforces its own limit, which has its own error code.
    api.add_middleware(BodyLimitMiddleware, exempt_paths={"/labels"})
    api.include_router(health.router)
    api.include_router(accounts.router)
    api.include_router(sync.router)
    api.include_router(sync_websocket.router)
    api.include_router(entitlements.router)
    api.include_router(labels.router)
    return api


def create_app(
    settings: ApiSettings, *, ocr_engine: OcrEngine, receipt_verifier: ReceiptVerifier
) -> FastAPI:
    @asynccontextmanager
    async def open_resources(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        timeout_seconds = settings.database_timeout_seconds
        async with (
            open_database(settings.database_url, timeout_seconds) as session_factory,
            open_change_listener(settings.database_url, timeout_seconds) as change_listener,
            open_reader_pool(ocr_engine) as reader_pool,
        ):
            # Dependencies read these from `request.state`.
            yield {
                "settings": settings,
                "session_factory": session_factory,
                "change_listener": change_listener,
                "reader_pool": reader_pool,
                "receipt_verifier": receipt_verifier,
            }

    return create_api(open_resources)
