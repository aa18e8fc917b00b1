from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, status

from cubemark.auth.dependencies import CurrentUser
from cubemark.database import DatabaseSession
from cubemark.errors import NotFoundError
from cubemark.measurements import creation, editing
from cubemark.measurements.access import require_readable_measurement
from cubemark.measurements.history import list_versions
from cubemark.measurements.listing import compute_totals, get_measurement_page
from cubemark.measurements.responses import build_measurement_responses
from cubemark.measurements.schemas import (
    ChangeMetadata,
    MeasurementCreate,
    MeasurementListQuery,
    MeasurementResponse,
    MeasurementTotalsQuery,
    MeasurementTotalsResponse,
    MeasurementUpdate,
    MeasurementVersionResponse,
)
from cubemark.schemas import Page
from cubemark.workspaces.access import require_membership

router = APIRouter(prefix="/measurements", tags=["measurements"])


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    response_model=MeasurementResponse,
    responses={status.HTTP_200_OK: {"model": MeasurementResponse, "description": "A replay: the stored record."}},
)
def create_measurement(body: MeasurementCreate, session: DatabaseSession, user: CurrentUser) -> Response:
    measurement, is_new = creation.create_measurement(session, user, body)
    # Returning the model would cost another thread switch, to validate it again.
    status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
    return Response(measurement.model_dump_json(by_alias=True), status_code, media_type="application/json")


@router.get("")
def list_measurements(
    query: Annotated[MeasurementListQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[MeasurementResponse]:
    return get_measurement_page(session, require_membership(session, user, query.workspace_id).workspace, query)


@router.get("/summary")
def get_summary(
    query: Annotated[MeasurementTotalsQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> MeasurementTotalsResponse:
    return compute_totals(session, require_membership(session, user, query.workspace_id).workspace, query)


@router.get("/{measurement_id}")
def get_measurement(measurement_id: UUID, session: DatabaseSession, user: CurrentUser) -> MeasurementResponse:
    measurement = require_readable_measurement(session, user, measurement_id)
    if measurement.deleted:
        raise NotFoundError
    return build_measurement_responses(session, [measurement])[0]


@router.patch("/{measurement_id}")
def update_measurement(
    measurement_id: UUID, body: MeasurementUpdate, session: DatabaseSession, user: CurrentUser
) -> MeasurementResponse:
    measurement = editing.update_measurement(session, user, measurement_id, body)
    return build_measurement_responses(session, [measurement])[0]


@router.delete("/{measurement_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_measurement(
    measurement_id: UUID, query: Annotated[ChangeMetadata, Query()], session: DatabaseSession, user: CurrentUser
) -> None:
    editing.delete_measurement(session, user, measurement_id, query)


@router.get("/{measurement_id}/history")
def get_history(measurement_id: UUID, session: DatabaseSession, user: CurrentUser) -> Page[MeasurementVersionResponse]:
    """Every version, newest first. The history of a deleted record stays readable until the purge."""
    measurement = require_readable_measurement(session, user, measurement_id)
    versions = list_versions(session, measurement.id)
    return Page(items=[MeasurementVersionResponse.model_validate(version) for version in versions])
