"""Membership and role checks, and checks that ids in a request belong to the workspace."""

from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from cubemark.errors import ForbiddenError, InvalidInputError, NotFoundError
from cubemark.models.accounts import User
from cubemark.models.workspaces import Branch, Membership, Role, Workspace, WorkspaceDivisor


class WorkspaceRecord(Protocol):
    @property
    def workspace_id(self) -> UUID: ...


class BranchChoice(Protocol):
    branch_id: UUID | None

    @property
    def model_fields_set(self) -> set[str]: ...


RecordT = TypeVar("RecordT", bound=WorkspaceRecord)


class WorkspaceNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("workspace_not_found", "The workspace does not exist, or you are not a member of it.")


# Built once: building a statement costs about as much as running it, and these run on most requests.
MEMBERSHIP_QUERY = (
    select(Membership)
    .where(Membership.workspace_id == bindparam("workspace_id"), Membership.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
BRANCH_QUERY = select(Branch).where(Branch.id == bindparam("id"), Branch.workspace_id == bindparam("workspace_id"))


def find_membership(session: Session, workspace_id: UUID, user_id: UUID) -> Membership | None:
    """Read the membership and its workspace from the database, never from the session's identity map."""
    return session.scalar(MEMBERSHIP_QUERY, {"workspace_id": workspace_id, "user_id": user_id})


def require_role(membership: Membership, minimum_role: Role) -> None:
    if not membership.role.is_at_least(minimum_role):
        raise ForbiddenError


def require_membership(
    session: Session, user: User, workspace_id: UUID, minimum_role: Role = Role.VIEWER
) -> Membership:
    """Authorise a request that names a workspace."""
    membership = find_membership(session, workspace_id, user.id)
    if membership is None:
        raise WorkspaceNotFoundError
    require_role(membership, minimum_role)
    return membership


def require_record_membership(
    session: Session, user: User, workspace_id: UUID, minimum_role: Role = Role.VIEWER
) -> Membership:
    """Authorise a request that names a record of `workspace_id`. To a non-member, the record does not exist."""
    membership = find_membership(session, workspace_id, user.id)
    if membership is None:
        raise NotFoundError
    require_role(membership, minimum_role)
    return membership


def require_record(
    session: Session, user: User, model: type[RecordT], record_id: UUID, minimum_role: Role = Role.VIEWER
) -> RecordT:
    """Load a record by its primary key and authorise the request."""
    record = session.get(model, record_id)
    if record is None:
        raise NotFoundError
    require_record_membership(session, user, record.workspace_id, minimum_role)
    return record


def require_branch(session: Session, workspace_id: UUID, branch_id: UUID) -> Branch:
    """Return the workspace's branch, archived or not."""
    branch = session.scalar(BRANCH_QUERY, {"id": branch_id, "workspace_id": workspace_id})
    if branch is None:
        raise InvalidInputError("unknown_branch", "branchId is not a branch of this workspace.", "branchId")
    return branch


def choose_branch_id(author: Membership, request: BranchChoice) -> UUID | None:
    """Return the branch of a new record. An absent `branchId` is the author's default branch, and null is none."""
    return request.branch_id if "branch_id" in request.model_fields_set else author.branch_id


def resolve_branch(session: Session, author: Membership, request: BranchChoice) -> Branch | None:
    branch_id = choose_branch_id(author, request)
    return require_branch(session, author.workspace_id, branch_id) if branch_id else None


def resolve_dim_divisor(session: Session, workspace: Workspace, dim_divisor: int | None) -> int:
    """Return `dim_divisor` if the workspace has ever had it, or the current divisor when it is None."""
    if dim_divisor is None or dim_divisor == workspace.dim_divisor:
        return workspace.dim_divisor
    if session.get(WorkspaceDivisor, (workspace.id, dim_divisor)) is None:
        raise InvalidInputError("unknown_divisor", f"This workspace has never used {dim_divisor}.", "dimDivisor")
    return dim_divisor
