"""Sending and revoking invites. Callers that write must hold the workspace lock."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from cubemark.activity.service import record_event
from cubemark.clock import get_utc_now
from cubemark.errors import ConflictError, NotFoundError
from cubemark.invites.schemas import InviteCreate
from cubemark.limits import INVITE_LIFETIME
from cubemark.mail.outbox import enqueue_mail
from cubemark.members.service import require_role_authority
from cubemark.models.accounts import User
from cubemark.models.activity import ActivityAction
from cubemark.models.mail import MailKind
from cubemark.models.workspaces import Invite, InviteStatus, Membership
from cubemark.workspaces.sequence import advance_sequence
from cubemark.workspaces.service import require_company

# Matches expired invites too.
IS_OPEN = Invite.stored_status == InviteStatus.PENDING


def list_open_invites(session: Session, workspace_id: UUID) -> list[Invite]:
    statement = select(Invite).where(Invite.workspace_id == workspace_id, IS_OPEN).order_by(Invite.created_at.desc())
    return list(session.scalars(statement))


def create_invite(session: Session, actor: Membership, values: InviteCreate) -> Invite:
    require_company(actor.workspace)
    require_role_authority(actor, values.role)
    check_not_member(session, values)
    revoke_expired_invite(session, values)
    invite = Invite(**values.model_dump(), invited_by=actor.user_id, expires_at=get_utc_now() + INVITE_LIFETIME)
    session.add(invite)
    session.flush()
    enqueue_mail(session, MailKind.INVITE, invite.id)
    record_event(
        session,
        actor,
        ActivityAction.MEMBER_INVITED,
        sequence=advance_sequence(session, invite.workspace_id),
        target_id=invite.id,
        target_label=invite.email,
        after={"email": invite.email, "role": invite.role},
    )
    return invite


def check_not_member(session: Session, values: InviteCreate) -> None:
    is_member = exists().where(
        Membership.workspace_id == values.workspace_id, Membership.user_id == User.id, User.email == values.email
    )
    if session.scalar(select(is_member)):
        raise ConflictError("already_member", "Already a member", {"email": "Already a member"})


def revoke_expired_invite(session: Session, values: InviteCreate) -> None:
    """Make way for a new invite to the same address, or refuse if the earlier one is still pending."""
    invite = session.scalar(
        select(Invite).where(Invite.workspace_id == values.workspace_id, Invite.email == values.email, IS_OPEN)
    )
    if invite is None:
        return
    if invite.status is InviteStatus.PENDING:
        raise ConflictError("already_invited", "Already invited", {"email": "Already invited"})
    invite.stored_status = InviteStatus.REVOKED


def resend_invite(session: Session, actor: Membership, invite: Invite) -> None:
    lock_open_invite(session, invite)
    require_role_authority(actor, invite.role)
    invite.expires_at = get_utc_now() + INVITE_LIFETIME
    enqueue_mail(session, MailKind.INVITE, invite.id)


def revoke_invite(session: Session, actor: Membership, invite: Invite) -> None:
    lock_open_invite(session, invite)
    require_role_authority(actor, invite.role)
    invite.stored_status = InviteStatus.REVOKED


def lock_open_invite(session: Session, invite: Invite) -> None:
    """Reload `invite`, which may have been accepted or revoked before the workspace lock was granted."""
    statement = select(Invite).where(Invite.id == invite.id, IS_OPEN).execution_options(populate_existing=True)
    if session.scalar(statement.with_for_update()) is None:
        raise NotFoundError(message="The invite was already accepted or revoked.")
