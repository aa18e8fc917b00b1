from uuid import UUID

from fastapi import APIRouter, status

from cubemark.auth.dependencies import CurrentUser
from cubemark.branches import service
from cubemark.branches.schemas import BranchCreate, BranchResponse, BranchUpdate
from cubemark.database import DatabaseSession
from cubemark.models.workspaces import Branch, Role
from cubemark.schemas import Page, WorkspaceIdQuery
from cubemark.workspaces.access import require_membership, require_record
from cubemark.workspaces.sequence import begin_workspace_change

router = APIRouter(prefix="/branches", tags=["branches"])


@router.get("")
def list_branches(workspace_id: WorkspaceIdQuery, session: DatabaseSession, user: CurrentUser) -> Page[BranchResponse]:
    """List the branches by name, archived ones included."""
    require_membership(session, user, workspace_id)
    return Page(items=[BranchResponse.model_validate(item) for item in service.list_branches(session, workspace_id)])


@router.post("", status_code=status.HTTP_201_CREATED)
def create_branch(body: BranchCreate, session: DatabaseSession, user: CurrentUser) -> BranchResponse:
    begin_workspace_change(session, user, body.workspace_id, Role.ADMIN)
    return BranchResponse.model_validate(service.create_branch(session, body))


@router.patch("/{branch_id}")
def update_branch(branch_id: UUID, body: BranchUpdate, session: DatabaseSession, user: CurrentUser) -> BranchResponse:
    """Rename, archive or restore a branch. An archived branch stops being anyone's default."""
    branch = require_record(session, user, Branch, branch_id, Role.ADMIN)
    begin_workspace_change(session, user, branch.workspace_id, Role.ADMIN)
    service.update_branch(session, branch, body)
    return BranchResponse.model_validate(branch)
