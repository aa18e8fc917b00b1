"""Storage for the bytes of uploads."""

import os
from contextlib import suppress
from enum import StrEnum
from pathlib import Path
from typing import Protocol
from uuid import uuid4

from cubemark.models.media import MediaFile


class MediaSize(StrEnum):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"
    REPORT = "report"


class MediaStorage(Protocol):
    def write_file(self, file: MediaFile, size: MediaSize, content: bytes) -> None:
        """Store `content` durably and atomically, or raise `OSError`."""

    def read_file(self, file: MediaFile, size: MediaSize) -> bytes | None:
        """Return the stored bytes, or None if there are none."""

    def delete_files(self, file: MediaFile) -> None:
        """Remove every size of the file. Missing files are ignored."""


class DirectoryMediaStorage:
    """Stores files in a directory that any number of processes can share."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self._directory = directory

    def write_file(self, file: MediaFile, size: MediaSize, content: bytes) -> None:
        path = self._get_path(file, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f"{path.name}.{uuid4().hex}.tmp")
        try:
            with temporary_path.open("wb") as stream:
                stream.write(content)
                stream.flush()
                os.fsync(stream.fileno())
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)
        sync_directory(path.parent)

    def read_file(self, file: MediaFile, size: MediaSize) -> bytes | None:
        with suppress(FileNotFoundError):
            return self._get_path(file, size).read_bytes()
        return None

    def delete_files(self, file: MediaFile) -> None:
        # The pattern also matches temporary files that a killed process left behind.
        for path in self._get_directory(file).glob(f"{file.file_key.hex}.*"):
            path.unlink(missing_ok=True)

    def _get_directory(self, file: MediaFile) -> Path:
        return self._directory / str(file.workspace_id) / file.file_key.hex[:2]

    def _get_path(self, file: MediaFile, size: MediaSize) -> Path:
        return self._get_directory(file) / f"{file.file_key.hex}.{size}"


def sync_directory(directory: Path) -> None:
    """Make a rename in `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
