"""Outgoing email."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from cutshot.core.errors import UnavailableError
from cutshot.core.schemas import collapse_whitespace
from cutshot.core.settings import Settings
from cutshot.core.templates import render_template

# Below the app's 15-second request timeout, so that the app receives the 503.
SMTP_TIMEOUT_SECONDS = 8


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str
    action_label: str
    action_url: str


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Raise MailUnavailableError when the email was not accepted."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.settings.mail_sender
        message["To"] = email.recipient
        message["Subject"] = collapse_whitespace(email.subject)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(f"{email.body}\n\n{email.action_label}: {email.action_url}\n")
        message.add_alternative(render_template("email.html", email=email), subtype="html")
        return message

    async def send_email(self, email: Email) -> None:
        settings = self.settings
        try:
            await aiosmtplib.send(
                self.build_message(email),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                start_tls=settings.smtp_security == "starttls",
                use_tls=settings.smtp_security == "tls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The SMTP reply can quote the recipient, so only the exception type is kept.
            raise MailUnavailableError(f"SMTP delivery failed with {type(error).__name__}") from None
