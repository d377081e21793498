"""The development entry point of the API: `uvicorn dev.main:app`."""

import email_validator
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.settings import DevelopmentSettings
from labelight.app import create_app
from labelight.labels.pp_ocr_engine import PpOcrEngine
from labelight.settings import load_settings

# Accept addresses under the reserved .test domain.
email_validator.TEST_ENVIRONMENT = True

app = create_app(
    load_settings(DevelopmentSettings),
    ocr_engine=PpOcrEngine(),
    receipt_verifier=FakeReceiptVerifier(),
)

# The browser preview has another origin than the API. Phones need no CORS.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
