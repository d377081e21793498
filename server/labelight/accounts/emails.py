"""The email that carries a sign-in code."""

import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from labelight.accounts.codes import CODE_LIFETIME_MINUTES
from labelight.errors import ApiError, ErrorCode
from labelight.schemas import Language
from labelight.settings import ApiSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 4

SUBJECTS: dict[Language, str] = {
    "en": "Your Labelight sign-in code",
    "es": "Tu código de acceso a Labelight",
}
BODIES: dict[Language, str] = {
    "en": (
        "Your Labelight sign-in code is:\n\n{code}\n\n"
        "It works once and expires in {minutes} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    ),
    "es": (
        "Tu código de acceso a Labelight es:\n\n{code}\n\n"
        "Solo sirve una vez y caduca en {minutes} minutos.\n"
        "Si no lo has pedido, puedes ignorar este correo.\n"
    ),
}


def build_code_email(sender: str, recipient: str, code: str, language: Language) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message.set_content(BODIES[language].format(code=code, minutes=CODE_LIFETIME_MINUTES))
    message["From"] = sender
    message["To"] = recipient
    # The code stays out of the subject, which mail servers log.
    message["Subject"] = SUBJECTS[language]
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.split("@")[-1])
    message["Content-Language"] = language
    return message


async def send_code_email(
    settings: ApiSettings, recipient: str, code: str, language: Language
) -> None:
    try:
        await aiosmtplib.send(
            build_code_email(settings.smtp_sender, recipient, code, language),
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value(),
            use_tls=settings.smtp_tls == "tls",
            start_tls=settings.smtp_tls == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # Only the type is logged, because an SMTP server's reply can quote the message.
        logger.warning("The sign-in email was not sent: %s", type(error).__name__)
        raise ApiError(
            ErrorCode.EMAIL_UNAVAILABLE, "The SMTP server did not accept the email."
        ) from None
