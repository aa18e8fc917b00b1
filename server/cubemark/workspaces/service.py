from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from cubemark.clock import get_utc_now
from cubemark.errors import ConflictError, InvalidInputError
from cubemark.models.accounts import User
from cubemark.models.media import MediaFile
from cubemark.models.workspaces import Membership, Role, Workspace, WorkspaceDivisor, WorkspaceSequence, WorkspaceType
from cubemark.workspaces.schemas import WorkspaceCreate, WorkspaceUpdate


def list_memberships(session: Session, user: User) -> list[Membership]:
    """Return the personal workspace first, then the others by name."""
    statement = select(Membership).where(Membership.user_id == user.id).execution_options(populate_existing=True)
    return sorted(
        session.scalars(statement),
        key=lambda item: (item.workspace.type is not WorkspaceType.PERSONAL, item.workspace.name.casefold()),
    )


def create_workspace(
    session: Session, owner: User, values: WorkspaceCreate, workspace_type: WorkspaceType = WorkspaceType.COMPANY
) -> Membership:
    workspace = Workspace(**values.model_dump(), type=workspace_type, owner_id=owner.id)
    membership = Membership(workspace=workspace, user_id=owner.id, role=Role.OWNER)
    session.add(membership)
    session.flush()
    session.add(WorkspaceSequence(workspace_id=workspace.id))
    session.add(WorkspaceDivisor(workspace_id=workspace.id, dim_divisor=workspace.dim_divisor))
    session.flush()
    return membership


def update_workspace(session: Session, workspace: Workspace, changes: WorkspaceUpdate) -> None:
    for field_name, value in changes.model_dump(exclude_none=True).items():
        setattr(workspace, field_name, value)
    session.merge(WorkspaceDivisor(workspace_id=workspace.id, dim_divisor=workspace.dim_divisor))


def require_company(workspace: Workspace) -> None:
    if workspace.type is WorkspaceType.PERSONAL:
        raise ConflictError("personal_workspace", "A personal workspace cannot be shared, transferred or deleted.")


def check_confirmed_name(workspace: Workspace, confirmed_name: str) -> None:
    if confirmed_name.casefold() != workspace.name.casefold():
        raise InvalidInputError("name_mismatch", "The name does not match the workspace's name.", "confirmName")


def delete_workspace(session: Session, workspace_id: UUID) -> None:
    """Delete a locked workspace. Foreign keys delete its records, and the cleanup job then removes its media."""
    session.execute(delete(Workspace).where(Workspace.id == workspace_id))
    session.execute(update(MediaFile).where(MediaFile.workspace_id == workspace_id).values(expires_at=get_utc_now()))
