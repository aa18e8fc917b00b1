"""Sign-up, password sign-in and password changes."""

from sqlalchemy.orm import Session

from cubemark.accounts.service import create_user, find_user, lock_user
from cubemark.auth.credentials import CredentialVerifier
from cubemark.auth.passwords import hash_password, verify_password
from cubemark.auth.rate_limits import ClientLimits, record_attempt, refund_attempt
from cubemark.auth.schemas import LoginRequest, PasswordChange, SignUpRequest
from cubemark.auth.sessions import revoke_sessions
from cubemark.clock import get_utc_now
from cubemark.errors import InvalidInputError, UnauthorizedError
from cubemark.invites.acceptance import join_workspace, verify_sign_up_invite
from cubemark.models.accounts import User, UserSession
from cubemark.settings import Settings
from cubemark.workspaces.sequence import lock_workspace


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "The email address or password is wrong.")


def sign_up(session: Session, settings: Settings, verifier: CredentialVerifier, request: SignUpRequest) -> User:
    record_attempt(session, verifier.limits.get_sign_up_limits())
    invite = verify_sign_up_invite(verifier, request.email, request.invite_token, request.invite_code)
    password_hash = hash_password(settings, request.password)
    if invite:
        lock_workspace(session, invite.workspace_id)
    user = User(email=request.email, display_name=request.display_name, password_hash=password_hash)
    create_user(session, user, request.time_zone)
    if invite:
        join_workspace(session, user, invite)
    return user


def log_in(session: Session, settings: Settings, client_limits: ClientLimits, request: LoginRequest) -> User:
    limits = client_limits.get_password_limits(request.email)
    record_attempt(session, limits)
    user = find_user(session, request.email)
    password_hash = user.password_hash if user else None
    if not verify_password(settings, request.password, password_hash) or user is None:
        raise InvalidCredentialsError
    refund_attempt(session, limits)
    # A password that was revoked during the slow hash comparison must not open a session.
    if lock_user(session, user).password_hash != password_hash:
        raise InvalidCredentialsError
    return user


def change_password(
    session: Session, settings: Settings, limits: ClientLimits, user_session: UserSession, change: PasswordChange
) -> None:
    user = user_session.user
    if user.has_password and not allows_password_reset(user_session):
        check_current_password(session, settings, limits, user, change.current_password)
    password_hash = hash_password(settings, change.new_password)
    lock_user(session, user)
    # A session that was revoked during the slow hashing must not set a password.
    if session.get(UserSession, user_session.id, populate_existing=True) is None:
        raise UnauthorizedError
    user.password_hash = password_hash
    revoke_sessions(session, user, except_session_id=user_session.id)


def allows_password_reset(user_session: UserSession) -> bool:
    expires_at = user_session.password_reset_expires_at
    return expires_at is not None and expires_at > get_utc_now()


def check_current_password(
    session: Session, settings: Settings, client_limits: ClientLimits, user: User, password: str | None
) -> None:
    limits = client_limits.get_password_limits(user.email)
    record_attempt(session, limits)
    if not verify_password(settings, password or "", user.password_hash):
        raise InvalidInputError("wrong_password", "The current password is wrong.", "currentPassword")
    refund_attempt(session, limits)
