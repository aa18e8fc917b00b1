"""The change feed: the current state of every record whose sequence number is in a range."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from cubemark.changes.schemas import ChangesQuery, ChangesResponse, OverwrittenEdit
from cubemark.inspections.responses import build_inspection_responses
from cubemark.measurements.responses import build_measurement_responses, load_measurements
from cubemark.models.inspections import Inspection
from cubemark.models.measurements import Measurement, MeasurementTombstone, MeasurementVersion
from cubemark.workspaces.sequence import get_sequence

SequencedTable = type[Measurement] | type[Inspection] | type[MeasurementTombstone]
SEQUENCED_TABLES: tuple[SequencedTable, ...] = (Measurement, Inspection, MeasurementTombstone)


def get_changes(session: Session, user_id: UUID, query: ChangesQuery) -> ChangesResponse:
    """Return the changes after `query.since`.

    The current sequence is read first, so every change up to it is committed. A record that changes again during
    the call gets a higher number, and arrives with the next one.
    """
    since, current_sequence = query.since, get_sequence(session, query.workspace_id)
    if since is None or since >= current_sequence:
        return ChangesResponse(sequence=current_sequence)
    until = find_page_end(session, query.workspace_id, since, current_sequence, query.limit)

    def is_on_page(table: SequencedTable) -> ColumnElement[bool]:
        return and_(table.workspace_id == query.workspace_id, table.sequence.between(since + 1, until))

    measurements = sorted(load_measurements(session, is_on_page(Measurement)), key=lambda row: row.sequence)
    inspections = session.scalars(select(Inspection).where(is_on_page(Inspection)).order_by(Inspection.sequence)).all()
    purged_ids = session.scalars(select(MeasurementTombstone.id).where(is_on_page(MeasurementTombstone)))
    overwritten_versions = session.scalars(
        select(MeasurementVersion).where(
            MeasurementVersion.workspace_id == query.workspace_id,
            MeasurementVersion.overwritten_sequence.between(since + 1, until),
            MeasurementVersion.user_id == user_id,
        )
    )
    return ChangesResponse(
        sequence=until,
        has_more=until < current_sequence,
        measurements=build_measurement_responses(session, [row for row in measurements if not row.deleted]),
        inspections=build_inspection_responses(session, inspections),
        deleted_measurement_ids=list({*purged_ids, *(row.id for row in measurements if row.deleted)}),
        overwritten_edits=[OverwrittenEdit.model_validate(version) for version in overwritten_versions],
    )


def find_page_end(session: Session, workspace_id: UUID, since: int, current_sequence: int, limit: int) -> int:
    """Return the sequence number of the page's last record. Records that share a number stay on one page."""
    if current_sequence - since <= limit:
        return current_sequence
    sequences: list[int] = []
    for table in SEQUENCED_TABLES:
        conditions = (table.workspace_id == workspace_id, table.sequence.between(since + 1, current_sequence))
        sequences += session.scalars(select(table.sequence).where(*conditions).order_by(table.sequence).limit(limit))
    return sorted(sequences)[limit - 1] if len(sequences) >= limit else current_sequence
