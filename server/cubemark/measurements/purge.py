"""The job that removes measurements 30 days after their deletion."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from cubemark.activity.service import clear_event_values
from cubemark.clock import get_utc_now
from cubemark.context import AppContext
from cubemark.media.photos import detach_photos, release_files
from cubemark.models.measurements import Measurement, MeasurementSearchText, MeasurementTombstone, MeasurementVersion
from cubemark.models.media import PhotoParentType
from cubemark.workspaces.access import WorkspaceNotFoundError
from cubemark.workspaces.sequence import lock_workspace

RETENTION_PERIOD = timedelta(days=30)


def purge_deleted_measurements(context: AppContext) -> None:
    """Purge each expired measurement in a transaction of its own, so that writers wait for at most one."""
    cutoff = get_utc_now() - RETENTION_PERIOD
    with context.session_factory() as session:
        statement = select(Measurement.workspace_id, Measurement.id).where(Measurement.deleted_at <= cutoff)
        expired_keys = session.execute(statement).all()
    for workspace_id, measurement_id in expired_keys:
        with suppress(WorkspaceNotFoundError), context.session_factory.begin() as session:
            purge_if_expired(session, workspace_id, measurement_id, cutoff)


def purge_if_expired(session: Session, workspace_id: UUID, measurement_id: UUID, cutoff: datetime) -> None:
    """Check again under the lock: another process may have purged the record, or an edit may have restored it."""
    lock_workspace(session, workspace_id)
    measurement = session.scalar(
        select(Measurement).where(Measurement.id == measurement_id, Measurement.deleted_at <= cutoff)
    )
    if measurement is None:
        return
    file_keys = detach_photos(session, PhotoParentType.MEASUREMENT, measurement.id)
    if measurement.model_file_key:
        file_keys.append(measurement.model_file_key)
    release_files(session, file_keys)
    clear_event_values(session, measurement.id)
    session.execute(delete(MeasurementVersion).where(MeasurementVersion.measurement_id == measurement.id))
    session.delete(session.get_one(MeasurementSearchText, (workspace_id, measurement.captured_at, measurement.id)))
    session.add(MeasurementTombstone(id=measurement.id, workspace_id=workspace_id, sequence=measurement.sequence))
    session.delete(measurement)
