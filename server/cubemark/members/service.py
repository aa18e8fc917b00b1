"""Role rules. Callers that write must hold the workspace lock, which serialises the last-owner check."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from cubemark.activity.service import record_event
from cubemark.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from cubemark.members.schemas import MemberUpdate
from cubemark.models.activity import ActivityAction
from cubemark.models.workspaces import Membership, Role
from cubemark.workspaces.access import find_membership, require_branch, require_role
from cubemark.workspaces.sequence import advance_sequence


def list_members(session: Session, workspace_id: UUID) -> list[Membership]:
    """Return the members by role, then by name."""
    statement = select(Membership).where(Membership.workspace_id == workspace_id).options(joinedload(Membership.user))
    return sorted(
        session.scalars(statement), key=lambda member: (list(Role).index(member.role), member.user.display_name.lower())
    )


def require_member(session: Session, workspace_id: UUID, user_id: UUID) -> Membership:
    member = find_membership(session, workspace_id, user_id)
    if member is None:
        raise NotFoundError(message="This user is not a member of the workspace.")
    return member


def require_role_authority(actor: Membership, *affected_roles: Role) -> None:
    if Role.OWNER in affected_roles and actor.role is not Role.OWNER:
        raise ForbiddenError(message="Only an owner can grant, change or remove the owner role.")


def update_member(session: Session, actor: Membership, member: Membership, changes: MemberUpdate) -> None:
    if changes.role is not None:
        change_role(session, actor, member, changes.role)
    if "branch_id" in changes.model_fields_set:
        if changes.branch_id and require_branch(session, member.workspace_id, changes.branch_id).archived:
            raise InvalidInputError("unknown_branch", "An archived branch cannot be a default branch.", "branchId")
        member.branch_id = changes.branch_id


def change_role(session: Session, actor: Membership, member: Membership, role: Role) -> None:
    if role is member.role:
        return
    require_role_authority(actor, member.role, role)
    release_ownership(session, member)
    record_event(
        session,
        actor,
        ActivityAction.ROLE_CHANGED,
        sequence=advance_sequence(session, member.workspace_id),
        target_id=member.user_id,
        target_label=member.user.display_name,
        before={"role": member.role},
        after={"role": role},
    )
    member.role = role


def remove_member(session: Session, actor: Membership, user_id: UUID) -> None:
    """Remove a member, or let the actor leave. The member's records remain."""
    if user_id != actor.user_id:
        require_role(actor, Role.ADMIN)
    member = require_member(session, actor.workspace_id, user_id)
    require_role_authority(actor, member.role)
    release_ownership(session, member)
    session.delete(member)


def transfer_ownership(session: Session, owner: Membership, user_id: UUID) -> None:
    successor = find_membership(session, owner.workspace_id, user_id)
    if successor is None or successor is owner:
        raise InvalidInputError("unknown_member", "userId must be another member of this workspace.", "userId")
    change_role(session, owner, successor, Role.OWNER)
    owner.workspace.owner_id = successor.user_id
    change_role(session, owner, owner, Role.ADMIN)


def release_ownership(session: Session, member: Membership) -> None:
    """Prepare for `member` to lose their role: refuse the last owner, and keep `owner_id` on a remaining owner."""
    if member.role is not Role.OWNER:
        return
    workspace = member.workspace
    successor_id = session.scalar(
        select(Membership.user_id)
        .where(Membership.workspace_id == workspace.id, Membership.role == Role.OWNER)
        .where(Membership.user_id != member.user_id)
        .order_by(Membership.joined_at)
        .limit(1)
    )
    if successor_id is None:
        raise ConflictError("last_owner", f"{workspace.name} needs an owner. Transfer or delete the workspace first.")
    if workspace.owner_id == member.user_id:
        workspace.owner_id = successor_id
