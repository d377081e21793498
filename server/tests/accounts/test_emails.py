import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from dev.processes import find_free_port
from tests.support.api_server import get_error
from tests.support.sign_in import request_code, verify_code
from tests.support.smtp_server import serve_smtp

EMAIL_UNAVAILABLE = (503, "email_unavailable")


def create_server_context(authority):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_context(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return create_server_context(authority)


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [({}, "Your Labelight sign-in code"), ({"language": "es"}, "Tu código de acceso a Labelight")],
)
def test_email_is_in_the_requested_language(api, inbox, email, fields, expected_text):
    request_code(api, email, **fields)

    message = inbox.latest_messages[email]
    assert message["Subject"] == expected_text
    assert message.get_content().startswith(expected_text)


def test_credentials_are_sent_after_starttls(start_api, trusted_context, email):
    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"labelight", b"password"))

    options = {"require_starttls": True, "auth_required": True, "authenticator": check_credentials}
    credentials = {"smtp_username": "labelight", "smtp_password": SecretStr("password")}
    with serve_smtp(tls_context=trusted_context, **options) as inbox:
        api = start_api({"smtp_port": inbox.port, "smtp_tls": "starttls", **credentials})
        request_code(api, email)

    assert email in inbox.latest_messages


def test_email_is_sent_over_implicit_tls(start_api, trusted_context, email):
    with serve_smtp(ssl_context=trusted_context) as inbox:
        request_code(start_api({"smtp_port": inbox.port, "smtp_tls": "tls"}), email)

    assert email in inbox.latest_messages


def test_starttls_never_falls_back_to_plain_text(start_api, email):
    response = request_code(start_api({"smtp_tls": "starttls"}), email)

    assert get_error(response) == EMAIL_UNAVAILABLE


def test_untrusted_certificate_is_refused(start_api, email):
    with serve_smtp(tls_context=create_server_context(trustme.CA())) as inbox:
        response = request_code(start_api({"smtp_port": inbox.port, "smtp_tls": "starttls"}), email)

    assert get_error(response) == EMAIL_UNAVAILABLE


def test_unresponsive_smtp_server_times_out(start_api, email, monkeypatch):
    monkeypatch.setattr("labelight.accounts.emails.SMTP_TIMEOUT_SECONDS", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        _, port = unresponsive_server.getsockname()
        response = request_code(start_api({"smtp_port": port}), email)

    assert get_error(response) == EMAIL_UNAVAILABLE


def test_smtp_outage_does_not_consume_the_rate_limit_of_the_address(start_api, email):
    port = find_free_port()
    api = start_api({"smtp_port": port, "codes_per_address_per_hour": 1})
    assert get_error(request_code(api, email)) == EMAIL_UNAVAILABLE

    with serve_smtp(port):
        assert request_code(api, email).status_code == 204


def test_failed_resend_keeps_the_previous_code_valid(api, start_api, inbox, email):
    request_code(api, email)

    request_code(start_api({"smtp_port": find_free_port()}), email)

    assert verify_code(api, email, inbox.read_code(email)).status_code == 200
