from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import Session

from cubemark.inspections.schemas import InspectionQuery
from cubemark.measurements.search import build_search_terms
from cubemark.models.inspections import DamageItem, Inspection
from cubemark.models.workspaces import Workspace
from cubemark.pagination import build_keyset_condition, decode_cursor, split_page
from cubemark.schemas import UtcDatetime
from cubemark.workspaces.dates import build_date_conditions

CURSOR_ADAPTER = TypeAdapter(tuple[UtcDatetime, UUID])


def list_inspections(
    session: Session, workspace: Workspace, query: InspectionQuery
) -> tuple[list[Inspection], str | None]:
    """Return one page, newest first, and the cursor of the next."""
    statement = (
        select(Inspection)
        .where(Inspection.workspace_id == workspace.id, *build_conditions(query), *build_damage_conditions(query))
        .where(*build_date_conditions(Inspection.submitted_at, workspace.time_zone, query.from_date, query.to_date))
        .order_by(Inspection.submitted_at.desc(), Inspection.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(build_keyset_condition(Inspection.submitted_at, Inspection.id, key))
    return split_page(session.scalars(statement).all(), query.limit, lambda row: (row.submitted_at, row.id))


def build_conditions(query: InspectionQuery) -> list[ColumnElement[bool]]:
    id_filters = (
        (Inspection.branch_id, query.branch_id),
        (Inspection.created_by, query.created_by),
        (Inspection.measurement_id, query.measurement_id),
    )
    # The keywords "none" and "removed" both select NULL.
    conditions = [
        column == value if isinstance(value, UUID) else column.is_(None) for column, value in id_filters if value
    ]
    if terms := build_search_terms(query.search or ""):
        conditions.append(or_(*(func.instr(Inspection.search_text, term.encode()) > 0 for term in terms)))
    return conditions


def build_damage_conditions(query: InspectionQuery) -> list[ColumnElement[bool]]:
    item_filters = (
        (DamageItem.type, query.damage_type),
        (DamageItem.severity, query.severity),
        (DamageItem.responsible_party, query.responsible_party),
    )
    item_conditions = [column == value for column, value in item_filters if value]
    return [Inspection.items.any(and_(*item_conditions))] if item_conditions else []
