"""Maintenance of `MeasurementTotal`, in the transaction that changes a measurement and under the workspace lock."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, text
from sqlalchemy.orm import Session

from cubemark.measurements.schemas import BranchFilter
from cubemark.models.measurements import Measurement, MeasurementTotal
from cubemark.models.workspaces import Workspace
from cubemark.workspaces.dates import build_date_conditions

NO_BRANCH_KEY = UUID(int=0)
PERIOD_MINUTES = 15

# SQLAlchemy compiles an on_duplicate_key_update() construct again on every execution, and this runs under the lock.
ADD_TO_TOTALS = text(
    """
    INSERT INTO measurement_totals
        (workspace_id, period_start, branch_key, measurement_count, chargeable_weight_kg, dim_above_actual_kg)
    VALUES (:workspace_id, :period_start, :branch_key, :measurement_count, :chargeable_weight_kg, :dim_above_actual_kg)
    ON DUPLICATE KEY UPDATE
        measurement_count = measurement_count + VALUES(measurement_count),
        chargeable_weight_kg = chargeable_weight_kg + VALUES(chargeable_weight_kg),
        dim_above_actual_kg = dim_above_actual_kg + VALUES(dim_above_actual_kg)
    """
).bindparams(*(bindparam(column.name, type_=column.type) for column in MeasurementTotal.__table__.columns))


def add_to_totals(session: Session, measurements: Iterable[Measurement]) -> None:
    session.execute(ADD_TO_TOTALS, [build_delta(measurement, 1) for measurement in measurements])


def subtract_from_totals(session: Session, measurement: Measurement) -> None:
    session.execute(ADD_TO_TOTALS, build_delta(measurement, -1))


def build_delta(measurement: Measurement, sign: int) -> dict[str, Any]:
    captured_at, actual_weight_kg = measurement.captured_at, measurement.actual_weight_kg
    period_minute = captured_at.minute - captured_at.minute % PERIOD_MINUTES
    excess_kg = Decimal(0) if actual_weight_kg is None else measurement.chargeable_weight_kg - actual_weight_kg
    return {
        "workspace_id": measurement.workspace_id,
        "period_start": captured_at.replace(minute=period_minute, second=0, microsecond=0),
        "branch_key": measurement.branch_id or NO_BRANCH_KEY,
        "measurement_count": sign,
        "chargeable_weight_kg": sign * measurement.chargeable_weight_kg,
        "dim_above_actual_kg": sign * excess_kg,
    }


def build_total_conditions(
    workspace: Workspace, from_date: date | None, to_date: date | None, branch_id: BranchFilter
) -> list[ColumnElement[bool]]:
    conditions = [
        MeasurementTotal.workspace_id == workspace.id,
        *build_date_conditions(MeasurementTotal.period_start, workspace.time_zone, from_date, to_date),
    ]
    if branch_id is not None:
        conditions.append(MeasurementTotal.branch_key == (NO_BRANCH_KEY if branch_id == "none" else branch_id))
    return conditions
