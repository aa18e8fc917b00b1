import errno
import hashlib
import logging
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from cubemark.clock import get_utc_now
from cubemark.errors import DomainError, NotFoundError, ServiceUnavailableError, StorageFullError
from cubemark.media.photos import UNATTACHED_LIFETIME
from cubemark.media.storage import MediaSize, MediaStorage
from cubemark.media.validation import ValidatedUpload, validate_upload
from cubemark.models.media import MediaFile

logger = logging.getLogger(__name__)

STORAGE_FULL_ERRORS = (errno.ENOSPC, errno.EDQUOT)


def store_upload(session: Session, storage: MediaStorage, workspace_id: UUID, content: bytes) -> MediaFile:
    """Validate and store an upload. Identical bytes keep their file key and are written again."""
    upload = validate_upload(content)
    file = upsert_file(session, workspace_id, upload)
    # Committing first means that a crash leaves a row that expires, never bytes that no row refers to.
    session.commit()
    try:
        for size, sized_content in upload.content_by_size.items():
            storage.write_file(file, size, sized_content)
    except OSError as error:
        raise report_storage_error(error) from error
    return file


def report_storage_error(error: OSError) -> DomainError:
    """Log a failed read or write, and return the retryable error for the client."""
    logger.error("The media storage failed: %s", error)
    if error.errno in STORAGE_FULL_ERRORS:
        return StorageFullError()
    return ServiceUnavailableError("The media storage is unavailable. Try again.")


def upsert_file(session: Session, workspace_id: UUID, upload: ValidatedUpload) -> MediaFile:
    content = upload.content_by_size[MediaSize.ORIGINAL]
    sha256 = hashlib.sha256(content).hexdigest()
    statement = insert(MediaFile).values(
        workspace_id=workspace_id,
        content_type=upload.content_type,
        byte_count=len(content),
        width=upload.width,
        height=upload.height,
        sha256=sha256,
        expires_at=get_utc_now() + UNATTACHED_LIFETIME,
    )
    session.execute(statement.on_duplicate_key_update(expires_at=statement.inserted.expires_at))
    return session.scalars(
        select(MediaFile).where(MediaFile.workspace_id == workspace_id, MediaFile.sha256 == sha256)
    ).one()


def read_content(storage: MediaStorage, file: MediaFile, size: MediaSize) -> bytes:
    try:
        content = storage.read_file(file, size)
    except OSError as error:
        raise report_storage_error(error) from error
    if content is None:
        raise NotFoundError(message=f"The file has no {size} content.")
    return content
