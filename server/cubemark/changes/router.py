from typing import Annotated

from fastapi import APIRouter, Query

from cubemark.auth.dependencies import CurrentUser
from cubemark.changes.feed import get_changes
from cubemark.changes.schemas import ChangesQuery, ChangesResponse
from cubemark.database import DatabaseSession
from cubemark.workspaces.access import require_membership

router = APIRouter(prefix="/changes", tags=["changes"])


@router.get("")
def list_changes(
    query: Annotated[ChangesQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> ChangesResponse:
    """What changed after `since`, in commit order. Without `since`, only the current sequence."""
    require_membership(session, user, query.workspace_id)
    return get_changes(session, user.id, query)
