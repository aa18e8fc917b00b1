"""Conversion of inspections to responses, with a number of queries that does not depend on their count."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, selectinload

from cubemark.inspections.schemas import DamageItemResponse, InspectionResponse
from cubemark.media.photos import load_photos
from cubemark.media.schemas import PhotoResponse
from cubemark.models.accounts import REMOVED_USER_NAME
from cubemark.models.inspections import DamageItem, Inspection
from cubemark.models.media import PhotoParentType


def build_inspection_responses(session: Session, inspections: Sequence[Inspection]) -> list[InspectionResponse]:
    if not inspections:
        return []
    inspection_ids = [inspection.id for inspection in inspections]
    load_relationships(session, inspection_ids)
    item_ids = [item.id for inspection in inspections for item in inspection.items]
    photos_by_item = load_photos(session, PhotoParentType.DAMAGE_ITEM, item_ids)
    correction_ids = load_correction_ids(session, inspection_ids)
    return [build_response(inspection, correction_ids[inspection.id], photos_by_item) for inspection in inspections]


def load_relationships(session: Session, inspection_ids: list[UUID]) -> None:
    """Populate the relationships of the instances that the session already holds."""
    options = (selectinload(Inspection.items), joinedload(Inspection.branch), joinedload(Inspection.creator))
    session.scalars(select(Inspection).where(Inspection.id.in_(inspection_ids)).options(*options)).all()


def load_correction_ids(session: Session, inspection_ids: list[UUID]) -> defaultdict[UUID | None, list[UUID]]:
    statement = (
        select(Inspection.corrects_inspection_id, Inspection.id)
        .where(Inspection.corrects_inspection_id.in_(inspection_ids))
        .order_by(Inspection.submitted_at)
    )
    correction_ids: defaultdict[UUID | None, list[UUID]] = defaultdict(list)
    for corrected_id, correction_id in session.execute(statement):
        correction_ids[corrected_id].append(correction_id)
    return correction_ids


def build_response(
    inspection: Inspection, correction_ids: list[UUID], photos_by_item: dict[UUID, list[PhotoResponse]]
) -> InspectionResponse:
    return InspectionResponse(
        id=inspection.id,
        workspace_id=inspection.workspace_id,
        measurement_id=inspection.measurement_id,
        measurement_summary=inspection.measurement_summary,
        branch_id=inspection.branch_id,
        branch_name=inspection.branch.name if inspection.branch else None,
        shipment_ref=inspection.shipment_ref,
        notes=inspection.notes,
        corrects_inspection_id=inspection.corrects_inspection_id,
        correction_ids=correction_ids,
        created_by=inspection.created_by,
        created_by_name=inspection.creator.display_name if inspection.creator else REMOVED_USER_NAME,
        created_at=inspection.created_at,
        submitted_at=inspection.submitted_at,
        received_at=inspection.received_at,
        sequence=inspection.sequence,
        items=[build_item_response(item, photos_by_item[item.id]) for item in inspection.items],
    )


def build_item_response(item: DamageItem, photos: list[PhotoResponse]) -> DamageItemResponse:
    return DamageItemResponse(
        id=item.client_id,
        type=item.type,
        severity=item.severity,
        responsible_party=item.responsible_party,
        notes=item.notes,
        photos=photos,
    )
