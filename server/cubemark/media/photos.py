"""References from records to uploads. Callers that write must hold the workspace lock."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from cubemark.clock import get_utc_now
from cubemark.errors import InvalidInputError
from cubemark.media.schemas import PhotoInput, PhotoResponse
from cubemark.models.media import ContentType, MediaFile, Photo, PhotoParentType

UNATTACHED_LIFETIME = timedelta(days=30)
IMAGE_CONTENT_TYPES = [ContentType.JPEG, ContentType.PNG]
MODEL_CONTENT_TYPES = [ContentType.PLY]
FILES_QUERY = select(MediaFile).where(
    MediaFile.file_key.in_(bindparam("file_keys")), MediaFile.workspace_id == bindparam("workspace_id")
)


def require_files(
    session: Session, workspace_id: UUID, photos: Sequence[PhotoInput], model_file_keys: Collection[UUID] = ()
) -> dict[UUID, MediaFile]:
    """Return the files by key, after checking that the workspace owns them and that each has the type for its use.

    If the cleanup job removes one afterwards, the foreign key fails the request, and its retry is refused here.
    """
    uses = [("photos", photo.file_key, IMAGE_CONTENT_TYPES) for photo in photos]
    uses += [("modelFileKey", file_key, MODEL_CONTENT_TYPES) for file_key in model_file_keys]
    if not uses:
        return {}
    parameters = {"file_keys": [file_key for _, file_key, _ in uses], "workspace_id": workspace_id}
    files = {file.file_key: file for file in session.scalars(FILES_QUERY, parameters)}
    for field, file_key, content_types in uses:
        if file_key not in files:
            raise InvalidInputError("unknown_file_key", "A fileKey is not an upload of this workspace.", field)
        if files[file_key].content_type not in content_types:
            raise InvalidInputError("unsupported_media", f"{field} accepts only {', '.join(content_types)}.", field)
    return files


def build_photo_response(photo: PhotoInput, file: MediaFile) -> PhotoResponse:
    return PhotoResponse(
        **photo.model_dump(), width=file.width, height=file.height, sha256=file.sha256, received_at=file.received_at
    )


def build_photo_rows(
    workspace_id: UUID, parent_type: PhotoParentType, parent_id: UUID, photos: Sequence[PhotoInput]
) -> list[Photo]:
    parent_values = {"workspace_id": workspace_id, "parent_type": parent_type, "parent_id": parent_id}
    return [Photo(**parent_values, **photo.model_dump(), position=index) for index, photo in enumerate(photos)]


def attach_photos(
    session: Session, workspace_id: UUID, parent_type: PhotoParentType, parent_id: UUID, photos: Sequence[PhotoInput]
) -> None:
    """Store the photos of a parent that has none."""
    require_files(session, workspace_id, photos)
    session.add_all(build_photo_rows(workspace_id, parent_type, parent_id, photos))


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
        photos_by_parent[row.parent_id].append(PhotoResponse.model_validate(row, by_alias=False, by_name=True))
    return photos_by_parent
