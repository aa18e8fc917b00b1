"""The figures of the Branches page."""

from collections import defaultdict
from collections.abc import Mapping
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from cubemark.branches.service import list_branches
from cubemark.measurements.filtering import build_reference_conditions
from cubemark.measurements.schemas import BranchFilter
from cubemark.measurements.totals import NO_BRANCH_KEY, build_total_conditions
from cubemark.models.inspections import Inspection
from cubemark.models.measurements import MeasurementTotal
from cubemark.models.workspaces import Branch, Workspace
from cubemark.panel.periods import Period, build_day_index
from cubemark.panel.schemas import BranchCounts, BranchCountsResponse, Tile, TilesResponse
from cubemark.workspaces.dates import build_date_conditions

NO_BRANCH_NAME = "No branch"


def compute_branch_counts(
    session: Session, workspace: Workspace, period: Period, branch_id: BranchFilter
) -> BranchCountsResponse:
    """List the active branches by name, with any archived branch and "No branch" if they have records."""
    counts_by_key = count_by_branch_and_day(session, workspace, period, branch_id)
    rows = []
    for branch in list_branches(session, workspace.id):
        counts = counts_by_key[branch.id]
        if branch_id == branch.id or any(counts) or (branch_id is None and not branch.archived):
            rows.append(build_branch_counts(branch, counts))
    if branch_id == "none" or any(counts_by_key[NO_BRANCH_KEY]):
        rows.append(build_branch_counts(None, counts_by_key[NO_BRANCH_KEY]))
    return BranchCountsResponse(days=period.list_days(), branches=rows)


def count_by_branch_and_day(
    session: Session, workspace: Workspace, period: Period, branch_id: BranchFilter
) -> defaultdict[UUID, list[int]]:
    day_index = build_day_index(MeasurementTotal.period_start, period, workspace.time_zone)
    statement = (
        select(MeasurementTotal.branch_key, day_index, func.sum(MeasurementTotal.measurement_count))
        .where(*build_total_conditions(workspace, period.from_date, period.to_date, branch_id))
        .group_by(MeasurementTotal.branch_key, day_index.name)
    )
    counts_by_key: defaultdict[UUID, list[int]] = defaultdict(lambda: [0] * period.day_count)
    for branch_key, index, count in session.execute(statement):
        counts_by_key[branch_key][index] = int(count)
    return counts_by_key


def build_branch_counts(branch: Branch | None, counts: list[int]) -> BranchCounts:
    if branch is None:
        return BranchCounts(branch_id=None, name=NO_BRANCH_NAME, archived=False, counts=counts, total=sum(counts))
    return BranchCounts(
        branch_id=branch.id, name=branch.name, archived=branch.archived, counts=counts, total=sum(counts)
    )


def compute_tiles(session: Session, workspace: Workspace, period: Period, branch_id: BranchFilter) -> TilesResponse:
    both_periods = period.include_previous_period()
    day_index = build_day_index(MeasurementTotal.period_start, both_periods, workspace.time_zone)
    statement = (
        select(
            day_index,
            func.sum(MeasurementTotal.measurement_count).label("measurement_count"),
            func.sum(MeasurementTotal.chargeable_weight_kg).label("chargeable_weight_kg"),
            func.sum(MeasurementTotal.dim_above_actual_kg).label("dim_above_actual_kg"),
        )
        .where(*build_total_conditions(workspace, both_periods.from_date, both_periods.to_date, branch_id))
        .group_by(day_index.name)
    )
    days = session.execute(statement).all()
    return TilesResponse(
        measurement_count=build_tile(period, {day.day_index: day.measurement_count for day in days}),
        chargeable_weight_kg=build_tile(period, {day.day_index: day.chargeable_weight_kg for day in days}),
        dim_above_actual_kg=build_tile(period, {day.day_index: day.dim_above_actual_kg for day in days}),
        damage_report_count=build_tile(period, count_inspections_by_day(session, workspace, both_periods, branch_id)),
    )


def count_inspections_by_day(
    session: Session, workspace: Workspace, period: Period, branch_id: BranchFilter
) -> dict[int, int]:
    day_index = build_day_index(Inspection.submitted_at, period, workspace.time_zone)
    statement = (
        select(day_index, func.count())
        .where(
            Inspection.workspace_id == workspace.id,
            *build_date_conditions(Inspection.submitted_at, workspace.time_zone, period.from_date, period.to_date),
            *build_reference_conditions(Inspection.branch_id, branch_id),
        )
        .group_by(day_index.name)
    )
    return dict(session.execute(statement).all())


def build_tile(period: Period, values_by_day: Mapping[int, Decimal | int]) -> Tile:
    """Day index 0 of `values_by_day` is the first day of the period that precedes `period`."""
    values = [Decimal(values_by_day.get(index, 0)) for index in range(2 * period.day_count)]
    previous, current = values[: period.day_count], values[period.day_count :]
    return Tile(value=sum(current), previous_value=sum(previous), daily=current)
