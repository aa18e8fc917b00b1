import re
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import Session

from cubemark.inspections.schemas import InspectionQuery
from cubemark.measurements.filtering import build_reference_conditions
from cubemark.measurements.search import build_search_terms
from cubemark.models.inspections import DamageItem, Inspection
from cubemark.models.workspaces import Workspace
from cubemark.pagination import build_keyset_condition, decode_cursor, split_page
from cubemark.schemas import UtcDatetime
from cubemark.workspaces.dates import build_date_conditions

CURSOR_ADAPTER = TypeAdapter(tuple[UtcDatetime, UUID])
# The clients print the first eight digits of the id as the report number, such as DR-1A2B-3C4D.
REPORT_NUMBER_PATTERN = re.compile(r"DR-([0-9A-F]{4})-([0-9A-F]{4})", re.IGNORECASE | re.ASCII)


def list_inspections(
    session: Session, workspace: Workspace, query: InspectionQuery
) -> tuple[list[Inspection], str | None]:
    """Return one page, newest first, and the cursor of the next."""
    statement = (
        select(Inspection)
        .where(Inspection.workspace_id == workspace.id, *build_conditions(query))
        .where(*build_date_conditions(Inspection.submitted_at, workspace.time_zone, query.from_date, query.to_date))
        .order_by(Inspection.submitted_at.desc(), Inspection.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(build_keyset_condition(Inspection.submitted_at, Inspection.id, key))
    return split_page(session.scalars(statement).all(), query.limit, lambda row: (row.submitted_at, row.id))


def build_conditions(query: InspectionQuery) -> list[ColumnElement[bool]]:
    return [
        *build_reference_conditions(Inspection.branch_id, query.branch_id),
        *build_reference_conditions(Inspection.created_by, query.created_by),
        *build_reference_conditions(Inspection.measurement_id, query.measurement_id),
        *build_search_conditions(query.search or ""),
        *build_damage_conditions(query),
    ]


def build_search_conditions(search: str) -> list[ColumnElement[bool]]:
    alternatives: list[ColumnElement[bool]] = [
        func.instr(Inspection.search_text, term.encode()) > 0 for term in build_search_terms(search)
    ]
    if report_number := REPORT_NUMBER_PATTERN.fullmatch(search):
        id_prefix = "".join(report_number.groups())
        alternatives.append(Inspection.id.between(UUID(id_prefix.ljust(32, "0")), UUID(id_prefix.ljust(32, "f"))))
    return [or_(*alternatives)] if alternatives else []


def build_damage_conditions(query: InspectionQuery) -> list[ColumnElement[bool]]:
    item_filters = (
        (DamageItem.type, query.damage_type),
        (DamageItem.severity, query.severity),
        (DamageItem.responsible_party, query.responsible_party),
    )
    item_conditions = [column == value for column, value in item_filters if value]
    return [Inspection.items.any(and_(*item_conditions))] if item_conditions else []
