"""Writing to the activity feed."""

from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from cubemark.models.activity import MAX_TARGET_LABEL_LENGTH, ActivityAction, ActivityEvent
from cubemark.models.workspaces import Membership


def record_event(
    session: Session,
    actor: Membership,
    action: ActivityAction,
    *,
    sequence: int,
    target_id: UUID,
    target_label: str | None,
    branch_id: UUID | None = None,
    before: dict[str, Any] | None = None,
    after: dict[str, Any] | None = None,
) -> None:
    """Add an event. `sequence` comes from `advance_sequence` in this transaction, and no other event may use it."""
    event = ActivityEvent(
        workspace_id=actor.workspace_id,
        sequence=sequence,
        user_id=actor.user_id,
        branch_id=branch_id,
        action=action,
        target_id=target_id,
        target_label=target_label and target_label[:MAX_TARGET_LABEL_LENGTH],
        before=before,
        after=after,
    )
    session.add(event)


def clear_event_values(session: Session, target_id: UUID) -> None:
    """Keep who did what to the target, and remove its label and values."""
    events = update(ActivityEvent).where(ActivityEvent.target_id == target_id)
    session.execute(events.values(target_label=None, before=None, after=None))
