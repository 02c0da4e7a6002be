"""Outgoing mail."""

from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

SMTP_TIMEOUT_SEC = 10


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    def __init__(self, smtp_url: str) -> None:
        self._url = urlsplit(smtp_url)

    async def send_message(self, message: EmailMessage) -> None:
        await aiosmtplib.send(
            message,
            hostname=self._url.hostname,
            port=self._url.port,
            username=self._url.username and unquote(self._url.username),
            password=self._url.password and unquote(self._url.password),
            use_tls=self._url.scheme == "smtps",
            timeout=SMTP_TIMEOUT_SEC,
        )
