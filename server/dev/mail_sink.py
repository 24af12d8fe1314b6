"""An SMTP server on loopback that keeps its messages in memory."""

import email
import email.policy
import re
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from versine.accounts.schemas import CODE_LENGTH
from versine.schemas import ApiModel

LOOPBACK_HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 30


class ReceivedMail(ApiModel):
    to: str
    subject: str
    text: str
    code: str | None


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return int(server.getsockname()[1])


class MailSink:
    def __init__(self, on_mail: Callable[[ReceivedMail], None] | None = None) -> None:
        self.port = find_free_port()
        self.messages: list[ReceivedMail] = []
        self._on_mail = on_mail

    @contextmanager
    def serve(self, **controller_options: Any) -> Iterator[None]:
        controller = Controller(
            self,
            hostname=LOOPBACK_HOST,
            port=self.port,
            server_hostname="localhost",
            ready_timeout=START_TIMEOUT_SECONDS,
            **controller_options,
        )
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    # aiosmtpd finds the hook by this name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        text = message.get_content().replace("\r\n", "\n")
        code_match = re.search(rf"^\d{{{CODE_LENGTH}}}$", text, re.MULTILINE)
        mail = ReceivedMail(
            to=", ".join(envelope.rcpt_tos),
            subject=str(message["Subject"]),
            text=text,
            code=code_match and code_match.group(),
        )
        self.messages.append(mail)
        if self._on_mail:
            self._on_mail(mail)
        return "250 OK"
