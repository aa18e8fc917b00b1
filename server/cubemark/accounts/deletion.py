"""Account deletion. Foreign keys turn the account's company records into records of a removed user."""

from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.orm import Session

from cubemark.members.service import release_ownership
from cubemark.models.accounts import REMOVED_USER_NAME, MagicLink, User
from cubemark.models.activity import ActivityAction, ActivityEvent
from cubemark.models.inspections import Inspection
from cubemark.models.measurements import Measurement
from cubemark.models.workspaces import Invite, InviteStatus, Membership, WorkspaceType
from cubemark.workspaces.sequence import advance_sequence
from cubemark.workspaces.service import delete_workspace, list_memberships

# Phones cache at most this many records of a workspace, and read older ones from the server.
MAX_REPUBLISHED_RECORD_COUNT = 2000


def delete_account(session: Session, user: User) -> None:
    sequences = {item: advance_sequence(session, item) for item in list_affected_workspace_ids(session, user)}
    for membership in list_memberships(session, user):
        if membership.workspace.type is WorkspaceType.PERSONAL:
            delete_workspace(session, membership.workspace_id)
        else:
            release_ownership(session, membership)
    for workspace_id, sequence in sequences.items():
        republish_records(session, user, workspace_id, sequence)
    remove_personal_details(session, user)
    session.execute(delete(User).where(User.id == user.id))


def list_affected_workspace_ids(session: Session, user: User) -> list[UUID]:
    """Return, in lock order, the user's workspaces and those that the user has worked in and left."""
    statement = union(
        select(Membership.workspace_id).where(Membership.user_id == user.id),
        select(ActivityEvent.workspace_id).where(ActivityEvent.user_id == user.id).distinct(),
    )
    return sorted(session.scalars(statement))


def republish_records(session: Session, user: User, workspace_id: UUID, sequence: int) -> None:
    """Put the user's recent records into the change feed, so that phones replace the name in their copies."""
    for model, time_column in ((Measurement, Measurement.captured_at), (Inspection, Inspection.submitted_at)):
        recent_ids = session.scalars(
            select(model.id)
            .where(model.workspace_id == workspace_id, model.created_by == user.id)
            .order_by(time_column.desc())
            .limit(MAX_REPUBLISHED_RECORD_COUNT)
        ).all()
        session.execute(update(model).where(model.id.in_(recent_ids)).values(sequence=sequence))


def remove_personal_details(session: Session, user: User) -> None:
    """Remove the name and the address from the rows that have no foreign key to the user."""
    accepted_invite_ids = session.scalars(
        select(Invite.id).where(Invite.email == user.email, Invite.stored_status == InviteStatus.ACCEPTED)
    ).all()
    events = select(ActivityEvent).where(
        ActivityEvent.target_id.in_([user.id, *accepted_invite_ids]),
        ActivityEvent.action.in_([ActivityAction.ROLE_CHANGED, ActivityAction.MEMBER_INVITED]),
    )
    for event in session.scalars(events):
        event.target_label = REMOVED_USER_NAME
        event.after = event.after and {"role": event.after["role"]}
    session.execute(delete(Invite).where(Invite.id.in_(accepted_invite_ids)))
    session.execute(delete(MagicLink).where(MagicLink.email == user.email))
