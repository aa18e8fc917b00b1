"""Pages and totals of the filtered measurement list."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from cubemark.measurements.fields import ChargeableWeight
from cubemark.measurements.filtering import apply_filters, apply_sort, choose_sorting_index, get_sort_columns
from cubemark.measurements.responses import build_measurement_responses, load_measurements
from cubemark.measurements.schemas import (
    MeasurementFilters,
    MeasurementListQuery,
    MeasurementResponse,
    MeasurementTotalsResponse,
    SortField,
)
from cubemark.measurements.totals import build_total_conditions
from cubemark.models.measurements import Measurement, MeasurementTotal
from cubemark.models.workspaces import Workspace
from cubemark.pagination import build_keyset_condition, decode_cursor, split_page
from cubemark.schemas import Page, UtcDatetime

CURSOR_ADAPTERS: dict[SortField, TypeAdapter[tuple[Any, UUID]]] = {
    SortField.CAPTURED_AT: TypeAdapter(tuple[UtcDatetime, UUID]),
    SortField.CHARGEABLE_WEIGHT: TypeAdapter(tuple[ChargeableWeight, UUID]),
}
FILTERS_WITHOUT_TOTALS = MeasurementFilters.model_fields.keys() - {"from_date", "to_date", "branch_id"}


def get_measurement_page(
    session: Session, workspace: Workspace, query: MeasurementListQuery
) -> Page[MeasurementResponse]:
    """Select the page's keys first, which an index alone can usually answer, and then load only those rows."""
    sort_column, id_column = get_sort_columns(query)
    index_name = choose_sorting_index(session, workspace, query)
    statement = apply_sort(apply_filters(select(sort_column, id_column), workspace, query, index_name), query)
    if query.cursor:
        key = decode_cursor(query.cursor, CURSOR_ADAPTERS[query.sort])
        statement = statement.where(
            build_keyset_condition(sort_column, id_column, key, descending=query.order == "desc")
        )
    keys, next_cursor = split_page(session.execute(statement.limit(query.limit + 1)).all(), query.limit, tuple)

    positions = {measurement_id: position for position, (_, measurement_id) in enumerate(keys)}
    loaded = load_measurements(session, Measurement.id.in_(positions))
    measurements = sorted((row for row in loaded if not row.deleted), key=lambda row: positions[row.id])
    return Page(items=build_measurement_responses(session, measurements), next_cursor=next_cursor)


def compute_totals(session: Session, workspace: Workspace, filters: MeasurementFilters) -> MeasurementTotalsResponse:
    if all(getattr(filters, name) is None for name in FILTERS_WITHOUT_TOTALS):
        sums = select(func.sum(MeasurementTotal.measurement_count), func.sum(MeasurementTotal.chargeable_weight_kg))
        statement = sums.where(
            *build_total_conditions(workspace, filters.from_date, filters.to_date, filters.branch_id)
        )
    else:
        statement = apply_filters(select(func.count(), func.sum(Measurement.chargeable_weight_kg)), workspace, filters)
    count, chargeable_weight_kg = session.execute(statement).one()
    return MeasurementTotalsResponse(count=count or 0, chargeable_weight_kg=chargeable_weight_kg or 0)
