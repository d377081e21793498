"""Reads a bounded number of photos at once, off the event loop."""

import asyncio
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from threading import BoundedSemaphore

from labelight.errors import ApiError, ErrorCode
from labelight.labels.engine import OcrEngine
from labelight.labels.photo import decode_photo
from labelight.schemas import Language

WORKER_COUNT = 2
# Running and queued photos. The last of them must finish within the app's 30 s timeout.
POOL_CAPACITY = 2 * WORKER_COUNT
RETRY_AFTER_SECONDS = 3


class ReaderPool:
    def __init__(self, engine: OcrEngine, executor: ThreadPoolExecutor) -> None:
        self._engine = engine
        self._executor = executor
        self._slots = BoundedSemaphore(POOL_CAPACITY)

    async def read_ingredients(self, content: bytes, language: Language) -> str:
        """Decode and read a photo, or raise `reader_busy` at once if the pool is full."""
        if not self._slots.acquire(blocking=False):
            raise ApiError(
                ErrorCode.READER_BUSY,
                f"The label reader already has {POOL_CAPACITY} photos.",
                retry_after_seconds=RETRY_AFTER_SECONDS,
            )
        job = self._executor.submit(
            lambda: self._engine.read_ingredients(decode_photo(content), language)
        )
        # Cancelling a request does not stop its worker, so the job releases the slot.
        job.add_done_callback(lambda _: self._slots.release())
        return await asyncio.wrap_future(job)


@asynccontextmanager
async def open_reader_pool(engine: OcrEngine) -> AsyncIterator[ReaderPool]:
    executor = ThreadPoolExecutor(WORKER_COUNT, thread_name_prefix="label-reader")
    try:
        yield ReaderPool(engine, executor)
    finally:
        executor.shutdown(wait=False, cancel_futures=True)
