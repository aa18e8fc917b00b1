from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from cubemark.auth.dependencies import CurrentUser
from cubemark.database import DatabaseSession
from cubemark.media.cleanup import delete_expired_files
from cubemark.members import service as members
from cubemark.models.workspaces import Role
from cubemark.scheduling import Jobs
from cubemark.schemas import Name, Page
from cubemark.workspaces import service
from cubemark.workspaces.access import require_membership
from cubemark.workspaces.schemas import OwnershipTransfer, WorkspaceCreate, WorkspaceResponse, WorkspaceUpdate
from cubemark.workspaces.sequence import begin_workspace_change

router = APIRouter(prefix="/workspaces", tags=["workspaces"])


@router.get("")
def list_workspaces(session: DatabaseSession, user: CurrentUser) -> Page[WorkspaceResponse]:
    return Page(items=[WorkspaceResponse.from_membership(item) for item in service.list_memberships(session, user)])


@router.post("", status_code=status.HTTP_201_CREATED)
def create_workspace(body: WorkspaceCreate, session: DatabaseSession, user: CurrentUser) -> WorkspaceResponse:
    """Create a company workspace that the caller owns."""
    return WorkspaceResponse.from_membership(service.create_workspace(session, user, body))


@router.get("/{workspace_id}")
def get_workspace(workspace_id: UUID, session: DatabaseSession, user: CurrentUser) -> WorkspaceResponse:
    return WorkspaceResponse.from_membership(require_membership(session, user, workspace_id))


@router.patch("/{workspace_id}")
def update_workspace(
    workspace_id: UUID, body: WorkspaceUpdate, session: DatabaseSession, user: CurrentUser
) -> WorkspaceResponse:
    """Change the settings. A new divisor applies only to new records."""
    membership = begin_workspace_change(session, user, workspace_id, Role.ADMIN)
    service.update_workspace(session, membership.workspace, body)
    return WorkspaceResponse.from_membership(membership)


@router.delete("/{workspace_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_workspace(
    workspace_id: UUID,
    confirmed_name: Annotated[Name, Query(alias="confirmName")],
    session: DatabaseSession,
    user: CurrentUser,
    jobs: Jobs,
) -> None:
    """Delete a company workspace with all its records and media."""
    workspace = begin_workspace_change(session, user, workspace_id, Role.OWNER).workspace
    service.require_company(workspace)
    service.check_confirmed_name(workspace, confirmed_name)
    service.delete_workspace(session, workspace_id)
    jobs.launch_after_commit(delete_expired_files)


@router.post("/{workspace_id}/transfer")
def transfer_ownership(
    workspace_id: UUID, body: OwnershipTransfer, session: DatabaseSession, user: CurrentUser
) -> WorkspaceResponse:
    """Make another member an owner and the caller an admin."""
    membership = begin_workspace_change(session, user, workspace_id, Role.OWNER)
    service.require_company(membership.workspace)
    members.transfer_ownership(session, membership, body.user_id)
    return WorkspaceResponse.from_membership(membership)
