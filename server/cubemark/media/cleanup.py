"""Removal of uploads that no record refers to."""

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from cubemark.clock import get_utc_now
from cubemark.context import AppContext
from cubemark.media.storage import MediaStorage
from cubemark.models.measurements import Measurement
from cubemark.models.media import MediaFile, Photo

BATCH_SIZE = 100


def delete_expired_files(context: AppContext) -> None:
    with context.session_factory() as session:
        while process_expired_batch(session, context.media_storage):
            session.commit()


def process_expired_batch(session: Session, storage: MediaStorage) -> int:
    """Delete or keep each expired file of one batch, and return the size of the batch."""
    statement = select(MediaFile).where(MediaFile.expires_at <= get_utc_now()).limit(BATCH_SIZE)
    files = session.scalars(statement.with_for_update(skip_locked=True)).all()
    for file in files:
        if is_referenced(session, file):
            file.expires_at = None
        else:
            storage.delete_files(file)
            session.delete(file)
    return len(files)


def is_referenced(session: Session, file: MediaFile) -> bool:
    is_photo = exists().where(Photo.file_key == file.file_key)
    is_snapshot = exists().where(Measurement.model_file_key == file.file_key)
    return bool(session.scalar(select(or_(is_photo, is_snapshot))))
