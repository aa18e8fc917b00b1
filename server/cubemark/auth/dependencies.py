from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from cubemark.auth.credentials import CredentialVerifier
from cubemark.auth.rate_limits import Limits
from cubemark.auth.sessions import authenticate_token
from cubemark.context import Context
from cubemark.database import DatabaseSession
from cubemark.errors import UnauthorizedError
from cubemark.models.accounts import User, UserSession

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_current_session(credentials: BearerCredentials, session: DatabaseSession, context: Context) -> UserSession:
    if credentials is None:
        raise UnauthorizedError
    return authenticate_token(session, context.settings, credentials.credentials)


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user(user_session: CurrentSession) -> User:
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_credential_verifier(session: DatabaseSession, context: Context, limits: Limits) -> CredentialVerifier:
    return CredentialVerifier(session, context.settings, limits)


Verifier = Annotated[CredentialVerifier, Depends(get_credential_verifier)]
