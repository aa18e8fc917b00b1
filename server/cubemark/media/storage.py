"""Storage for the bytes of uploads."""

import os
from contextlib import suppress
from enum import StrEnum
from pathlib import Path
from typing import Protocol
from uuid import UUID, uuid4


class MediaSize(StrEnum):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"
    REPORT = "report"


class MediaStorage(Protocol):
    def write_file(self, file_key: UUID, size: MediaSize, content: bytes) -> None:
        """Store `content` durably and atomically, or raise `OSError`."""

    def read_file(self, file_key: UUID, size: MediaSize) -> bytes | None:
        """Return the stored bytes, or None if there are none."""

    def delete_files(self, file_key: UUID) -> None:
        """Remove every size of the file. Missing files are ignored."""


class DirectoryMediaStorage:
    """Stores files in a directory that any number of processes can share."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self._directory = directory

    def write_file(self, file_key: UUID, size: MediaSize, content: bytes) -> None:
        path = self._get_path(file_key, size)
        path.parent.mkdir(exist_ok=True)
        temporary_path = path.with_name(f"{path.name}.{uuid4().hex}.tmp")
        try:
            with temporary_path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)
        sync_directory(path.parent)

    def read_file(self, file_key: UUID, size: MediaSize) -> bytes | None:
        with suppress(FileNotFoundError):
            return self._get_path(file_key, size).read_bytes()
        return None

    def delete_files(self, file_key: UUID) -> None:
        for size in MediaSize:
            self._get_path(file_key, size).unlink(missing_ok=True)

    def _get_path(self, file_key: UUID, size: MediaSize) -> Path:
        return self._directory / file_key.hex[:2] / f"{file_key.hex}.{size}"


def sync_directory(directory: Path) -> None:
    """Make a rename in `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
