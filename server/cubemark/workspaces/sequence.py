"""The per-workspace change sequence, whose row is also the workspace's write lock.

Lock order: a transaction that writes to a workspace calls `advance_sequence` or `lock_workspace` before it writes or
locks any other row. One that writes to several workspaces locks them in id order. The lock is held until the
transaction ends, so sequence numbers become visible in ascending order.
"""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from cubemark.models.accounts import User
from cubemark.models.workspaces import Membership, Role, WorkspaceSequence
from cubemark.workspaces.access import WorkspaceNotFoundError, require_membership


def advance_sequence(session: Session, workspace_id: UUID, count: int = 1) -> int:
    """Lock the workspace, reserve `count` sequence numbers and return the last one."""
    # LAST_INSERT_ID(expression) returns the new value in the UPDATE's own response, which saves a round trip.
    statement = (
        update(WorkspaceSequence)
        .where(WorkspaceSequence.workspace_id == workspace_id)
        .values(value=func.last_insert_id(WorkspaceSequence.value + count))
    )
    result = session.connection().execute(statement)
    if result.rowcount == 0:
        raise WorkspaceNotFoundError
    return result.lastrowid


def lock_workspace(session: Session, workspace_id: UUID) -> None:
    """Take the write lock without advancing the sequence."""
    statement = select(WorkspaceSequence.value).where(WorkspaceSequence.workspace_id == workspace_id)
    if session.scalar(statement.with_for_update()) is None:
        raise WorkspaceNotFoundError


def begin_workspace_change(session: Session, user: User, workspace_id: UUID, minimum_role: Role) -> Membership:
    """Authorise a change to the workspace, its branches or its team, and advance the sequence.

    The first check keeps non-members from taking the lock. The second sees a demotion that committed meanwhile.
    """
    require_membership(session, user, workspace_id, minimum_role)
    advance_sequence(session, workspace_id)
    return require_membership(session, user, workspace_id, minimum_role)


def get_sequence(session: Session, workspace_id: UUID) -> int:
    sequence = session.scalar(select(WorkspaceSequence.value).where(WorkspaceSequence.workspace_id == workspace_id))
    if sequence is None:
        raise WorkspaceNotFoundError
    return sequence
