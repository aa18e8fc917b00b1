from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from cubemark.database import create_database_engine, create_session_factory
from cubemark.settings import Settings


@contextmanager
def open_transaction(settings: Settings) -> Iterator[Session]:
    """Yield a session on which a service's own commit is deferred to the end of the block."""
    engine = create_database_engine(settings)
    try:
        with engine.begin() as connection, create_session_factory(engine)(bind=connection) as session:
            yield session
            session.flush()
    finally:
        engine.dispose()
