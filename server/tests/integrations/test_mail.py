import asyncio
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from cutshot.integrations.mail import Email, MailUnavailableError, SmtpMailer

EMAIL = Email("ana@example.com", "Subject", "Body", "Open", "https://cutshot.example/open")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
async def received_messages(settings):
    handler = RecordingHandler()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    ) as server:
        settings.smtp_port = server.sockets[0].getsockname()[1]
        settings.smtp_security = "none"
        yield handler.messages


async def test_sign_in_code_arrives_by_smtp(settings, received_messages, runtime, anonymous):
    runtime.integrations = replace(runtime.integrations, mailer=SmtpMailer(settings))
    await anonymous.post_json("/api/auth/emails", {"email": "ana@example.com"})

    code = received_messages[0]["Subject"][:6]
    session = await anonymous.post_json("/api/auth/code", {"email": "ana@example.com", "code": code})

    assert session["user"]["email"] == "ana@example.com"


async def test_line_break_in_subject_adds_no_header(settings, received_messages):
    await SmtpMailer(settings).send_email(replace(EMAIL, subject="Open\r\nBcc: other@example.com"))

    assert received_messages[0]["Bcc"] is None


async def test_markup_in_body_stays_text(settings, received_messages):
    await SmtpMailer(settings).send_email(replace(EMAIL, body="<b>Café</b>"))

    assert "&lt;b&gt;Café" in received_messages[0].get_body(["html"]).get_content()


async def test_starttls_setting_refuses_plaintext_server(settings, received_messages):
    settings.smtp_security = "starttls"

    with pytest.raises(MailUnavailableError):
        await SmtpMailer(settings).send_email(EMAIL)
