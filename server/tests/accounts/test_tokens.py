from datetime import timedelta

import jwt
import pytest

from labelight.app import create_api
from tests.support.api_server import get_error

INVALID_TOKEN = (401, "invalid_token")
PUBLIC_PATHS = {"/health", "/auth/request", "/auth/verify"}
PROTECTED_OPERATIONS = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


def pull_with_token(api, token):
    return api.get("/sync", headers={"Authorization": f"Bearer {token}"})


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_protected_operation_requires_a_token(api, method, path):
    assert get_error(api.request(method, path)) == INVALID_TOKEN


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_token_of_a_deleted_account_has_its_own_error_code(phone, method, path):
    phone.http.delete("/account")

    assert get_error(phone.http.request(method, path)) == (401, "account_deleted")


def test_malformed_token_is_refused(api):
    assert get_error(pull_with_token(api, "not.a.token")) == INVALID_TOKEN


def test_token_signed_with_another_secret_is_refused(api, phone):
    token = jwt.encode(read_claims(phone.token), jwt.Key.from_secret("x" * 32, "HS256"), "HS256")

    assert get_error(pull_with_token(api, token)) == INVALID_TOKEN


def test_unsigned_token_is_refused(api, phone):
    token = jwt.encode(read_claims(phone.token), None, "none")

    assert get_error(pull_with_token(api, token)) == INVALID_TOKEN


def test_expired_token_is_refused(sign_in, monkeypatch):
    monkeypatch.setattr("labelight.accounts.tokens.TOKEN_LIFETIME", timedelta(seconds=-1))

    assert get_error(sign_in().http.get("/sync")) == INVALID_TOKEN


def test_sign_out_revokes_the_token(phone):
    assert phone.http.post("/auth/sign-out").status_code == 204

    assert get_error(phone.http.get("/sync")) == INVALID_TOKEN


def test_sign_out_keeps_other_phones_signed_in(phone, sign_in):
    second_phone = sign_in(phone.email)

    phone.http.post("/auth/sign-out")

    assert second_phone.http.get("/sync").status_code == 200
