"""Reading the activity feed."""

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from cubemark.activity.schemas import ActivityEventResponse, ActivityQuery
from cubemark.changes.schemas import SequenceNumber
from cubemark.measurements.filtering import build_reference_conditions
from cubemark.models.activity import ActivityAction, ActivityEvent
from cubemark.pagination import decode_cursor, split_page
from cubemark.schemas import Page

CURSOR_ADAPTER: TypeAdapter[int] = TypeAdapter(SequenceNumber)


def get_event_page(session: Session, query: ActivityQuery) -> Page[ActivityEventResponse]:
    sequences, next_cursor = split_page(select_sequences(session, query), query.limit, int)
    statement = (
        select(ActivityEvent)
        .where(ActivityEvent.workspace_id == query.workspace_id, ActivityEvent.sequence.in_(sequences))
        .order_by(ActivityEvent.sequence.desc())
        .options(joinedload(ActivityEvent.user), joinedload(ActivityEvent.branch))
    )
    events = [ActivityEventResponse.model_validate(event) for event in session.scalars(statement)]
    return Page(items=events, next_cursor=next_cursor)


def select_sequences(session: Session, query: ActivityQuery) -> list[int]:
    """Return the sequence numbers of the page's events and of one more, reading only an index."""
    conditions = [
        ActivityEvent.workspace_id == query.workspace_id,
        *build_reference_conditions(ActivityEvent.branch_id, query.branch_id),
        *build_reference_conditions(ActivityEvent.user_id, query.user_id),
    ]
    if query.action:
        conditions.append(ActivityEvent.action == query.action)
    if query.after_sequence is not None:
        conditions.append(ActivityEvent.sequence > query.after_sequence)
    if query.cursor:
        conditions.append(ActivityEvent.sequence < decode_cursor(query.cursor, CURSOR_ADAPTER))
    statement = (
        select(ActivityEvent.sequence)
        .with_hint(ActivityEvent, f"FORCE INDEX (`{choose_index(query)}`)")
        .where(*conditions)
        .order_by(ActivityEvent.sequence.desc())
        .limit(query.limit + 1)
    )
    return list(session.scalars(statement))


def choose_index(query: ActivityQuery) -> str:
    """Prefer the most selective filter. Creations are most of the feed, and every other action is rare."""
    if query.action and query.action is not ActivityAction.MEASUREMENT_CREATED:
        return "ix_activity_events_action"
    if query.user_id:
        return "ix_activity_events_user"
    if query.branch_id:
        return "ix_activity_events_branch"
    return "ix_activity_events_action" if query.action else "PRIMARY"
