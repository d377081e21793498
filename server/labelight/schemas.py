"""The base class and field types of all request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, PlainSerializer
from pydantic.alias_generators import to_camel

Language = Literal["en", "es"]
DEFAULT_LANGUAGE: Language = "en"


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, frozen=True
    )


def normalize_timestamp(value: datetime) -> datetime:
    """Convert to UTC and truncate to milliseconds, the precision of a JavaScript date."""
    try:
        utc_value = value.astimezone(UTC)
    except OverflowError:
        raise ValueError("the year in UTC must be from 1 to 9999") from None
    return utc_value.replace(microsecond=utc_value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
]

# PostgreSQL cannot store the NUL character in a text column.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
