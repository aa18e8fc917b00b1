from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, status

from cubemark.auth.dependencies import CurrentUser
from cubemark.database import DatabaseSession
from cubemark.inspections import listing, submission
from cubemark.inspections.responses import build_inspection_responses
from cubemark.inspections.schemas import InspectionCreate, InspectionQuery, InspectionResponse
from cubemark.models.inspections import Inspection
from cubemark.schemas import Page
from cubemark.workspaces.access import require_membership, require_record

router = APIRouter(prefix="/inspections", tags=["inspections"])


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    responses={status.HTTP_200_OK: {"model": InspectionResponse, "description": "Replay of an earlier request"}},
)
def submit_inspection(
    body: InspectionCreate, response: Response, session: DatabaseSession, user: CurrentUser
) -> InspectionResponse:
    """Store a report, which can never change afterwards. Every damage item needs a photo."""
    author = require_membership(session, user, body.workspace_id)
    inspection, is_created = submission.submit_inspection(session, author, body)
    if not is_created:
        response.status_code = status.HTTP_200_OK
    return build_inspection_responses(session, [inspection])[0]


@router.get("")
def list_inspections(
    query: Annotated[InspectionQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[InspectionResponse]:
    workspace = require_membership(session, user, query.workspace_id).workspace
    inspections, next_cursor = listing.list_inspections(session, workspace, query)
    return Page(items=build_inspection_responses(session, inspections), next_cursor=next_cursor)


@router.get("/{inspection_id}")
def get_inspection(inspection_id: UUID, session: DatabaseSession, user: CurrentUser) -> InspectionResponse:
    return build_inspection_responses(session, [require_record(session, user, Inspection, inspection_id)])[0]
