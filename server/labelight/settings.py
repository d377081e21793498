"""Environment variables, grouped so that each process requires only those that it uses."""

from contextlib import suppress
from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, Field, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

DEFAULT_DATABASE_TIMEOUT_SECONDS = 15
MIN_SECRET_LENGTH = 32
PLACEHOLDER_SECRET_MARKERS = ("development", "changeme", "change-me", "changethis")


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH:
        raise ValueError(f"must have at least {MIN_SECRET_LENGTH} characters")
    if any(marker in value.lower() for marker in PLACEHOLDER_SECRET_MARKERS):
        raise ValueError("must not be a development or placeholder secret")
    return secret


def validate_database_url(url: str) -> str:
    with suppress(ArgumentError, ValueError):
        if make_url(url).drivername in ("postgresql", "postgres"):
            return url
    raise ValueError("must have the form postgresql://user:password@host:port/database")


DatabaseUrl = Annotated[str, AfterValidator(validate_database_url), Field(repr=False)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl


class WorkerSettings(DatabaseSettings):
    celery_broker_url: str = Field(repr=False)


class ApiSettings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, AfterValidator(validate_secret)]
    database_timeout_seconds: PositiveInt = DEFAULT_DATABASE_TIMEOUT_SECONDS

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_sender: str
    smtp_tls: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    codes_per_address_per_hour: PositiveInt = 10
    sign_in_requests_per_client_per_hour: PositiveInt = 200
    requests_per_user_per_minute: PositiveInt = 1200


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
