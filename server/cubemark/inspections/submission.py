"""Submission, the only write to an inspection's content."""

import hashlib

from sqlalchemy.orm import Session

from cubemark.activity.service import record_event
from cubemark.clock import get_utc_now
from cubemark.errors import ConflictError, InvalidInputError
from cubemark.inspections.links import link_corrected_report, link_measurement
from cubemark.inspections.schemas import DamageItemInput, InspectionCreate, MeasurementSummary
from cubemark.measurements.search import build_search_text
from cubemark.media.photos import attach_photos
from cubemark.models.activity import ActivityAction
from cubemark.models.inspections import DamageItem, Inspection
from cubemark.models.media import PhotoParentType
from cubemark.models.workspaces import Membership, Role
from cubemark.workspaces.access import require_role, resolve_branch
from cubemark.workspaces.sequence import advance_sequence, lock_workspace


def submit_inspection(session: Session, author: Membership, request: InspectionCreate) -> tuple[Inspection, bool]:
    """Return the inspection, and whether this request created it rather than replayed it."""
    lock_workspace(session, request.workspace_id)
    stored_inspection = session.get(Inspection, request.id)
    # A user who became a viewer after the first attempt must still learn that it succeeded.
    if stored_inspection is None or stored_inspection.created_by != author.user_id:
        require_role(author, Role.MEMBER)
    if stored_inspection is None:
        return create_inspection(session, author, request), True
    if stored_inspection.content_sha256 != digest_content(request):
        raise ConflictError("inspection_locked", "A submitted inspection cannot change. Submit a correction.")
    return stored_inspection, False


def digest_content(request: InspectionCreate) -> str:
    """Ignore generated ids, and the times that a phone may have adjusted to the server's clock between attempts."""
    content = request.model_dump_json(
        exclude_unset=True, exclude_none=True, exclude={"id", "created_at", "submitted_at"}
    )
    return hashlib.sha256(content.encode()).hexdigest()


def create_inspection(session: Session, author: Membership, request: InspectionCreate) -> Inspection:
    check_photos_present(request)
    inspection = build_inspection(author, request, advance_sequence(session, request.workspace_id))
    inspection.branch = resolve_branch(session, author, request)
    summary = link_measurement(session, inspection, request)
    inspection.measurement_summary = summary.model_dump(mode="json", by_alias=True) if summary else None
    inspection.search_text = build_inspection_search_text(request, summary).encode()
    if request.corrects_inspection_id is not None:
        link_corrected_report(session, inspection, request.corrects_inspection_id)
    session.add(inspection)
    session.flush()
    for item, item_input in zip(inspection.items, request.items, strict=True):
        attach_photos(session, request.workspace_id, PhotoParentType.DAMAGE_ITEM, item.id, item_input.photos)
    record_submission(session, author, inspection)
    return inspection


def check_photos_present(request: InspectionCreate) -> None:
    for index, item in enumerate(request.items):
        if not item.photos:
            raise InvalidInputError("photo_required", f"Item {index + 1}: photo required", f"items.{index}.photos")


def build_inspection(author: Membership, request: InspectionCreate, sequence: int) -> Inspection:
    received_at = get_utc_now()
    submitted_at = min(request.submitted_at or received_at, received_at)
    return Inspection(
        id=request.id,
        workspace_id=request.workspace_id,
        sequence=sequence,
        shipment_ref=request.shipment_ref,
        notes=request.notes,
        content_sha256=digest_content(request),
        created_by=author.user_id,
        created_at=min(request.created_at or submitted_at, submitted_at),
        submitted_at=submitted_at,
        received_at=received_at,
        items=[build_damage_item(item, position) for position, item in enumerate(request.items)],
    )


def build_damage_item(item: DamageItemInput, position: int) -> DamageItem:
    return DamageItem(**item.model_dump(exclude={"id", "photos"}), client_id=item.id, position=position)


def build_inspection_search_text(request: InspectionCreate, summary: MeasurementSummary | None) -> str:
    # A shipment reference may have been scanned, so it is searchable in its barcode forms.
    texts = [build_search_text(reference=None, barcode=request.shipment_ref, notes=request.notes)]
    texts += [build_search_text(reference=None, barcode=None, notes=item.notes) for item in request.items]
    if summary is not None:
        texts.append(build_search_text(reference=summary.reference, barcode=summary.barcode, notes=None))
    return "\n".join(texts)


def record_submission(session: Session, author: Membership, inspection: Inspection) -> None:
    items = [
        {"type": item.type, "severity": item.severity, "responsibleParty": item.responsible_party}
        for item in inspection.items
    ]
    record_event(
        session,
        author,
        ActivityAction.INSPECTION_SUBMITTED,
        sequence=inspection.sequence,
        target_id=inspection.id,
        target_label=inspection.shipment_ref,
        branch_id=inspection.branch_id,
        after={"items": items},
    )
