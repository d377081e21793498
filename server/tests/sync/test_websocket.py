import json
from datetime import timedelta

import pytest

from tests.support.phone import connect_websocket, receive_close_code, receive_message
from tests.support.receipts import send_receipt
from tests.support.records import build_diet, build_mutation

CHANGED = {"type": "changed"}


def assert_no_message(websocket):
    with pytest.raises(TimeoutError):
        websocket.recv(timeout=0.3)


def test_first_message_is_sent_without_a_change(phone):
    with connect_websocket(phone.http) as websocket:
        websocket.send(json.dumps({"token": phone.token}))

        assert receive_message(websocket) == CHANGED


def test_each_push_on_another_replica_is_announced(phone, sign_in, start_api):
    second_phone = sign_in(phone.email, api=start_api())

    with phone.subscribe_to_updates() as websocket:
        for diet in ["vegan", "keto"]:
            second_phone.push_records(build_diet(diet=diet))
            assert receive_message(websocket) == CHANGED


def test_push_of_another_user_is_not_announced(phone, sign_in):
    with phone.subscribe_to_updates() as websocket:
        sign_in().push_records(build_diet())

        assert_no_message(websocket)


def test_resent_batch_is_not_announced(phone):
    mutations = [build_mutation(build_diet())]

    with phone.subscribe_to_updates() as websocket:
        phone.send_mutations(mutations)
        receive_message(websocket)

        phone.send_mutations(mutations)

        assert_no_message(websocket)


def test_entitlement_change_is_announced(phone):
    with phone.subscribe_to_updates() as websocket:
        send_receipt(phone)

        assert receive_message(websocket) == CHANGED


def test_resent_receipt_is_not_announced(phone):
    with phone.subscribe_to_updates() as websocket:
        send_receipt(phone)
        receive_message(websocket)

        send_receipt(phone)

        assert_no_message(websocket)


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not JSON", b"\xff"])
def test_first_message_without_a_valid_token_closes_with_4401(api, message):
    with connect_websocket(api) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_client_that_sends_nothing_is_disconnected(api, monkeypatch):
    monkeypatch.setattr("labelight.sync.websocket.FIRST_MESSAGE_TIMEOUT_SECONDS", 0.05)

    with connect_websocket(api) as websocket:
        assert receive_close_code(websocket) == 1008


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
def test_invalidated_token_closes_with_4401(phone, method, path):
    with phone.subscribe_to_updates() as websocket:
        phone.http.request(method, path)

        assert receive_close_code(websocket) == 4401


def test_token_expiry_closes_with_4401(sign_in, monkeypatch):
    monkeypatch.setattr("labelight.accounts.tokens.TOKEN_LIFETIME", timedelta(seconds=3))

    with sign_in().subscribe_to_updates() as websocket:
        assert receive_close_code(websocket) == 4401


def test_sign_out_of_another_phone_keeps_the_connection(phone, sign_in):
    with phone.subscribe_to_updates() as websocket:
        sign_in(phone.email).http.post("/auth/sign-out")
        phone.push_records(build_diet())

        assert receive_message(websocket) == CHANGED


def test_rate_limited_user_is_told_to_retry(sign_in, start_api):
    phone = sign_in(api=start_api({"requests_per_user_per_minute": 1}))
    phone.pull_page()

    with connect_websocket(phone.http) as websocket:
        websocket.send(json.dumps({"token": phone.token}))

        assert receive_close_code(websocket) == 1013
