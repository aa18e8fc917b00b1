"""Looking a measurement up by id on behalf of a user."""

from uuid import UUID

from sqlalchemy import bindparam, select, union_all
from sqlalchemy.orm import Session

from cubemark.errors import ForbiddenError, GoneError, NotFoundError
from cubemark.models.accounts import User
from cubemark.models.measurements import Measurement, MeasurementTombstone
from cubemark.models.workspaces import Membership, Role
from cubemark.workspaces.access import require_record_membership, require_role
from cubemark.workspaces.sequence import lock_workspace

WORKSPACE_ID_QUERY = union_all(
    select(Measurement.workspace_id).where(Measurement.id == bindparam("id")),
    select(MeasurementTombstone.workspace_id).where(MeasurementTombstone.id == bindparam("id")),
)


class MeasurementPurgedError(GoneError):
    def __init__(self) -> None:
        super().__init__("measurement_purged", "The measurement was deleted and has been purged.")


def find_measurement(session: Session, measurement_id: UUID) -> Measurement | None:
    """Return the measurement, deleted or not."""
    return session.scalar(select(Measurement).where(Measurement.id == measurement_id))


def find_workspace_id(session: Session, measurement_id: UUID) -> UUID | None:
    """Return the workspace of a stored or purged measurement."""
    workspace_id: UUID | None = session.scalar(WORKSPACE_ID_QUERY, {"id": measurement_id})
    return workspace_id


def require_readable_measurement(session: Session, user: User, measurement_id: UUID) -> Measurement:
    measurement = find_measurement(session, measurement_id)
    if measurement is None:
        raise NotFoundError
    require_record_membership(session, user, measurement.workspace_id)
    return measurement


def lock_measurement(session: Session, user: User, measurement_id: UUID) -> tuple[Membership, Measurement | None]:
    """Take the write lock of the measurement's workspace, then read the measurement. None means purged."""
    workspace_id = find_workspace_id(session, measurement_id)
    if workspace_id is None:
        raise NotFoundError
    membership = require_record_membership(session, user, workspace_id)
    lock_workspace(session, workspace_id)
    return membership, find_measurement(session, measurement_id)


def require_write_access(membership: Membership, measurement: Measurement) -> None:
    require_role(membership, Role.MEMBER)
    if measurement.created_by != membership.user_id and not membership.role.is_at_least(Role.ADMIN):
        raise ForbiddenError(message="Members can change only their own measurements.")
