"""The production settings and entry points."""

import secrets

import pytest

from dev.processes import find_free_port, is_port_open, wait_until
from dev.settings import DevelopmentSettings
from labelight.settings import ApiSettings, load_settings
from tests.support.api_server import create_http_client, get_error
from tests.support.commands import run_python, start_python
from tests.support.receipts import build_receipt
from tests.support.sign_in import request_code, verify_code

DEVELOPMENT_SECRET = DevelopmentSettings.model_fields["jwt_secret"].default.get_secret_value()


@pytest.fixture
def variables(database_url, inbox):
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": secrets.token_hex(32),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(inbox.port),
        "SMTP_SENDER": "sign-in@example.com",
        "SMTP_TLS": "none",
    }


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "s" * 31),
        ("JWT_SECRET", DEVELOPMENT_SECRET),
        ("DATABASE_URL", "mysql://ana:hunter2@127.0.0.1/labelight"),
        ("DATABASE_URL", "postgresql://ana:hunter2@127.0.0.1:port/labelight"),
        ("SMTP_TLS", "optional"),
    ],
)
def test_invalid_setting_is_named_without_its_value(variables, monkeypatch, name, value):
    for variable in (variables | {name: value}).items():
        monkeypatch.setenv(*variable)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings(ApiSettings)

    assert not value or value not in str(exit_info.value)


def test_api_refuses_to_start_with_the_development_secret(variables):
    result = run_python(
        "-c", "import labelight.main", **variables | {"JWT_SECRET": DEVELOPMENT_SECRET}
    )

    assert result.returncode == 1
    assert result.stderr.startswith("Invalid settings. JWT_SECRET")


def test_api_signs_in_and_accepts_no_development_receipt(variables, inbox, email):
    port = find_free_port()
    with (
        start_python("-m", "uvicorn", "labelight.main:app", f"--port={port}", **variables),
        create_http_client(f"http://127.0.0.1:{port}") as api,
    ):
        wait_until(lambda: is_port_open(port), timeout_seconds=60)
        request_code(api, email)
        token = verify_code(api, email, inbox.read_code(email)).json()["token"]
        api.headers["Authorization"] = f"Bearer {token}"

        response = api.put("/entitlement", json={"receipt": build_receipt()})

    assert get_error(response) == (422, "invalid_receipt")


def test_worker_and_commands_import_neither_ocr_libraries_nor_dev(database_url):
    script = "import sys, labelight.app, labelight.cli, labelight.worker; print(*sys.modules)"

    result = run_python("-c", script, DATABASE_URL=database_url, CELERY_BROKER_URL="memory://")

    assert result.returncode == 0, result.stderr
    assert {"dev", "onnxruntime", "rapidocr", "cv2"} & set(result.stdout.split()) == set()
