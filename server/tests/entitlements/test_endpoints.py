from datetime import UTC, datetime, timedelta
from unittest.mock import ANY

from tests.support.api_server import get_error
from tests.support.receipts import FUTURE, PAST, send_receipt

FREE = {
    "isPremium": False,
    "plan": "none",
    "trialActive": False,
    "expiresAt": None,
    "checkedAt": ANY,
}


def test_new_account_is_free(phone):
    assert phone.get_entitlement() == FREE


def test_receipt_grants_premium_on_every_phone_of_the_account(phone, sign_in):
    expected = {
        "isPremium": True,
        "plan": "yearly",
        "trialActive": True,
        "expiresAt": FUTURE,
        "checkedAt": ANY,
    }

    assert send_receipt(phone, plan="yearly").json() == expected
    assert sign_in(phone.email).get_entitlement() == expected


def test_receipt_grants_nothing_to_another_user(phone, sign_in):
    send_receipt(phone)

    assert sign_in().get_entitlement() == FREE


def test_expired_receipt_ends_premium(phone):
    send_receipt(phone)

    assert send_receipt(phone, expiresAt=PAST).json() == FREE | {"expiresAt": PAST}


def test_invalid_receipt_is_refused_and_keeps_the_entitlement(phone):
    send_receipt(phone)

    assert get_error(send_receipt(phone, issuer="unknown")) == (422, "invalid_receipt")
    assert phone.get_entitlement()["isPremium"]


def test_checked_at_is_the_time_of_the_response(phone, database):
    send_receipt(phone)
    database.execute(
        "UPDATE entitlements SET verified_at = %s WHERE user_id = %s", [PAST, phone.account_id]
    )

    checked_at = datetime.fromisoformat(phone.get_entitlement()["checkedAt"])

    assert datetime.now(UTC) - checked_at < timedelta(hours=1)
