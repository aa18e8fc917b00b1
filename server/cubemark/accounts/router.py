from fastapi import APIRouter, status

from cubemark.accounts import deletion, service
from cubemark.accounts.schemas import UserResponse, UserUpdate
from cubemark.auth.dependencies import CurrentUser
from cubemark.database import DatabaseSession
from cubemark.media.cleanup import delete_expired_files
from cubemark.scheduling import Jobs

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("")
def update_account(body: UserUpdate, session: DatabaseSession, user: CurrentUser) -> UserResponse:
    service.update_user(service.lock_user(session, user), body)
    return UserResponse.model_validate(user)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(session: DatabaseSession, user: CurrentUser, jobs: Jobs) -> None:
    """Delete the account, its personal workspace and that workspace's media. Company records remain."""
    deletion.delete_account(session, user)
    jobs.launch_after_commit(delete_expired_files)
