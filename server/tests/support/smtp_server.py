"""A real SMTP server that keeps the messages it receives."""

import email
import email.policy
import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class Inbox:
    def __init__(self, port):
        self.port = port
        self.latest_messages = {}

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.latest_messages.update(dict.fromkeys(envelope.rcpt_tos, message))
        return "250 OK"

    def read_code(self, recipient):
        return re.search(r"\b\d{6}\b", self.latest_messages[recipient].get_content()).group()


@contextmanager
def serve_smtp(port=None, **options):
    inbox = Inbox(port or find_free_port())
    controller = Controller(
        inbox, hostname="127.0.0.1", port=inbox.port, ready_timeout=30, **options
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
