"""The SQL for the measurement filters, shared by the list, its totals and the exports."""

from typing import Any, TypeVarTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, or_

from cubemark.measurements.derived import compute_barcode_digest
from cubemark.measurements.schemas import MeasurementFilters, SortedFilters, SortField
from cubemark.measurements.search import build_search_terms
from cubemark.models.measurements import Measurement, MeasurementSearchText
from cubemark.models.workspaces import Workspace
from cubemark.workspaces.dates import build_date_conditions

Columns = TypeVarTuple("Columns")

# Sorting this many days by weight takes about as long as walking the weight index until a page has been found.
MAX_SORTED_DAY_COUNT = 7
MAX_SORTED_DAY_COUNT_OF_BRANCH_OR_CREATOR = 45

IS_DIM_ABOVE_ACTUAL = and_(
    Measurement.actual_weight_kg.is_not(None), Measurement.dim_weight_kg > Measurement.actual_weight_kg
)


def apply_filters(
    statement: Select[*Columns],
    workspace: Workspace,
    filters: MeasurementFilters,
    sort: SortField = SortField.CAPTURED_AT,
    ids: list[UUID] | None = None,
) -> Select[*Columns]:
    """Restrict `statement` to the workspace's undeleted measurements that match `filters` and are among `ids`."""
    table = get_driving_table(filters)
    statement = statement.where(
        table.workspace_id == workspace.id,
        *build_date_conditions(table.captured_at, workspace.time_zone, filters.from_date, filters.to_date),
        *build_conditions(filters),
    )
    if ids is not None:
        statement = statement.where(table.id.in_(ids))
    if table is Measurement:
        index_name = choose_index(filters, sort) if ids is None else "uq_measurements_id"
        return statement.select_from(Measurement).with_hint(Measurement, f"FORCE INDEX (`{index_name}`)")
    has_same_key = and_(
        Measurement.workspace_id == table.workspace_id,
        Measurement.captured_at == table.captured_at,
        Measurement.id == table.id,
    )
    return (
        statement.join_from(table, Measurement, has_same_key)
        .where(or_(*map(build_search_condition, build_search_terms(filters.search or ""))))
        .prefix_with("STRAIGHT_JOIN")
    )


def apply_sort(statement: Select[*Columns], filters: SortedFilters) -> Select[*Columns]:
    columns = get_sort_columns(filters)
    return statement.order_by(*(column.desc() if filters.order == "desc" else column.asc() for column in columns))


def get_sort_columns(filters: SortedFilters) -> tuple[SQLColumnExpression[Any], SQLColumnExpression[UUID]]:
    if filters.sort is SortField.CHARGEABLE_WEIGHT:
        return Measurement.chargeable_weight_kg, Measurement.id
    table = get_driving_table(filters)
    return table.captured_at, table.id


def get_driving_table(filters: MeasurementFilters) -> type[Measurement] | type[MeasurementSearchText]:
    return MeasurementSearchText if build_search_terms(filters.search or "") else Measurement


def build_search_condition(term: str) -> ColumnElement[bool]:
    escaped_term = term.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")
    return MeasurementSearchText.search_text.bool_op("LIKE")(f"%{escaped_term}%".encode())


def build_conditions(filters: MeasurementFilters) -> list[ColumnElement[bool]]:
    expected_values: list[tuple[SQLColumnExpression[Any], object]] = [
        (Measurement.mode, filters.mode),
        (Measurement.source, filters.source),
        (Measurement.has_damage, filters.has_damage),
        (Measurement.edited_after_capture, filters.edited),
        (Measurement.needs_verification, filters.needs_verification),
        (Measurement.barcode_digest, filters.barcode and compute_barcode_digest(filters.barcode)),
    ]
    conditions = [
        Measurement.deleted_at.is_(None),
        *(column == value for column, value in expected_values if value is not None),
        *build_reference_conditions(Measurement.branch_id, filters.branch_id),
        *build_reference_conditions(Measurement.created_by, filters.created_by),
    ]
    if filters.dim_above_actual is not None:
        conditions.append(IS_DIM_ABOVE_ACTUAL if filters.dim_above_actual else ~IS_DIM_ABOVE_ACTUAL)
    return conditions


def build_reference_conditions(
    column: SQLColumnExpression[UUID | None], value: UUID | str | None
) -> list[ColumnElement[bool]]:
    """Match an id, or NULL for a keyword such as "none". No value gives no condition."""
    if value is None:
        return []
    return [column == value if isinstance(value, UUID) else column.is_(None)]


def choose_index(filters: MeasurementFilters, sort: SortField) -> str:
    """With ORDER BY and LIMIT, the optimiser's own choice changes with its statistics and can scan the workspace."""
    if filters.barcode:
        return "ix_measurements_barcode"
    if filters.has_damage:
        return "ix_measurements_damage"
    if sort is SortField.CHARGEABLE_WEIGHT and not is_short_date_range(filters):
        return "ix_measurements_weight"
    if filters.created_by:
        return "ix_measurements_creator"
    if filters.branch_id:
        return "ix_measurements_branch"
    return "PRIMARY"


def is_short_date_range(filters: MeasurementFilters) -> bool:
    if filters.from_date is None or filters.to_date is None:
        return False
    is_narrowed = filters.branch_id or filters.created_by
    max_day_count = MAX_SORTED_DAY_COUNT_OF_BRANCH_OR_CREATOR if is_narrowed else MAX_SORTED_DAY_COUNT
    return (filters.to_date - filters.from_date).days < max_day_count
