from unittest.mock import AsyncMock

import pytest

from labelight.body_limit import MAX_BODY_BYTES
from tests.support.api_server import get_error
from tests.support.receipts import send_receipt

MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"mutations": [',
    "not UTF-8": b'{"mutations": "\xff"}',
    "not an object": b"[]",
    "deeply nested": b"[" * 100_000,
    "huge number": b"9" * 10_000,
}


def put_body(phone, content):
    return phone.http.put("/sync", content=content, headers={"Content-Type": "application/json"})


def build_padded_body(byte_count):
    return b'{"mutations": []}'.ljust(byte_count)


def test_unknown_path_has_an_error_code(api):
    assert get_error(api.get("/unknown")) == (404, "not_found")


def test_unsupported_method_has_an_error_code(api):
    assert get_error(api.delete("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_body_is_an_invalid_request(phone, body):
    assert get_error(put_body(phone, body)) == (422, "invalid_request")


def test_validation_message_names_the_field(phone):
    assert phone.http.get("/sync?since=-1").json()["message"].startswith("query.since: ")


def test_body_at_the_limit_is_accepted(phone):
    assert put_body(phone, build_padded_body(MAX_BODY_BYTES)).status_code == 200


def test_body_past_the_limit_is_refused(phone):
    response = put_body(phone, build_padded_body(MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_past_the_limit_is_refused(phone):
    response = put_body(phone, iter([build_padded_body(MAX_BODY_BYTES), b" "]))

    assert get_error(response) == (413, "body_too_large")


def test_unexpected_exception_is_not_revealed(sign_in, start_api):
    verifier = AsyncMock()
    verifier.verify_receipt.side_effect = RuntimeError("private detail")

    response = send_receipt(sign_in(api=start_api(receipt_verifier=verifier)))

    assert get_error(response) == (500, "internal_error")
    assert "private detail" not in response.text
