"""Editing and deleting a measurement. The change with the later updatedAt wins, and the other is kept as history."""

from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from cubemark.clock import get_utc_now
from cubemark.errors import ConflictError
from cubemark.inspections.links import unlink_inspections
from cubemark.measurements.access import MeasurementPurgedError, lock_measurement, require_write_access
from cubemark.measurements.client_time import clamp_to_now
from cubemark.measurements.derived import build_search_row, update_derived_columns
from cubemark.measurements.events import get_feed_values, record_measurement_event
from cubemark.measurements.history import find_version, mark_overwritten_versions
from cubemark.measurements.schemas import ChangeMetadata, EditableValues, MeasurementUpdate
from cubemark.measurements.totals import add_to_totals, subtract_from_totals
from cubemark.media.photos import attach_photos, detach_photos, load_photos
from cubemark.media.schemas import PhotoInput
from cubemark.models.accounts import User
from cubemark.models.activity import ActivityAction
from cubemark.models.measurements import Measurement, MeasurementVersion, VersionKind, VersionOutcome
from cubemark.models.media import PhotoParentType
from cubemark.models.workspaces import Membership, Role
from cubemark.workspaces.access import require_branch, require_role
from cubemark.workspaces.sequence import advance_sequence

DIMENSION_FIELDS = {"length_cm", "width_cm", "height_cm"}
NON_NULLABLE_FIELDS = {*DIMENSION_FIELDS, "mode", "photos"}


class MeasurementState(EditableValues):
    """Everything that a change can alter."""

    deleted: bool


class EditConflictError(ConflictError):
    def __init__(self) -> None:
        super().__init__("edit_conflict", "A later change exists. This one was stored in the record's history.")


def update_measurement(session: Session, user: User, measurement_id: UUID, request: MeasurementUpdate) -> Measurement:
    """Apply the request's values. If the record was deleted earlier than the edit was made, that restores it."""
    membership, measurement = lock_measurement(session, user, measurement_id)
    if measurement is None:
        raise MeasurementPurgedError
    values = {
        name: getattr(request, name)
        for name in request.model_fields_set & EditableValues.model_fields.keys()
        if getattr(request, name) is not None or name not in NON_NULLABLE_FIELDS
    }
    submit_change(session, membership, measurement, request, {**values, "deleted": False})
    return measurement


def delete_measurement(session: Session, user: User, measurement_id: UUID, metadata: ChangeMetadata) -> None:
    membership, measurement = lock_measurement(session, user, measurement_id)
    if measurement is None:
        require_role(membership, Role.MEMBER)
        return
    submit_change(session, membership, measurement, metadata, {"deleted": True})


def submit_change(
    session: Session, actor: Membership, measurement: Measurement, metadata: ChangeMetadata, values: dict[str, Any]
) -> None:
    """Resolve the change, or repeat the outcome of its first attempt. Raises `EditConflictError` if it lost."""
    version = find_version(session, measurement.id, metadata.change_id) if metadata.change_id else None
    if version is None or version.user_id != actor.user_id:
        require_write_access(actor, measurement)
    if version is None:
        version = resolve_change(session, actor, measurement, metadata, values)
    if version.outcome is VersionOutcome.LOST:
        # The error would roll the losing version back.
        session.commit()
        raise EditConflictError
    session.flush()


def resolve_change(
    session: Session, actor: Membership, measurement: Measurement, metadata: ChangeMetadata, values: dict[str, Any]
) -> MeasurementVersion:
    if values.get("branch_id"):
        require_branch(session, measurement.workspace_id, values["branch_id"])
    state = read_state(session, measurement)
    changes = {name: value for name, value in values.items() if value != getattr(state, name)}
    changed_at = clamp_to_now(metadata.updated_at)
    if metadata.updated_at is None or metadata.updated_at > changed_at:
        # The change is being made now, so it wins even if another API host's clock is ahead of this one's.
        changed_at = max(changed_at, measurement.updated_at)
    version = MeasurementVersion(
        measurement_id=measurement.id,
        sequence=advance_sequence(session, measurement.workspace_id),
        workspace_id=measurement.workspace_id,
        change_id=metadata.change_id,
        user_id=actor.user_id,
        kind=VersionKind.DELETED if values["deleted"] else VersionKind.EDITED,
        at=changed_at,
        before=state.model_dump(mode="json", by_alias=True, include=set(changes)),
        after=state.model_copy(update=changes).model_dump(mode="json", by_alias=True, include=set(changes)),
    )

    if changes and changed_at < measurement.updated_at:
        version.outcome = VersionOutcome.LOST
    elif changes:
        version.outcome = VersionOutcome.APPLIED
        apply_changes(session, measurement, version, changes)
        record_change_event(session, actor, measurement, version)
        if metadata.base_updated_at:
            mark_overwritten_versions(session, version, metadata.base_updated_at)
    elif measurement.deleted:
        # An edit must be later than every deletion to restore the record.
        measurement.updated_at = max(measurement.updated_at, changed_at)
    session.add(version)
    return version


def read_state(session: Session, measurement: Measurement) -> MeasurementState:
    photos = load_photos(session, PhotoParentType.MEASUREMENT, [measurement.id])[measurement.id]
    state = MeasurementState.model_validate(measurement)
    state.photos = [PhotoInput.model_validate(photo) for photo in photos]
    return state


def apply_changes(
    session: Session, measurement: Measurement, version: MeasurementVersion, changes: dict[str, Any]
) -> None:
    if not measurement.deleted:
        subtract_from_totals(session, measurement)
    if "photos" in changes:
        detach_photos(session, PhotoParentType.MEASUREMENT, measurement.id)
        attach_photos(session, measurement.workspace_id, PhotoParentType.MEASUREMENT, measurement.id, changes["photos"])
    for name in changes.keys() - {"photos", "deleted"}:
        setattr(measurement, name, changes[name])
    if changes.keys() & DIMENSION_FIELDS:
        measurement.edited_after_capture = True
    update_derived_columns(measurement)
    measurement.updated_at = version.at
    measurement.sequence = version.sequence

    if version.kind is VersionKind.DELETED:
        measurement.deleted_at = get_utc_now()
        measurement.has_damage = False
        unlink_inspections(session, measurement.workspace_id, measurement.id)
    else:
        measurement.deleted_at = None
        add_to_totals(session, [measurement])
        session.merge(build_search_row(measurement))


def record_change_event(
    session: Session, actor: Membership, measurement: Measurement, version: MeasurementVersion
) -> None:
    if version.kind is VersionKind.DELETED:
        action, before, after = ActivityAction.MEASUREMENT_DELETED, get_feed_values(measurement), None
    else:
        action, before, after = ActivityAction.MEASUREMENT_EDITED, version.before, version.after
    record_measurement_event(session, actor, action, measurement, sequence=version.sequence, before=before, after=after)
