"""Reading the rows of an export."""

from collections.abc import Generator
from typing import Any, TypeVarTuple

from sqlalchemy import Engine, Integer, Select, String, func, literal, select, type_coerce
from sqlalchemy.orm import Session

from cubemark.exports.rows import ExportLocale, ExportRecord, ExportRow, build_row
from cubemark.exports.schemas import ExportCreate
from cubemark.measurements.filtering import apply_filters, apply_sort
from cubemark.models.accounts import REMOVED_USER_NAME, User
from cubemark.models.measurements import Measurement
from cubemark.models.workspaces import Branch, Workspace

Columns = TypeVarTuple("Columns")

BATCH_SIZE = 2000

# In the order of ExportRecord's fields.
RECORD_COLUMNS: tuple[Any, ...] = (
    Measurement.id,
    Measurement.captured_at,
    type_coerce(Measurement.mode, String),
    *((side * 100).cast(Integer) for side in (Measurement.length_cm, Measurement.width_cm, Measurement.height_cm)),
    (Measurement.actual_weight_kg * 1000).cast(Integer),
    (Measurement.dim_weight_kg * 1000).cast(Integer),
    (Measurement.chargeable_weight_kg * 1000).cast(Integer),
    Measurement.barcode,
    Measurement.reference,
    Branch.name,
    func.coalesce(User.display_name, REMOVED_USER_NAME),
)


def restrict_to_export(statement: Select[*Columns], workspace: Workspace, request: ExportCreate) -> Select[*Columns]:
    return apply_filters(statement, workspace, request.filters, request.filters.sort, request.ids)


def has_more_rows_than(session: Session, workspace: Workspace, request: ExportCreate, row_count: int) -> bool:
    statement = restrict_to_export(select(literal(1)), workspace, request)
    return session.scalar(statement.offset(row_count).limit(1)) is not None


def read_row_batches(
    engine: Engine, workspace: Workspace, request: ExportCreate, locale: ExportLocale
) -> Generator[list[ExportRow], None, None]:
    """Stream one statement's result, so that the rows are a consistent snapshot and memory use is constant."""
    statement = (
        restrict_to_export(select(*RECORD_COLUMNS), workspace, request)
        .outerjoin(Branch, Branch.id == Measurement.branch_id)
        .outerjoin(User, User.id == Measurement.created_by)
    )
    with engine.connect().execution_options(yield_per=BATCH_SIZE) as connection:
        # A slow download must not keep a connection from the requests' pool.
        connection.detach()
        with connection.execute(apply_sort(statement, request.filters)) as result:
            for records in result.partitions():
                yield [build_row(ExportRecord._make(record), locale) for record in records]
