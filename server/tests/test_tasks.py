from datetime import timedelta

import pytest
from alembic import command

from dev.databases import build_alembic_config
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.processes import wait_until
from dev.settings import build_broker_url
from labelight.accounts.service import delete_expired_credentials
from labelight.database import run_in_session
from labelight.rate_limits import delete_expired_counters
from labelight.settings import WorkerSettings
from labelight.sync.queries import delete_expired_mutation_ids
from labelight.tasks import create_celery_app
from tests.support.commands import start_python
from tests.support.receipts import send_receipt
from tests.support.records import build_diet, build_mutation
from tests.support.sign_in import advance_code_age, request_code, verify_code

SELECT_DUE_ROWS = """
    SELECT FROM sign_in_codes WHERE expires_at < now() - interval '1 hour'
    UNION ALL SELECT FROM session_tokens WHERE expires_at < now() - interval '1 hour'
    UNION ALL SELECT FROM rate_limit_counters WHERE expires_at < now() - interval '1 hour'
    UNION ALL SELECT FROM applied_mutations WHERE applied_at < now() - interval '1 year'
    UNION ALL SELECT FROM entitlements WHERE verified_at < now() - interval '1 hour'
        AND user_id = %s
"""


def send_scheduled_tasks(database_url):
    settings = WorkerSettings(
        database_url=database_url, celery_broker_url=build_broker_url(database_url)
    )
    with create_celery_app(settings, receipt_verifier=FakeReceiptVerifier()) as app:
        for entry in app.conf.beat_schedule.values():
            app.send_task(entry["task"])


@pytest.fixture(autouse=True)
def unset_broker_variable(monkeypatch):
    """Celery would prefer a developer's own variable to the URL that it is given."""
    monkeypatch.delenv("CELERY_BROKER_URL", raising=False)


def test_worker_runs_every_scheduled_task(api, database, database_url, phone):
    request_code(api, phone.email)
    send_receipt(phone)
    phone.push_records(build_diet())
    advance_code_age(database, phone.email, timedelta(days=1))
    for statement in [
        "UPDATE session_tokens SET expires_at = '2020-01-01' WHERE user_id = %s",
        "UPDATE rate_limit_counters SET expires_at = '2020-01-01' WHERE subject = %s::text",
        "UPDATE applied_mutations SET applied_at = '2020-01-01' WHERE user_id = %s",
        "UPDATE entitlements SET verified_at = '2020-01-01' WHERE user_id = %s",
    ]:
        database.execute(statement, [phone.account_id])
    assert database.execute(SELECT_DUE_ROWS, [phone.account_id]).rowcount == 5

    send_scheduled_tasks(database_url)

    with start_python("-m", "celery", "-A", "dev.worker", "worker", DATABASE_URL=database_url):
        wait_until(lambda: database.execute(SELECT_DUE_ROWS, [phone.account_id]).rowcount == 0, 60)


def test_alembic_ignores_the_tables_of_the_broker(database, database_url):
    send_scheduled_tasks(database_url)
    assert database.execute("SELECT FROM kombu_message").rowcount > 0

    command.check(build_alembic_config(database_url))


def test_cleanup_keeps_unexpired_codes_and_tokens(api, database_url, inbox, phone):
    request_code(api, phone.email)

    run_in_session(database_url, delete_expired_credentials)

    assert verify_code(api, phone.email, inbox.read_code(phone.email)).status_code == 200
    assert phone.http.get("/sync").status_code == 200


def test_cleanup_keeps_unexpired_counters(database_url, sign_in, start_api):
    phone = sign_in(api=start_api({"requests_per_user_per_minute": 1}))
    phone.pull_page()

    run_in_session(database_url, delete_expired_counters)

    assert phone.http.get("/sync").status_code == 429


def test_cleanup_keeps_recent_mutation_ids(database_url, phone):
    mutations = [build_mutation(build_diet())]
    phone.send_mutations(mutations)
    phone.push_records(build_diet(deleted=True))

    run_in_session(database_url, delete_expired_mutation_ids)

    phone.send_mutations(mutations)
    assert phone.pull_live_records("diet") == []
