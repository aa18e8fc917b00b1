"""Revocable session tokens: a signed JWT that names a `UserSession` row."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from cubemark.clock import get_utc_now
from cubemark.errors import UnauthorizedError
from cubemark.models.accounts import User, UserSession
from cubemark.settings import Settings

JWT_ALGORITHM = "HS256"
PASSWORD_RESET_LIFETIME = timedelta(minutes=15)
SESSION_QUERY = select(UserSession).where(UserSession.id == bindparam("id"))


def create_session_token(
    session: Session, settings: Settings, user: User, *, allows_password_reset: bool = False
) -> str:
    now = get_utc_now()
    user_session = UserSession(
        user_id=user.id,
        expires_at=now + timedelta(days=settings.session_lifetime_days),
        password_reset_expires_at=now + PASSWORD_RESET_LIFETIME if allows_password_reset else None,
    )
    session.add(user_session)
    session.flush()
    claims = {"sub": str(user.id), "sid": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def authenticate_token(session: Session, settings: Settings, token: str) -> UserSession:
    """Return the token's session with its user, or raise `UnauthorizedError`."""
    try:
        claims = jwt.decode(token, settings.secret_key.get_secret_value(), [JWT_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError from error
    user_session = session.scalar(SESSION_QUERY, {"id": UUID(claims["sid"])})
    if user_session is None or user_session.expires_at <= get_utc_now():
        raise UnauthorizedError
    return user_session


def revoke_sessions(session: Session, user: User, *, except_session_id: UUID | None = None) -> None:
    session.execute(delete(UserSession).where(UserSession.user_id == user.id, UserSession.id != except_session_id))
