"""Outgoing e-mail."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Protocol

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    def send_message(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise MailDeliveryError."""


class SmtpSettings(BaseSettings):
    smtp_host: str = Field(min_length=1)
    smtp_sender: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")

    @field_validator("smtp_sender")
    @classmethod
    def validate_sender(cls, sender: str) -> str:
        local_part, _, domain = parseaddr(sender)[1].partition("@")
        if not local_part or not domain:
            raise ValueError("Expected an address such as Flipstack <hello@example.com>")
        return sender


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            with self._open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if settings.smtp_username:
                    password = settings.smtp_password.get_secret_value()
                    connection.login(settings.smtp_username, password)
                connection.send_message(message)
        except OSError as error:
            # The server's reply can quote the recipient, so only the error's type is kept.
            raise MailDeliveryError(
                f"SMTP delivery through {settings.smtp_host}:{settings.smtp_port} "
                f"failed with {type(error).__name__}"
            ) from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
