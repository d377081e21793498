"""The production entry point of the API: `uvicorn labelight.main:app`."""

from labelight.app import create_app
from labelight.entitlements.verifier import RejectingReceiptVerifier
from labelight.settings import ApiSettings, load_settings

app = create_app(load_settings(ApiSettings), receipt_verifier=RejectingReceiptVerifier())
