from uuid import UUID

from fastapi import APIRouter, status

from cubemark.auth.dependencies import CurrentUser, Verifier
from cubemark.auth.rate_limits import get_invite_limits, record_attempt
from cubemark.database import DatabaseSession
from cubemark.invites import acceptance, service
from cubemark.invites.schemas import (
    InviteAcceptance,
    InviteCreate,
    InvitePreviewRequest,
    InvitePreviewResponse,
    InviteResponse,
    ReceivedInviteResponse,
)
from cubemark.mail.outbox import deliver_due_mail
from cubemark.models.workspaces import Invite, Role
from cubemark.scheduling import Jobs
from cubemark.schemas import Page, WorkspaceIdQuery
from cubemark.workspaces.access import require_membership, require_record
from cubemark.workspaces.schemas import WorkspaceResponse
from cubemark.workspaces.sequence import begin_workspace_change

public_router = APIRouter(prefix="/invites", tags=["invites"])
router = APIRouter(prefix="/invites", tags=["invites"])


@public_router.post("/preview")
def preview_invite(body: InvitePreviewRequest, session: DatabaseSession, verifier: Verifier) -> InvitePreviewResponse:
    """Describe the invite of a mailed link, without consuming the link."""
    return acceptance.preview_invite(session, verifier, body.token)


@router.get("")
def list_invites(workspace_id: WorkspaceIdQuery, session: DatabaseSession, user: CurrentUser) -> Page[InviteResponse]:
    """List a workspace's pending and expired invites."""
    require_membership(session, user, workspace_id, Role.ADMIN)
    invites = service.list_open_invites(session, workspace_id)
    return Page(items=[InviteResponse.model_validate(invite) for invite in invites])


@router.post("", status_code=status.HTTP_201_CREATED)
def create_invite(body: InviteCreate, session: DatabaseSession, user: CurrentUser, jobs: Jobs) -> InviteResponse:
    record_attempt(session, get_invite_limits(user, body.email))
    caller = begin_workspace_change(session, user, body.workspace_id, Role.ADMIN)
    invite = service.create_invite(session, caller, body)
    jobs.launch_after_commit(deliver_due_mail)
    return InviteResponse.model_validate(invite)


@router.get("/received")
def list_received_invites(session: DatabaseSession, user: CurrentUser) -> Page[ReceivedInviteResponse]:
    """List the pending invites to the caller's address."""
    items = [
        ReceivedInviteResponse(
            id=invite.id,
            workspace_name=invite.workspace.name,
            role=invite.role,
            expires_at=invite.expires_at,
            needs_code=not user.email_verified,
        )
        for invite in acceptance.list_received_invites(session, user)
    ]
    return Page(items=items)


@router.post("/{invite_id}/resend")
def resend_invite(invite_id: UUID, session: DatabaseSession, user: CurrentUser, jobs: Jobs) -> InviteResponse:
    """Mail a new link and code, which replace the earlier ones, and restart the 7 days."""
    invite = require_record(session, user, Invite, invite_id, Role.ADMIN)
    record_attempt(session, get_invite_limits(user, invite.email))
    caller = begin_workspace_change(session, user, invite.workspace_id, Role.ADMIN)
    service.resend_invite(session, caller, invite)
    jobs.launch_after_commit(deliver_due_mail)
    return InviteResponse.model_validate(invite)


@router.delete("/{invite_id}", status_code=status.HTTP_204_NO_CONTENT)
def revoke_invite(invite_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    invite = require_record(session, user, Invite, invite_id, Role.ADMIN)
    caller = begin_workspace_change(session, user, invite.workspace_id, Role.ADMIN)
    service.revoke_invite(session, caller, invite)


@router.post("/{invite_id}/accept")
def accept_invite(
    invite_id: UUID,
    session: DatabaseSession,
    user: CurrentUser,
    verifier: Verifier,
    body: InviteAcceptance | None = None,
) -> WorkspaceResponse:
    membership = acceptance.accept_invite(session, verifier, user, invite_id, body or InviteAcceptance())
    return WorkspaceResponse.from_membership(membership)
