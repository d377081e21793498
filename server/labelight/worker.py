"""The production entry point of Celery: `celery -A labelight.worker worker` and `beat`."""

from labelight.entitlements.verifier import RejectingReceiptVerifier
from labelight.settings import WorkerSettings, load_settings
from labelight.tasks import create_celery_app

app = create_celery_app(load_settings(WorkerSettings), receipt_verifier=RejectingReceiptVerifier())
