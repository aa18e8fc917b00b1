from typing import Annotated

from fastapi import APIRouter, Query

from cubemark.activity.feed import get_event_page
from cubemark.activity.schemas import ActivityEventResponse, ActivityQuery
from cubemark.auth.dependencies import CurrentUser
from cubemark.database import DatabaseSession
from cubemark.models.workspaces import Role
from cubemark.schemas import Page
from cubemark.workspaces.access import require_membership

router = APIRouter(prefix="/activity", tags=["activity"])


@router.get("")
def list_events(
    query: Annotated[ActivityQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[ActivityEventResponse]:
    """Newest first, in the order in which the server received them."""
    require_membership(session, user, query.workspace_id, Role.ADMIN)
    return get_event_page(session, query)
