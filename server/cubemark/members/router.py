from uuid import UUID

from fastapi import APIRouter, status

from cubemark.auth.dependencies import CurrentUser
from cubemark.database import DatabaseSession
from cubemark.members import service
from cubemark.members.schemas import MemberResponse, MemberUpdate
from cubemark.models.workspaces import Role
from cubemark.schemas import Page
from cubemark.workspaces.access import require_membership
from cubemark.workspaces.sequence import begin_workspace_change

router = APIRouter(prefix="/workspaces/{workspace_id}/members", tags=["members"])


@router.get("")
def list_members(workspace_id: UUID, session: DatabaseSession, user: CurrentUser) -> Page[MemberResponse]:
    caller = require_membership(session, user, workspace_id)
    return Page(
        items=[MemberResponse.from_membership(item, caller) for item in service.list_members(session, workspace_id)]
    )


@router.patch("/{user_id}")
def update_member(
    workspace_id: UUID, user_id: UUID, body: MemberUpdate, session: DatabaseSession, user: CurrentUser
) -> MemberResponse:
    """Change a role or a default branch. Only an owner grants, changes or removes the owner role."""
    caller = begin_workspace_change(session, user, workspace_id, Role.ADMIN)
    member = service.require_member(session, workspace_id, user_id)
    service.update_member(session, caller, member, body)
    return MemberResponse.from_membership(member, caller)


@router.delete("/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
def remove_member(workspace_id: UUID, user_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    """Remove a member. With their own id, a caller of any role leaves the workspace."""
    caller = begin_workspace_change(session, user, workspace_id, Role.VIEWER)
    service.remove_member(session, caller, user_id)
