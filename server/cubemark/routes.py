"""The list of routers. A router requires a session token unless it is listed as public."""

from fastapi import APIRouter, Depends, FastAPI
from fastapi.routing import APIRoute
from starlette.types import Lifespan

from cubemark import health
from cubemark.accounts import router as accounts
from cubemark.activity import router as activity
from cubemark.auth import router as auth
from cubemark.auth.dependencies import get_current_session
from cubemark.branches import router as branches
from cubemark.changes import live
from cubemark.changes import router as changes
from cubemark.exports import router as exports
from cubemark.inspections import router as inspections
from cubemark.invites import router as invites
from cubemark.measurements import router as measurements
from cubemark.media import router as media
from cubemark.members import router as members
from cubemark.panel import router as panel
from cubemark.schemas import ErrorResponse
from cubemark.workspaces import router as workspaces

PUBLIC_ROUTERS: list[APIRouter] = [
    health.router,
    auth.public_router,
    invites.public_router,
    exports.public_router,
    live.router,
]
PROTECTED_ROUTERS: list[APIRouter] = [
    # Routes are matched in order, and these get most of the requests.
    measurements.router,
    auth.router,
    accounts.router,
    workspaces.router,
    members.router,
    branches.router,
    invites.router,
    media.router,
    inspections.router,
    changes.router,
    exports.router,
    activity.router,
    panel.router,
]


def build_operation_id(route: APIRoute) -> str:
    return f"{route.tags[0]}-{route.name}"


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return an application with only the routes, which is enough to generate the OpenAPI document."""
    api = FastAPI(
        title="Cubemark API",
        version="1.0.0",
        lifespan=lifespan,
        # The interactive pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=build_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in PUBLIC_ROUTERS:
        api.include_router(router)
    for router in PROTECTED_ROUTERS:
        api.include_router(router, dependencies=[Depends(get_current_session)])
    return api
