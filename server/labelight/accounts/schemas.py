from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from labelight.schemas import DEFAULT_LANGUAGE, Language, Schema


def normalize_email(email: str) -> str:
    """Return the lowercase ASCII form of `email`, or raise `ValueError` with the reason."""
    address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    # The standard library decodes such a word in the To header, which would change the address.
    if "=?" in address.local_part:
        raise ValueError("The address must not contain a MIME encoded word.")
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


EmailAddress = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(Schema):
    email: EmailAddress
    language: Language = DEFAULT_LANGUAGE


class VerifyRequest(Schema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(max_length=32), AfterValidator(remove_whitespace)]


class VerifyResponse(Schema):
    token: str
    account_id: UUID
    email: str
