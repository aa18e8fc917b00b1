"""The stored versions of a measurement."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from cubemark.models.measurements import MeasurementVersion, VersionKind, VersionOutcome


def list_versions(session: Session, measurement_id: UUID) -> list[MeasurementVersion]:
    statement = (
        select(MeasurementVersion)
        .where(MeasurementVersion.measurement_id == measurement_id, MeasurementVersion.outcome.is_not(None))
        .order_by(MeasurementVersion.at.desc(), MeasurementVersion.sequence.desc())
        .options(joinedload(MeasurementVersion.user))
    )
    return list(session.scalars(statement))


def find_version(session: Session, measurement_id: UUID, change_id: UUID) -> MeasurementVersion | None:
    conditions = (MeasurementVersion.measurement_id == measurement_id, MeasurementVersion.change_id == change_id)
    return session.scalar(select(MeasurementVersion).where(*conditions))


def mark_overwritten_versions(session: Session, winner: MeasurementVersion, base_updated_at: datetime) -> None:
    """Mark the versions after `base_updated_at` that supplied a value which `winner` replaces."""
    statement = (
        select(MeasurementVersion)
        .where(
            MeasurementVersion.measurement_id == winner.measurement_id,
            MeasurementVersion.sequence < winner.sequence,
            MeasurementVersion.at > base_updated_at,
            MeasurementVersion.kind != VersionKind.CREATED,
            MeasurementVersion.outcome != VersionOutcome.LOST,
        )
        .order_by(MeasurementVersion.sequence.desc())
    )
    superseded_fields: set[str] = set()
    for version in session.scalars(statement):
        current_fields = version.after.keys() - superseded_fields
        replaced_fields = current_fields if winner.kind is VersionKind.DELETED else current_fields & winner.after.keys()
        if replaced_fields and version.outcome is VersionOutcome.APPLIED:
            version.outcome = VersionOutcome.OVERWRITTEN
            version.overwritten_sequence = winner.sequence
        superseded_fields |= current_fields
