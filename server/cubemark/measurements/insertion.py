"""Writing a batch of new measurements of one workspace, with their events and totals."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from cubemark.measurements.access import MeasurementPurgedError
from cubemark.measurements.events import get_feed_values, record_measurement_event
from cubemark.measurements.schemas import MeasurementResponse
from cubemark.measurements.totals import add_to_totals
from cubemark.media.photos import build_photo_response, require_files
from cubemark.media.schemas import PhotoInput
from cubemark.models.activity import ActivityAction
from cubemark.models.base import Base
from cubemark.models.measurements import Measurement, MeasurementTombstone
from cubemark.models.media import MediaFile
from cubemark.models.workspaces import Branch, Membership
from cubemark.workspaces.access import require_branch
from cubemark.workspaces.sequence import advance_sequence

TOMBSTONE_QUERY = select(MeasurementTombstone.id).where(MeasurementTombstone.id.in_(bindparam("ids")))
BRANCHES_QUERY = select(Branch).where(Branch.id.in_(bindparam("ids")), Branch.workspace_id == bindparam("workspace_id"))


@dataclass(frozen=True)
class PendingMeasurement:
    """Rows that belong to no session yet, so that any thread can write them."""

    actor: Membership
    measurement: Measurement
    photos: list[PhotoInput]
    dependent_rows: list[Base]

    @property
    def event_count(self) -> int:
        return 2 if self.measurement.edited_after_capture else 1


def commit_measurements(session: Session, batch: list[PendingMeasurement]) -> list[MeasurementResponse]:
    """Check the batch's references with one query for each table, and commit all of it or nothing."""
    workspace_id = batch[0].measurement.workspace_id
    measurements = [pending.measurement for pending in batch]
    try:
        if session.scalar(TOMBSTONE_QUERY, {"ids": [measurement.id for measurement in measurements]}):
            raise MeasurementPurgedError
        set_branches(session, workspace_id, measurements)
        photos = [photo for pending in batch for photo in pending.photos]
        model_file_keys = [measurement.model_file_key for measurement in measurements if measurement.model_file_key]
        files = require_files(session, workspace_id, photos, model_file_keys)
        insert_measurements(session, batch)
        session.commit()
    except Exception:
        session.rollback()
        raise
    responses = [build_response(pending, files) for pending in batch]
    for pending in batch:
        # This session may write a replay of the same rows next, which must reach the database's unique index.
        for row in (pending.measurement, *pending.dependent_rows):
            session.expunge(row)
    return responses


def set_branches(session: Session, workspace_id: UUID, measurements: list[Measurement]) -> None:
    branch_ids = [measurement.branch_id for measurement in measurements if measurement.branch_id]
    parameters = {"ids": branch_ids, "workspace_id": workspace_id}
    branches = {branch.id: branch for branch in session.scalars(BRANCHES_QUERY, parameters)} if branch_ids else {}
    for measurement in measurements:
        if branch_id := measurement.branch_id:
            measurement.branch = branches.get(branch_id) or require_branch(session, workspace_id, branch_id)


def build_response(pending: PendingMeasurement, files: dict[UUID, MediaFile]) -> MeasurementResponse:
    response = MeasurementResponse.model_validate(pending.measurement, by_alias=False, by_name=True)
    response.photos = [build_photo_response(photo, files[photo.file_key]) for photo in pending.photos]
    return response


def insert_measurements(session: Session, batch: list[PendingMeasurement]) -> None:
    event_count = sum(pending.event_count for pending in batch)
    last_sequence = advance_sequence(session, batch[0].measurement.workspace_id, event_count) - event_count
    add_to_totals(session, [pending.measurement for pending in batch])
    for pending in batch:
        record_creation_events(session, pending.actor, pending.measurement, last_sequence + 1)
        last_sequence += pending.event_count
        pending.measurement.sequence = last_sequence
        session.add_all([pending.measurement, *pending.dependent_rows])


def record_creation_events(session: Session, actor: Membership, measurement: Measurement, first_sequence: int) -> None:
    created, edited = ActivityAction.MEASUREMENT_CREATED, ActivityAction.MEASUREMENT_EDITED
    values = get_feed_values(measurement)
    record_measurement_event(session, actor, created, measurement, sequence=first_sequence, after=values)
    if measurement.edited_after_capture:
        before = get_corrected_sensor_sides(measurement)
        after = {name: values[name] for name in before}
        record_measurement_event(
            session, actor, edited, measurement, sequence=first_sequence + 1, before=before, after=after
        )


def get_corrected_sensor_sides(measurement: Measurement) -> dict[str, float]:
    sides: dict[str, tuple[Decimal | None, Decimal]] = {
        "lengthCm": (measurement.sensor_length_cm, measurement.length_cm),
        "widthCm": (measurement.sensor_width_cm, measurement.width_cm),
        "heightCm": (measurement.sensor_height_cm, measurement.height_cm),
    }
    return {
        name: float(sensor) for name, (sensor, entered) in sides.items() if sensor is not None and sensor != entered
    }
