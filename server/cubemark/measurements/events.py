"""The activity events of measurements."""

from typing import Any

from sqlalchemy.orm import Session

from cubemark.activity.service import record_event
from cubemark.models.activity import ActivityAction
from cubemark.models.measurements import Measurement
from cubemark.models.workspaces import Membership


def record_measurement_event(
    session: Session,
    actor: Membership,
    action: ActivityAction,
    measurement: Measurement,
    *,
    sequence: int,
    before: dict[str, Any] | None = None,
    after: dict[str, Any] | None = None,
) -> None:
    record_event(
        session,
        actor,
        action,
        sequence=sequence,
        target_id=measurement.id,
        target_label=measurement.reference or measurement.barcode,
        branch_id=measurement.branch_id,
        before=before,
        after=after,
    )


def get_feed_values(measurement: Measurement) -> dict[str, Any]:
    """Return what the feed shows of a created or deleted measurement."""
    return {
        "mode": measurement.mode,
        "lengthCm": float(measurement.length_cm),
        "widthCm": float(measurement.width_cm),
        "heightCm": float(measurement.height_cm),
        "chargeableWeightKg": float(measurement.chargeable_weight_kg),
    }
