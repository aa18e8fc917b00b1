"""Writing a batch of new measurements of one workspace, with their events and totals."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy.orm import Session

from cubemark.measurements.events import get_feed_values, record_measurement_event
from cubemark.measurements.totals import add_to_totals
from cubemark.models.activity import ActivityAction
from cubemark.models.base import Base
from cubemark.models.measurements import Measurement
from cubemark.models.workspaces import Membership
from cubemark.workspaces.sequence import advance_sequence


@dataclass(frozen=True)
class PendingMeasurement:
    """Validated rows that belong to no session yet, so that any thread can write them."""

    actor: Membership
    measurement: Measurement
    dependent_rows: list[Base]

    @property
    def event_count(self) -> int:
        return 2 if self.measurement.edited_after_capture else 1


def commit_measurements(session: Session, batch: list[PendingMeasurement]) -> None:
    try:
        insert_measurements(session, batch)
        session.commit()
    except Exception:
        session.rollback()
        raise
    for pending in batch:
        # The thread that prepared the measurement reads it next, and must not touch this session.
        session.expunge(pending.measurement)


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
