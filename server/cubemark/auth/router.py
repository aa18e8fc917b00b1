from fastapi import APIRouter, Response, status
from sqlalchemy import delete

from cubemark.accounts.schemas import UserResponse
from cubemark.auth import magic_links, service
from cubemark.auth.dependencies import CurrentSession, Verifier
from cubemark.auth.rate_limits import Limits
from cubemark.auth.schemas import (
    LoginRequest,
    MagicLinkRequest,
    MagicLinkVerification,
    PasswordChange,
    SessionResponse,
    SignUpRequest,
)
from cubemark.auth.sessions import create_session_token
from cubemark.context import Context
from cubemark.database import DatabaseSession
from cubemark.mail.outbox import deliver_due_mail
from cubemark.models.accounts import UserSession
from cubemark.scheduling import Jobs

public_router = APIRouter(prefix="/auth", tags=["auth"])
router = APIRouter(prefix="/auth", tags=["auth"])


@public_router.post("/signup", status_code=status.HTTP_201_CREATED)
def sign_up(body: SignUpRequest, session: DatabaseSession, context: Context, verifier: Verifier) -> SessionResponse:
    """Create an account and its personal workspace. An invite's token or code also accepts that invite."""
    user = service.sign_up(session, context.settings, verifier, body)
    token = create_session_token(session, context.settings, user)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


@public_router.post("/login")
def log_in(body: LoginRequest, session: DatabaseSession, context: Context, limits: Limits) -> SessionResponse:
    user = service.log_in(session, context.settings, limits, body)
    token = create_session_token(session, context.settings, user)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


@public_router.post("/magic", status_code=status.HTTP_202_ACCEPTED, response_class=Response)
def request_magic_link(body: MagicLinkRequest, session: DatabaseSession, limits: Limits, jobs: Jobs) -> None:
    """Mail a single-use link and code, whether or not the address has an account."""
    magic_links.request_magic_link(session, limits, body)
    jobs.launch_after_commit(deliver_due_mail)


@public_router.post("/magic/verify")
def verify_magic_link(
    body: MagicLinkVerification, session: DatabaseSession, context: Context, verifier: Verifier
) -> SessionResponse:
    """Sign in with a mailed token or code. An address without an account gets one."""
    user = magic_links.redeem_magic_link(session, verifier, body)
    token = create_session_token(session, context.settings, user, allows_password_reset=True)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
def log_out(session: DatabaseSession, user_session: CurrentSession) -> None:
    session.execute(delete(UserSession).where(UserSession.id == user_session.id))


@router.post("/password", status_code=status.HTTP_204_NO_CONTENT)
def change_password(
    body: PasswordChange, session: DatabaseSession, context: Context, limits: Limits, user_session: CurrentSession
) -> None:
    """Set the password and revoke the other sessions. A recent magic link replaces `currentPassword`."""
    service.change_password(session, context.settings, limits, user_session, body)
