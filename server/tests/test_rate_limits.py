from concurrent.futures import ThreadPoolExecutor

import pytest

from labelight.accounts.dependencies import identify_client
from tests.support.api_server import get_error
from tests.support.sign_in import request_code

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def limited_api(start_api):
    return start_api({"requests_per_user_per_minute": 1})


def guess_code_from(api, client_address):
    # Uvicorn trusts this header from a loopback peer, as it does behind a local reverse proxy.
    return api.post(
        "/auth/verify",
        json={"email": "nobody@example.com", "code": "000000"},
        headers={"X-Forwarded-For": client_address},
    )


def test_concurrent_code_requests_on_two_replicas_share_one_limit(api, start_api, email):
    replicas = [api, start_api()] * 6

    with ThreadPoolExecutor(12) as executor:
        statuses = executor.map(lambda replica: request_code(replica, email).status_code, replicas)

    assert sorted(statuses) == [204] * 10 + [429] * 2


def test_failed_sign_in_attempts_are_limited_per_client(start_api):
    api = start_api({"sign_in_requests_per_client_per_hour": 1})
    guess_code_from(api, "192.0.2.1")

    assert get_error(guess_code_from(api, "192.0.2.1")) == RATE_LIMITED
    assert get_error(guess_code_from(api, "192.0.2.2")) == (401, "invalid_code")


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_network(host, expected):
    assert identify_client(host) == expected


def test_request_past_the_limit_has_retry_after(limited_api, sign_in):
    phone = sign_in(api=limited_api)
    phone.pull_page()

    response = phone.http.get("/sync")

    assert get_error(response) == RATE_LIMITED
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_users_have_separate_limits(limited_api, sign_in):
    sign_in(api=limited_api).pull_page()

    assert sign_in(api=limited_api).http.get("/sync").status_code == 200


def test_new_window_starts_when_the_previous_one_ends(limited_api, sign_in, database):
    phone = sign_in(api=limited_api)
    phone.pull_page()

    database.execute("UPDATE rate_limit_counters SET expires_at = now()")

    assert [phone.http.get("/sync").status_code for _ in range(2)] == [200, 429]
