"""The figures of the Team page."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Integer, func, select
from sqlalchemy.orm import Session

from cubemark.measurements.filtering import apply_filters
from cubemark.measurements.schemas import MeasurementFilters
from cubemark.models.accounts import REMOVED_USER_NAME, User
from cubemark.models.activity import ActivityEvent
from cubemark.models.inspections import Inspection
from cubemark.models.measurements import Measurement
from cubemark.models.workspaces import Membership, Role, Workspace
from cubemark.panel.periods import Period
from cubemark.panel.schemas import MemberFigures
from cubemark.workspaces.dates import build_date_conditions


def compute_member_figures(session: Session, workspace: Workspace, period: Period) -> list[MemberFigures]:
    """List every member, and every former member with records in `period`, with the most measurements first."""
    memberships = session.execute(select(Membership.user_id, Membership.role).filter_by(workspace_id=workspace.id))
    roles: dict[UUID | None, Role] = dict(memberships.all())
    measurement_counts = count_measurements(session, workspace, period)
    inspection_counts = count_inspections(session, workspace, period)

    user_ids = {*roles, *measurement_counts, *inspection_counts}
    users = session.execute(select(User.id, User.display_name).where(User.id.in_(user_ids)))
    names: dict[UUID | None, str] = dict(users.all())
    last_activity_times = get_last_activity_times(session, workspace, names)
    figures = [
        MemberFigures(
            user_id=user_id,
            display_name=names.get(user_id, REMOVED_USER_NAME),
            role=roles.get(user_id),
            measurement_count=measurement_counts.get(user_id, (0, 0))[0],
            edited_count=measurement_counts.get(user_id, (0, 0))[1],
            inspection_count=inspection_counts.get(user_id, 0),
            last_activity_at=last_activity_times.get(user_id),
        )
        for user_id in user_ids
    ]
    return sorted(figures, key=lambda member: (-member.measurement_count, member.display_name.casefold()))


def count_measurements(session: Session, workspace: Workspace, period: Period) -> dict[UUID | None, tuple[int, int]]:
    """Return each creator's number of measurements and of edited ones."""
    columns = select(Measurement.created_by, func.count(), func.sum(Measurement.edited_after_capture.cast(Integer)))
    filters = MeasurementFilters(from_date=period.from_date, to_date=period.to_date)
    rows = session.execute(apply_filters(columns, workspace, filters).group_by(Measurement.created_by))
    return {user_id: (count, int(edited_count)) for user_id, count, edited_count in rows}


def count_inspections(session: Session, workspace: Workspace, period: Period) -> dict[UUID | None, int]:
    in_period = build_date_conditions(Inspection.submitted_at, workspace.time_zone, period.from_date, period.to_date)
    statement = select(Inspection.created_by, func.count()).where(Inspection.workspace_id == workspace.id, *in_period)
    return dict(session.execute(statement.group_by(Inspection.created_by)).all())


def get_last_activity_times(
    session: Session, workspace: Workspace, user_ids: Collection[UUID | None]
) -> dict[UUID | None, datetime]:
    # Grouping by the index's two leading columns lets MySQL read one entry per user.
    last_sequences = session.scalars(
        select(func.max(ActivityEvent.sequence))
        .with_hint(ActivityEvent, "FORCE INDEX (ix_activity_events_user)")
        .where(ActivityEvent.user_id.in_(user_ids), ActivityEvent.workspace_id == workspace.id)
        .group_by(ActivityEvent.user_id, ActivityEvent.workspace_id)
    ).all()
    statement = select(ActivityEvent.user_id, ActivityEvent.at).where(
        ActivityEvent.workspace_id == workspace.id, ActivityEvent.sequence.in_(last_sequences)
    )
    return dict(session.execute(statement).all())
