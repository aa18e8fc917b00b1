from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from cubemark.accounts.schemas import UserUpdate
from cubemark.errors import ConflictError, UnauthorizedError
from cubemark.models.accounts import User
from cubemark.models.workspaces import WorkspaceType
from cubemark.workspaces.schemas import WorkspaceCreate
from cubemark.workspaces.service import create_workspace

PERSONAL_WORKSPACE_NAME = "Personal"


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def lock_user(session: Session, user: User) -> User:
    """Lock and reload `user`, who may have been deleted since being read."""
    if session.get(User, user.id, with_for_update=True, populate_existing=True) is None:
        raise UnauthorizedError
    return user


def create_user(session: Session, user: User, time_zone: str) -> None:
    """Store `user` with an empty personal workspace."""
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        message = "An account with this email address already exists."
        raise ConflictError("email_taken", message, {"email": message}) from error
    values = WorkspaceCreate(name=PERSONAL_WORKSPACE_NAME, time_zone=time_zone)
    create_workspace(session, user, values, WorkspaceType.PERSONAL)


def update_user(user: User, changes: UserUpdate) -> None:
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if "length_unit" in changes.model_fields_set:
        user.length_unit = changes.length_unit
    if "weight_unit" in changes.model_fields_set:
        user.weight_unit = changes.weight_unit
