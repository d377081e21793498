"""The periodic Celery tasks. Their rules are in the service functions that they call."""

from celery import Celery
from celery.schedules import crontab

from labelight import rate_limits
from labelight.accounts import service as accounts
from labelight.database import run_in_session
from labelight.entitlements import recheck
from labelight.entitlements.verifier import ReceiptVerifier
from labelight.settings import WorkerSettings
from labelight.sync import queries as sync_queries


def create_celery_app(settings: WorkerSettings, *, receipt_verifier: ReceiptVerifier) -> Celery:
    app = Celery("labelight", broker=settings.celery_broker_url)
    app.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        worker_cancel_long_running_tasks_on_connection_loss=True,
    )

    @app.task(name="delete_expired_credentials", shared=False)
    def delete_expired_credentials() -> None:
        run_in_session(settings.database_url, accounts.delete_expired_credentials)

    @app.task(name="delete_expired_counters", shared=False)
    def delete_expired_counters() -> None:
        run_in_session(settings.database_url, rate_limits.delete_expired_counters)

    @app.task(name="delete_expired_mutation_ids", shared=False)
    def delete_expired_mutation_ids() -> None:
        run_in_session(settings.database_url, sync_queries.delete_expired_mutation_ids)

    @app.task(name="recheck_entitlements", shared=False)
    def recheck_entitlements() -> None:
        run_in_session(
            settings.database_url,
            lambda session: recheck.recheck_entitlements(session, receipt_verifier),
        )

    app.add_periodic_task(crontab(minute="*/10"), delete_expired_credentials.s())
    app.add_periodic_task(crontab(minute="*/10"), delete_expired_counters.s())
    app.add_periodic_task(crontab(minute="*/10"), delete_expired_mutation_ids.s())
    app.add_periodic_task(crontab(minute="*/10"), recheck_entitlements.s())
    return app
