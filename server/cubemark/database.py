"""The engine and the request-scoped session."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy import Engine, create_engine
from sqlalchemy.orm import Session, sessionmaker

from cubemark.context import Context
from cubemark.settings import DatabaseSettings

# Connections beyond the pool serve jobs, streamed exports and live updates.
MAX_OVERFLOW_CONNECTIONS = 20
CONNECT_TIMEOUT_SECONDS = 5
LOCK_WAIT_TIMEOUT_SECONDS = 15


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        settings.database_url,
        # Statements after a row lock must see what the previous holder committed, and gap locks cause deadlocks.
        isolation_level="READ COMMITTED",
        pool_size=settings.database_pool_size,
        max_overflow=MAX_OVERFLOW_CONNECTIONS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "init_command": f"SET time_zone = '+00:00', innodb_lock_wait_timeout = {LOCK_WAIT_TIMEOUT_SECONDS}",
        },
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)


async def open_request_session(context: Context) -> AsyncIterator[Session]:
    """Yield a session that commits when the handler returns and rolls back when it raises.

    Excess requests wait on the semaphore, in the event loop. If they waited for a connection in worker threads, they
    could occupy every thread that the requests holding the connections need in order to finish.
    """
    async with context.session_semaphore, contextmanager_in_threadpool(transact(context.session_factory)) as session:
        yield session


@contextmanager
def transact(session_factory: sessionmaker[Session]) -> Iterator[Session]:
    """Like `sessionmaker.begin`, but the block may also commit earlier, to keep writes that precede an error."""
    with session_factory() as session:
        yield session
        session.commit()


# The function scope commits before the response is sent, so a 2xx response implies a durable write.
DatabaseSession = Annotated[Session, Depends(open_request_session, scope="function")]
