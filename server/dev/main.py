"""The development entry point of the API: `uvicorn dev.main:app`."""

import email_validator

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
