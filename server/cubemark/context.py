"""The per-process resources that request handlers and jobs share."""

from dataclasses import dataclass
from typing import Annotated

from anyio import Semaphore
from apscheduler.schedulers.background import BackgroundScheduler
from fastapi import Depends
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker
from starlette.requests import HTTPConnection

from cubemark.mail.mailer import Mailer
from cubemark.media.storage import MediaStorage
from cubemark.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    engine: Engine
    session_factory: sessionmaker[Session]
    session_semaphore: Semaphore
    mailer: Mailer
    media_storage: MediaStorage
    scheduler: BackgroundScheduler


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
