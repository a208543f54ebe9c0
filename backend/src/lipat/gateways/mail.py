from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from lipat.config import Settings
from lipat.errors import UnavailableError

SMTP_TIMEOUT_SECONDS = 8
IMPLICIT_TLS_PORT = 465


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    """Both methods raise `UnavailableError` when the mail server fails."""

    async def send_mail(self, mail: Mail) -> None: ...

    async def check_connection(self) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        message = EmailMessage()
        message["From"] = self._settings.mail_sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        # Large mail providers refuse a message without these two headers.
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.body)
        async with self._open_connection() as client:
            await client.send_message(message)

    async def check_connection(self) -> None:
        async with self._open_connection() as client:
            await client.noop()

    @asynccontextmanager
    async def _open_connection(self) -> AsyncIterator[aiosmtplib.SMTP]:
        settings = self._settings
        try:
            async with aiosmtplib.SMTP(
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_port == IMPLICIT_TLS_PORT,
                timeout=SMTP_TIMEOUT_SECONDS,
            ) as client:
                yield client
        except (aiosmtplib.SMTPException, OSError) as error:
            raise UnavailableError("mail_unavailable") from error
