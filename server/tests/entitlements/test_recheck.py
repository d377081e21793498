from datetime import UTC, datetime
from unittest.mock import AsyncMock

import pytest

from labelight.database import run_in_session
from labelight.entitlements.recheck import recheck_entitlements
from labelight.entitlements.verifier import InvalidReceiptError, StoreUnavailableError, Subscription
from tests.support.receipts import send_receipt

RENEWED = Subscription("monthly", trial_active=False, expires_at=datetime(2200, 1, 1, tzinfo=UTC))


@pytest.fixture(autouse=True)
def delete_other_entitlements(database):
    database.execute("DELETE FROM entitlements")


@pytest.fixture
def run_recheck(database_url):
    def run(**mock_options):
        verifier = AsyncMock()
        verifier.verify_receipt.configure_mock(**mock_options)
        run_in_session(database_url, lambda session: recheck_entitlements(session, verifier))
        return verifier.verify_receipt

    return run


def make_entitlements_due(database):
    database.execute("UPDATE entitlements SET verified_at = now() - interval '1 day'")


def test_renewal_is_found_as_soon_as_the_period_ends(phone, database, run_recheck):
    send_receipt(phone)
    database.execute("UPDATE entitlements SET expires_at = now()")

    run_recheck(return_value=RENEWED)

    assert phone.get_entitlement()["expiresAt"] == "2200-01-01T00:00:00.000Z"


def test_recently_verified_receipt_is_skipped(phone, run_recheck):
    send_receipt(phone)

    run_recheck().assert_not_called()


def test_operator_grant_is_skipped(sign_in, database, run_recheck):
    sign_in(is_premium=True)
    make_entitlements_due(database)

    run_recheck().assert_not_called()


def test_revoked_receipt_ends_premium(phone, database, run_recheck):
    send_receipt(phone)
    make_entitlements_due(database)

    run_recheck(side_effect=InvalidReceiptError("Refunded."))

    assert not phone.get_entitlement()["isPremium"]


def test_store_failure_keeps_premium_and_does_not_stop_the_run(sign_in, database, run_recheck):
    phones = [sign_in(), sign_in()]
    for phone in phones:
        send_receipt(phone)
    make_entitlements_due(database)

    verify_receipt = run_recheck(side_effect=StoreUnavailableError("Timed out."))

    assert verify_receipt.call_count == 2
    assert all(phone.get_entitlement()["isPremium"] for phone in phones)


def test_purchase_made_during_a_recheck_is_kept(phone, database, run_recheck):
    def purchase_and_revoke_old_receipt(receipt):
        send_receipt(phone, plan="yearly")
        raise InvalidReceiptError("Replaced.")

    send_receipt(phone)
    make_entitlements_due(database)

    run_recheck(side_effect=purchase_and_revoke_old_receipt)

    assert phone.get_entitlement()["plan"] == "yearly"
