"""The development entry point of Celery: `celery -A dev.worker worker` and `beat`."""

import logging

from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.log_throttle import LogThrottle
from dev.settings import DevelopmentSettings
from labelight.settings import load_settings
from labelight.tasks import create_celery_app

app = create_celery_app(load_settings(DevelopmentSettings), receipt_verifier=FakeReceiptVerifier())
# One process is enough here, and this pool also runs on Windows.
app.conf.worker_pool = "solo"

# While PostgreSQL is down, the SQLAlchemy transport makes Celery log several errors per second.
logging.getLogger("celery.worker.consumer.consumer").addFilter(LogThrottle(interval_seconds=60))
