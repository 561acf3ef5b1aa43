from cutshot.integrations.mail import Email, MailUnavailableError


class InMemoryMailer:
    def __init__(self) -> None:
        self.emails: list[Email] = []
        self.is_available = True

    async def send_email(self, email: Email) -> None:
        if not self.is_available:
            raise MailUnavailableError("InMemoryMailer.is_available is false")
        self.emails.append(email)
