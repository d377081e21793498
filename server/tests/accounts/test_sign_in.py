import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from pydantic import SecretStr

from tests.support.api_server import get_error
from tests.support.sign_in import advance_code_age, request_code, verify_code

INVALID_CODE = (401, "invalid_code")


@pytest.fixture
def code(api, inbox, email):
    request_code(api, email).raise_for_status()
    return inbox.read_code(email)


@pytest.fixture
def incorrect_code(code):
    return "111111" if code == "000000" else "000000"


def test_emailed_code_gives_a_valid_token(api, email, code):
    token = verify_code(api, email, code).json()["token"]

    assert api.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_address_is_compared_trimmed_and_without_case(api, inbox, phone):
    request_code(api, f" {phone.email.upper()}\n")

    account = verify_code(api, phone.email.title(), inbox.read_code(phone.email)).json()

    assert (account["accountId"], account["email"]) == (str(phone.account_id), phone.email)


def test_pasted_code_may_contain_spaces(api, email, code):
    assert verify_code(api, email, f" {code[:3]} {code[3:]} ").status_code == 200


def test_response_does_not_reveal_whether_an_account_exists(api, email, phone):
    responses = [request_code(api, email), request_code(api, phone.email)]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


@pytest.mark.parametrize(
    "address",
    [
        "",
        "ana",
        "ana@example",
        "=?utf-8?q?a=0D=0Ab?=@example.com",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b",
        "\0@a.es",
    ],
)
def test_malformed_address_is_refused(api, address):
    assert get_error(request_code(api, address)) == (422, "invalid_request")


def test_incorrect_code_is_refused(api, email, incorrect_code):
    assert get_error(verify_code(api, email, incorrect_code)) == INVALID_CODE


def test_code_of_another_address_is_refused(api, code, phone):
    assert get_error(verify_code(api, phone.email, code)) == INVALID_CODE


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(api, database, email, code, age_minutes, expected_status):
    advance_code_age(database, email, timedelta(minutes=age_minutes))

    assert verify_code(api, email, code).status_code == expected_status


def test_new_code_invalidates_the_previous_one(api, email, code, incorrect_code, monkeypatch):
    monkeypatch.setattr("labelight.accounts.codes.generate_code", lambda: incorrect_code)
    request_code(api, email)

    assert get_error(verify_code(api, email, code)) == INVALID_CODE


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(
    api, email, code, incorrect_code, failure_count, expected_status
):
    for _ in range(failure_count):
        verify_code(api, email, incorrect_code)

    assert verify_code(api, email, code).status_code == expected_status


def test_new_code_has_its_own_attempts(api, inbox, email, incorrect_code):
    for _ in range(5):
        verify_code(api, email, incorrect_code)
    request_code(api, email)

    assert verify_code(api, email, inbox.read_code(email)).status_code == 200


def test_concurrent_guesses_cannot_exceed_the_attempt_limit(
    api, database, email, code, incorrect_code
):
    with ThreadPoolExecutor(20) as executor:
        list(executor.map(lambda _: verify_code(api, email, incorrect_code), range(20)))

    row = database.execute("SELECT attempt_count FROM sign_in_codes WHERE email = %s", [email])
    assert row.fetchone() == (5,)
    assert get_error(verify_code(api, email, code)) == INVALID_CODE


def test_code_is_single_use_under_concurrent_requests(api, email, code):
    with ThreadPoolExecutor(4) as executor:
        statuses = executor.map(lambda _: verify_code(api, email, code).status_code, range(4))

    assert sorted(statuses) == [200, 401, 401, 401]


def test_stored_hash_is_useless_without_the_secret(start_api, email, code):
    other_secret = SecretStr("another-secret-of-at-least-32-characters")

    response = verify_code(start_api({"jwt_secret": other_secret}), email, code)

    assert get_error(response) == INVALID_CODE


def test_code_and_token_are_not_logged(api, inbox, email, caplog):
    caplog.set_level(logging.INFO)

    request_code(api, email)
    code = inbox.read_code(email)
    token = verify_code(api, email, code).json()["token"]
    api.get("/sync", headers={"Authorization": f"Bearer {token}"})

    assert "POST /auth/verify" in caplog.text
    assert code not in caplog.text
    assert token not in caplog.text
