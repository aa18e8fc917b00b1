"""Branch rules. Callers that write must hold the workspace lock."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from cubemark.branches.schemas import BranchCreate, BranchUpdate
from cubemark.errors import ConflictError
from cubemark.models.workspaces import Branch, Membership


def list_branches(session: Session, workspace_id: UUID) -> list[Branch]:
    branches = session.scalars(select(Branch).where(Branch.workspace_id == workspace_id))
    return sorted(branches, key=lambda branch: branch.name.casefold())


def create_branch(session: Session, values: BranchCreate) -> Branch:
    branch = Branch(workspace_id=values.workspace_id)
    rename_branch(session, branch, values.name)
    session.add(branch)
    session.flush()
    return branch


def update_branch(session: Session, branch: Branch, changes: BranchUpdate) -> None:
    if changes.name is not None:
        rename_branch(session, branch, changes.name)
    if changes.archived is not None:
        branch.archived = changes.archived
    if changes.archived:
        session.execute(update(Membership).where(Membership.branch_id == branch.id).values(branch_id=None))


def rename_branch(session: Session, branch: Branch, name: str) -> None:
    other_branches = [item for item in list_branches(session, branch.workspace_id) if item is not branch]
    if any(item.name.casefold() == name.casefold() for item in other_branches):
        message = "A branch with this name already exists."
        raise ConflictError("branch_name_taken", message, {"name": message})
    branch.name = name
