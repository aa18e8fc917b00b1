from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from cubemark.database import DatabaseSession
from cubemark.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database is reachable, and 503 otherwise."""
    session.execute(select(1))
    return HealthResponse()
