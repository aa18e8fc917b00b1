"""The mail outbox. A request only stores an entry; a job sends it, and retries until its link has expired."""

import logging
import smtplib
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from cubemark.clock import get_utc_now
from cubemark.context import AppContext
from cubemark.mail.messages import compose_message
from cubemark.models.mail import MailKind, OutboxEntry

logger = logging.getLogger(__name__)

# Longer than any SMTP exchange, so another process takes over an entry only if its sender died.
LEASE_DURATION = timedelta(minutes=3)
RETRY_DELAY_STEP = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=1)
# The RFC 3463 status class of a permanently invalid address.
BAD_ADDRESS_STATUS_PREFIX = b"5.1."
# These can be specific to one message, so they must not delay the others.
MESSAGE_ERRORS = (smtplib.SMTPRecipientsRefused, smtplib.SMTPDataError, smtplib.SMTPNotSupportedError)


def enqueue_mail(session: Session, kind: MailKind, target_id: UUID) -> None:
    """Replace any unsent mail for the same target, whose link the new mail would invalidate."""
    session.execute(delete(OutboxEntry).where(OutboxEntry.target_id == target_id))
    session.add(OutboxEntry(kind=kind, target_id=target_id))


def deliver_due_mail(context: AppContext) -> None:
    """Send due entries until none is left or the SMTP server is unavailable."""
    while True:
        with context.session_factory() as session:
            entry = claim_entry(session)
            if entry is None or not deliver_entry(session, context, entry):
                return


def deliver_entry(session: Session, context: AppContext, entry: OutboxEntry) -> bool:
    """Return whether the next entry is worth trying."""
    try:
        send_entry(session, context, entry)
    except OSError as error:
        logger.warning("Mail %s failed on attempt %d: %r", entry.id, entry.attempt_count, error)
        if not is_permanent_refusal(error):
            schedule_retry(session, entry)
            return isinstance(error, MESSAGE_ERRORS)
    session.execute(delete(OutboxEntry).where(OutboxEntry.id == entry.id))
    session.commit()
    return True


def claim_entry(session: Session) -> OutboxEntry | None:
    now = get_utc_now()
    statement = select(OutboxEntry).where(OutboxEntry.next_attempt_at <= now).order_by(OutboxEntry.next_attempt_at)
    entry = session.scalar(statement.limit(1).with_for_update(skip_locked=True))
    if entry is not None:
        entry.attempt_count += 1
        entry.next_attempt_at = now + LEASE_DURATION
    session.commit()
    return entry


def send_entry(session: Session, context: AppContext, entry: OutboxEntry) -> None:
    message = compose_message(session, context.settings, entry)
    # The digests must be stored before the mail can be opened, and no lock may be held during the SMTP exchange.
    session.commit()
    if message is not None:
        context.mailer.send_message(message)


def is_permanent_refusal(error: OSError) -> bool:
    """Match only "no such mailbox". Relay and authentication errors end when the administrator fixes the settings."""
    if not isinstance(error, smtplib.SMTPRecipientsRefused):
        return False
    return all(text.startswith(BAD_ADDRESS_STATUS_PREFIX) for _, text in error.recipients.values())


def schedule_retry(session: Session, entry: OutboxEntry) -> None:
    next_attempt_at = get_utc_now() + min(RETRY_DELAY_STEP * entry.attempt_count, MAX_RETRY_DELAY)
    session.execute(update(OutboxEntry).where(OutboxEntry.id == entry.id).values(next_attempt_at=next_attempt_at))
    session.commit()
