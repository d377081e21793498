"""One temporary database, SMTP server and API for the whole run. Each test has its own accounts."""

import secrets
from contextlib import ExitStack

import psycopg
import pytest

from dev.accounts import create_account
from dev.databases import create_temporary_database
from dev.fake_ocr_engine import FakeOcrEngine
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.settings import DevelopmentSettings
from labelight.app import create_app
from tests.support.api_server import serve_app
from tests.support.phone import Phone
from tests.support.smtp_server import serve_smtp


def create_test_app(settings, **dependencies):
    fakes = {"ocr_engine": FakeOcrEngine(), "receipt_verifier": FakeReceiptVerifier()}
    return create_app(settings, **fakes | dependencies)


def generate_email():
    return f"{secrets.token_hex(8)}@example.com"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevelopmentSettings().database_url) as url:
        yield url


@pytest.fixture(scope="session")
def database(database_url):
    """A connection for the setup and assertions that the API does not offer."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def inbox():
    with serve_smtp() as inbox:
        yield inbox


@pytest.fixture(scope="session")
def settings(database_url, inbox):
    return DevelopmentSettings(
        database_url=database_url,
        smtp_host="127.0.0.1",
        smtp_port=inbox.port,
        smtp_tls="none",
        smtp_username=None,
    )


@pytest.fixture(scope="session")
def api(settings):
    """An HTTP client, without a token, of the shared API."""
    with serve_app(create_test_app(settings)) as client:
        yield client


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_api(settings, exit_stack):
    """Start another API on the same database, with other settings or `create_app` arguments."""

    def start(setting_overrides=None, **dependencies):
        app = create_test_app(settings.model_copy(update=setting_overrides), **dependencies)
        return exit_stack.enter_context(serve_app(app))

    return start


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def sign_in(api, settings, exit_stack):
    """Return a `Phone` of the account of `email`, by default a new account on the shared API."""

    def create_phone(email=None, *, api=api, is_premium=False):
        account = create_account(settings, email or generate_email(), is_premium=is_premium)
        phone = Phone(api.base_url, account)
        exit_stack.callback(phone.http.close)
        return phone

    return create_phone


@pytest.fixture
def phone(sign_in):
    return sign_in()
