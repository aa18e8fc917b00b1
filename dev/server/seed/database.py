"""Fills a database with the sample company."""

from collections.abc import Sequence
from random import Random
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cubemark.context import AppContext
from cubemark.media.storage import MediaSize
from cubemark.models.accounts import User
from cubemark.models.media import MediaFile
from cubemark.models.workspaces import Membership, Workspace, WorkspaceType
from dev.server.seed.actions import Actions
from dev.server.seed.company import TEST_LOGINS, create_company
from dev.server.seed.history import simulate_history
from dev.server.seed.media import upload_media
from dev.server.seed.timeline import Timeline


def seed_database(context: AppContext) -> None:
    """Add the company unless a test login exists. The outer transaction makes an interrupted run leave nothing."""
    with context.engine.begin() as connection, context.session_factory(bind=connection) as session:
        emails = [login["email"] for login in TEST_LOGINS["logins"]]
        user_ids = session.scalars(select(User.id).where(User.email.in_(emails))).all()
        if user_ids:
            restore_missing_media(context, session, user_ids)
            return
        company = create_company(session, context.settings)
        media = upload_media(session, context.media_storage, company.workspace_id)
        simulate_history(Actions(Timeline(session), Random(0), media), company)


def restore_missing_media(context: AppContext, session: Session, user_ids: Sequence[UUID]) -> None:
    """Development media is in the temporary directory, which a restart of the machine may have emptied."""
    oldest_file = session.scalar(
        select(MediaFile)
        .join(Workspace, Workspace.id == MediaFile.workspace_id)
        .join(Membership, Membership.workspace_id == Workspace.id)
        .where(Membership.user_id.in_(user_ids), Workspace.type == WorkspaceType.COMPANY)
        .order_by(MediaFile.received_at)
        .limit(1)
    )
    if oldest_file and context.media_storage.read_file(oldest_file, MediaSize.ORIGINAL) is None:
        upload_media(session, context.media_storage, oldest_file.workspace_id)
