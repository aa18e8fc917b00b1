"""The media stand-in: directory storage whose uploads can be made to fail or lag."""

import errno
import threading
import time
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, status
from pydantic import Field

from cubemark.media.storage import DirectoryMediaStorage, MediaSize
from cubemark.models.media import MediaFile
from cubemark.schemas import ApiModel

MAX_DELAY_MS = 60_000


class MediaFaults(ApiModel):
    """The next `failure_count` uploads fail, and every upload lags. Without `workspace_id`, all workspaces do."""

    workspace_id: UUID | None = None
    failure_count: int = Field(default=0, ge=0)
    delay_ms: int = Field(default=0, ge=0, le=MAX_DELAY_MS)


class FaultInjectingMediaStorage(DirectoryMediaStorage):
    def __init__(self, directory: Path) -> None:
        super().__init__(directory)
        self._faults_by_workspace: dict[UUID | None, MediaFaults] = {None: MediaFaults()}
        self._lock = threading.Lock()

    def set_faults(self, faults: MediaFaults) -> None:
        self._faults_by_workspace[faults.workspace_id] = faults

    def write_file(self, file: MediaFile, size: MediaSize, content: bytes) -> None:
        if size is MediaSize.ORIGINAL:
            self._inject_faults(self._faults_by_workspace.get(file.workspace_id, self._faults_by_workspace[None]))
        super().write_file(file, size, content)

    def _inject_faults(self, faults: MediaFaults) -> None:
        time.sleep(faults.delay_ms / 1000)
        with self._lock:
            if faults.failure_count > 0:
                faults.failure_count -= 1
                raise OSError(errno.EIO, "Injected media fault")


def create_fault_router(storage: FaultInjectingMediaStorage) -> APIRouter:
    router = APIRouter(prefix="/dev", tags=["dev"], include_in_schema=False)

    @router.put("/media-faults", status_code=status.HTTP_204_NO_CONTENT)
    def set_media_faults(faults: MediaFaults) -> None:
        storage.set_faults(faults)

    return router
