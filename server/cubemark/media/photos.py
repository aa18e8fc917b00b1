"""References from records to uploads. Callers that write must hold the workspace lock."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, insert, select, update
from sqlalchemy.orm import Session

from cubemark.clock import get_utc_now
from cubemark.errors import InvalidInputError
from cubemark.media.schemas import PhotoInput, PhotoResponse
from cubemark.models.media import ContentType, MediaFile, Photo, PhotoParentType

UNATTACHED_LIFETIME = timedelta(days=30)
IMAGE_CONTENT_TYPES = (ContentType.JPEG, ContentType.PNG)


def require_files(
    session: Session, workspace_id: UUID, file_keys: set[UUID], content_types: Collection[ContentType], field: str
) -> None:
    """Check that the workspace owns the files. The shared lock keeps the cleanup job from removing them."""
    statement = (
        select(MediaFile.content_type)
        .where(MediaFile.file_key.in_(file_keys), MediaFile.workspace_id == workspace_id)
        .with_for_update(read=True)
    )
    stored_types = session.scalars(statement).all()
    if len(stored_types) < len(file_keys):
        raise InvalidInputError("unknown_file_key", "A fileKey is not an upload of this workspace.", field)
    if any(content_type not in content_types for content_type in stored_types):
        raise InvalidInputError("unsupported_media", f"{field} accepts only {', '.join(content_types)}.", field)


def require_model_file(session: Session, workspace_id: UUID, file_key: UUID) -> None:
    require_files(session, workspace_id, {file_key}, [ContentType.PLY], "modelFileKey")


def attach_photos(
    session: Session, workspace_id: UUID, parent_type: PhotoParentType, parent_id: UUID, photos: Sequence[PhotoInput]
) -> None:
    """Store the photos of a parent that has none."""
    if not photos:
        return
    require_files(session, workspace_id, {photo.file_key for photo in photos}, IMAGE_CONTENT_TYPES, "photos")
    parent_values = {"workspace_id": workspace_id, "parent_type": parent_type, "parent_id": parent_id}
    rows = [{**parent_values, **photo.model_dump(), "position": index} for index, photo in enumerate(photos)]
    session.execute(insert(Photo), rows)


def detach_photos(session: Session, parent_type: PhotoParentType, parent_id: UUID) -> list[UUID]:
    """Remove a parent's photos and return their file keys. The files expire unless a record refers to them again."""
    conditions = (Photo.parent_type == parent_type, Photo.parent_id == parent_id)
    file_keys = list(session.scalars(select(Photo.file_key).where(*conditions)))
    session.execute(delete(Photo).where(*conditions))
    release_files(session, file_keys, UNATTACHED_LIFETIME)
    return file_keys


def release_files(session: Session, file_keys: Collection[UUID], delay: timedelta = timedelta()) -> None:
    """Have the cleanup job remove the files after `delay`, except those that a record refers to at that time."""
    if file_keys:
        expires_at = get_utc_now() + delay
        session.execute(update(MediaFile).where(MediaFile.file_key.in_(file_keys)).values(expires_at=expires_at))


def load_photos(
    session: Session, parent_type: PhotoParentType, parent_ids: Collection[UUID]
) -> defaultdict[UUID, list[PhotoResponse]]:
    """Return the photos of each parent, in order, with one query."""
    statement = (
        select(
            Photo.parent_id,
            Photo.id,
            Photo.file_key,
            Photo.taken_at,
            Photo.imported,
            MediaFile.width,
            MediaFile.height,
            MediaFile.sha256,
            MediaFile.received_at,
        )
        .join(MediaFile)
        .where(Photo.parent_type == parent_type, Photo.parent_id.in_(parent_ids))
        .order_by(Photo.parent_id, Photo.position)
    )
    photos_by_parent: defaultdict[UUID, list[PhotoResponse]] = defaultdict(list)
    for row in session.execute(statement):
        photos_by_parent[row.parent_id].append(PhotoResponse.model_validate(row))
    return photos_by_parent
