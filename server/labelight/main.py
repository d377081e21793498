"""The production entry point of the API: `uvicorn labelight.main:app`."""

from labelight.app import create_app
from labelight.entitlements.verifier import RejectingReceiptVerifier
from labelight.labels.pp_ocr_engine import PpOcrEngine
from labelight.settings import ApiSettings, load_settings

app = create_app(
    load_settings(ApiSettings),
    ocr_engine=PpOcrEngine(),
    receipt_verifier=RejectingReceiptVerifier(),
)
