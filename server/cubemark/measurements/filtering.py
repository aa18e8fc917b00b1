"""The SQL for the measurement filters, shared by the list, its totals and the exports."""

from typing import Any, TypeVarTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, literal, or_, select
from sqlalchemy.orm import Session

from cubemark.measurements.derived import compute_barcode_digest
from cubemark.measurements.schemas import MeasurementFilters, SortedFilters, SortField
from cubemark.measurements.search import build_search_terms
from cubemark.models.measurements import Measurement, MeasurementSearchText
from cubemark.models.workspaces import Workspace
from cubemark.workspaces.dates import build_date_conditions

Columns = TypeVarTuple("Columns")

MAX_SORTED_ROW_COUNT = 4000
INDEXED_FILTERS = {"barcode", "has_damage", "created_by", "branch_id", "from_date", "to_date"}

IS_DIM_ABOVE_ACTUAL = and_(
    Measurement.actual_weight_kg.is_not(None), Measurement.dim_weight_kg > Measurement.actual_weight_kg
)


def apply_filters(
    statement: Select[*Columns],
    workspace: Workspace,
    filters: MeasurementFilters,
    index_name: str | None = None,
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
        index_name = "uq_measurements_id" if ids is not None else index_name or choose_index(filters)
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


def choose_index(filters: MeasurementFilters) -> str:
    """With ORDER BY and LIMIT, the optimiser's own choice changes with its statistics and can scan the workspace."""
    if filters.barcode:
        return "ix_measurements_barcode"
    if filters.has_damage:
        return "ix_measurements_damage"
    if filters.created_by:
        return "ix_measurements_creator"
    if filters.branch_id:
        return "ix_measurements_branch"
    return "PRIMARY"


def choose_sorting_index(session: Session, workspace: Workspace, filters: SortedFilters) -> str:
    """Sort few candidates by weight directly. Among many, walking the weight index soon finds a page of them."""
    if filters.sort is SortField.CAPTURED_AT or get_driving_table(filters) is MeasurementSearchText:
        return choose_index(filters)
    indexed_values = filters.model_dump(include=INDEXED_FILTERS, exclude_none=True)
    candidates = apply_filters(select(literal(1)), workspace, MeasurementFilters(**indexed_values))
    if not indexed_values or has_more_rows_than(session, candidates, MAX_SORTED_ROW_COUNT):
        return "ix_measurements_weight"
    return choose_index(filters)


def has_more_rows_than(session: Session, statement: Select[int], row_count: int) -> bool:
    return session.scalar(statement.offset(row_count).limit(1)) is not None
