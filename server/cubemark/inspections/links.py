"""Links from an inspection to its measurement and to the report it corrects. Callers hold the workspace lock."""

from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from cubemark.errors import InvalidInputError
from cubemark.inspections.schemas import InspectionCreate, MeasurementSummary, MeasurementSummaryInput
from cubemark.measurements.weights import compute_weights
from cubemark.models.inspections import Inspection
from cubemark.models.measurements import Measurement
from cubemark.workspaces.sequence import advance_sequence


def link_measurement(session: Session, inspection: Inspection, request: InspectionCreate) -> MeasurementSummary | None:
    """Link the measurement if it still exists, and return the summary to keep whether or not it does."""
    measurement = session.scalar(
        select(Measurement).where(
            Measurement.id == request.measurement_id, Measurement.workspace_id == request.workspace_id
        )
    )
    if measurement is not None and not measurement.deleted:
        inspection.measurement_id = measurement.id
        measurement.has_damage = True
        measurement.sequence = inspection.sequence
    if request.measurement_summary is not None:
        return build_summary(request.measurement_summary)
    if measurement is not None:
        return MeasurementSummary.model_validate(measurement)
    if request.measurement_id is not None:
        message = "measurementId is not a measurement of this workspace, and there is no measurementSummary."
        raise InvalidInputError("unknown_measurement", message, "measurementId")
    return None


def build_summary(values: MeasurementSummaryInput) -> MeasurementSummary:
    weights = compute_weights(
        values.length_cm, values.width_cm, values.height_cm, values.dim_divisor, values.actual_weight_kg
    )
    return MeasurementSummary(**dict(values), **asdict(weights))


def link_corrected_report(session: Session, inspection: Inspection, corrected_id: UUID) -> None:
    """Leave the inspection unlinked if the server never got the corrected report, as after a refusal."""
    corrected = session.get(Inspection, corrected_id)
    if corrected is not None and corrected.workspace_id == inspection.workspace_id:
        inspection.corrects_inspection_id = corrected.id
        corrected.sequence = inspection.sequence


def unlink_inspections(session: Session, workspace_id: UUID, measurement_id: UUID) -> None:
    """Clear the links to a deleted measurement. The inspections keep their summaries."""
    inspection_ids = session.scalars(select(Inspection.id).where(Inspection.measurement_id == measurement_id)).all()
    if inspection_ids:
        statement = update(Inspection).where(Inspection.id.in_(inspection_ids))
        session.execute(statement.values(measurement_id=None, sequence=advance_sequence(session, workspace_id)))
