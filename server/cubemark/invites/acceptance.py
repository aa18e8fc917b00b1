"""Accepting invites. Anyone can sign up with any address, so acceptance needs proof of access to the mailbox."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from cubemark.auth.credentials import CredentialVerifier, InvalidLinkError
from cubemark.clock import get_utc_now
from cubemark.errors import ForbiddenError, GoneError, NotFoundError
from cubemark.invites.schemas import InviteAcceptance, InvitePreviewResponse
from cubemark.invites.service import IS_OPEN, lock_open_invite
from cubemark.models.accounts import User
from cubemark.models.workspaces import Invite, InviteStatus, Membership, Workspace
from cubemark.workspaces.sequence import advance_sequence


def list_received_invites(session: Session, user: User) -> list[Invite]:
    statement = (
        select(Invite)
        .where(Invite.email == user.email, IS_OPEN, Invite.expires_at > get_utc_now())
        .options(joinedload(Invite.workspace))
        .order_by(Invite.created_at.desc())
    )
    return list(session.scalars(statement))


def check_unexpired(invite: Invite) -> None:
    if invite.status is InviteStatus.EXPIRED:
        raise GoneError("invite_expired", "This invite has expired. Ask an admin to resend it.")


def verify_invite_token(verifier: CredentialVerifier, token: str) -> Invite:
    invite = verifier.verify_token(Invite, token)
    check_unexpired(invite)
    if invite.status is not InviteStatus.PENDING:
        raise InvalidLinkError
    return invite


def preview_invite(session: Session, verifier: CredentialVerifier, token: str) -> InvitePreviewResponse:
    invite = verify_invite_token(verifier, token)
    workspace = session.get(Workspace, invite.workspace_id)
    if workspace is None:  # Deleted since the invite was read.
        raise InvalidLinkError
    return InvitePreviewResponse(id=invite.id, workspace_name=workspace.name, role=invite.role, email=invite.email)


def verify_own_invite_token(verifier: CredentialVerifier, token: str, email: str) -> Invite:
    invite = verify_invite_token(verifier, token)
    if invite.email != email:
        raise ForbiddenError("invite_email_mismatch", f"This invite is for {invite.email}.")
    return invite


def verify_sign_up_invite(
    verifier: CredentialVerifier, email: str, token: str | None, code: str | None
) -> Invite | None:
    if token:
        return verify_own_invite_token(verifier, token, email)
    if code:
        return verifier.verify_code(Invite, email, code, IS_OPEN)
    return None


def accept_invite(
    session: Session, verifier: CredentialVerifier, user: User, invite_id: UUID, proof: InviteAcceptance
) -> Membership:
    if proof.token:
        invite = verify_own_invite_token(verifier, proof.token, user.email)
        if invite.id != invite_id:
            raise InvalidLinkError
    else:
        invite = require_received_invite(session, user, invite_id)
        if not user.email_verified:
            if not proof.code:
                raise ForbiddenError("invite_code_required", "Enter the code from the invite email.")
            verifier.verify_code(Invite, user.email, proof.code, Invite.id == invite_id)
    return join_workspace(session, user, invite)


def require_received_invite(session: Session, user: User, invite_id: UUID) -> Invite:
    invite = session.scalar(select(Invite).where(Invite.id == invite_id, Invite.email == user.email, IS_OPEN))
    if invite is None:
        raise NotFoundError(message="The invite does not exist, or was already accepted or revoked.")
    check_unexpired(invite)
    return invite


def join_workspace(session: Session, user: User, invite: Invite) -> Membership:
    """Add a user who has proved access to the invited address."""
    advance_sequence(session, invite.workspace_id)
    lock_open_invite(session, invite)
    check_unexpired(invite)
    invite.stored_status = InviteStatus.ACCEPTED
    user.email_verified = True
    membership = Membership(workspace=invite.workspace, user_id=user.id, role=invite.role)
    session.add(membership)
    session.flush()
    return membership
