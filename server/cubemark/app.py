"""The application factory."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import Semaphore
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from cubemark.changes.watcher import SequenceWatcher
from cubemark.context import AppContext
from cubemark.database import create_database_engine, create_session_factory
from cubemark.http.body_limit import BodyLimitMiddleware
from cubemark.http.error_handlers import register_error_handlers
from cubemark.http.request_context import REQUEST_ID_HEADER, SERVER_TIME_HEADER, RequestContextMiddleware
from cubemark.http.security_headers import PANEL_PATH, SecurityHeadersMiddleware
from cubemark.jobs import create_scheduler, schedule_jobs
from cubemark.mail.mailer import Mailer
from cubemark.media.storage import MediaStorage
from cubemark.routes import create_api
from cubemark.settings import Settings

logger = logging.getLogger(__name__)

GZIP_MINIMUM_BYTES = 1024
GZIP_LEVEL = 4


def create_app(settings: Settings, mailer: Mailer, media_storage: MediaStorage) -> FastAPI:
    app = create_api(run_scheduler)
    app.state.context = create_context(settings, mailer, media_storage)
    app.state.sequence_watcher = SequenceWatcher(app.state.context.session_factory)
    register_error_handlers(app)
    add_middleware(app, settings)
    if (settings.panel_directory / "index.html").is_file():
        app.frontend(PANEL_PATH, directory=settings.panel_directory, fallback="index.html")
    else:
        logger.info("%s is not served: PANEL_DIRECTORY (%s) has no index.html", PANEL_PATH, settings.panel_directory)
    return app


def create_context(settings: Settings, mailer: Mailer, media_storage: MediaStorage) -> AppContext:
    engine = create_database_engine(settings)
    return AppContext(
        settings=settings,
        engine=engine,
        session_factory=create_session_factory(engine),
        session_semaphore=Semaphore(settings.database_pool_size),
        mailer=mailer,
        media_storage=media_storage,
        scheduler=create_scheduler(),
    )


def add_middleware(app: FastAPI, settings: Settings) -> None:
    """Add the middleware from the innermost to the outermost."""
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=GZIP_MINIMUM_BYTES, compresslevel=GZIP_LEVEL)
    app.add_middleware(RequestContextMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[REQUEST_ID_HEADER, SERVER_TIME_HEADER, "Retry-After", "Content-Disposition"],
    )


@asynccontextmanager
async def run_scheduler(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    schedule_jobs(context)
    context.scheduler.start()
    yield
    context.scheduler.shutdown()
    context.engine.dispose()
