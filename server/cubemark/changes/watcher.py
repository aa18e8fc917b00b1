"""Polls the database for all of a process's WebSocket clients, so that they see the writes of every process."""

import asyncio
import logging
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session, sessionmaker

from cubemark.clock import get_utc_now
from cubemark.models.accounts import UserSession
from cubemark.models.workspaces import Membership, Role, WorkspaceSequence

POLL_INTERVAL_SECONDS = 0.25
CLOSE_UNAUTHORIZED = 4401
CLOSE_FORBIDDEN = 4403

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class Subscription:
    session_id: UUID
    user_id: UUID
    workspace_id: UUID
    role: Role
    sequence: int
    close_code: int | None = None
    changed: asyncio.Event = field(default_factory=asyncio.Event)


@dataclass(frozen=True)
class Snapshot:
    valid_session_ids: set[UUID]
    roles: dict[tuple[UUID, UUID], Role]
    sequences: dict[UUID, int]


class SequenceWatcher:
    """Runs one polling task while it has subscriptions. A poll is two queries, however many there are."""

    def __init__(self, session_factory: sessionmaker[Session]) -> None:
        self._session_factory = session_factory
        self._subscriptions: set[Subscription] = set()
        self._polling_task: asyncio.Task[None] | None = None

    @contextmanager
    def watch(self, subscription: Subscription) -> Iterator[None]:
        self._subscriptions.add(subscription)
        self._polling_task = self._polling_task or asyncio.create_task(self._poll_forever())
        try:
            yield
        finally:
            self._subscriptions.remove(subscription)
            if not self._subscriptions:
                self._polling_task.cancel()
                self._polling_task = None

    async def _poll_forever(self) -> None:
        is_database_reachable = True
        while True:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            subscriptions = list(self._subscriptions)
            try:
                snapshot = await run_in_threadpool(read_snapshot, self._session_factory, subscriptions)
            except SQLAlchemyError as error:
                if is_database_reachable:
                    logger.warning("Live updates are paused until the database answers: %s", error)
                is_database_reachable = False
                continue
            is_database_reachable = True
            for subscription in subscriptions:
                update_subscription(subscription, snapshot)


def read_snapshot(session_factory: sessionmaker[Session], subscriptions: Collection[Subscription]) -> Snapshot:
    valid_sessions = select(UserSession.id).where(
        UserSession.id.in_({subscription.session_id for subscription in subscriptions}),
        UserSession.expires_at > get_utc_now(),
    )
    memberships = (
        select(Membership.workspace_id, Membership.user_id, Membership.role, WorkspaceSequence.value)
        .join(WorkspaceSequence, WorkspaceSequence.workspace_id == Membership.workspace_id)
        .where(
            Membership.workspace_id.in_({subscription.workspace_id for subscription in subscriptions}),
            Membership.user_id.in_({subscription.user_id for subscription in subscriptions}),
        )
    )
    with session_factory() as session:
        rows = session.execute(memberships).all()
        return Snapshot(
            valid_session_ids=set(session.scalars(valid_sessions)),
            roles={(row.workspace_id, row.user_id): row.role for row in rows},
            sequences={row.workspace_id: row.value for row in rows},
        )


def update_subscription(subscription: Subscription, snapshot: Snapshot) -> None:
    if subscription.session_id not in snapshot.valid_session_ids:
        subscription.close_code = CLOSE_UNAUTHORIZED
    elif snapshot.roles.get((subscription.workspace_id, subscription.user_id)) is not subscription.role:
        subscription.close_code = CLOSE_FORBIDDEN
    elif snapshot.sequences[subscription.workspace_id] != subscription.sequence:
        subscription.sequence = snapshot.sequences[subscription.workspace_id]
    else:
        return
    subscription.changed.set()
