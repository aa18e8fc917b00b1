from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from cubemark.auth.dependencies import CurrentUser
from cubemark.database import DatabaseSession
from cubemark.models.accounts import User
from cubemark.models.workspaces import Role, Workspace
from cubemark.panel.dashboard import compute_branch_counts, compute_tiles
from cubemark.panel.periods import Period, resolve_period
from cubemark.panel.schemas import BranchCountsResponse, DashboardQuery, MemberFigures, PeriodQuery, TilesResponse
from cubemark.panel.team import compute_member_figures
from cubemark.schemas import Page
from cubemark.workspaces.access import require_membership

router = APIRouter(prefix="/panel", tags=["panel"])


def authorize_query(session: Session, user: User, query: PeriodQuery) -> tuple[Workspace, Period]:
    workspace = require_membership(session, user, query.workspace_id, Role.ADMIN).workspace
    return workspace, resolve_period(query, workspace.time_zone)


@router.get("/branches")
def get_branch_counts(
    query: Annotated[DashboardQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> BranchCountsResponse:
    workspace, period = authorize_query(session, user, query)
    return compute_branch_counts(session, workspace, period, query.branch_id)


@router.get("/tiles")
def get_tiles(query: Annotated[DashboardQuery, Query()], session: DatabaseSession, user: CurrentUser) -> TilesResponse:
    """Each figure for the period, per day, and for the equally long period before it."""
    workspace, period = authorize_query(session, user, query)
    return compute_tiles(session, workspace, period, query.branch_id)


@router.get("/team")
def list_member_figures(
    query: Annotated[PeriodQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[MemberFigures]:
    workspace, period = authorize_query(session, user, query)
    return Page(items=compute_member_figures(session, workspace, period))
