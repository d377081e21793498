"""The production settings, with a default for each required variable."""

from typing import Literal

from pydantic import Field, PositiveInt, SecretStr

from labelight.database import build_driver_url
from labelight.settings import ApiSettings, DatabaseUrl, WorkerSettings


def build_broker_url(database_url: str) -> str:
    """Select Celery's SQLAlchemy transport, which needs no server other than PostgreSQL."""
    return f"sqla+{build_driver_url(database_url).render_as_string(hide_password=False)}"


class DevelopmentSettings(ApiSettings, WorkerSettings):
    database_url: DatabaseUrl = "postgresql://localhost/labelight"
    celery_broker_url: str = Field(
        default_factory=lambda settings: build_broker_url(settings["database_url"])
    )
    jwt_secret: SecretStr = SecretStr("labelight-development-secret-that-production-refuses")

    smtp_host: str = "127.0.0.1"
    smtp_port: int = 1025
    smtp_sender: str = "Labelight <sign-in@labelight.test>"
    smtp_tls: Literal["starttls", "tls", "none"] = "none"

    # Every simulated phone connects from 127.0.0.1, and edits faster than a person does.
    sign_in_requests_per_client_per_hour: PositiveInt = 1_000_000
    requests_per_user_per_minute: PositiveInt = 1_000_000
