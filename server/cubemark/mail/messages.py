"""The content of magic-link and invite mails."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import urlsplit
from uuid import UUID

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy.orm import Session

from cubemark.auth.credentials import issue_credentials
from cubemark.clock import get_utc_now
from cubemark.limits import INVITE_LIFETIME, MAGIC_LINK_LIFETIME
from cubemark.models.accounts import MagicLink
from cubemark.models.mail import MailKind, OutboxEntry
from cubemark.models.workspaces import Invite, InviteStatus, Role
from cubemark.settings import Settings

TEMPLATES = Environment(
    loader=PackageLoader("cubemark.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)
ROLE_PHRASES = {Role.OWNER: "an owner", Role.ADMIN: "an admin", Role.MEMBER: "a member", Role.VIEWER: "a viewer"}


@dataclass(frozen=True)
class MailContent:
    recipient: str
    subject: str
    introduction: str
    action_label: str
    url: str
    code: str
    footnote: str


def compose_message(session: Session, settings: Settings, entry: OutboxEntry) -> EmailMessage | None:
    """Issue new credentials and return the mail that carries them, or None if they can no longer be used."""
    compose_content = compose_magic_link if entry.kind is MailKind.MAGIC_LINK else compose_invite
    content = compose_content(session, settings, entry.target_id)
    return render_message(settings, content) if content else None


def compose_magic_link(session: Session, settings: Settings, link_id: UUID) -> MailContent | None:
    link = session.get(MagicLink, link_id, with_for_update=True)
    if link is None or link.expires_at <= get_utc_now():
        return None
    credentials = issue_credentials(settings, link)
    return MailContent(
        recipient=link.email,
        subject="Sign in to Cubemark",
        introduction=f"Use this link to sign in as {link.email}.",
        action_label="Sign in",
        url=f"{settings.panel_url}/magic#token={credentials.token}&client={link.client}",
        code=credentials.code,
        footnote=(
            f"The link and the code work once, within {MAGIC_LINK_LIFETIME.seconds // 60} minutes of your request. "
            "If you did not ask to sign in, you can ignore this email."
        ),
    )


def compose_invite(session: Session, settings: Settings, invite_id: UUID) -> MailContent | None:
    invite = session.get(Invite, invite_id, with_for_update=True)
    if invite is None or invite.status is not InviteStatus.PENDING:
        return None
    credentials = issue_credentials(settings, invite)
    inviter_name = invite.inviter.display_name if invite.inviter else "An admin"
    return MailContent(
        recipient=invite.email,
        subject=f"Join {invite.workspace.name} on Cubemark",
        introduction=(
            f"{inviter_name} invited you to {invite.workspace.name} as {ROLE_PHRASES[invite.role]}. "
            "Cubemark measures cargo, works out dimensional weight and documents damage."
        ),
        action_label="Open the invite",
        url=f"{settings.panel_url}/invite#token={credentials.token}",
        code=credentials.code,
        footnote=(
            f"The invite is for {invite.email} and expires after {INVITE_LIFETIME.days} days. "
            "If you were not expecting it, you can ignore this email."
        ),
    )


def render_message(settings: Settings, content: MailContent) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    # Not every SMTP server accepts a non-ASCII address. A domain has an ASCII form, and a local part has none.
    message["To"] = validate_email(content.recipient, check_deliverability=False).ascii_email or content.recipient
    # The email package would decode an RFC 2047 encoded word in a workspace name, line breaks included.
    message["Subject"] = content.subject.replace("=?", "= ?")
    message["Date"] = format_datetime(get_utc_now())
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.panel_url).hostname)
    message["Auto-Submitted"] = "auto-generated"
    text = TEMPLATES.get_template("message.txt").render(content=content)
    html = TEMPLATES.get_template("message.html").render(content=content)
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message
