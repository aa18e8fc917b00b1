"""Creating a measurement. The client chooses the id, which makes a replay recognisable."""

from functools import partial
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from cubemark.errors import ConflictError, DomainError
from cubemark.limits import MIN_RELIABLE_SIDE_CM
from cubemark.measurements.access import MeasurementPurgedError, find_measurement, find_workspace_id
from cubemark.measurements.client_time import clamp_to_now
from cubemark.measurements.derived import build_search_row, update_derived_columns
from cubemark.measurements.group_commit import GroupCommitter
from cubemark.measurements.insertion import PendingMeasurement, commit_measurements
from cubemark.measurements.responses import build_measurement_responses
from cubemark.measurements.schemas import EditableValues, MeasurementCreate, MeasurementResponse
from cubemark.media.photos import build_photo_rows
from cubemark.models.accounts import User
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
from cubemark.workspaces.access import choose_branch_id, require_membership, require_role, resolve_dim_divisor

EDITABLE_FIELDS = set(EditableValues.model_fields)
CREATION_VERSION_SEQUENCE = 0
GROUP_COMMITTER: GroupCommitter[PendingMeasurement, MeasurementResponse] = GroupCommitter()


def create_measurement(session: Session, user: User, request: MeasurementCreate) -> tuple[MeasurementResponse, bool]:
    """Commit the measurement. Return the stored record and whether this call created it."""
    membership = require_membership(session, user, request.workspace_id)
    try:
        require_role(membership, Role.MEMBER)
        pending = prepare_measurement(session, membership, request)
        return GROUP_COMMITTER.submit(request.workspace_id, pending, partial(commit_measurements, session)), True
    except (IntegrityError, DomainError):
        # A replay violates the unique id, unless something else has changed since, such as its author's role.
        stored = find_replayed_measurement(session, request)
        if stored is None:
            raise
        if stored.created_by != user.id:
            require_role(membership, Role.MEMBER)
        return build_measurement_responses(session, [stored])[0], False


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


def prepare_measurement(session: Session, actor: Membership, request: MeasurementCreate) -> PendingMeasurement:
    """Check the request's divisor and build its rows, which needs no lock."""
    workspace_id = actor.workspace_id
    dim_divisor = resolve_dim_divisor(session, actor.workspace, request.dim_divisor)
    measurement = build_measurement(request, actor.user_id, dim_divisor)
    measurement.branch_id = choose_branch_id(actor, request)
    measurement.creator = actor.user
    version = MeasurementVersion(
        measurement_id=measurement.id,
        sequence=CREATION_VERSION_SEQUENCE,
        workspace_id=workspace_id,
        user_id=actor.user_id,
        kind=VersionKind.CREATED,
        outcome=VersionOutcome.APPLIED,
        at=measurement.updated_at,
        before={},
        after=request.model_dump(mode="json", by_alias=True, include=EDITABLE_FIELDS, exclude_defaults=True),
    )
    photo_rows = build_photo_rows(workspace_id, PhotoParentType.MEASUREMENT, measurement.id, request.photos)
    return PendingMeasurement(actor, measurement, request.photos, [version, build_search_row(measurement), *photo_rows])


def build_measurement(request: MeasurementCreate, creator_id: UUID, dim_divisor: int) -> Measurement:
    """Return the row to store, without its branch and sequence number."""
    captured_at = clamp_to_now(request.captured_at)
    measurement = Measurement(
        **{name: getattr(request, name) for name in EDITABLE_FIELDS - {"photos", "branch_id"}},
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
