"""The mail transport."""

import smtplib
import ssl
from email.message import EmailMessage
from typing import Protocol

from cubemark.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise `OSError`, which includes `smtplib.SMTPException`."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # Without an explicit context, smtplib does not verify certificates.
        self._tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)

    def send_message(self, message: EmailMessage) -> None:
        with self._connect() as connection:
            if self._settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if self._settings.smtp_username:
                connection.login(self._settings.smtp_username, self._settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
