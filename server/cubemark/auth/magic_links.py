"""Sign-in by mail. Every address gets a link, so no response reveals whether it has an account."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from cubemark.accounts.service import create_user, find_user, lock_user
from cubemark.auth.credentials import CredentialVerifier, InvalidLinkError
from cubemark.auth.rate_limits import ClientLimits, record_attempt
from cubemark.auth.schemas import MagicLinkRequest, MagicLinkVerification
from cubemark.auth.sessions import revoke_sessions
from cubemark.clock import get_utc_now
from cubemark.limits import MAGIC_LINK_LIFETIME, MAX_NAME_LENGTH
from cubemark.mail.outbox import enqueue_mail
from cubemark.models.accounts import MagicLink, User
from cubemark.models.mail import MailKind


def request_magic_link(session: Session, limits: ClientLimits, request: MagicLinkRequest) -> None:
    record_attempt(session, limits.get_magic_link_limits(request.email))
    link = MagicLink(email=request.email, client=request.client, expires_at=get_utc_now() + MAGIC_LINK_LIFETIME)
    session.add(link)
    session.flush()
    enqueue_mail(session, MailKind.MAGIC_LINK, link.id)


def redeem_magic_link(session: Session, verifier: CredentialVerifier, verification: MagicLinkVerification) -> User:
    """Return the account of the link's address, which is created if there is none."""
    link = verify_magic_link(verifier, verification)
    consume_magic_links(session, link)
    user = find_user(session, link.email)
    if user is None:
        display_name = link.email.partition("@")[0][:MAX_NAME_LENGTH]
        user = User(email=link.email, display_name=display_name, email_verified=True)
        create_user(session, user, verification.time_zone)
    elif not lock_user(session, user).email_verified:
        # Someone other than the address's owner may have registered the account.
        revoke_sessions(session, user)
        user.password_hash = None
        user.email_verified = True
    return user


def verify_magic_link(verifier: CredentialVerifier, verification: MagicLinkVerification) -> MagicLink:
    if verification.email is not None and verification.code is not None:
        is_unexpired = MagicLink.expires_at > get_utc_now()
        return verifier.verify_code(MagicLink, verification.email, verification.code, is_unexpired)
    return verifier.verify_token(MagicLink, verification.token or "")


def consume_magic_links(session: Session, link: MagicLink) -> None:
    """Delete every link of the address. The lock lets only one of two concurrent requests find `link`."""
    links = session.scalars(select(MagicLink).where(MagicLink.email == link.email).with_for_update()).all()
    if link not in links or link.expires_at <= get_utc_now():
        raise InvalidLinkError
    for used_link in links:
        session.delete(used_link)
