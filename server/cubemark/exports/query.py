"""Reading the rows of an export."""

import json
from collections.abc import Generator, Iterator
from contextlib import suppress

from sqlalchemy import Engine, Integer, Select, String, func, select, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from cubemark.exports.rows import ExportLocale, ExportRecord, ExportRow, build_row
from cubemark.exports.schemas import ExportCreate
from cubemark.measurements.filtering import apply_filters, apply_sort, choose_sorting_index
from cubemark.models.accounts import REMOVED_USER_NAME, User
from cubemark.models.expressions import build_unix_seconds
from cubemark.models.measurements import Measurement
from cubemark.models.workspaces import Branch, Workspace

BATCH_SIZE = 2000

# The fields of ExportRecord as one JSON column. PyMySQL decodes each column in Python, which is slow.
RECORD_JSON = func.json_array(
    func.lower(func.hex(Measurement.id)),
    build_unix_seconds(Measurement.captured_at),
    Measurement.mode,
    *((side * 100).cast(Integer) for side in (Measurement.length_cm, Measurement.width_cm, Measurement.height_cm)),
    (Measurement.actual_weight_kg * 1000).cast(Integer),
    (Measurement.dim_weight_kg * 1000).cast(Integer),
    (Measurement.chargeable_weight_kg * 1000).cast(Integer),
    Measurement.barcode,
    Measurement.reference,
    Branch.name,
    func.coalesce(User.display_name, REMOVED_USER_NAME),
    type_=String,
)


def build_statement(session: Session, workspace: Workspace, request: ExportCreate) -> Select[str]:
    index_name = choose_sorting_index(session, workspace, request.filters)
    statement = (
        apply_filters(select(RECORD_JSON), workspace, request.filters, index_name, request.ids)
        .outerjoin(Branch, Branch.id == Measurement.branch_id)
        .outerjoin(User, User.id == Measurement.created_by)
    )
    return apply_sort(statement, request.filters)


def read_row_batches(
    engine: Engine, statement: Select[str], locale: ExportLocale
) -> Generator[list[ExportRow], None, None]:
    """Stream one statement's result, so that the rows are a consistent snapshot and memory use is constant."""
    with engine.connect().execution_options(yield_per=BATCH_SIZE) as connection:
        # A slow download must not keep a connection from the requests' pool.
        connection.detach()
        connection_id = connection.scalars(select(func.connection_id())).one()
        partitions = connection.scalars(statement).partitions()
        try:
            for json_rows in partitions:
                records = json.loads(f"[{','.join(json_rows)}]")
                yield [build_row(ExportRecord._make(record), locale) for record in records]
        except GeneratorExit:
            abort_query(engine, connection_id, partitions)
            raise


def abort_query(engine: Engine, connection_id: int, partitions: Iterator[object]) -> None:
    """Stop a cancelled download's query. PyMySQL can close a streamed result only by reading it to its end."""
    with suppress(OperationalError):
        with engine.connect() as connection:
            connection.execute(text("KILL QUERY :id"), {"id": connection_id})
        for _ in partitions:
            continue
