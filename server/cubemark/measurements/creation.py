"""Creating a measurement. The client chooses the id, which makes a replay recognisable."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from cubemark.errors import ConflictError
from cubemark.limits import MIN_RELIABLE_SIDE_CM
from cubemark.measurements.access import MeasurementPurgedError, find_measurement, find_workspace_id
from cubemark.measurements.client_time import clamp_to_now
from cubemark.measurements.derived import build_search_row, update_derived_columns
from cubemark.measurements.events import get_feed_values, record_measurement_event
from cubemark.measurements.schemas import EditableValues, MeasurementCreate
from cubemark.measurements.totals import add_to_totals
from cubemark.media.photos import attach_photos, require_model_file
from cubemark.models.accounts import User
from cubemark.models.activity import ActivityAction
from cubemark.models.measurements import (
    Measurement,
    MeasurementSource,
    MeasurementVersion,
    TrackingQuality,
    VersionKind,
    VersionOutcome,
)
from cubemark.models.media import PhotoParentType
from cubemark.models.workspaces import Membership, Role
from cubemark.workspaces.access import require_branch, require_membership, require_role, resolve_dim_divisor
from cubemark.workspaces.sequence import advance_sequence

EDITABLE_FIELDS = set(EditableValues.model_fields)


def create_measurement(session: Session, user: User, request: MeasurementCreate) -> tuple[Measurement, bool]:
    """Return the stored measurement and whether this call created it."""
    membership = require_membership(session, user, request.workspace_id)
    stored = find_replayed_measurement(session, request)
    # A user who became a viewer after the first attempt must still learn that it succeeded.
    if stored is None or stored.created_by != user.id:
        require_role(membership, Role.MEMBER)
    if stored:
        return stored, False

    dim_divisor = resolve_dim_divisor(session, membership.workspace, request.dim_divisor)
    measurement = build_measurement(request, user.id, dim_divisor)
    if request.branch_id:
        measurement.branch = require_branch(session, request.workspace_id, request.branch_id)
    try:
        insert_measurement(session, membership, measurement, request)
    except IntegrityError:
        # A retry overlapped its first attempt, which has committed by now.
        session.rollback()
        stored = find_replayed_measurement(session, request)
        if stored is None:
            raise
        return stored, False
    return measurement, True


def find_replayed_measurement(session: Session, request: MeasurementCreate) -> Measurement | None:
    workspace_id = find_workspace_id(session, request.id)
    if workspace_id is None:
        return None
    if workspace_id != request.workspace_id:
        raise ConflictError("id_in_use", "id belongs to another record.")
    measurement = find_measurement(session, request.id)
    if measurement is None:
        raise MeasurementPurgedError
    return measurement


def build_measurement(request: MeasurementCreate, creator_id: UUID, dim_divisor: int) -> Measurement:
    """Return the row to store, without its sequence number."""
    captured_at = clamp_to_now(request.captured_at)
    measurement = Measurement(
        **{name: getattr(request, name) for name in EDITABLE_FIELDS - {"photos"}},
        id=request.id,
        workspace_id=request.workspace_id,
        created_by=creator_id,
        source=request.source,
        dim_divisor=dim_divisor,
        model_file_key=request.model_file_key,
        captured_at=captured_at,
        updated_at=clamp_to_now(request.updated_at or captured_at),
        edited_after_capture=False,
        needs_verification=False,
        has_damage=False,
    )
    if request.source is MeasurementSource.LIDAR:
        set_sensor_values(measurement, request)
    update_derived_columns(measurement)
    return measurement


def set_sensor_values(measurement: Measurement, request: MeasurementCreate) -> None:
    """A missing sensor dimension is taken to equal the entered one."""
    entered_sides = (request.length_cm, request.width_cm, request.height_cm)
    readings = (request.sensor_length_cm, request.sensor_width_cm, request.sensor_height_cm)
    sensor_sides = tuple(
        entered if reading is None else reading for entered, reading in zip(entered_sides, readings, strict=True)
    )
    measurement.sensor_length_cm, measurement.sensor_width_cm, measurement.sensor_height_cm = sensor_sides
    measurement.uncertainty_cm = request.uncertainty_cm
    measurement.tracking_quality = request.tracking_quality
    measurement.edited_after_capture = sensor_sides != entered_sides
    measurement.needs_verification = (
        request.tracking_quality is TrackingQuality.POOR or min(sensor_sides) < MIN_RELIABLE_SIDE_CM
    )


def insert_measurement(
    session: Session, actor: Membership, measurement: Measurement, request: MeasurementCreate
) -> None:
    """Write the measurement and its dependent rows. The rows are built first, to hold the workspace lock briefly."""
    search_row = build_search_row(measurement)
    version = MeasurementVersion(
        measurement_id=measurement.id,
        workspace_id=measurement.workspace_id,
        user_id=actor.user_id,
        kind=VersionKind.CREATED,
        outcome=VersionOutcome.APPLIED,
        at=measurement.updated_at,
        before={},
        after=request.model_dump(mode="json", by_alias=True, include=EDITABLE_FIELDS, exclude_defaults=True),
    )

    event_count = 2 if measurement.edited_after_capture else 1
    measurement.sequence = version.sequence = advance_sequence(session, measurement.workspace_id, event_count)
    if request.model_file_key:
        require_model_file(session, measurement.workspace_id, request.model_file_key)
    attach_photos(session, measurement.workspace_id, PhotoParentType.MEASUREMENT, measurement.id, request.photos)
    add_to_totals(session, measurement)
    session.add_all([measurement, search_row, version])
    record_creation_events(session, actor, measurement, measurement.sequence - event_count + 1)
    session.flush()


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
