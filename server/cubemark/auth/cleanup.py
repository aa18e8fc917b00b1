from sqlalchemy import delete, select
from sqlalchemy.orm import Session, class_mapper

from cubemark.clock import get_utc_now
from cubemark.context import AppContext
from cubemark.models.accounts import MagicLink, RateLimitCounter, UserSession

BATCH_SIZE = 1000


def delete_expired_credentials(context: AppContext) -> None:
    for model in (UserSession, MagicLink, RateLimitCounter):
        with context.session_factory() as session:
            while delete_expired_batch(session, model):
                session.commit()


def delete_expired_batch(session: Session, model: type[UserSession | MagicLink | RateLimitCounter]) -> int:
    """Skip locked rows, so that the job cannot deadlock with a request. Return the number of deleted rows."""
    (key_column,) = class_mapper(model).primary_key
    statement = select(key_column).where(model.expires_at <= get_utc_now()).limit(BATCH_SIZE)
    keys = session.scalars(statement.with_for_update(skip_locked=True)).all()
    session.execute(delete(model).where(key_column.in_(keys)))
    return len(keys)
