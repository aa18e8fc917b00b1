import re
from dataclasses import dataclass
from email.message import EmailMessage

from cubemark.mail.outbox import deliver_due_mail
from tests.support.factories import build_actor


@dataclass
class ReceivedMail:
    message: EmailMessage

    @property
    def text(self):
        return self.message.get_body(["plain"]).get_content()

    @property
    def html(self):
        return self.message.get_body(["html"]).get_content()

    @property
    def token(self):
        return re.search(r"#token=([\w-]+)", self.text)[1]

    @property
    def code(self):
        return re.search(r"^Code: (\d{6})\s", self.text, re.MULTILINE)[1]

    @property
    def wrong_code(self):
        return f"{(int(self.code) + 1) % 10**6:06}"


def select_mail(messages, recipient):
    return [ReceivedMail(message) for message in messages if message["To"] == recipient]


class RecordingMailer:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)


class Mailbox:
    """Runs the delivery job, then reads what the context's mailer received."""

    def __init__(self, context):
        self._context = context

    def read_all(self, recipient):
        deliver_due_mail(self._context)
        return select_mail(self._context.mailer.messages, recipient)

    def read_latest(self, recipient):
        return self.read_all(recipient)[-1]


def request_magic_mail(client, mailbox, email, /, **fields):
    assert client.post("/auth/magic", json={"email": email, **fields}).status_code == 202
    return mailbox.read_latest(email)


def sign_in_by_magic_link(client, mailbox, email):
    token = request_magic_mail(client, mailbox, email).token
    return build_actor(client, client.post("/auth/magic/verify", json={"token": token}))
